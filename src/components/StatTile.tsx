import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Card} from './Card';
import type {Glyph} from './Icon';
import {IconWell} from './IconWell';
import {Text} from './Text';

// In a narrower window the text does not fit beside the icon.
const MIN_ROW_LAYOUT_WIDTH = 375;

interface StatTileProps {
  icon: Glyph;
  value: string | number;
  label: string;
  onPress?: () => void;
}

export function StatTile({
  icon,
  value,
  label,
  onPress,
}: StatTileProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_LAYOUT_WIDTH;
  return (
    <Card
      accessible
      onPress={onPress}
      className={twMerge(
        'grow basis-[40%] gap-2 p-3',
        isRow && 'flex-row items-center pr-2',
      )}>
      <IconWell icon={icon} size={isRow ? 44 : 36} />
      <View className="shrink">
        <Text variant="bodyStrong">{value}</Text>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function StatGrid({children}: {children: ReactNode}): ReactElement {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
