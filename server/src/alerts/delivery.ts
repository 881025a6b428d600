import {selectDeliverableAlerts} from '@finalka/domain/alerts/rules';
import type {ServerContext} from '../context';
import type {Queryable} from '../database/connect';
import type {SocketConnection} from '../socket/connection';
import {selectAlerts, toAlert, type AlertRow} from './queries';

const MAX_REPLAY_COUNT = 50;

/** Sends the current alerts that none of the caller's devices has acknowledged, oldest first. */
export async function replayAlerts(
  {sql, clock}: ServerContext,
  connection: SocketConnection,
): Promise<void> {
  const {userId} = connection.requireCaller();
  const rows = await sql<AlertRow[]>`
    ${selectAlerts(sql)}
    where alerts.user_id = ${userId} and not alerts.is_acknowledged
    order by alerts.sequence_number desc
    limit ${MAX_REPLAY_COUNT}`;
  for (const row of selectDeliverableAlerts(rows.reverse(), clock.now())) {
    connection.send({type: 'alert', alert: toAlert(row, connection.language)});
  }
}

export async function acknowledgeAlert(
  sql: Queryable,
  userId: string,
  alertId: string,
): Promise<void> {
  await sql`
    update alerts set is_acknowledged = true, copy_due_at = null
    where id = ${alertId} and user_id = ${userId} and not is_acknowledged`;
}
