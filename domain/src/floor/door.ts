import {ApiError, type ErrorCode} from '../api/errors';
import {HOUR_MS} from '../common/duration';
import type {RegistrationState} from '../registrations/schemas';
import type {Tournament} from '../tournaments/schemas';
import {
  hasLateRegistrationEnded,
  type TournamentTiming,
} from '../tournaments/status';
import {syncFinalTableStatus} from './finalTable';
import {listFreePlaces, shiftPlaces} from './places';
import {
  isCheckedIn,
  requirePlayer,
  requirePlayerInPlay,
  startTournament,
  updatePlayer,
} from './roster';
import type {Floor, FloorPlayer, PassSummary} from './schemas';
import {NO_SEAT} from './seats';

const CHECK_IN_LEAD_MS = 2 * HOUR_MS;

export function getCheckInOpensAt({
  startAt,
}: Pick<Tournament, 'startAt'>): Date {
  return new Date(Date.parse(startAt) - CHECK_IN_LEAD_MS);
}

/** The first reason that stops a check-in, in the order that the scanner reports them. */
export function findCheckInError(
  tournament: TournamentTiming,
  state: RegistrationState,
  now: Date,
): ErrorCode | null {
  if (tournament.status === 'cancelled') {
    return 'tournament_cancelled';
  }
  if (state === 'cancelled') {
    return 'pass_cancelled';
  }
  if (state === 'checked_in') {
    return 'already_checked_in';
  }
  if (now < getCheckInOpensAt(tournament)) {
    return 'check_in_too_early';
  }
  const isClosed =
    tournament.status === 'finished' ||
    hasLateRegistrationEnded(tournament, now);
  return isClosed ? 'check_in_closed' : null;
}

export function summarizePass(
  {
    id,
    title,
    startAt,
    timeZone,
  }: Pick<Tournament, 'id' | 'title' | 'startAt' | 'timeZone'>,
  player: FloorPlayer,
): PassSummary {
  return {
    ...player,
    tournamentId: id,
    tournamentTitle: title,
    startAt,
    timeZone,
  };
}

/** Checks a player in, without a seat. The field grows, so everyone who is out drops one place. */
export function addToField(
  floor: Floor,
  userId: string,
  checkedInAt: string,
): Floor {
  if (isCheckedIn(requirePlayer(floor, userId))) {
    throw new ApiError('already_checked_in');
  }
  return startTournament(
    updatePlayer(shiftPlaces(floor, 1), userId, {
      state: 'checked_in',
      checkedInAt,
    }),
  );
}

/** Returns a player to `registered`, and closes up the places for the smaller field. */
export function removeFromField(floor: Floor, userId: string): Floor {
  const player = requirePlayer(floor, userId);
  if (!isCheckedIn(player)) {
    return floor;
  }
  const removed = updatePlayer(floor, userId, {
    state: 'registered',
    checkedInAt: null,
    finalTable: false,
    place: null,
    reentryCount: 0,
    ...NO_SEAT,
  });
  const removedPlace = player.place ?? listFreePlaces(floor)[0];
  return syncFinalTableStatus(shiftPlaces(removed, -1, {after: removedPlace}));
}

/** Staff undo a check-in only while the player has no place. */
export function checkOutPlayer(floor: Floor, userId: string): Floor {
  if (isCheckedIn(requirePlayer(floor, userId))) {
    requirePlayerInPlay(floor, userId);
  }
  return removeFromField(floor, userId);
}

/** Late registration ends neither in the past nor before the start. Null asks to close it. */
export function resolveLateRegistrationEnd(
  tournament: Tournament,
  requestedEnd: string | null,
  now: Date,
): Date {
  const currentEndMs = Date.parse(tournament.lateRegEndAt);
  const earliestMs = Math.max(
    Date.parse(tournament.startAt),
    Math.min(now.getTime(), currentEndMs),
  );
  const requestedMs =
    requestedEnd === null ? earliestMs : Date.parse(requestedEnd);
  return new Date(Math.max(earliestMs, requestedMs));
}
