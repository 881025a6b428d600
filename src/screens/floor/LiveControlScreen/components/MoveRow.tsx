import type {FloorPlayer} from '@finalka/domain/floor/schemas';
import {listTables} from '@finalka/domain/floor/seats';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {ListRow} from '../../../../components/ListRow';
import {useFloorContext} from '../../FloorContext';

const MAX_SHORTCUT_COUNT = 4;

/** A button draws a seat at one of the emptiest tables. The row opens the choice of an exact seat. */
export function MoveRow({player}: {player: FloorPlayer}): ReactElement {
  const {t} = useTranslation();
  const {floor, openSheet, closeAndRun} = useFloorContext();
  const {userId} = player;
  const tableNumbers = listTables(floor)
    .filter(
      table =>
        table.tableNumber !== player.tableNumber && table.freeSeats.length > 0,
    )
    .sort((first, second) => first.players.length - second.players.length)
    .slice(0, MAX_SHORTCUT_COUNT)
    .map(table => table.tableNumber)
    .sort((first, second) => first - second);

  return (
    <View>
      <ListRow
        icon={ArrowSwapHorizontal}
        title={t('floor.player.move')}
        subtitle={t('floor.player.moveHint')}
        onPress={() => openSheet({name: 'move', userId})}
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        {tableNumbers.map(tableNumber => (
          <Button
            key={tableNumber}
            label={t('floor.player.moveToTable', {tableNumber})}
            variant="subtle"
            size="small"
            className="grow"
            onPress={() =>
              closeAndRun({name: 'movePlayer', userId, tableNumber})
            }
          />
        ))}
      </View>
    </View>
  );
}
