import {ApiError} from '@finalka/domain/api/errors';
import {
  getClosedRegistrationError,
  holdsSeat,
  OPEN_REGISTRATION_STATUSES,
} from '@finalka/domain/registrations/rules';
import type {Registration} from '@finalka/domain/registrations/schemas';
import type {ServerContext} from '../context';
import {getTournament} from '../tournaments/queries';
import {findRegistration} from './queries';
import {reserveSeat} from './reserveSeat';

/** Online registration. It writes first, and reads only to explain why nothing was written. */
export async function registerPlayer(
  {sql, clock}: ServerContext,
  tournamentId: string,
  userId: string,
): Promise<Registration> {
  const now = clock.now();
  const reserved = await reserveSeat(sql, {
    tournamentId,
    userId,
    now,
    condition: sql`status = any(${OPEN_REGISTRATION_STATUSES}::text[]) and late_reg_end_at > ${now}`,
  });
  if (reserved) {
    return reserved;
  }

  const [tournament, existing] = await Promise.all([
    getTournament(sql, tournamentId),
    findRegistration(sql, tournamentId, userId),
  ]);
  if (
    existing &&
    holdsSeat(existing.state) &&
    tournament.status !== 'cancelled'
  ) {
    return existing;
  }
  throw new ApiError(
    getClosedRegistrationError(tournament, now) ?? 'tournament_full',
  );
}
