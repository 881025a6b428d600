import {
  isInPlay,
  requireCheckedInPlayer,
  setStatus,
  updatePlayers,
} from './roster';
import type {Floor} from './schemas';
import {NO_SEAT, type PickIndex} from './seats';
import {applySeating} from './tables';

/** The status is `final_table` exactly while somebody is marked. */
export function syncFinalTableStatus(floor: Floor): Floor {
  if (floor.players.some(player => player.finalTable)) {
    return setStatus(floor, 'final_table');
  }
  return floor.tournament.status === 'final_table'
    ? setStatus(floor, 'running')
    : floor;
}

export function setFinalTable(floor: Floor, userIds: string[]): Floor {
  const finalists = new Set(
    userIds.map(userId => requireCheckedInPlayer(floor, userId)),
  );
  return syncFinalTableStatus(
    updatePlayers(floor, player => ({finalTable: finalists.has(player)})),
  );
}

/** Marks everyone in play and, where seats are assigned, redraws them at the lowest open table. */
export function drawFinalTable(floor: Floor, pickIndex: PickIndex): Floor {
  const marked = setFinalTable(
    floor,
    floor.players
      .filter(player => player.finalTable || isInPlay(player))
      .map(player => player.userId),
  );
  if (!floor.seating) {
    return marked;
  }
  return applySeating(
    updatePlayers(marked, () => NO_SEAT),
    {...floor.seating, openTables: floor.seating.openTables.slice(0, 1)},
    pickIndex,
  );
}

export function isFinalTableDrawn({tournament, seating}: Floor): boolean {
  return (
    tournament.status === 'final_table' &&
    (seating === null || seating.openTables.length === 1)
  );
}
