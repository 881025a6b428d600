import type {User} from '@finalka/domain/account/schemas';
import {
  selectDeliverableAlerts,
  TOGGLE_BY_KIND,
} from '@finalka/domain/alerts/rules';
import {getUser} from '../../account/queries';
import type {ServerContext} from '../../context';
import {runTransaction, type Transaction} from '../../database/transaction';
import {enqueueJob, type Job} from '../../jobs/job';
import {selectAlerts, type AlertRow} from '../queries';
import {sendCopy} from './sendCopy';

/** The most messages that are in flight at once. */
const BATCH_SIZE = 10;

function isEnabled({kind}: AlertRow, user: User): boolean {
  const toggle = TOGGLE_BY_KIND[kind];
  return !toggle || user[toggle];
}

async function clearPendingCopies(
  {sql}: ServerContext,
  alerts: AlertRow[],
): Promise<void> {
  await sql`update alerts set copy_due_at = null where id = any(${alerts.map(({id}) => id)})`;
}

/** The delay is a tenth of the alert's age, and at least 15 seconds. */
async function postponeCopies(
  {sql, clock}: ServerContext,
  alerts: AlertRow[],
): Promise<void> {
  const now = clock.now();
  await sql`
    update alerts
    set copy_due_at = ${now}::timestamptz + greatest((${now}::timestamptz - created_at) / 10, interval '15 seconds')
    where id = any(${alerts.map(({id}) => id)}) and copy_due_at is not null`;
}

async function sendPlayerCopy(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const {sql, clock, log} = context;
  const now = clock.now();
  const isDue = ({copyDueAt}: AlertRow): boolean =>
    copyDueAt !== null && new Date(copyDueAt) <= now;
  const user = await getUser(context, userId);
  const pendingAlerts = await sql<AlertRow[]>`
    ${selectAlerts(sql)}
    where alerts.user_id = ${userId} and alerts.copy_due_at is not null
    order by alerts.sequence_number`;
  const alerts = selectDeliverableAlerts(pendingAlerts, now).filter(alert =>
    isEnabled(alert, user),
  );

  // A newer alert joins a due one's message, but otherwise keeps its own acknowledgement timeout.
  if (!alerts.some(isDue)) {
    return clearPendingCopies(context, pendingAlerts.filter(isDue));
  }
  try {
    await sendCopy(context, user, alerts);
  } catch (error) {
    log.warn({err: error, userId}, 'Alert copy failed and will be retried');
    return postponeCopies(context, pendingAlerts);
  }
  await clearPendingCopies(context, pendingAlerts);
}

async function scheduleNextBatch(transaction: Transaction): Promise<void> {
  const [next] = await transaction.sql<{copyDueAt: string}[]>`
    select copy_due_at from alerts where copy_due_at is not null order by copy_due_at limit 1`;
  if (next) {
    await enqueueJob(
      transaction,
      sendCopiesJob,
      {},
      {runAt: new Date(next.copyDueAt), key: sendCopiesJob.name},
    );
  }
}

/** Sends the unacknowledged alerts by e-mail or SMS, as one message per player. */
export const sendCopiesJob: Job = {
  name: 'send_alert_copies',
  isSerial: true,
  async run(context) {
    const dueAlerts = await context.sql<{userId: string}[]>`
      select user_id from alerts
      where copy_due_at <= ${context.clock.now()}
      order by copy_due_at
      limit ${BATCH_SIZE}`;
    const userIds = new Set(dueAlerts.map(({userId}) => userId));
    await Promise.all(
      [...userIds].map(userId => sendPlayerCopy(context, userId)),
    );
    await runTransaction(context, scheduleNextBatch);
  },
};
