import {findPlayer} from '@finalka/domain/floor/roster';
import {listTables, type Table} from '@finalka/domain/floor/seats';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {ListSheet} from '../../../../components/ListSheet';
import {Text} from '../../../../components/Text';
import {joinDetails} from '../../../../utils/joinDetails';
import {useFloorContext} from '../../FloorContext';
import {formatSeat} from '../../floorText';
import {NumberBadge} from './NumberBadge';
import {SeatGrid} from './SeatGrid';

export function MoveSheet(): ReactElement {
  const {t} = useTranslation();
  const {floor, sheet, closeSheet, closeAndRun} = useFloorContext();
  const player =
    sheet?.name === 'move' ? findPlayer(floor, sheet.userId) : undefined;

  function movePlayer(
    tableNumber: number,
    seatNumber: number | null,
    swapWithUserId?: string,
  ): void {
    if (!player || player.userId === swapWithUserId) {
      closeSheet();
    } else {
      closeAndRun({
        name: 'movePlayer',
        userId: player.userId,
        tableNumber,
        seatNumber,
        swapWithUserId,
      });
    }
  }

  function renderTable(table: Table): ReactElement {
    const {tableNumber} = table;
    const title = t('floor.tables.table', {tableNumber});
    return (
      <View
        role="group"
        aria-label={title}
        className="border-t border-line py-2">
        <Text role="heading" aria-level={3} variant="bodyStrong">
          {title}
        </Text>
        <SeatGrid
          table={table}
          onPressPlayer={({seatNumber, userId}) =>
            movePlayer(tableNumber, seatNumber, userId)
          }
          renderFreeSeat={seatNumber => (
            <Pressable
              role="button"
              className="min-h-11 flex-row items-center gap-2 active:opacity-70"
              onPress={() => movePlayer(tableNumber, seatNumber)}>
              <NumberBadge value={seatNumber} isHighlighted />
              <Text variant="smallStrong" tone="lime" className="flex-1">
                {t('floor.tables.free')}
              </Text>
            </Pressable>
          )}
        />
      </View>
    );
  }

  return (
    <ListSheet
      isOpen={player !== undefined}
      onClose={closeSheet}
      title={t('floor.player.move')}
      header={
        player && (
          <View>
            <Text variant="smallStrong">
              {joinDetails([player.displayName, formatSeat(player)])}
            </Text>
            <Text variant="small" tone="secondary">
              {t('floor.tables.moveHint')}
            </Text>
          </View>
        )
      }
      items={player ? listTables(floor) : []}
      getKey={table => String(table.tableNumber)}
      renderItem={renderTable}
    />
  );
}
