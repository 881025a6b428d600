import {DAY_MS, HOUR_MS} from '@finalka/domain/common/duration';
import {
  idSchema,
  instantSchema,
  type PageQuery,
} from '@finalka/domain/common/schemas';
import type {ScheduleQuery} from '@finalka/domain/tournaments/schemas';
import {SCHEDULE_RETENTION_MS} from '@finalka/domain/tournaments/status';
import {
  MAX_LATE_REGISTRATION_MS,
  shiftInstant,
} from '@finalka/domain/tournaments/times';
import * as z from 'zod';
import type {ServerContext} from '../context';
import type {Queryable, SqlFragment} from '../database/connect';
import {decodeCursor} from '../database/pagination';
import {readSummaryPage} from './summaries';

const MAX_UTC_OFFSET_MS = 12 * HOUR_MS;

const sortKeySchema = z.tuple([instantSchema, idSchema]);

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

export function listSchedule(
  {sql, clock}: ServerContext,
  query: ScheduleQuery,
): Promise<Buffer> {
  return readSummaryPage(
    sql,
    sql`
      where ${matchSchedule(sql, clock.now())} and ${buildFilters(sql, query)}
      order by tournaments.start_at, tournaments.id`,
    query.limit,
  );
}

export function listPastClubTournaments(
  {sql, clock}: ServerContext,
  clubId: string,
  {cursor, limit}: PageQuery,
): Promise<Buffer> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  return readSummaryPage(
    sql,
    sql`
      where tournaments.club_id = ${clubId} and not (${matchSchedule(sql, clock.now())})
        ${sortKey ? sql`and (tournaments.start_at, tournaments.id) < (${new Date(sortKey[0])}, ${sortKey[1]})` : sql``}
      order by tournaments.start_at desc, tournaments.id desc`,
    limit,
  );
}
