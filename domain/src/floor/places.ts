import {ApiError} from '../api/errors';
import type {Tournament} from '../tournaments/schemas';
import {hasLateRegistrationEnded} from '../tournaments/status';
import {
  countCheckedIn,
  requireCheckedInPlayer,
  updatePlayer,
  updatePlayers,
} from './roster';
import type {Floor} from './schemas';
import {drawMissingSeats, listNumbers, NO_SEAT, type PickIndex} from './seats';

/** Best first. There is one for each player in play. */
export function listFreePlaces(floor: Floor): number[] {
  const takenPlaces = new Set(floor.players.map(player => player.place));
  return listNumbers(countCheckedIn(floor)).filter(
    place => !takenPlaces.has(place),
  );
}

/** Adds `offset` to every place strictly between `after` and `before`. */
export function shiftPlaces(
  floor: Floor,
  offset: number,
  {after = 0, before = Infinity}: {after?: number; before?: number} = {},
): Floor {
  return updatePlayers(
    floor,
    ({place}) =>
      place !== null &&
      place > after &&
      place < before && {place: place + offset},
  );
}

/** The worst free place that is not worse than `place`. */
export function findFreePlaceUpTo(
  floor: Floor,
  place: number,
): number | undefined {
  return listFreePlaces(floor)
    .filter(freePlace => freePlace <= place)
    .at(-1);
}

export interface Elimination {
  userId: string;
  place?: number | null;
  swapWithUserId?: string | null;
}

export function eliminatePlayer(
  floor: Floor,
  {userId, place, swapWithUserId}: Elimination,
): Floor {
  const player = requireCheckedInPlayer(floor, userId);
  const playerCount = countCheckedIn(floor);
  const newPlace = place ?? player.place ?? Math.max(...listFreePlaces(floor));
  if (newPlace > playerCount) {
    throw new ApiError('place_out_of_range', {playerCount});
  }
  const eliminated = updatePlayer(floor, userId, {place: newPlace, ...NO_SEAT});
  const holder = floor.players.find(
    other => other !== player && other.place === newPlace,
  );
  if (!holder) {
    return eliminated;
  }
  if (holder.userId !== swapWithUserId || player.place === null) {
    throw new ApiError('place_taken', {
      place: newPlace,
      displayName: holder.displayName,
    });
  }
  return updatePlayer(eliminated, holder.userId, {place: player.place});
}

/** Takes a player's place away. Those who went out after them each drop one place; `earlierIds` went out before. */
export function returnToPlay(
  floor: Floor,
  userId: string,
  earlierIds: string[] = [],
): Floor {
  const {place} = requireCheckedInPlayer(floor, userId);
  if (place === null) {
    return floor;
  }
  const earlierPlaces = floor.players
    .filter(player => earlierIds.includes(player.userId))
    .flatMap(player => player.place ?? [])
    .filter(earlierPlace => earlierPlace < place);
  return shiftPlaces(updatePlayer(floor, userId, {place: null}), 1, {
    after: Math.max(findFreePlaceUpTo(floor, place) ?? 0, ...earlierPlaces),
    before: place,
  });
}

export function isReentryOpen(tournament: Tournament, now: Date): boolean {
  return tournament.allowsReentry && !hasLateRegistrationEnded(tournament, now);
}

export function reenterPlayer(
  floor: Floor,
  userId: string,
  now: Date,
  pickIndex: PickIndex,
): Floor {
  const {place, reentryCount} = requireCheckedInPlayer(floor, userId);
  if (!isReentryOpen(floor.tournament, now)) {
    throw new ApiError(
      floor.tournament.allowsReentry ? 'reentry_closed' : 'reentry_not_allowed',
    );
  }
  if (place === null) {
    return floor;
  }
  return drawMissingSeats(
    updatePlayer(returnToPlay(floor, userId), userId, {
      reentryCount: reentryCount + 1,
    }),
    pickIndex,
  );
}
