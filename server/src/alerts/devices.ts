import type {DeviceReminder, DeviceToken} from '@finalka/domain/alerts/schemas';
import type {Caller} from '../auth/accessTokens';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';

/** Serializes one device's writes, and keeps a concurrent sign-out from deleting the referenced row. */
async function lockSession(
  {sql}: Transaction,
  sessionId: string,
): Promise<void> {
  requireRow(
    await sql`select id from sessions where id = ${sessionId} for no key update`,
    'unauthorized',
  );
}

/** A session whose token is reassigned is no longer on the device, so its reminders are invalid. */
export async function saveDeviceToken(
  transaction: Transaction,
  {userId, sessionId}: Caller,
  {token, platform}: DeviceToken,
): Promise<void> {
  const {sql} = transaction;
  await lockSession(transaction, sessionId);
  await sql`
    delete from device_reminders
    where session_id = (select session_id from device_tokens where token = ${token} and session_id <> ${sessionId})`;
  await sql`delete from device_tokens where session_id = ${sessionId} and token <> ${token}`;
  await sql`
    insert into device_tokens ${sql({token, userId, sessionId, platform})}
    on conflict (token) do update
    set user_id = excluded.user_id, session_id = excluded.session_id, platform = excluded.platform`;
}

export async function deleteDeviceToken(
  {sql}: Transaction,
  sessionId: string,
): Promise<void> {
  await sql`delete from device_reminders where session_id = ${sessionId}`;
  await sql`delete from device_tokens where session_id = ${sessionId}`;
}

export async function saveDeviceReminders(
  transaction: Transaction,
  sessionId: string,
  reminders: DeviceReminder[],
): Promise<void> {
  const {sql} = transaction;
  const tournamentIds = reminders.map(({tournamentId}) => tournamentId);
  const startTimes = reminders.map(({startAt}) =>
    new Date(startAt).toISOString(),
  );
  await lockSession(transaction, sessionId);
  await sql`delete from device_reminders where session_id = ${sessionId}`;
  await sql`
    insert into device_reminders (session_id, tournament_id, start_at)
    select ${sessionId}, tournaments.id, reminders.start_at::timestamptz
    from unnest(${tournamentIds}::uuid[], ${startTimes}::text[]) as reminders (tournament_id, start_at)
    join tournaments on tournaments.id = reminders.tournament_id
    on conflict do nothing`;
}
