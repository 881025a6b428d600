import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {twMerge} from 'tailwind-merge';
import type {Tint} from '../constants/themeTones';
import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';
import {useThemeColors} from '../hooks/useThemeColors';
import {Button} from './Button';
import type {Glyph} from './Icon';
import {IconWell} from './IconWell';
import {SeatRing} from './internal/SeatRing';
import {Text} from './Text';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  hint?: string;
  tone?: Tint;
  action?: {label: string; onPress: () => void; isLoading?: boolean};
  className?: string;
}

export function EmptyState({
  icon,
  title,
  hint,
  tone = 'violet',
  action,
  className,
}: EmptyStateProps): ReactElement {
  const colors = useThemeColors();
  const isNarrow = useIsNarrowWindow();
  return (
    <View
      className={twMerge(
        'grow items-center justify-center gap-2 px-4 py-8',
        isNarrow && 'py-2',
        className,
      )}>
      <View aria-hidden className="mb-1">
        <Svg width={128} height={128} viewBox="-64 -64 128 128">
          <SeatRing radius={54} seatRadius={5} seatColor={colors.line} />
        </Svg>
        <View className="absolute inset-0 items-center justify-center">
          <IconWell icon={icon} tone={tone} size={76} />
        </View>
      </View>
      <Text
        role="heading"
        aria-level={2}
        variant="title3"
        className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text variant="small" tone="secondary" className="max-w-80 text-center">
          {hint}
        </Text>
      ) : null}
      {action && (
        <Button variant="inverse" size="medium" className="mt-2" {...action} />
      )}
    </View>
  );
}
