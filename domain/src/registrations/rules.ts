import type {ErrorCode} from '../api/errors';
import type {
  Tournament,
  TournamentDetail,
  TournamentStatus,
} from '../tournaments/schemas';
import {
  getTerminalStatusError,
  hasLateRegistrationEnded,
  hasStarted,
  isFull,
  type TournamentTiming,
} from '../tournaments/status';
import type {Registration, RegistrationState} from './schemas';

/** `running` is included because the first check-in sets it, up to two hours before the start. */
export const OPEN_REGISTRATION_STATUSES: TournamentStatus[] = [
  'scheduled',
  'running',
];

/** Whether a registration in this state counts towards `registeredCount`. */
export function holdsSeat(
  state: RegistrationState | null | undefined,
): boolean {
  return state === 'registered' || state === 'checked_in';
}

export function isRegistrationOpen(
  tournament: TournamentTiming,
  now: Date,
): boolean {
  return (
    OPEN_REGISTRATION_STATUSES.includes(tournament.status) &&
    !hasLateRegistrationEnded(tournament, now)
  );
}

/** Whether players can join the waiting list and be promoted from it. */
export function isWaitlistOpen(
  tournament: TournamentTiming,
  now: Date,
): boolean {
  return isRegistrationOpen(tournament, now) && !hasStarted(tournament, now);
}

/** From the start nobody is promoted, so each player who waits ahead of the caller claims one free seat. */
export function hasUnclaimedSeat({
  capacity,
  registeredCount,
  waitlistCount,
  waitlistPosition,
}: TournamentDetail): boolean {
  const aheadCount =
    waitlistPosition === null ? waitlistCount : waitlistPosition - 1;
  return registeredCount + aheadCount < capacity;
}

export function getClosedRegistrationError(
  tournament: TournamentTiming,
  now: Date,
): ErrorCode | null {
  return isRegistrationOpen(tournament, now)
    ? null
    : (getTerminalStatusError(tournament) ?? 'registration_closed');
}

export function getWaitlistError(
  tournament: TournamentTiming &
    Pick<Tournament, 'registeredCount' | 'capacity'>,
  now: Date,
): ErrorCode | null {
  if (!isWaitlistOpen(tournament, now)) {
    return getClosedRegistrationError(tournament, now) ?? 'waitlist_closed';
  }
  return isFull(tournament) ? null : 'seats_available';
}

export function getCancellationError(
  tournament: TournamentTiming,
  {place}: Pick<Registration, 'place'>,
  now: Date,
): ErrorCode | null {
  const statusError = getTerminalStatusError(tournament);
  if (statusError) {
    return statusError;
  }
  if (hasStarted(tournament, now)) {
    return 'cancellation_closed';
  }
  return place === null ? null : 'cancellation_after_elimination';
}

/** The last player standing has place 1 before Finish. */
export function isEliminated({place}: Pick<Registration, 'place'>): boolean {
  return place !== null && place > 1;
}
