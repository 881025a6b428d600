import {listTables} from '@finalka/domain/floor/seats';
import {getTableAdvice} from '@finalka/domain/floor/tables';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/Button';
import {EmptyState} from '../../../../components/EmptyState';
import {QueryList} from '../../../../components/QueryList';
import {SectionHeader} from '../../../../components/SectionHeader';
import type {ApiQuery} from '../../../../hooks/useApi';
import {useFloorContext} from '../../FloorContext';
import {TableCard} from './TableCard';

function NoTables(): ReactElement {
  const {t} = useTranslation();
  const {openSheet} = useFloorContext();
  return (
    <EmptyState
      icon={Category}
      title={t('floor.tables.none')}
      hint={t('floor.tables.noneHint')}
      action={{
        label: t('floor.tables.setUp'),
        onPress: () => openSheet({name: 'tables'}),
      }}
    />
  );
}

export function TableTools(): ReactElement | null {
  const {t} = useTranslation();
  const {floor, openSheet} = useFloorContext();
  if (!floor.seating) {
    return null;
  }
  const {balance} = getTableAdvice(floor);
  return (
    <>
      <SectionHeader
        title={t('floor.tables.summary', {
          count: floor.seating.openTables.length,
          tableSize: floor.seating.tableSize,
        })}
        action={{
          label: t('common.edit'),
          onPress: () => openSheet({name: 'tables'}),
        }}
      />
      {/* Always rendered, so that the tables below stay where they are. */}
      <Button
        label={t(balance ? 'floor.tables.balance' : 'floor.tables.balanced')}
        icon={ArrowSwapHorizontal}
        variant="tonal"
        size="medium"
        disabled={!balance}
        onPress={() => openSheet({name: 'balance'})}
      />
    </>
  );
}

export function TableList({
  query,
}: {
  query: ApiQuery<'getFloor'>;
}): ReactElement {
  const {floor} = useFloorContext();
  const tables = useMemo(() => listTables(floor), [floor]);
  return (
    <QueryList
      query={query}
      items={tables}
      getKey={table => String(table.tableNumber)}
      renderItem={table => <TableCard table={table} />}
      header={<TableTools />}
      empty={<NoTables />}
    />
  );
}
