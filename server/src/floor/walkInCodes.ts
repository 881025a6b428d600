import {ApiError} from '@finalka/domain/api/errors';
import {MINUTE_MS} from '@finalka/domain/common/duration';
import {WALK_IN_CODE_LENGTH} from '@finalka/domain/floor/schemas';
import {randomInt} from 'node:crypto';
import type {ServerContext} from '../context';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const FAILURE_WINDOW_MS = 10 * MINUTE_MS;
const MAX_FAILURE_COUNT = 20;

interface WalkInCode {
  code: string;
  expiresAt: string;
}

/** Returns the user's unexpired code, or issues one. */
export async function issueWalkInCode(
  {sql, clock}: ServerContext,
  userId: string,
): Promise<WalkInCode> {
  const now = clock.now();
  await sql`delete from walk_in_codes where expires_at <= ${now}`;
  // The insert does nothing when another user holds the drawn code, and the loop draws again.
  for (;;) {
    const code = String(randomInt(10 ** WALK_IN_CODE_LENGTH)).padStart(
      WALK_IN_CODE_LENGTH,
      '0',
    );
    await sql`
      insert into walk_in_codes (user_id, code, expires_at)
      values (${userId}, ${code}, ${new Date(now.getTime() + CODE_LIFETIME_MS)})
      on conflict do nothing`;
    const [issued] = await sql<
      WalkInCode[]
    >`select code, expires_at from walk_in_codes where user_id = ${userId}`;
    if (issued) {
      return issued;
    }
  }
}

/** Consumes a code and returns its owner's id. */
export async function redeemWalkInCode(
  {sql, now}: Transaction,
  code: string,
): Promise<string | undefined> {
  const [redeemed] = await sql<{userId: string}[]>`
    delete from walk_in_codes using users
    where code = ${code} and expires_at > ${now} and users.id = user_id and users.deleted_at is null
    returning user_id`;
  return redeemed?.userId;
}

/** Counts a wrong code against the club. It runs outside the action's transaction, which a wrong code rolls back. */
export async function limitWalkInCodeGuesses(
  {sql, clock}: ServerContext,
  clubId: string | null,
  code: string,
): Promise<void> {
  const now = clock.now();
  const windowStart = new Date(
    now.getTime() - (now.getTime() % FAILURE_WINDOW_MS),
  );
  const rows = await sql<{failureCount: number}[]>`
    insert into walk_in_code_failures as failures (club_id, window_start, failure_count)
    select ${clubId}, ${windowStart}, 1 - count(*) from walk_in_codes where code = ${code} and expires_at > ${now}
    on conflict (club_id) do update set
      window_start = excluded.window_start,
      failure_count = excluded.failure_count
        + case when failures.window_start = excluded.window_start then failures.failure_count else 0 end
    returning failure_count`;
  if (requireRow(rows).failureCount > MAX_FAILURE_COUNT) {
    throw new ApiError('walk_in_codes_limited');
  }
}
