import {HOUR_MS} from '../common/duration';
import type {Tournament, TournamentStatus} from './schemas';

/** How long after late registration an unfinished tournament stays on the schedule. */
export const SCHEDULE_RETENTION_MS = 12 * HOUR_MS;

export type TournamentTiming = Pick<
  Tournament,
  'status' | 'startAt' | 'lateRegEndAt'
>;

/** The status displayed to players. */
export type TournamentPhase =
  | Exclude<TournamentStatus, 'scheduled'>
  | 'registration_open'
  | 'full'
  | 'check_in_open'
  | 'unfinished';

export function hasStarted(
  {startAt}: Pick<Tournament, 'startAt'>,
  now: Date,
): boolean {
  return now.getTime() >= Date.parse(startAt);
}

export function hasLateRegistrationEnded(
  {lateRegEndAt}: Pick<Tournament, 'lateRegEndAt'>,
  now: Date,
): boolean {
  return now.getTime() >= Date.parse(lateRegEndAt);
}

export function isTerminalStatus(
  status: TournamentStatus,
): status is 'finished' | 'cancelled' {
  return status === 'finished' || status === 'cancelled';
}

/** The error for any change to a finished or cancelled tournament. */
export function getTerminalStatusError({
  status,
}: Pick<Tournament, 'status'>):
  'tournament_finished' | 'tournament_cancelled' | null {
  return isTerminalStatus(status) ? `tournament_${status}` : null;
}

export function isOnSchedule(
  {status, lateRegEndAt}: TournamentTiming,
  now: Date,
): boolean {
  return (
    !isTerminalStatus(status) &&
    now.getTime() < Date.parse(lateRegEndAt) + SCHEDULE_RETENTION_MS
  );
}

/** Until play begins the status follows the clock; a later status stays. */
export function resolveStatus(
  tournament: TournamentTiming,
  now: Date,
): TournamentStatus {
  const {status} = tournament;
  if (status !== 'scheduled' && status !== 'registration_closed') {
    return status;
  }
  return hasLateRegistrationEnded(tournament, now)
    ? 'registration_closed'
    : 'scheduled';
}

export function isFull({
  registeredCount,
  capacity,
}: Pick<Tournament, 'registeredCount' | 'capacity'>): boolean {
  return registeredCount >= capacity;
}

export function getTournamentPhase(
  tournament: TournamentTiming &
    Pick<Tournament, 'registeredCount' | 'capacity'>,
  now: Date,
): TournamentPhase {
  const status = resolveStatus(tournament, now);
  if (isTerminalStatus(status)) {
    return status;
  }
  if (!isOnSchedule(tournament, now)) {
    return 'unfinished';
  }
  if (status === 'scheduled') {
    return isFull(tournament) ? 'full' : 'registration_open';
  }
  return status === 'running' && !hasStarted(tournament, now)
    ? 'check_in_open'
    : status;
}
