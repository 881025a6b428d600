import {addDays, toClubTime} from '@finalka/domain/common/clubTime';
import {DAY_MS} from '@finalka/domain/common/duration';
import type {ServerContext} from '../../server/src/context';
import {pickItem} from '../pickItem';
import {callHandler, rewindClock, type DemoUser} from './callHandler';

const HALF_SEASON_DAYS = 45;
const SEASON_DAYS = 2 * HALF_SEASON_DAYS + 2;
const SEASON_NAMES = ['Зима', 'Весна', 'Лето', 'Осень'];

/** Days since the first day of the past season. */
export const HISTORY_DAY_COUNT = SEASON_DAYS + HALF_SEASON_DAYS;

function createSeasonName(middleDay: string): string {
  // Shifted by a month, because December belongs to the next year's winter.
  const date = new Date(addDays(middleDay, 31));
  return `${pickItem(SEASON_NAMES, Math.floor(date.getUTCMonth() / 3))} ${date.getUTCFullYear()}`;
}

/** A past season, and a current one that is half over. */
export async function seedSeasons(
  context: ServerContext,
  moderator: DemoUser,
): Promise<void> {
  const today = toClubTime(context.clock.now(), 'Europe/Moscow').day;
  for (const daysAgo of [SEASON_DAYS, 0]) {
    const middleDay = addDays(today, -daysAgo);
    const ageMs = (daysAgo + HALF_SEASON_DAYS + 1) * DAY_MS;
    await callHandler(rewindClock(context, ageMs), moderator, 'createSeason', {
      body: {
        name: createSeasonName(middleDay),
        startDate: addDays(middleDay, -HALF_SEASON_DAYS),
        endDate: addDays(middleDay, HALF_SEASON_DAYS + 1),
      },
    });
  }
}
