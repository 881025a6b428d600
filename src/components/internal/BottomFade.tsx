import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useThemeColors} from '../../hooks/useThemeColors';
import {styles} from './styles';

/** Fades scrolled content into the page colour at the bottom of its parent. */
export function BottomFade({height}: {height: number}): ReactElement {
  const id = useId();
  const {page} = useThemeColors();
  return (
    <View
      aria-hidden
      className="absolute inset-x-0 bottom-0"
      style={[styles.pointerEventsNone, {height}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={page} stopOpacity={0} />
            <Stop offset="0.7" stopColor={page} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
