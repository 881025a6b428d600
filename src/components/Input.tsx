import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {useColorSchemeName, useThemeColors} from '../hooks/useThemeColors';
import {getFieldBorderClass} from './internal/FieldFrame';
import {NativeInput, type NativeInputProps} from './internal/NativeInput';

export interface InputProps extends NativeInputProps {
  /** The accessible name. */
  label: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

const inputStyles = StyleSheet.create({
  base: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: 'Onest-Regular',
    fontSize: 16,
  },
  multiline: {minHeight: 120, textAlignVertical: 'top'},
});

/** A bordered text input without a visible label. Forms use `TextField`. */
export function Input({
  label,
  error,
  leading,
  trailing,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const colors = useThemeColors();
  const scheme = useColorSchemeName();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={twMerge(
        'flex-row items-center gap-2.5 rounded-2xl border bg-surface px-4',
        getFieldBorderClass(isFocused, error),
        className,
      )}>
      {leading}
      <NativeInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.violet}
        style={[
          inputStyles.base,
          props.multiline && inputStyles.multiline,
          {color: colors.primary},
          style,
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
