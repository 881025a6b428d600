import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Card} from './Card';
import {Icon, type Glyph} from './Icon';
import {IconWell} from './IconWell';
import {Text} from './Text';

// In a narrower window the text does not fit beside the icon well.
const MIN_ICON_WELL_WINDOW_WIDTH = 375;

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
  const hasIconWell = width / fontScale >= MIN_ICON_WELL_WINDOW_WIDTH;
  return (
    <Card
      accessible
      onPress={onPress}
      className="grow basis-[40%] flex-row items-start gap-2 p-3 pr-2">
      {hasIconWell && <IconWell icon={icon} size={44} />}
      <View className="shrink py-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {!hasIconWell && <Icon icon={icon} size={16} tone="secondary" />}
          <Text variant="bodyStrong" className="shrink">
            {value}
          </Text>
        </View>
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
