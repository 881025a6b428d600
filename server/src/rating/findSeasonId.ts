import {toClubTime} from '@finalka/domain/common/clubTime';
import type {Transaction} from '../database/transaction';

/** The season whose dates contain `startAt` in the club's `timeZone`. */
export async function findSeasonId(
  {sql}: Transaction,
  startAt: Date | string,
  timeZone: string,
): Promise<string | null> {
  const {day} = toClubTime(startAt, timeZone);
  const [season] = await sql<{id: string}[]>`
    select id from seasons where ${day}::date between start_date and end_date`;
  return season?.id ?? null;
}
