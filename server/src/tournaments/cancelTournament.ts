import {ApiError} from '@finalka/domain/api/errors';
import type {
  SeriesScope,
  Tournament,
} from '@finalka/domain/tournaments/schemas';
import {
  hasLateRegistrationEnded,
  hasStarted,
} from '@finalka/domain/tournaments/status';
import {createAlerts} from '../alerts/createAlerts';
import type {Transaction} from '../database/transaction';
import {discardUndoData} from '../floor/discardUndoData';
import {publishTournamentChange} from '../live/publishTournamentChange';
import {listRegisteredUserIds} from '../registrations/queries';
import {clearWaitlist} from '../registrations/waitlist';
import {lockActiveTournaments, lockSeries} from './queries';
import {setLateRegistrationEnd} from './setLateRegistrationEnd';

// Registrations stay, so that check-in rejects a pass with "Tournament cancelled".
async function cancelLockedTournaments(
  transaction: Transaction,
  tournaments: Tournament[],
): Promise<void> {
  const {sql, now} = transaction;
  for (const {id} of tournaments) {
    await sql`update tournaments set status = 'cancelled', updated_at = ${now} where id = ${id}`;
    const registeredUserIds = await listRegisteredUserIds(sql, id);
    const waitingUserIds = await clearWaitlist(transaction, id);
    await createAlerts(transaction, {
      kind: 'cancelled',
      tournamentId: id,
      userIds: [...registeredUserIds, ...waitingUserIds],
    });
    await publishTournamentChange(sql, id);
  }
}

export async function cancelTournament(
  transaction: Transaction,
  tournamentId: string,
  scope: SeriesScope,
): Promise<void> {
  const {tournament, following} = await lockSeries(
    transaction,
    tournamentId,
    scope,
  );
  if (tournament.status === 'finished') {
    throw new ApiError('tournament_finished');
  }
  await cancelLockedTournaments(
    transaction,
    tournament.status === 'cancelled' ? following : [tournament, ...following],
  );
}

/** Cancels a club's future tournaments, and closes entry to those that have started. */
export async function suspendClubTournaments(
  transaction: Transaction,
  clubId: string,
): Promise<void> {
  const {sql, now} = transaction;
  const tournaments = await lockActiveTournaments(
    transaction,
    sql`tournaments.club_id = ${clubId}`,
  );
  for (const tournament of tournaments) {
    if (!hasStarted(tournament, now)) {
      await cancelLockedTournaments(transaction, [tournament]);
    } else if (!hasLateRegistrationEnded(tournament, now)) {
      await setLateRegistrationEnd(transaction, tournament, now);
      await discardUndoData(transaction, tournament.id, 'late_registration');
      await publishTournamentChange(sql, tournament.id);
    }
  }
}
