import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import type {Glyph} from './Icon';
import {ListRow} from './ListRow';

interface OptionRowProps {
  label: string;
  hint?: string;
  icon?: Glyph;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  hint,
  icon,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={label}
      subtitle={hint}
      icon={icon}
      onPress={onPress}
      trailing={
        <View
          className={twMerge(
            'h-6 w-6 items-center justify-center rounded-full border',
            isSelected ? 'border-lime bg-lime' : 'border-field-line',
          )}>
          {isSelected && (
            <View className="h-2.5 w-2.5 rounded-full bg-on-accent" />
          )}
        </View>
      }
    />
  );
}
