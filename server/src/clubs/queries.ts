import {ApiError} from '@finalka/domain/api/errors';
import type {ClubRequest} from '@finalka/domain/clubs/schemas';
import {
  summarizeStars,
  type RatingSummary,
} from '@finalka/domain/reviews/summarizeStars';
import type {Queryable, SqlFragment} from '../database/connect';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';

export interface ClubRow extends Omit<ClubRequest, keyof RatingSummary> {
  requesterId: string | null;
  starCounts: number[];
}

export function addRatingSummary<Row extends ClubRow>(
  row: Row,
): Row & RatingSummary {
  return {...row, ...summarizeStars(row.starCounts)};
}

export function selectClubs(sql: Queryable): SqlFragment {
  return sql`
    select clubs.*, cities.name as city, cities.time_zone
    from clubs join cities on cities.id = clubs.city_id`;
}

export function matchFutureTournaments(sql: Queryable, now: Date): SqlFragment {
  return sql`tournaments.start_at > ${now} and tournaments.status not in ('finished', 'cancelled')`;
}

export async function getClub(
  sql: Queryable,
  clubId: string,
): Promise<ClubRow & RatingSummary> {
  const rows = await sql<ClubRow[]>`
    ${selectClubs(sql)} where clubs.id = ${clubId}`;
  return addRatingSummary(requireRow(rows, 'club_not_found'));
}

export async function lockClub(
  {sql}: Transaction,
  clubId: string,
): Promise<ClubRow> {
  // Locked without the join: a join would drop the row after a concurrent change of city_id.
  await sql`select from clubs where id = ${clubId} for no key update`;
  return getClub(sql, clubId);
}

export function assertClubVerified({status}: ClubRow): void {
  if (status !== 'verified') {
    throw new ApiError('club_not_found');
  }
}

/** Call it under a tournament's lock, which orders it against the suspension. */
export async function assertClubNotSuspended(
  {sql}: Transaction,
  clubId: string,
): Promise<void> {
  const {status} = await getClub(sql, clubId);
  if (status === 'suspended') {
    throw new ApiError('club_suspended');
  }
}
