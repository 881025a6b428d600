import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {Check} from './glyphs';
import {Icon} from './Icon';
import {Text} from './Text';

/** The box alone, for a row that has the checkbox role itself. */
export function CheckMark({isChecked}: {isChecked: boolean}): ReactElement {
  return (
    <View
      className={twMerge(
        'h-6 w-6 items-center justify-center rounded-lg border',
        isChecked ? 'border-lime bg-lime' : 'border-field-line',
      )}>
      {isChecked && <Icon icon={Check} size={18} tone="onAccent" />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
  disabled?: boolean;
}

export function Checkbox({
  label,
  value,
  onChange,
  error,
  disabled,
}: CheckboxProps): ReactElement {
  useAnnouncement(error);

  return (
    <View>
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className={twMerge(
          'min-h-11 flex-row items-center gap-3 py-1 active:opacity-70',
          disabled && 'opacity-40',
        )}>
        <CheckMark isChecked={value} />
        <Text variant="small" className="flex-1">
          {label}
        </Text>
      </Pressable>
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="caption"
          tone="error"
          className="pl-9">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
