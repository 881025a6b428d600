import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, Ellipse, RadialGradient, Stop} from 'react-native-svg';
import {useColorSchemeName, useThemeColors} from '../hooks/useThemeColors';
import {styles} from './internal/styles';

const GLOW_COLORS = ['lime', 'violet'] as const;

const OPACITIES = {
  light: {lime: 0.34, violet: 0.38},
  dark: {lime: 0.24, violet: 0.42},
};

const VARIANTS = {
  screen: {
    className: 'absolute inset-x-0 top-0 h-72',
    lime: {cx: 0, cy: 10, rx: 62, ry: 85},
    violet: {cx: 100, cy: 0, rx: 75, ry: 100},
  },
  card: {
    className: 'absolute inset-0',
    lime: {cx: 0, cy: 100, rx: 65, ry: 85},
    violet: {cx: 100, cy: 0, rx: 70, ry: 100},
  },
};

/** Soft lime and violet light in the corners of its parent. */
export function Glow({
  variant = 'screen',
}: {
  variant?: keyof typeof VARIANTS;
}): ReactElement {
  const id = useId();
  const colors = useThemeColors();
  const opacities = OPACITIES[useColorSchemeName()];
  return (
    <View
      aria-hidden
      className={VARIANTS[variant].className}
      style={styles.pointerEventsNone}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          {GLOW_COLORS.map(color => (
            <RadialGradient key={color} id={id + color}>
              <Stop
                offset="0"
                stopColor={colors[color]}
                stopOpacity={opacities[color]}
              />
              <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOW_COLORS.map(color => (
          <Ellipse
            key={color}
            {...VARIANTS[variant][color]}
            fill={`url(#${id}${color})`}
          />
        ))}
      </Svg>
    </View>
  );
}
