import {
  getStartAlertTime,
  START_ALERT_LEAD_MS,
} from '@finalka/domain/alerts/rules';
import {ApiError} from '@finalka/domain/api/errors';
import {
  getClosedRegistrationError,
  hasUnclaimedSeat,
  holdsSeat,
  OPEN_REGISTRATION_STATUSES,
} from '@finalka/domain/registrations/rules';
import type {Registration} from '@finalka/domain/registrations/schemas';
import type {TournamentDetail} from '@finalka/domain/tournaments/schemas';
import {hasStarted} from '@finalka/domain/tournaments/status';
import {createAlerts} from '../alerts/createAlerts';
import type {ServerContext} from '../context';
import {runTransaction, type Transaction} from '../database/transaction';
import {assertNoError} from '../tournaments/assertNoError';
import {getTournamentDetail, lockTournament} from '../tournaments/queries';
import {admitPlayer} from './admitPlayer';
import {getRegistration} from './queries';
import {reserveSeat} from './reserveSeat';

function isRegistered({registrationState, status}: TournamentDetail): boolean {
  return holdsSeat(registrationState) && status !== 'cancelled';
}

function assertCanRegister(tournament: TournamentDetail, now: Date): void {
  assertNoError(getClosedRegistrationError(tournament, now));
  if (!hasUnclaimedSeat(tournament)) {
    throw new ApiError('tournament_full');
  }
}

async function registerUnderLock(
  transaction: Transaction,
  tournamentId: string,
  userId: string,
): Promise<Registration> {
  const {sql, now} = transaction;
  await lockTournament(transaction, tournamentId);
  const tournament = await getTournamentDetail(sql, tournamentId, userId);
  if (!isRegistered(tournament)) {
    assertCanRegister(tournament, now);
  }
  const registration = await admitPlayer(transaction, tournament, userId);
  if (
    now >= getStartAlertTime(tournament.startAt) &&
    !hasStarted(tournament, now)
  ) {
    await createAlerts(transaction, {
      kind: 'start',
      tournamentId,
      userIds: [userId],
    });
  }
  return registration;
}

/**
 * Online registration. Until the start alert is due, it is one statement. After that it needs a
 * transaction, to store the player's start alert or to leave free seats to the waiting list.
 */
export async function registerPlayer(
  context: ServerContext,
  tournamentId: string,
  userId: string,
): Promise<Registration> {
  const {sql, clock} = context;
  const now = clock.now();
  const reserved = await reserveSeat(sql, {
    tournamentId,
    userId,
    now,
    condition: sql`
      status = any(${OPEN_REGISTRATION_STATUSES}::text[])
      and start_at > ${new Date(now.getTime() + START_ALERT_LEAD_MS)}`,
  });
  if (reserved) {
    return reserved;
  }

  // Repeats and rejections take no lock, so a full tournament builds no lock queue.
  const tournament = await getTournamentDetail(sql, tournamentId, userId);
  if (isRegistered(tournament)) {
    return getRegistration(sql, tournamentId, userId);
  }
  assertCanRegister(tournament, now);
  return runTransaction(context, transaction =>
    registerUnderLock(transaction, tournamentId, userId),
  );
}
