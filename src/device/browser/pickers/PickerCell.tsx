import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Text} from '../../../components/Text';

interface PickerCellProps {
  text: string;
  label?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function PickerCell({
  text,
  label,
  isSelected,
  isDisabled = false,
  onPress,
}: PickerCellProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={twMerge(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-70',
        isSelected ? 'bg-lime' : 'hover:bg-primary/5',
        isDisabled && 'opacity-30',
      )}>
      <Text
        variant={isSelected ? 'bodyStrong' : 'body'}
        tone={isSelected ? 'onAccent' : 'primary'}>
        {text}
      </Text>
    </Pressable>
  );
}
