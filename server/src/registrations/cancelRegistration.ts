import {getCancellationError} from '@finalka/domain/registrations/rules';
import type {Registration} from '@finalka/domain/registrations/schemas';
import type {Transaction} from '../database/transaction';
import {discardUndoData} from '../floor/discardUndoData';
import {assertNoError} from '../tournaments/assertNoError';
import {lockTournament} from '../tournaments/queries';
import {getRegistration} from './queries';
import {releaseRegistration} from './releaseRegistration';

export async function cancelRegistration(
  transaction: Transaction,
  tournamentId: string,
  userId: string,
): Promise<Registration> {
  const {sql, now} = transaction;
  const tournament = await lockTournament(transaction, tournamentId);
  const registration = await getRegistration(sql, tournamentId, userId);
  if (registration.state === 'cancelled') {
    return registration;
  }
  assertNoError(getCancellationError(tournament, registration, now));
  await releaseRegistration(transaction, tournament, userId);
  await discardUndoData(transaction, tournamentId, userId);
  return getRegistration(sql, tournamentId, userId);
}
