import type {Transaction} from '../database/transaction';

/** Device tokens and reminders are deleted with the user's sessions. */
export async function eraseAlertData(
  {sql}: Transaction,
  userId: string,
): Promise<void> {
  await sql`delete from alerts where user_id = ${userId}`;
  await sql`update sms_copies set user_id = null where user_id = ${userId}`;
}
