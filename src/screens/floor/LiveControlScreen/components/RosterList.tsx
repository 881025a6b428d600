import {getCheckInOpensAt} from '@finalka/domain/floor/door';
import {isReentryOpen} from '@finalka/domain/floor/places';
import type {FloorPlayer} from '@finalka/domain/floor/schemas';
import {listTables, type Table} from '@finalka/domain/floor/seats';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../../components/Chip';
import {QueryList} from '../../../../components/QueryList';
import {SearchField} from '../../../../components/SearchField';
import type {ApiQuery} from '../../../../hooks/useApi';
import {useFloorContext} from '../../FloorContext';
import {
  getRosterGroup,
  ROSTER_GROUPS,
  type RosterGroup,
} from '../../rosterGroups';
import {useStableRows, type RosterFilter} from '../../hooks/useStableRows';
import {buildNamesakeLabels} from '../../namesakes';
import {EmptyRoster} from './EmptyRoster';
import {GroupSelector} from './GroupSelector';
import {RosterRow} from './RosterRow';
import {TableCard} from './TableCard';
import {TableTools} from './TableList';
import {WaitlistLink} from './WaitlistLink';

interface RosterListProps {
  query: ApiQuery<'getFloor'>;
  header?: ReactNode;
  /** A narrow window has no column for the tables, so they share this list. */
  includesTables?: boolean;
}

export function RosterList({
  query,
  header,
  includesTables = false,
}: RosterListProps): ReactElement {
  const {t} = useTranslation();
  const {floor, now, runCommand, pendingCommands, sheet, openSheet} =
    useFloorContext();
  const countGroup = (group: RosterGroup): number =>
    floor.players.filter(player => getRosterGroup(player) === group).length;
  const [filter, setFilter] = useState<RosterFilter>(() => ({
    group:
      ROSTER_GROUPS.find(group => countGroup(group) > 0) ??
      (now < getCheckInOpensAt(floor.tournament) ? 'absent' : 'inPlay'),
    searchText: '',
  }));
  const [isTablesChipOn, setIsTablesChipOn] = useState(false);
  const showsTables =
    includesTables && isTablesChipOn && floor.seating !== null;
  // The reseat sheet covers the list, so a new filter can safely drop the rows of eliminated players.
  const isReseating = sheet?.name === 'reseat';
  const rowFilter = useMemo(
    () => ({...filter, isReseating}),
    [filter, isReseating],
  );
  const players = useStableRows(floor, rowFilter);
  const namesakeLabels = useMemo(
    () => buildNamesakeLabels(floor.players),
    [floor.players],
  );
  const tables = useMemo(
    () => (showsTables ? listTables(floor) : null),
    [floor, showsTables],
  );

  function selectGroup(group: RosterGroup): void {
    setIsTablesChipOn(false);
    setFilter({...filter, group});
  }

  function toggleTables(): void {
    setIsTablesChipOn(!showsTables);
    if (!floor.seating) {
      openSheet({name: 'tables'});
    }
  }

  function renderItem(item: FloorPlayer | Table): ReactElement {
    return 'userId' in item ? (
      <RosterRow
        player={item}
        namesakeLabel={namesakeLabels.get(item.userId)}
        listGroup={filter.group}
        isReentryOpen={isReentryOpen(floor.tournament, now)}
        isPending={pendingCommands.some(({userId}) => userId === item.userId)}
        runCommand={runCommand}
        openSheet={openSheet}
      />
    ) : (
      <TableCard table={item} />
    );
  }

  return (
    <QueryList<FloorPlayer | Table>
      query={query}
      items={tables ?? players}
      isGrouped={!showsTables}
      getKey={item =>
        'userId' in item ? item.userId : String(item.tableNumber)
      }
      getItemType={item => ('userId' in item ? 'player' : 'table')}
      renderItem={renderItem}
      onRefresh={async () => setFilter({...filter})}
      header={
        <>
          {/* During a search the keyboard leaves no room for both the header and the matches. */}
          {filter.searchText === '' && header}
          <GroupSelector
            selectedGroup={showsTables ? null : filter.group}
            countGroup={countGroup}
            onSelect={selectGroup}
          />
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <SearchField
                label={t('floor.search')}
                value={filter.searchText}
                onChangeText={searchText => {
                  setIsTablesChipOn(false);
                  setFilter({...filter, searchText});
                }}
              />
            </View>
            {includesTables && (
              <Chip
                label={t('floor.tables.title')}
                icon={Category}
                isSelected={showsTables}
                onPress={toggleTables}
              />
            )}
          </View>
          {showsTables && <TableTools />}
        </>
      }
      footer={
        !showsTables && filter.group === 'absent' ? <WaitlistLink /> : undefined
      }
      empty={<EmptyRoster filter={filter} onSelectGroup={selectGroup} />}
    />
  );
}
