import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Polyline} from 'react-native-svg';
import {useThemeColors} from '../hooks/useThemeColors';

const DOT_RADIUS = 4.5;

interface LineChartProps {
  values: readonly number[];
  /** Describes the trend to a screen reader. */
  label: string;
  height?: number;
}

function getPoints(
  values: readonly number[],
  width: number,
  height: number,
): {x: number; y: number}[] {
  const min = Math.min(...values);
  const range = Math.max(...values) - min;
  return values.map((value, index) => {
    const xFraction = values.length > 1 ? index / (values.length - 1) : 0.5;
    const yFraction = range > 0 ? (value - min) / range : 0.5;
    return {
      x: DOT_RADIUS + xFraction * (width - 2 * DOT_RADIUS),
      y: DOT_RADIUS + (1 - yFraction) * (height - 2 * DOT_RADIUS),
    };
  });
}

/** A sparkline as wide as its parent, with a dot on the last value. */
export function LineChart({
  values,
  label,
  height = 60,
}: LineChartProps): ReactElement {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const points = getPoints(values, width, height);
  const lastPoint = points.at(-1);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{height}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && lastPoint && (
        <Svg width={width} height={height}>
          <Polyline
            points={points.map(({x, y}) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.violet}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={lastPoint.x}
            cy={lastPoint.y}
            r={DOT_RADIUS}
            fill={colors.violet}
          />
        </Svg>
      )}
    </View>
  );
}
