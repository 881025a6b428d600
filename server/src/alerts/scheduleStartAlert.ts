import {getStartAlertTime} from '@finalka/domain/alerts/rules';
import {isTerminalStatus} from '@finalka/domain/tournaments/status';
import {runTransaction, type Transaction} from '../database/transaction';
import {enqueueJob, type Job} from '../jobs/job';
import {lockTournament} from '../tournaments/queries';
import {createAlerts} from './createAlerts';

async function createStartAlerts(
  transaction: Transaction,
  tournamentId: string,
): Promise<void> {
  const {sql, now} = transaction;
  const tournament = await lockTournament(transaction, tournamentId);
  const {status, startAt} = tournament;
  if (isTerminalStatus(status) || now >= new Date(startAt)) {
    return;
  }
  // The queue follows the database's clock, which can be ahead of this server's.
  if (now < getStartAlertTime(startAt)) {
    return scheduleStartAlert(transaction, tournament);
  }
  const players = await sql<{userId: string}[]>`
    select user_id from registrations
    where tournament_id = ${tournamentId} and state in ('registered', 'checked_in')`;
  await createAlerts(transaction, {
    kind: 'start',
    tournamentId,
    userIds: players.map(({userId}) => userId),
  });
}

export const startAlertJob: Job<{tournamentId: string}> = {
  name: 'create_start_alerts',
  run: (context, {tournamentId}) =>
    runTransaction(context, transaction =>
      createStartAlerts(transaction, tournamentId),
    ),
};

/** Call it when a tournament is created or moved. It replaces the tournament's earlier job. */
export function scheduleStartAlert(
  transaction: Transaction,
  {id, startAt}: {id: string; startAt: Date | string},
): Promise<void> {
  return enqueueJob(
    transaction,
    startAlertJob,
    {tournamentId: id},
    {runAt: getStartAlertTime(startAt), key: `start_alert:${id}`},
  );
}
