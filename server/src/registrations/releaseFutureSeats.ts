import {getCancellationError} from '@finalka/domain/registrations/rules';
import type {Transaction} from '../database/transaction';
import {discardUndoData} from '../floor/discardUndoData';
import {lockActiveTournaments} from '../tournaments/queries';
import {findRegistration} from './queries';
import {releaseRegistration} from './releaseRegistration';
import {leaveWaitlist} from './waitlist';

/** Removes a user from every waiting list and frees every seat, except where they are already in play. */
export async function releaseFutureSeats(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const {sql, now} = transaction;
  const tournaments = await lockActiveTournaments(
    transaction,
    sql`tournaments.id in (
      select tournament_id from registrations where user_id = ${userId} and state in ('registered', 'checked_in')
      union all
      select tournament_id from waitlist_entries where user_id = ${userId})`,
  );
  for (const tournament of tournaments) {
    await leaveWaitlist(transaction, tournament.id, userId);
    const registration = await findRegistration(sql, tournament.id, userId);
    const isInPlay =
      registration?.state === 'checked_in' &&
      getCancellationError(tournament, registration, now) !== null;
    if (!isInPlay) {
      await releaseRegistration(transaction, tournament, userId);
      await discardUndoData(transaction, tournament.id, userId);
    }
  }
}
