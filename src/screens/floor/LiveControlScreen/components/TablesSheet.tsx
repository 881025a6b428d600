import {isInPlay} from '@finalka/domain/floor/roster';
import {
  MAX_TABLE_COUNT,
  MAX_TABLE_SIZE,
  MIN_TABLE_SIZE,
} from '@finalka/domain/floor/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {Sheet} from '../../../../components/Sheet';
import {Stepper} from '../../../../components/Stepper';
import {Text} from '../../../../components/Text';
import {useFloorContext} from '../../FloorContext';
import {USUAL_TABLE_SIZE} from '../nextSteps';

function TablesForm(): ReactElement {
  const {t} = useTranslation();
  const {floor, closeAndRun} = useFloorContext();
  const {seating, players} = floor;
  const [tableSize, setTableSize] = useState(
    seating?.tableSize ?? USUAL_TABLE_SIZE,
  );
  const [chosenTableCount, setChosenTableCount] = useState(
    seating?.openTables.length ??
      Math.ceil(
        players.filter(player => player.place === null).length /
          USUAL_TABLE_SIZE,
      ),
  );
  const minTableCount = Math.max(
    1,
    Math.ceil(players.filter(isInPlay).length / tableSize),
  );
  const tableCount = Math.max(minTableCount, chosenTableCount);

  return (
    <>
      <Text variant="small" tone="secondary">
        {t('floor.tables.formHint')}
      </Text>
      <View>
        <Stepper
          label={t('floor.tables.tableCount')}
          value={tableCount}
          min={minTableCount}
          max={MAX_TABLE_COUNT}
          onChange={setChosenTableCount}
        />
        <Stepper
          label={t('floor.tables.tableSize')}
          value={tableSize}
          min={MIN_TABLE_SIZE}
          max={MAX_TABLE_SIZE}
          onChange={setTableSize}
        />
      </View>
      <Button
        label={t(seating ? 'common.save' : 'floor.tables.open')}
        onPress={() => closeAndRun({name: 'setTables', tableCount, tableSize})}
      />
      {seating && (
        <Button
          label={t('floor.tables.turnOff')}
          variant="subtle"
          onPress={() =>
            closeAndRun({name: 'setTables', tableCount: 0, tableSize})
          }
        />
      )}
    </>
  );
}

export function TablesSheet(): ReactElement {
  const {t} = useTranslation();
  const {sheet, closeSheet} = useFloorContext();
  return (
    <Sheet
      isOpen={sheet?.name === 'tables'}
      onClose={closeSheet}
      title={t('floor.tables.formTitle')}>
      <TablesForm />
    </Sheet>
  );
}
