import type {AlertServerFrame} from '@finalka/domain/alerts/frames';
import {TOGGLE_BY_KIND} from '@finalka/domain/alerts/rules';
import type {
  ClubAlertKind,
  TournamentAlertKind,
} from '@finalka/domain/alerts/schemas';
import {MINUTE_MS} from '@finalka/domain/common/duration';
import type {Queryable, SqlFragment} from '../database/connect';
import type {Transaction} from '../database/transaction';
import {enqueueJob} from '../jobs/job';
import {publishMessages} from '../socket/bus';
import {sendCopiesJob} from './copies/sendCopiesJob';
import {selectAlerts, toAlert, type AlertRow} from './queries';

const ACKNOWLEDGEMENT_TIMEOUT_MS = MINUTE_MS;
const ALWAYS_COPIED_KINDS: TournamentAlertKind[] = [
  'time_change',
  'cancelled',
  'final_table',
  'promoted',
  'waitlisted',
];

interface NewAlerts {
  kind: TournamentAlertKind;
  tournamentId: string;
  userIds: string[];
  /** Required for `seat_change`. */
  details?: {table: number; seat: number};
}

interface NewClubAlerts {
  kind: ClubAlertKind;
  clubId: string;
  userIds: string[];
}

/** True when the joined `users` row is to get an e-mail or SMS copy unless a device acknowledges. */
function selectNeedsCopy(
  sql: Queryable,
  kind: TournamentAlertKind,
): SqlFragment {
  if (kind !== 'start') {
    return sql`${ALWAYS_COPIED_KINDS.includes(kind)}::boolean`;
  }
  return sql`not exists (
    select from sessions
    join device_reminders on device_reminders.session_id = sessions.id
    where sessions.user_id = users.id
      and device_reminders.tournament_id = tournaments.id
      and device_reminders.start_at = tournaments.start_at
  )`;
}

/**
 * Stores an alert for each of `userIds` whose toggle allows it, and pushes it on commit.
 * Call it after updating the tournament's row.
 */
export async function createAlerts(
  transaction: Transaction,
  {kind, tournamentId, userIds, details}: NewAlerts,
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  const {sql, now} = transaction;
  const toggle = TOGGLE_BY_KIND[kind];
  const copyDueAt = new Date(now.getTime() + ACKNOWLEDGEMENT_TIMEOUT_MS);
  // The CTE shadows the table, so selectAlerts reads only the inserted rows.
  const rows = await sql<AlertRow[]>`
    with alerts as (
      insert into alerts (user_id, tournament_id, kind, start_at, table_number, seat_number, created_at, copy_due_at)
      select users.id, tournaments.id, ${kind}, tournaments.start_at,
        ${details?.table ?? null}, ${details?.seat ?? null}, ${now},
        case when ${selectNeedsCopy(sql, kind)} then ${copyDueAt}::timestamptz end
      from users, tournaments
      where users.id = any(${userIds}) and users.deleted_at is null and tournaments.id = ${tournamentId}
        ${toggle ? sql`and users.${sql(toggle)}` : sql``}
      on conflict do nothing
      returning *
    )
    ${selectAlerts(sql)}`;

  const frameByUserId = new Map<string, AlertServerFrame>(
    kind === 'time_change'
      ? userIds.map(userId => [userId, {type: 'pass_changed'}])
      : [],
  );
  for (const row of rows) {
    frameByUserId.set(row.userId, {
      type: 'alert',
      alert: toAlert(row, row.language),
    });
  }
  await publishMessages(
    sql,
    Array.from(frameByUserId, ([userId, frame]) => ({
      topic: `user:${userId}`,
      frame,
    })),
  );
  if (rows.some(row => row.copyDueAt !== null)) {
    await enqueueJob(transaction, sendCopiesJob, {}, {runAt: copyDueAt});
  }
}

/** Stores an alert about a moderator's decision for each of `userIds`, and pushes it on commit. */
export async function createClubAlerts(
  transaction: Transaction,
  {kind, clubId, userIds}: NewClubAlerts,
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  const {sql, now} = transaction;
  const copyDueAt = new Date(now.getTime() + ACKNOWLEDGEMENT_TIMEOUT_MS);
  const rows = await sql<AlertRow[]>`
    with alerts as (
      insert into alerts (user_id, club_id, kind, created_at, copy_due_at)
      select id, ${clubId}, ${kind}, ${now}, ${copyDueAt}
      from users where id = any(${userIds}) and deleted_at is null
      returning *
    )
    ${selectAlerts(sql)}`;
  await publishMessages(
    sql,
    rows.map(row => ({
      topic: `user:${row.userId}`,
      frame: {type: 'alert', alert: toAlert(row, row.language)},
    })),
  );
  await enqueueJob(transaction, sendCopiesJob, {}, {runAt: copyDueAt});
}
