import {fromZonedTime, getTimezoneOffset} from 'date-fns-tz';
import {DAY_MS} from './duration';

/** A wall-clock reading: `yyyy-MM-dd` and `HH:mm`. */
export interface ClubTime {
  day: string;
  time: string;
}

export function getUtcOffsetMs(
  instant: Date | string,
  timeZone: string,
): number {
  return getTimezoneOffset(timeZone, new Date(instant));
}

export function toClubTime(instant: Date | string, timeZone: string): ClubTime {
  const wallClock = new Date(
    new Date(instant).getTime() + getUtcOffsetMs(instant, timeZone),
  ).toISOString();
  return {day: wallClock.slice(0, 10), time: wallClock.slice(11, 16)};
}

export function fromClubTime({day, time}: ClubTime, timeZone: string): Date {
  return fromZonedTime(`${day}T${time}:00`, timeZone);
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}
