import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Text} from './Text';

const MIN_BAR_HEIGHT = 4;

interface BarChartProps {
  bars: readonly {label: string; value: number; isHighlighted?: boolean}[];
  /** Names the chart for a screen reader, which then reads each bar. */
  label: string;
  height?: number;
}

export function BarChart({
  bars,
  label,
  height = 88,
}: BarChartProps): ReactElement {
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  const description = bars.map(bar => `${bar.label}: ${bar.value}`).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${description}`}
      className="flex-row items-end gap-1.5">
      {bars.map((bar, index) => (
        <View key={index} className="flex-1 items-center gap-1">
          <Text variant="captionStrong" numberOfLines={1}>
            {bar.value}
          </Text>
          <View
            className={twMerge(
              'w-full max-w-10 rounded-lg',
              bar.isHighlighted ? 'bg-lime' : 'bg-violet',
              bar.value === 0 && 'bg-line',
            )}
            style={{
              height: Math.max(MIN_BAR_HEIGHT, (height * bar.value) / maxValue),
            }}
          />
          <Text
            variant="caption"
            tone="secondary"
            isTabular={false}
            numberOfLines={1}>
            {bar.label}
          </Text>
        </View>
      ))}
    </View>
  );
}
