import {ApiError} from '../api/errors';
import {DAY_MS} from '../common/duration';
import type {PlaceChange} from './schemas';

export type Placement = Required<PlaceChange>;

export interface FinishingOrder<Entry extends Placement> {
  placements: Entry[];
  isWinnerMarked: boolean;
}

export function canClubCorrect(finishedAt: string, now: Date): boolean {
  return now.getTime() < Date.parse(finishedAt) + DAY_MS;
}

function indexChanges(
  placements: Placement[],
  changes: PlaceChange[],
): Map<string, PlaceChange> {
  const playerIds = new Set(placements.map(({userId}) => userId));
  const changesByUserId = new Map<string, PlaceChange>();
  for (const change of changes) {
    const {userId} = change;
    if (!playerIds.has(userId)) {
      throw new ApiError('correction_player_unknown', {userId});
    }
    if (changesByUserId.has(userId)) {
      throw new ApiError('correction_player_repeated', {userId});
    }
    changesByUserId.set(userId, change);
  }
  return changesByUserId;
}

/**
 * Returns the corrected order, the winner first, or throws unless its places are exactly 1…N.
 * A final-table mark stays with its player; a flag that came only from winning moves with the win.
 */
export function applyCorrection<Entry extends Placement>(
  {placements, isWinnerMarked}: FinishingOrder<Entry>,
  changes: PlaceChange[],
): FinishingOrder<Entry> {
  const changesByUserId = indexChanges(placements, changes);
  const corrected = placements
    .map(entry => {
      const change = changesByUserId.get(entry.userId);
      const isMarked = entry.place === 1 ? isWinnerMarked : entry.finalTable;
      return {
        ...entry,
        place: change?.place ?? entry.place,
        finalTable: change?.finalTable ?? isMarked,
      };
    })
    .sort((first, second) => first.place - second.place);

  const takenPlaces = new Set(corrected.map(({place}) => place));
  for (let place = 1; place <= corrected.length; place += 1) {
    if (!takenPlaces.has(place)) {
      throw new ApiError('correction_place_missing', {
        place,
        playerCount: corrected.length,
      });
    }
  }
  return {
    placements: corrected.map(entry =>
      entry.place === 1 ? {...entry, finalTable: true} : entry,
    ),
    isWinnerMarked: corrected[0]?.finalTable ?? false,
  };
}

/** The entries of `corrected` that differ from `original`. Both are ordered by place. */
export function findChangedPlacements<Entry extends Placement>(
  original: Placement[],
  corrected: Entry[],
): Entry[] {
  return corrected.filter(
    ({userId, finalTable}, index) =>
      userId !== original[index]?.userId ||
      finalTable !== original[index].finalTable,
  );
}

/** The changes that put a player in `target.place`: its holder swaps with them, or those in between shift by one. */
export function planMove(
  placements: Placement[],
  target: PlaceChange,
  mode: 'swap' | 'shift',
): PlaceChange[] {
  const others = placements.filter(({userId}) => userId !== target.userId);
  const oldPlace =
    placements.findIndex(({userId}) => userId === target.userId) + 1;
  const otherChanges = others.map(({userId, place}, index) =>
    mode === 'swap'
      ? {userId, place: place === target.place ? oldPlace : place}
      : {userId, place: index + 1 < target.place ? index + 1 : index + 2},
  );
  return [target, ...otherChanges];
}
