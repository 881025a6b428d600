import {DAY_MS} from '@finalka/domain/common/duration';
import type {ServerContext} from '../../context';
import {runTransaction} from '../../database/transaction';

/**
 * Counts one SMS against the player and against the first of `clubIds` that is below its cap.
 * Returns the reservation's id, or null when the caps allow no SMS.
 */
export function reserveSms(
  context: ServerContext,
  userId: string,
  clubIds: string[],
): Promise<number | null> {
  return runTransaction(context, async ({sql, now, config}) => {
    const windowStart = new Date(now.getTime() - DAY_MS);
    await sql`select pg_advisory_xact_lock(hashtext('sms_copies'))`;
    const [reservation] = await sql<{id: number}[]>`
      insert into sms_copies (user_id, club_id, sent_at)
      select ${userId}, candidates.club_id, ${now}
      from unnest(${clubIds}::uuid[]) as candidates (club_id)
      where ${config.ALERT_SMS_PER_PLAYER_PER_DAY} > (
          select count(*) from sms_copies where user_id = ${userId} and sent_at > ${windowStart}
        )
        and ${config.ALERT_SMS_PER_CLUB_PER_DAY} > (
          select count(*) from sms_copies where club_id = candidates.club_id and sent_at > ${windowStart}
        )
      limit 1
      returning id`;
    return reservation?.id ?? null;
  });
}

export async function releaseSms(
  {sql}: ServerContext,
  reservationId: number,
): Promise<void> {
  await sql`delete from sms_copies where id = ${reservationId}`;
}
