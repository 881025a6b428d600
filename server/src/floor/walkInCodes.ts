import {MINUTE_MS} from '@finalka/domain/common/duration';
import {WALK_IN_CODE_LENGTH} from '@finalka/domain/floor/schemas';
import {randomInt} from 'node:crypto';
import type {ServerContext} from '../context';
import type {Transaction} from '../database/transaction';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;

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

/** Uses a code up and returns its owner's id. */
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
