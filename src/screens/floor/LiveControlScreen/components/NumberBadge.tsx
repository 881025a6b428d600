import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Text} from '../../../../components/Text';

interface NumberBadgeProps {
  value: number | null;
  isHighlighted?: boolean;
}

export function NumberBadge({
  value,
  isHighlighted = false,
}: NumberBadgeProps): ReactElement {
  return (
    <View
      className={twMerge(
        'min-h-7 min-w-7 items-center justify-center rounded-full px-1',
        isHighlighted ? 'bg-lime' : 'bg-violet-soft',
      )}>
      <Text
        variant="captionStrong"
        tone={isHighlighted ? 'onAccent' : 'violet'}
        isTabular>
        {value}
      </Text>
    </View>
  );
}
