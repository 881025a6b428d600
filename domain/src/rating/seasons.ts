import {addDays, fromClubTime, toClubTime} from '../common/clubTime';

// A season opens and closes at one instant for the whole country.
const SEASON_TIME_ZONE = 'Europe/Moscow';

/** The day that decides whether a season is active or has ended. */
export function getSeasonDay(now: Date): string {
  return toClubTime(now, SEASON_TIME_ZONE).day;
}

export function getSeasonEnd(endDate: string): Date {
  return fromClubTime(
    {day: addDays(endDate, 1), time: '00:00'},
    SEASON_TIME_ZONE,
  );
}

export function getSeasonPhase(
  {startDate, endDate}: {startDate: string; endDate: string},
  now: Date,
): 'upcoming' | 'active' | 'ended' {
  const today = getSeasonDay(now);
  if (today < startDate) {
    return 'upcoming';
  }
  return today > endDate ? 'ended' : 'active';
}
