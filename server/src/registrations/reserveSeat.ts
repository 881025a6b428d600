import type {Registration} from '@finalka/domain/registrations/schemas';
import {randomBytes} from 'node:crypto';
import type {Queryable, SqlFragment} from '../database/connect';

/** 32 characters in base64url. */
const TOKEN_BYTE_COUNT = 24;

interface SeatRequest {
  tournamentId: string;
  userId: string;
  now: Date;
  /** A further condition on the `tournaments` row, checked under its lock. */
  condition?: SqlFragment;
}

/**
 * Registers a user within capacity, reusing a cancelled record and its token. It is one statement, so outside
 * a transaction the row lock never spans a round trip. Returns undefined when it changed nothing.
 */
export async function reserveSeat(
  sql: Queryable,
  {tournamentId, userId, now, condition = sql`true`}: SeatRequest,
): Promise<Registration | undefined> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const [registration] = await sql<Registration[]>`
    with tournament as (
      select id from tournaments
      where id = ${tournamentId} and registered_count < capacity and ${condition}
      for no key update
    ), registration as (
      insert into registrations (tournament_id, user_id, token, registered_at)
      select id, ${userId}, ${token}, ${now} from tournament
      on conflict (tournament_id, user_id) do update
        set state = 'registered', registered_at = excluded.registered_at
        where registrations.state in ('cancelled', 'no_show')
      returning id, tournament_id, user_id, token, state, checked_in_at, final_table, place, points
    ), count_update as (
      update tournaments set registered_count = registered_count + 1
      where id = (select tournament_id from registration)
    ), waitlist_removal as (
      delete from waitlist_entries
      where (tournament_id, user_id) = (select tournament_id, user_id from registration)
    )
    select * from registration`;
  return registration;
}
