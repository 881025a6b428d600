import {DAYS_PER_WEEK} from '@finalka/domain/common/duration';
import {formatWallClock, parseWallClock} from '../../shared/wallClock';

/** The most that a month spans. A fixed count keeps the sheet's height, and its buttons, still. */
const WEEK_COUNT = 6;

/** Months are `yyyy-MM` and dates `yyyy-MM-dd`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

function getMonthStart(month: string): Date {
  return parseWallClock('date', `${month}-01`);
}

export function addMonths(month: string, count: number): string {
  const date = getMonthStart(month);
  date.setUTCMonth(date.getUTCMonth() + count);
  return getMonth(formatWallClock('date', date));
}

/** Weeks start on Monday and include the neighbouring months' dates. */
export function getCalendarWeeks(month: string): string[][] {
  const leadingDayCount =
    (getMonthStart(month).getUTCDay() + 6) % DAYS_PER_WEEK;
  return Array.from({length: WEEK_COUNT}, (_week, weekIndex) =>
    Array.from({length: DAYS_PER_WEEK}, (_day, dayIndex) => {
      const date = getMonthStart(month);
      date.setUTCDate(
        1 + weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount,
      );
      return formatWallClock('date', date);
    }),
  );
}
