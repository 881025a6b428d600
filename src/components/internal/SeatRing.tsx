import type {ReactElement} from 'react';
import {Circle} from 'react-native-svg';
import {useThemeColors} from '../../hooks/useThemeColors';

const SEAT_COUNT = 9;
const WINNER_SCALE = 1.6;

interface SeatRingProps {
  radius: number;
  seatRadius: number;
  seatColor: string;
}

/** The brand motif around the SVG origin: a final table's nine seats, with the winner's in lime. */
export function SeatRing({
  radius,
  seatRadius,
  seatColor,
}: SeatRingProps): ReactElement[] {
  const colors = useThemeColors();
  return Array.from({length: SEAT_COUNT}, (_, index) => {
    const angle = (2 * Math.PI * index) / SEAT_COUNT;
    const isWinner = index === 0;
    return (
      <Circle
        key={index}
        cx={radius * Math.sin(angle)}
        cy={-radius * Math.cos(angle)}
        r={isWinner ? seatRadius * WINNER_SCALE : seatRadius}
        fill={isWinner ? colors.lime : seatColor}
      />
    );
  });
}
