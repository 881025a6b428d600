import type {Tournament} from '@finalka/domain/tournaments/schemas';
import {resolveStatus} from '@finalka/domain/tournaments/status';
import {getLateRegistrationError} from '@finalka/domain/tournaments/times';
import {assertClubNotSuspended} from '../clubs/queries';
import type {Transaction} from '../database/transaction';
import {assertNoError} from './assertNoError';
import {scheduleRegistrationClose} from './closeRegistrationJob';

/** Moves the end of a locked tournament's late registration. Its status and its job follow. */
export async function setLateRegistrationEnd(
  transaction: Transaction,
  tournament: Tournament,
  instant: Date | string,
): Promise<void> {
  const {sql, now} = transaction;
  const updated = {
    ...tournament,
    lateRegEndAt: new Date(instant).toISOString(),
  };
  await assertClubNotSuspended(transaction, tournament.clubId);
  assertNoError(getLateRegistrationError(updated));
  await sql`
    update tournaments
    set late_reg_end_at = ${updated.lateRegEndAt}, status = ${resolveStatus(updated, now)}, updated_at = ${now}
    where id = ${tournament.id}`;
  await scheduleRegistrationClose(transaction, updated);
}
