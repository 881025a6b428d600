import {ApiError} from '@finalka/domain/api/errors';
import type {
  SeriesScope,
  Tournament,
} from '@finalka/domain/tournaments/schemas';
import {createAlerts} from '../alerts/createAlerts';
import type {Transaction} from '../database/transaction';
import {publishTournamentChange} from '../live/publishTournamentChange';
import {listRegisteredUserIds} from '../registrations/queries';
import {clearWaitlist} from '../registrations/waitlist';
import {lockActiveTournaments, lockSeries} from './queries';

// Registrations stay, so that the door answers a pass with "Tournament cancelled".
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

export async function cancelFutureClubTournaments(
  transaction: Transaction,
  clubId: string,
): Promise<void> {
  const {sql, now} = transaction;
  const tournaments = await lockActiveTournaments(
    transaction,
    sql`tournaments.club_id = ${clubId} and tournaments.start_at > ${now}`,
  );
  await cancelLockedTournaments(transaction, tournaments);
}
