import {
  addDays,
  formatZoneName,
  getUtcOffsetMs,
  toClubTime,
} from '@finalka/domain/common/clubTime';
import {MINUTE_MS} from '@finalka/domain/common/duration';
import type {Language} from '@finalka/domain/common/language';
import {t} from 'i18next';
import {getServerNow} from '../store/serverClockStore';
import {getLanguage} from './i18n';

const LOCALES: Record<Language, string> = {en: 'en-GB', ru: 'ru-RU'};

/** Returns a getter of the current language's formatter. Each is created at its first use, because that is slow. */
function createPerLanguage<Formatter>(
  create: (locale: string) => Formatter,
): () => Formatter {
  const formatters: Partial<Record<Language, Formatter>> = {};
  return () => {
    const language = getLanguage();
    return (formatters[language] ??= create(LOCALES[language]));
  };
}

function createDayFormats(
  options: Intl.DateTimeFormatOptions,
): () => Intl.DateTimeFormat {
  return createPerLanguage(
    locale => new Intl.DateTimeFormat(locale, {...options, timeZone: 'UTC'}),
  );
}

const getIntegerFormat = createPerLanguage(
  locale => new Intl.NumberFormat(locale, {maximumFractionDigits: 0}),
);
const getDecimalFormat = createPerLanguage(
  locale =>
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    }),
);
const DAY_FORMAT_GETTERS = {
  short: createDayFormats({day: 'numeric', month: 'short'}),
  long: createDayFormats({day: 'numeric', month: 'long'}),
  weekday: createDayFormats({weekday: 'long', day: 'numeric', month: 'long'}),
  year: createDayFormats({day: 'numeric', month: 'long', year: 'numeric'}),
  field: createDayFormats({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  }),
};

export function formatInteger(value: number): string {
  return getIntegerFormat().format(value);
}

export function formatDecimal(value: number): string {
  return getDecimalFormat().format(value);
}

export function formatRoubles(amount: number): string {
  return t('common.roubles', {amount: formatInteger(amount)});
}

/** "3rd", «3-е». */
export function formatOrdinal(value: number): string {
  return t('common.ordinal', {
    count: value,
    number: formatInteger(value),
    ordinal: true,
  });
}

/** "3rd place", «3-е место». */
export function formatPlace(place: number): string {
  return t('common.place', {ordinal: formatOrdinal(place)});
}

/** `day` is `yyyy-MM-dd`. The day number never wraps apart from its month, and a Russian year has no «г.». */
export function formatDay(
  day: string,
  style: keyof typeof DAY_FORMAT_GETTERS = 'long',
): string {
  const text = DAY_FORMAT_GETTERS[style]()
    .format(new Date(day))
    .replace(/\sг\.$/, '')
    .replace(/(\d) /, '$1\u00a0');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Today, 7 January" or "Friday 15 January". */
export function formatDayHeading(day: string, today: string): string {
  const date = formatDay(day);
  switch (day) {
    case today:
      return t('common.today', {date});
    case addDays(today, 1):
      return t('common.tomorrow', {date});
    case addDays(today, -1):
      return t('common.yesterday', {date});
    default:
      return formatDay(day, 'weekday');
  }
}

export function formatClubTime(
  instant: Date | string,
  timeZone: string,
): string {
  return toClubTime(instant, timeZone).time;
}

/** "7 January", with the year when it is not the current one. */
export function formatClubDate(
  instant: Date | string,
  timeZone: string,
): string {
  const {day} = toClubTime(instant, timeZone);
  const currentYear = toClubTime(getServerNow(), timeZone).day.slice(0, 4);
  return formatDay(day, day.startsWith(currentYear) ? 'long' : 'year');
}

/** Names the zone as Russians do («МСК+2»), or returns null when the device's clock shows the same time. */
export function formatZoneIfDifferent(
  instant: Date | string,
  timeZone: string,
): string | null {
  const offsetMs = getUtcOffsetMs(instant, timeZone);
  if (offsetMs === -new Date(instant).getTimezoneOffset() * MINUTE_MS) {
    return null;
  }
  return formatZoneName(instant, timeZone, getLanguage());
}

export function formatZonedTime(
  instant: Date | string,
  timeZone: string,
): string {
  return `${formatClubTime(instant, timeZone)} ${formatZoneIfDifferent(instant, timeZone) ?? ''}`.trim();
}
