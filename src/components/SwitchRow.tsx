import type {ReactElement} from 'react';
import {Animated, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import type {Glyph} from './Icon';
import {useAnimatedToggle} from './internal/useAnimatedToggle';
import {ListRow} from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  ...row
}: SwitchRowProps): ReactElement {
  const progress = useAnimatedToggle(value, 150);
  return (
    <ListRow
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={twMerge(
            'w-12 items-start rounded-full p-1',
            value ? 'bg-lime' : 'bg-field-line',
          )}>
          <Animated.View
            style={{
              transform: [
                {translateX: Animated.multiply(progress, THUMB_TRAVEL)},
              ],
            }}>
            <View
              className={twMerge(
                'h-5 w-5 rounded-full',
                value ? 'bg-on-accent' : 'bg-white',
              )}
            />
          </Animated.View>
        </View>
      }
      {...row}
    />
  );
}
