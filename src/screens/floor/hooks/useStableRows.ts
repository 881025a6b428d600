import type {Floor, FloorPlayer} from '@finalka/domain/floor/schemas';
import {useState} from 'react';
import {listGroupPlayers, type RosterGroup} from '../rosterGroups';

export interface RosterFilter {
  group: RosterGroup;
  searchText: string;
}

function refreshRows(
  rows: FloorPlayer[],
  floor: Floor,
  {group, searchText}: RosterFilter,
): FloorPlayer[] {
  const unlistedById = new Map(
    floor.players.map(player => [player.userId, player]),
  );
  const keptRows = rows.map((row): FloorPlayer => {
    const player = unlistedById.get(row.userId);
    unlistedById.delete(row.userId);
    return player ?? {...row, state: 'cancelled'};
  });
  return [
    ...keptRows,
    ...listGroupPlayers(
      {players: [...unlistedById.values()]},
      group,
      searchText,
    ),
  ];
}

/**
 * Row positions are stable: a player who leaves the group keeps their row, and one who joins it is
 * appended. Each new `filter` object sorts the list afresh.
 */
export function useStableRows(
  floor: Floor,
  filter: RosterFilter,
): FloorPlayer[] {
  const [state, setState] = useState(() => ({
    floor,
    filter,
    rows: refreshRows([], floor, filter),
  }));
  if (state.floor === floor && state.filter === filter) {
    return state.rows;
  }
  const rows = refreshRows(
    state.filter === filter ? state.rows : [],
    floor,
    filter,
  );
  setState({floor, filter, rows});
  return rows;
}
