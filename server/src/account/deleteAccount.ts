import type {User} from '@finalka/domain/account/schemas';
import {MINUTE_MS} from '@finalka/domain/common/duration';
import {eraseAlertData} from '../alerts/eraseAlertData';
import {revokeSessions} from '../auth/sessions';
import {eraseChatData} from '../chat/eraseChatData';
import {eraseClubData} from '../clubs/eraseClubData';
import type {ServerContext} from '../context';
import {runTransaction, type Transaction} from '../database/transaction';
import {enqueueJob, type Job} from '../jobs/job';
import {eraseReasons} from '../moderation/eraseReasons';
import {releaseFutureSeats} from '../registrations/releaseFutureSeats';
import {replacePhoto} from './photos';
import {getUser, lockAccount} from './queries';

// Longer than any request can take.
const SECOND_ERASURE_DELAY_MS = 2 * MINUTE_MS;

/** The calls follow the lock order: clubs, then tournaments. */
async function eraseActivity(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await eraseClubData(transaction, userId);
  await releaseFutureSeats(transaction, userId);
  await eraseChatData(transaction, userId);
  await eraseReasons(transaction, userId);
  await eraseAlertData(transaction, userId);
  // A locked code is being redeemed, and waiting for that walk-in could deadlock.
  await transaction.sql`
    delete from walk_in_codes
    where code in (select code from walk_in_codes where user_id = ${userId} for update skip locked)`;
}

/** Erases what was written by requests that were still in progress during the deletion. */
export const eraseActivityJob: Job<{userId: string}> = {
  name: 'erase_activity',
  run: (context, {userId}) =>
    runTransaction(context, transaction => eraseActivity(transaction, userId)),
};

/**
 * Keeps an anonymous `users` row, so that results, standings and the tie-break by `created_at` stay.
 * The standings keep their city as well, or everyone below them would move up in that city's table.
 */
export function deleteAccount(
  context: ServerContext,
  userId: string,
): Promise<User> {
  return runTransaction(context, async transaction => {
    const {sql, now} = transaction;
    await lockAccount(transaction, userId);
    // Deleting the contacts waits for a sign-in in progress, so its session is revoked as well.
    await sql`delete from contacts where user_id = ${userId}`;
    const sessions = await sql<{id: string}[]>`
      select id from sessions where user_id = ${userId}`;
    await revokeSessions(
      transaction,
      sessions.map(({id}) => id),
    );
    await eraseActivity(transaction, userId);
    await replacePhoto(transaction, userId, null);
    await sql`
      update users
      set display_name = null, city_id = null, former_city_id = city_id, club_id = null, deleted_at = ${now}
      where id = ${userId}`;
    await enqueueJob(
      transaction,
      eraseActivityJob,
      {userId},
      {runAt: new Date(now.getTime() + SECOND_ERASURE_DELAY_MS)},
    );
    return getUser(transaction, userId);
  });
}
