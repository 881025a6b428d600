import {holdsSeat} from '@finalka/domain/registrations/rules';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import type {Transaction} from '../database/transaction';
import {removeFromPlay} from '../floor/removeFromPlay';
import {publishTournamentChange} from '../live/publishTournamentChange';
import {getTournament} from '../tournaments/queries';
import {findRegistration} from './queries';
import {promoteFromWaitlist, type WaitlistEntry} from './waitlist';

/** Cancels a `registered` registration and promotes nobody: the caller fills the seat. */
export async function vacateSeat(
  {sql}: Transaction,
  tournamentId: string,
  userId: string,
): Promise<void> {
  await sql`update registrations set state = 'cancelled' where tournament_id = ${tournamentId} and user_id = ${userId}`;
  await sql`update tournaments set registered_count = registered_count - 1 where id = ${tournamentId}`;
}

/** Cancels a user's registration in a locked tournament, if they hold a seat, and returns the entries promoted to it. */
export async function releaseRegistration(
  transaction: Transaction,
  tournament: Tournament,
  userId: string,
): Promise<WaitlistEntry[]> {
  const {sql} = transaction;
  const registration = await findRegistration(sql, tournament.id, userId);
  if (!registration || !holdsSeat(registration.state)) {
    return [];
  }
  if (registration.state === 'checked_in') {
    await removeFromPlay(transaction, tournament, userId);
  }
  await vacateSeat(transaction, tournament.id, userId);
  // Undoing a check-in can change the status, so the row is read again.
  const promotedEntries = await promoteFromWaitlist(
    transaction,
    await getTournament(sql, tournament.id),
  );
  await publishTournamentChange(sql, tournament.id);
  return promotedEntries;
}
