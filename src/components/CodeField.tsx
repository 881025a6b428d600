import {CODE_LENGTH} from '@finalka/domain/auth/rules';
import {useId, useState, type ReactElement, type Ref} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {
  FieldFrame,
  getFieldBorderClass,
  type FieldProps,
} from './internal/FieldFrame';
import {NativeInput} from './internal/NativeInput';
import {Text} from './Text';

const CODE_IN_TEXT = /\d{3}[\s-]?\d{3}(?!\d)/;

const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    fontSize: 16,
    color: 'transparent',
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    opacity: 0.02,
  },
});

interface CodeFieldProps extends FieldProps {
  value: string;
  onChangeText: (code: string) => void;
  onComplete?: (code: string) => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** A pasted code replaces the digits typed so far, even when it arrives inside a whole message. */
function parseCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;
  const source = CODE_IN_TEXT.exec(insertedText)?.[0] ?? text;
  return source.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Six boxes under one transparent input, so that paste and SMS autofill work. */
export function CodeField({
  label,
  value,
  onChangeText,
  onComplete,
  autoFocus,
  ref,
  ...field
}: CodeFieldProps): ReactElement {
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  function handleChangeText(text: string): void {
    const code = parseCode(text, value);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <FieldFrame messageId={messageId} {...field}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View key={index} className="flex-1">
              <View
                className={twMerge(
                  'min-h-14 items-center justify-center rounded-2xl border bg-surface',
                  getFieldBorderClass(index === activeIndex, field.error),
                  index === activeIndex && 'border-2',
                )}>
                <Text variant="title2">{value[index]}</Text>
              </View>
            </View>
          ))}
        </View>
        <NativeInput
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(field.error)}
          aria-describedby={messageId}
          value={value}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}
