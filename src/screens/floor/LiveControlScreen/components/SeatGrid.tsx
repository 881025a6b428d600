import type {FloorPlayer} from '@finalka/domain/floor/schemas';
import {listNumbers, type Table} from '@finalka/domain/floor/seats';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Text} from '../../../../components/Text';
import {NumberBadge} from './NumberBadge';

interface SeatGridProps {
  table: Table;
  onPressPlayer: (player: FloorPlayer) => void;
  renderFreeSeat: (seatNumber: number) => ReactElement;
}

/** Every seat has a fixed cell, so an elimination or a move shifts no other name. */
export function SeatGrid({
  table: {players, freeSeats},
  onPressPlayer,
  renderFreeSeat,
}: SeatGridProps): ReactElement {
  const seatNumbers = listNumbers(players.length + freeSeats.length);

  function renderSeat(seatNumber: number): ReactElement {
    const player = players.find(occupant => occupant.seatNumber === seatNumber);
    if (!player) {
      return renderFreeSeat(seatNumber);
    }
    return (
      <Pressable
        role="button"
        className="min-h-11 flex-row items-center gap-2 active:opacity-70"
        onPress={() => onPressPlayer(player)}>
        <NumberBadge value={seatNumber} />
        <Text variant="small" numberOfLines={2} className="min-w-0 flex-1">
          {player.displayName}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="flex-row flex-wrap">
      {seatNumbers.map(seatNumber => (
        <View key={seatNumber} className="min-h-11 w-1/2 justify-center pr-2">
          {renderSeat(seatNumber)}
        </View>
      ))}
    </View>
  );
}
