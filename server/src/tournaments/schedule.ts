import {DAY_MS, HOUR_MS} from '@finalka/domain/common/duration';
import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@finalka/domain/common/schemas';
import type {
  ScheduleQuery,
  TournamentSummary,
} from '@finalka/domain/tournaments/schemas';
import {SCHEDULE_RETENTION_MS} from '@finalka/domain/tournaments/status';
import {
  MAX_LATE_REGISTRATION_MS,
  shiftInstant,
} from '@finalka/domain/tournaments/times';
import * as z from 'zod';
import type {ServerContext} from '../context';
import type {Queryable, SqlFragment} from '../database/connect';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';
import type {CityDirectory} from '../system/cities';

const MAX_UTC_OFFSET_MS = 12 * HOUR_MS;

const sortKeySchema = z.tuple([instantSchema, idSchema]);

export type SummaryRow = Omit<TournamentSummary, 'city' | 'timeZone'>;

export function getSortKey({
  startAt,
  id,
}: TournamentSummary): z.infer<typeof sortKeySchema> {
  return [startAt, id];
}

/** The columns of `SummaryRow`, for a query that joins `clubs`. */
export function selectSummaryColumns(sql: Queryable): SqlFragment {
  return sql`
    tournaments.id, tournaments.club_id, clubs.name as club_name, tournaments.city_id,
    tournaments.title, tournaments.start_at,
    tournaments.late_reg_end_at, tournaments.capacity, tournaments.buy_in, tournaments.status,
    tournaments.registered_count`;
}

export function toSummary(
  cities: CityDirectory,
  row: SummaryRow,
): TournamentSummary {
  const {name, timeZone} = cities.get(row.cityId);
  return Object.assign(row, {city: name, timeZone});
}

/** The bound on `start_at` is implied by the one on `late_reg_end_at`, and lets an index scan start there. */
export function matchSchedule(sql: Queryable, now: Date): SqlFragment {
  const cutoffMs = now.getTime() - SCHEDULE_RETENTION_MS;
  return sql`
    tournaments.status not in ('finished', 'cancelled')
    and tournaments.late_reg_end_at > ${new Date(cutoffMs)}
    and tournaments.start_at > ${new Date(cutoffMs - MAX_LATE_REGISTRATION_MS)}`;
}

export function matchAfterCursor(
  sql: Queryable,
  cursor: string | undefined,
): SqlFragment {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  return sortKey
    ? sql`(tournaments.start_at, tournaments.id) > (${new Date(sortKey[0])}, ${sortKey[1]})`
    : sql`true`;
}

// A day filter has two parts: a UTC bound for the index, and the exact test in club time.
function buildFilters(
  sql: Queryable,
  {cityId, clubId, from, to, buyInMin, buyInMax, cursor}: ScheduleQuery,
): SqlFragment[] {
  return [
    matchAfterCursor(sql, cursor),
    cityId !== undefined && sql`and tournaments.city_id = ${cityId}`,
    clubId !== undefined && sql`and tournaments.club_id = ${clubId}`,
    buyInMin !== undefined && sql`and tournaments.buy_in >= ${buyInMin}`,
    buyInMax !== undefined && sql`and tournaments.buy_in <= ${buyInMax}`,
    from !== undefined &&
      sql`and tournaments.start_at >= ${shiftInstant(from, -MAX_UTC_OFFSET_MS)}
        and (tournaments.start_at at time zone cities.time_zone)::date >= ${from}`,
    to !== undefined &&
      sql`and tournaments.start_at < ${shiftInstant(to, DAY_MS)}
        and (tournaments.start_at at time zone cities.time_zone)::date <= ${to}`,
  ].filter(filter => filter !== false);
}

export async function listSchedule(
  {sql, clock, cities}: ServerContext,
  query: ScheduleQuery,
): Promise<Page<TournamentSummary>> {
  // PostgreSQL skips the left join unless a day filter refers to it.
  const rows = await sql<SummaryRow[]>`
    select ${selectSummaryColumns(sql)}
    from tournaments
    join clubs on clubs.id = tournaments.club_id
    left join cities on cities.id = tournaments.city_id
    where ${matchSchedule(sql, clock.now())} and ${buildFilters(sql, query)}
    order by tournaments.start_at, tournaments.id
    ${limitToPage(sql, query.limit)}`;
  return buildPage(
    rows.map(row => toSummary(cities, row)),
    query.limit,
    getSortKey,
  );
}

export async function listPastClubTournaments(
  {sql, clock, cities}: ServerContext,
  clubId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<TournamentSummary>> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const rows = await sql<SummaryRow[]>`
    select ${selectSummaryColumns(sql)}
    from tournaments
    join clubs on clubs.id = tournaments.club_id
    where tournaments.club_id = ${clubId} and not (${matchSchedule(sql, clock.now())})
      ${sortKey ? sql`and (tournaments.start_at, tournaments.id) < (${new Date(sortKey[0])}, ${sortKey[1]})` : sql``}
    order by tournaments.start_at desc, tournaments.id desc
    ${limitToPage(sql, limit)}`;
  return buildPage(
    rows.map(row => toSummary(cities, row)),
    limit,
    getSortKey,
  );
}
