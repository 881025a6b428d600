import type {Language} from '@finalka/domain/common/language';
import type {
  Standing,
  StandingsPage,
  StandingsQuery,
} from '@finalka/domain/rating/schemas';
import * as z from 'zod';
import {selectPersonColumns} from '../account/personColumns';
import type {Queryable, SqlFragment} from '../database/connect';
import {decodeCursor, encodeCursor} from '../database/pagination';
import {
  selectConsecutiveRank,
  selectRank,
  selectScatteredRank,
} from './rankSql';

export const sortKeySchema = z.string().regex(/^[0-9a-f]{72}$/);
const cursorSchema = z.tuple([z.enum(['after', 'before']), sortKeySchema]);
type Cursor = z.infer<typeof cursorSchema>;

const NATIONAL_PAGE_RANKS = `${selectConsecutiveRank('national')} as rank, null as city_rank`;
const CITY_PAGE_RANKS = `${selectScatteredRank()} as rank, ${selectConsecutiveRank('city')} as city_rank`;
const NATIONAL_RANK = `${selectRank('page', 'national')} as rank, null as city_rank`;
const BOTH_RANKS = `${selectRank('page', 'national')} as rank,
  case when page.city_id is not null then ${selectRank('page', 'city')} end as city_rank`;

/** Selects `Standing` fields from the common table expression `page`. */
function selectStandings(
  sql: Queryable,
  rankColumns: string,
  language: Language,
): SqlFragment {
  return sql`
    select page.season_id || '_' || page.user_id as id, page.season_id, page.city_id,
      page.points, page.played, page.wins, page.final_tables, encode(page.sort_key, 'hex') as cursor_key,
      (select name from cities where id = page.city_id) as city,
      ${selectPersonColumns(sql, language)}, ${sql.unsafe(rankColumns)}
    from page join users on users.id = page.user_id`;
}

interface StandingLookup {
  seasonId: string;
  userId: string;
  language: Language;
  includesCityRank: boolean;
}

export async function findStanding(
  sql: Queryable,
  {seasonId, userId, language, includesCityRank}: StandingLookup,
): Promise<Standing | null> {
  const [standing] = await sql<Standing[]>`
    with page as (select * from standings where user_id = ${userId} and season_id = ${seasonId})
    ${selectStandings(sql, includesCityRank ? BOTH_RANKS : NATIONAL_RANK, language)}`;
  return standing ?? null;
}

/** Selects the standings in scope, starting at the requested position and in the cursor's direction. */
function selectFromPosition(
  sql: Queryable,
  seasonId: string,
  {cityId, aroundUserId, limit}: StandingsQuery,
  cursor: Cursor | null,
): SqlFragment {
  const inScope = cityId
    ? sql`select * from standings where season_id = ${seasonId} and city_id = ${cityId}`
    : sql`select * from standings where season_id = ${seasonId}`;
  if (cursor) {
    const [direction, sortKey] = cursor;
    return direction === 'after'
      ? sql`${inScope} and sort_key > decode(${sortKey}, 'hex') order by sort_key`
      : sql`${inScope} and sort_key < decode(${sortKey}, 'hex') order by sort_key desc`;
  }
  if (!aroundUserId) {
    return sql`${inScope} order by sort_key`;
  }
  return sql`
    ${inScope} and sort_key >= coalesce((
      select sort_key from (
        ${inScope} and sort_key <= (
          select sort_key from standings where user_id = ${aroundUserId} and season_id = ${seasonId}
        )
        order by sort_key desc limit ${sql.unsafe(String(Math.ceil(limit / 2)))}
      ) as upper_half
      order by sort_key limit 1
    ), '')
    order by sort_key`;
}

/** One statement reads the rows and their ranks, and a cursor holds no rank, so none is stale. */
export async function listStandings(
  sql: Queryable,
  seasonId: string,
  query: StandingsQuery,
  language: Language,
): Promise<StandingsPage> {
  const cursor = decodeCursor(cursorSchema, query.cursor);
  const isBackward = cursor?.[0] === 'before';
  const rowCount = isBackward ? query.limit : query.limit + 1;
  // With the limit as a parameter, PostgreSQL would plan the statement again on every call.
  const rows = await sql<(Standing & {cursorKey: string})[]>`
    with page as (
      select *, lag(points) over by_rank as previous_points, lag(sort_key) over by_rank as previous_sort_key
      from (
        ${selectFromPosition(sql, seasonId, query, cursor)} limit ${sql.unsafe(String(rowCount))}
      ) as selected
      window by_rank as (order by sort_key)
    )
    ${selectStandings(sql, query.cityId ? CITY_PAGE_RANKS : NATIONAL_PAGE_RANKS, language)}
    order by page.sort_key`;

  const items = rows.slice(0, query.limit);
  const [first] = items;
  const last = items.at(-1);
  const hasPreviousPage = first && (first.cityRank ?? first.rank) > 1;
  const hasNextPage = last && (isBackward || rows.length > query.limit);
  return {
    items,
    previousCursor: hasPreviousPage
      ? encodeCursor(['before', first.cursorKey])
      : null,
    nextCursor: hasNextPage ? encodeCursor(['after', last.cursorKey]) : null,
  };
}
