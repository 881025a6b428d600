import {ApiError} from '@finalka/domain/api/errors';
import type {Registration} from '@finalka/domain/registrations/schemas';
import type {Queryable, SqlFragment} from '../database/connect';

export async function findRegistration(
  sql: Queryable,
  tournamentId: string,
  userId: string,
): Promise<Registration | undefined> {
  const [registration] = await sql<Registration[]>`
    select * from registrations where tournament_id = ${tournamentId} and user_id = ${userId}`;
  return registration;
}

export async function getRegistration(
  sql: Queryable,
  tournamentId: string,
  userId: string,
): Promise<Registration> {
  const registration = await findRegistration(sql, tournamentId, userId);
  if (!registration) {
    throw new ApiError('registration_not_found');
  }
  return registration;
}

export async function listRegisteredUserIds(
  sql: Queryable,
  tournamentId: string,
): Promise<string[]> {
  const rows = await sql<{userId: string}[]>`
    select user_id from registrations
    where tournament_id = ${tournamentId} and state in ('registered', 'checked_in')`;
  return rows.map(({userId}) => userId);
}

/** One row with the 1-based `position`, which is null for a user who is not on the list. */
export function selectWaitlistPosition(
  sql: Queryable,
  tournamentId: string,
  userId: string,
): SqlFragment {
  return sql`
    select nullif(count(*), 0) as position
    from waitlist_entries as own
    join waitlist_entries as earlier
      on earlier.tournament_id = own.tournament_id and earlier.sequence_number <= own.sequence_number
    where own.tournament_id = ${tournamentId} and own.user_id = ${userId}`;
}
