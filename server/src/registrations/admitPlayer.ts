import {ApiError} from '@finalka/domain/api/errors';
import {holdsSeat} from '@finalka/domain/registrations/rules';
import type {Registration} from '@finalka/domain/registrations/schemas';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import type {Transaction} from '../database/transaction';
import {findRegistration} from './queries';
import {reserveSeat} from './reserveSeat';

/** Registers a user in a locked tournament, checking capacity alone. A user who holds a seat keeps it. */
export async function admitPlayer(
  {sql, now}: Transaction,
  {id: tournamentId}: Pick<Tournament, 'id'>,
  userId: string,
): Promise<Registration> {
  const registration =
    (await reserveSeat(sql, {tournamentId, userId, now})) ??
    (await findRegistration(sql, tournamentId, userId));
  if (!registration || !holdsSeat(registration.state)) {
    throw new ApiError('tournament_full');
  }
  return registration;
}
