import type {ErrorCode} from '../api/errors';
import {addDays, fromClubTime, toClubTime} from '../common/clubTime';
import {DAY_MS, DAYS_PER_WEEK} from '../common/duration';
import type {RepeatRule, Tournament} from './schemas';

export const MAX_LATE_REGISTRATION_MS = DAYS_PER_WEEK * DAY_MS;

export type TournamentTimes = Pick<Tournament, 'startAt' | 'lateRegEndAt'>;

export function shiftInstant(instant: string, offsetMs: number): string {
  return new Date(Date.parse(instant) + offsetMs).toISOString();
}

export function getIntervalMs(start: string, end: string): number {
  return Date.parse(end) - Date.parse(start);
}

export function getLateRegistrationError({
  startAt,
  lateRegEndAt,
}: TournamentTimes): ErrorCode | null {
  const durationMs = getIntervalMs(startAt, lateRegEndAt);
  if (durationMs < 0) {
    return 'late_registration_before_start';
  }
  return durationMs > MAX_LATE_REGISTRATION_MS
    ? 'late_registration_too_long'
    : null;
}

/** Moves the start and keeps the length of late registration. */
export function moveStart(
  times: TournamentTimes,
  startAt: string,
): TournamentTimes {
  return {
    startAt,
    lateRegEndAt: shiftInstant(
      startAt,
      getIntervalMs(times.startAt, times.lateRegEndAt),
    ),
  };
}

/** 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(day: string): number {
  return new Date(day).getUTCDay() || DAYS_PER_WEEK;
}

/** `firstStartAt`, then the same club time on each chosen weekday of the `weekCount` weeks that begin on its day. */
export function listSeriesStarts(
  firstStartAt: string,
  {weekdays, weekCount}: RepeatRule,
  timeZone: string,
): string[] {
  const {day: firstDay, time} = toClubTime(firstStartAt, timeZone);
  const laterDays = Array.from(
    {length: weekCount * DAYS_PER_WEEK - 1},
    (_value, index) => addDays(firstDay, index + 1),
  );
  const laterStarts = laterDays
    .filter(day => weekdays.includes(getIsoWeekday(day)))
    .map(day => fromClubTime({day, time}, timeZone).toISOString());
  return [firstStartAt, ...laterStarts];
}
