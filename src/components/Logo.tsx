import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Rect} from 'react-native-svg';
import {useColorSchemeName, useThemeColors} from '../hooks/useThemeColors';
import {SeatRing} from './internal/SeatRing';

export function Logo({size = 52}: {size?: number}): ReactElement {
  const colors = useThemeColors();
  const tileColor =
    useColorSchemeName() === 'dark' ? colors.raised : colors.inverse;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-26 -26 52 52">
        <Rect x={-26} y={-26} width={52} height={52} rx={15} fill={tileColor} />
        <Circle r={8} fill={colors.white} />
        <SeatRing radius={16} seatRadius={2.6} seatColor={colors.lavender} />
      </Svg>
    </View>
  );
}
