import {matchesSearch} from '@finalka/domain/common/searchText';
import {isCheckedIn} from '@finalka/domain/floor/roster';
import type {Floor, FloorPlayer} from '@finalka/domain/floor/schemas';

export const ROSTER_GROUPS = ['inPlay', 'out', 'absent'] as const;
export type RosterGroup = (typeof ROSTER_GROUPS)[number];

const nameCollator = new Intl.Collator('ru', {numeric: true});

export function getRosterGroup(player: FloorPlayer): RosterGroup {
  if (!isCheckedIn(player)) {
    return 'absent';
  }
  return player.place === null ? 'inPlay' : 'out';
}

/** By place, then by name. */
export function listGroupPlayers(
  floor: Pick<Floor, 'players'>,
  group: RosterGroup,
  searchText: string = '',
): FloorPlayer[] {
  return floor.players
    .filter(
      player =>
        getRosterGroup(player) === group &&
        (searchText === '' || matchesSearch(player.displayName, searchText)),
    )
    .sort(
      (first, second) =>
        Number(first.place) - Number(second.place) ||
        nameCollator.compare(first.displayName, second.displayName),
    );
}
