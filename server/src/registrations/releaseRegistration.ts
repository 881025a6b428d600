import {holdsSeat} from '@finalka/domain/registrations/rules';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import type {Transaction} from '../database/transaction';
import {removeFromPlay} from '../floor/removeFromPlay';
import {publishTournamentChange} from '../live/publishTournamentChange';
import {getTournament} from '../tournaments/queries';
import {findRegistration} from './queries';
import {promoteFromWaitlist} from './waitlist';

/** Cancels a user's registration in a locked tournament, if they hold a seat, and promotes the next in line. */
export async function releaseRegistration(
  transaction: Transaction,
  tournament: Tournament,
  userId: string,
): Promise<void> {
  const {sql} = transaction;
  const registration = await findRegistration(sql, tournament.id, userId);
  if (!registration || !holdsSeat(registration.state)) {
    return;
  }
  if (registration.state === 'checked_in') {
    await removeFromPlay(transaction, tournament, userId);
  }
  await sql`update registrations set state = 'cancelled' where id = ${registration.id}`;
  await sql`update tournaments set registered_count = registered_count - 1 where id = ${tournament.id}`;
  // Undoing a check-in can change the status, so the row is read again.
  await promoteFromWaitlist(
    transaction,
    await getTournament(sql, tournament.id),
  );
  await publishTournamentChange(sql, tournament.id);
}
