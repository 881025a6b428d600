import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {getTimezoneOffset} from 'date-fns-tz/getTimezoneOffset';
import {DAY_MS, HOUR_MS} from './duration';
import type {Language, LocalizedText} from './language';

const MOSCOW_UTC_OFFSET_HOURS = 3;
const MOSCOW_ZONE_NAME: LocalizedText = {en: 'MSK', ru: 'МСК'};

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

/** Names a zone by its offset from Moscow, as Russians do: «МСК», «МСК+2». */
export function formatZoneName(
  instant: Date | string,
  timeZone: string,
  language: Language,
): string {
  const hours =
    getUtcOffsetMs(instant, timeZone) / HOUR_MS - MOSCOW_UTC_OFFSET_HOURS;
  if (hours === 0) {
    return MOSCOW_ZONE_NAME[language];
  }
  return `${MOSCOW_ZONE_NAME[language]}${hours > 0 ? '+' : '−'}${Math.abs(hours)}`;
}
