import type {ReactElement} from 'react';
import {Animated, View} from 'react-native';
import {useThemeColors} from '../../hooks/useThemeColors';

const PIECES_PER_COLOR = 9;
const FALL_DISTANCE = 140;
// Successive multiples of the golden angle spread evenly without looking regular.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const PIECES = Array.from({length: PIECES_PER_COLOR})
  .flatMap(() => ['lime', 'violet', 'gold', 'sky'] as const)
  .map((color, index) => {
    const distance = 60 + 4 * index;
    return {
      color,
      x: distance * Math.cos(index * GOLDEN_ANGLE),
      y: distance * Math.abs(Math.sin(index * GOLDEN_ANGLE)),
      rotation: `${180 + 47 * index}deg`,
    };
  });

/** Scatters from the centre of its parent as `progress` goes from 0 to 1. */
export function ConfettiBurst({
  progress,
}: {
  progress: Animated.Value;
}): ReactElement {
  const colors = useThemeColors();
  const opacity = progress.interpolate({
    inputRange: [0, 0.1, 0.85, 1],
    outputRange: [0, 1, 1, 0],
  });
  return (
    <View
      aria-hidden
      className="absolute left-1/2 top-1/2"
      style={{pointerEvents: 'none'}}>
      {PIECES.map(({color, x, y, rotation}) => (
        <Animated.View
          key={rotation}
          style={{
            position: 'absolute',
            width: 6,
            height: 12,
            borderRadius: 2,
            backgroundColor: colors[color],
            opacity,
            transform: [
              {
                translateX: progress.interpolate({
                  inputRange: [0, 1],
                  outputRange: [0, x],
                }),
              },
              {
                translateY: progress.interpolate({
                  inputRange: [0, 0.6, 1],
                  outputRange: [0, y * 0.6, y + FALL_DISTANCE],
                }),
              },
              {
                rotate: progress.interpolate({
                  inputRange: [0, 1],
                  outputRange: ['0deg', rotation],
                }),
              },
            ],
          }}
        />
      ))}
    </View>
  );
}
