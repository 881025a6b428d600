import {ApiError} from '../api/errors';
import {MIN_RATED_PLAYER_COUNT} from '../rating/points';
import {listFreePlaces} from './places';
import {countCheckedIn, isCheckedIn, setStatus, updatePlayers} from './roster';
import {MAX_TABLE_SIZE, type Floor, type FloorPlayer} from './schemas';
import {NO_SEAT} from './seats';

export type FinishWarning =
  'unrated' | 'noFinalists' | 'tooManyFinalists' | 'finalistsNotOnTop';

/** True when every place is taken, or only the winner's is left for the last player standing. */
export function canFinish(floor: Floor): boolean {
  return (
    countCheckedIn(floor) > 0 &&
    listFreePlaces(floor).every(place => place === 1)
  );
}

export function finishTournament(floor: Floor): Floor {
  if (countCheckedIn(floor) === 0) {
    throw new ApiError('finish_without_players');
  }
  if (!canFinish(floor)) {
    throw new ApiError('finish_without_places', {
      playerCount: listFreePlaces(floor).length,
    });
  }
  const placed = updatePlayers(floor, player => {
    if (!isCheckedIn(player)) {
      return {state: 'no_show'};
    }
    const isWinner = (player.place ?? 1) === 1;
    return isWinner && {place: 1, finalTable: true, ...NO_SEAT};
  });
  return setStatus(placed, 'finished');
}

export function areFinalistsOnTop(
  players: Pick<FloorPlayer, 'place' | 'finalTable'>[],
): boolean {
  const finalists = players.filter(
    player => player.finalTable || player.place === 1,
  );
  return finalists.every(player => Number(player.place) <= finalists.length);
}

/** What staff should check before Finish. Requires `canFinish(floor)`. */
export function listFinishWarnings(floor: Floor): FinishWarning[] {
  const finalists = finishTournament(floor).players.filter(
    player => player.finalTable,
  );
  const checks: [FinishWarning, boolean][] = [
    ['unrated', countCheckedIn(floor) < MIN_RATED_PLAYER_COUNT],
    ['noFinalists', !floor.players.some(player => player.finalTable)],
    ['tooManyFinalists', finalists.length > MAX_TABLE_SIZE],
    ['finalistsNotOnTop', !areFinalistsOnTop(finalists)],
  ];
  return checks.filter(([, applies]) => applies).map(([warning]) => warning);
}
