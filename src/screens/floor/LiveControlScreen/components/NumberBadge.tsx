import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../../components/Text';

export function NumberBadge({value}: {value: number | null}): ReactElement {
  return (
    <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-violet-soft px-1">
      <Text variant="captionStrong" tone="violet" isTabular>
        {value}
      </Text>
    </View>
  );
}
