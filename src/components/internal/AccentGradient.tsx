import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useThemeColors} from '../../hooks/useThemeColors';

/** Fills its parent from lime to violet. An opaque sibling on top leaves a gradient border. */
export function AccentGradient({
  middleOpacity = 1,
}: {
  middleOpacity?: number;
}): ReactElement {
  const id = useId();
  const colors = useThemeColors();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0.8" x2="1" y2="0.2">
            <Stop offset="0" stopColor={colors.lime} />
            <Stop
              offset="0.3"
              stopColor={colors.lime}
              stopOpacity={middleOpacity}
            />
            <Stop
              offset="0.7"
              stopColor={colors.violet}
              stopOpacity={middleOpacity}
            />
            <Stop offset="1" stopColor={colors.violet} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
