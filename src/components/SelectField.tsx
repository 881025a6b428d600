import {useId, type ReactElement} from 'react';
import {Keyboard, Pressable} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {ChevronDown} from './glyphs';
import {Icon, type Glyph} from './Icon';
import {
  FieldFrame,
  getFieldBorderClass,
  type FieldProps,
} from './internal/FieldFrame';
import {Text} from './Text';

export interface SelectFieldProps extends FieldProps {
  value?: string | null;
  placeholder?: string;
  icon?: Glyph;
  disabled?: boolean;
  onPress: () => void;
}

export function SelectField({
  value,
  placeholder,
  icon = ChevronDown,
  disabled,
  onPress,
  ...field
}: SelectFieldProps): ReactElement {
  const messageId = useId();
  const text = value || placeholder;
  return (
    <FieldFrame messageId={messageId} {...field}>
      <Pressable
        role="button"
        aria-label={text ? `${field.label}: ${text}` : field.label}
        aria-describedby={messageId}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={twMerge(
          'min-h-12 flex-row items-center gap-2 rounded-2xl border bg-surface px-4 py-1 active:opacity-70',
          getFieldBorderClass(false, field.error),
          disabled && 'opacity-40',
        )}>
        <Text
          tone={value ? 'primary' : 'secondary'}
          numberOfLines={2}
          className="flex-1 leading-5">
          {text}
        </Text>
        <Icon icon={icon} size={18} tone="secondary" />
      </Pressable>
    </FieldFrame>
  );
}
