import type {Tournament} from '@finalka/domain/tournaments/schemas';
import {resolveStatus} from '@finalka/domain/tournaments/status';
import {runTransaction, type Transaction} from '../database/transaction';
import {enqueueJob, type Job} from '../jobs/job';
import {publishTournamentChange} from '../live/publishTournamentChange';
import {lockTournament} from './queries';

export const closeRegistrationJob: Job<{tournamentId: string}> = {
  name: 'close_registration',
  run: (context, {tournamentId}) =>
    runTransaction(context, async transaction => {
      const {sql, now} = transaction;
      const tournament = await lockTournament(transaction, tournamentId);
      if (tournament.status !== 'scheduled') {
        return;
      }
      const status = resolveStatus(tournament, now);
      if (status === 'scheduled') {
        // The queue follows the database's clock, which can be ahead of this server's.
        await scheduleRegistrationClose(transaction, tournament);
        return;
      }
      await sql`update tournaments set status = ${status}, updated_at = ${now} where id = ${tournamentId}`;
      await publishTournamentChange(sql, tournamentId);
    }),
};

export function scheduleRegistrationClose(
  transaction: Transaction,
  {id, lateRegEndAt}: Pick<Tournament, 'id' | 'lateRegEndAt'>,
): Promise<void> {
  return enqueueJob(
    transaction,
    closeRegistrationJob,
    {tournamentId: id},
    {runAt: new Date(lateRegEndAt), key: `close_registration:${id}`},
  );
}
