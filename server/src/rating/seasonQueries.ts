import {
  daySchema,
  type Page,
  type PageQuery,
} from '@finalka/domain/common/schemas';
import type {Season} from '@finalka/domain/rating/schemas';
import {getSeasonDay} from '@finalka/domain/rating/seasons';
import type {Queryable, SqlFragment} from '../database/connect';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';
import {requireRow} from '../database/rows';

function selectSeasons(sql: Queryable, today: string): SqlFragment {
  return sql`select *, ${today}::date between start_date and end_date as active from seasons`;
}

export async function getSeason(
  sql: Queryable,
  seasonId: string,
  now: Date,
): Promise<Season> {
  const rows = await sql<
    Season[]
  >`${selectSeasons(sql, getSeasonDay(now))} where id = ${seasonId}`;
  return requireRow(rows, 'season_not_found');
}

/** The active season or, between seasons, the one that ended last. */
export async function findLatestSeason(
  sql: Queryable,
  now: Date,
): Promise<Season | null> {
  const today = getSeasonDay(now);
  const [season] = await sql<Season[]>`
    ${selectSeasons(sql, today)} where start_date <= ${today} order by start_date desc limit 1`;
  return season ?? null;
}

export async function listSeasons(
  sql: Queryable,
  {cursor, limit}: PageQuery,
  now: Date,
): Promise<Page<Season>> {
  const lastStartDate = decodeCursor(daySchema, cursor);
  const rows = await sql<Season[]>`
    ${selectSeasons(sql, getSeasonDay(now))}
    where start_date < ${lastStartDate ?? 'infinity'}
    order by start_date desc ${limitToPage(sql, limit)}`;
  return buildPage(rows, limit, season => season.startDate);
}
