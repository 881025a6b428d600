import {findPlayer} from '@finalka/domain/floor/roster';
import type {FloorPlayer} from '@finalka/domain/floor/schemas';
import {listTables} from '@finalka/domain/floor/seats';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../../components/Chip';
import {ListRow} from '../../../../components/ListRow';
import {Sheet} from '../../../../components/Sheet';
import {Tag} from '../../../../components/Tag';
import {Text} from '../../../../components/Text';
import {joinDetails} from '../../../../utils/joinDetails';
import {useFloorContext} from '../../FloorContext';
import {formatSeat} from '../../floorText';
import {NumberBadge} from './NumberBadge';

function SeatChoices({player}: {player: FloorPlayer}): ReactElement {
  const {t} = useTranslation();
  const {floor, closeAndRun} = useFloorContext();
  const tables = listTables(floor);
  const [tableNumber, setTableNumber] = useState(
    tables.find(
      table =>
        table.tableNumber !== player.tableNumber && table.freeSeats.length > 0,
    )?.tableNumber ??
      player.tableNumber ??
      1,
  );
  const selectedTable = tables.find(table => table.tableNumber === tableNumber);
  const move = {
    name: 'movePlayer',
    userId: player.userId,
    tableNumber,
  } as const;

  return (
    <View>
      <Text variant="small" tone="secondary">
        {joinDetails([player.displayName, formatSeat(player)])}
      </Text>
      <View className="flex-row flex-wrap gap-x-2 py-2">
        {tables.map(table => (
          <Chip
            key={table.tableNumber}
            label={t('floor.tables.table', {tableNumber: table.tableNumber})}
            isSelected={table === selectedTable}
            onPress={() => setTableNumber(table.tableNumber)}
          />
        ))}
      </View>
      {selectedTable?.freeSeats.map(seatNumber => (
        <ListRow
          key={seatNumber}
          leading={<NumberBadge value={seatNumber} />}
          title={t('floor.tables.freeSeat')}
          onPress={() => closeAndRun({...move, seatNumber})}
        />
      ))}
      {selectedTable?.players
        .filter(occupant => occupant.userId !== player.userId)
        .map(({userId, displayName, seatNumber}) => (
          <ListRow
            key={userId}
            leading={<NumberBadge value={seatNumber} />}
            title={displayName}
            trailing={<Tag label={t('floor.tables.swap')} />}
            onPress={() =>
              closeAndRun({...move, seatNumber, swapWithUserId: userId})
            }
          />
        ))}
    </View>
  );
}

export function MoveSheet(): ReactElement {
  const {t} = useTranslation();
  const {floor, sheet, closeSheet} = useFloorContext();
  const player =
    sheet?.name === 'move' ? findPlayer(floor, sheet.userId) : undefined;
  return (
    <Sheet
      isOpen={player !== undefined}
      onClose={closeSheet}
      title={t('floor.player.move')}>
      {player && <SeatChoices player={player} />}
    </Sheet>
  );
}
