import {ApiError} from '@finalka/domain/api/errors';
import {
  getWaitlistError,
  holdsSeat,
  isWaitlistOpen,
} from '@finalka/domain/registrations/rules';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import {createAlerts} from '../alerts/createAlerts';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';
import {publishTournamentChange} from '../live/publishTournamentChange';
import {assertNoError} from '../tournaments/assertNoError';
import {lockTournament} from '../tournaments/queries';
import {admitPlayer} from './admitPlayer';
import {findRegistration, selectWaitlistPosition} from './queries';

interface WaitlistPosition {
  position: number | null;
}

export interface WaitlistEntry {
  userId: string;
  sequenceNumber: number;
}

export async function joinWaitlist(
  transaction: Transaction,
  tournamentId: string,
  userId: string,
): Promise<WaitlistPosition> {
  const {sql, now} = transaction;
  const tournament = await lockTournament(transaction, tournamentId);
  const registration = await findRegistration(sql, tournamentId, userId);
  if (holdsSeat(registration?.state)) {
    throw new ApiError('already_registered');
  }
  assertNoError(getWaitlistError(tournament, now));
  await sql`
    insert into waitlist_entries (tournament_id, user_id) values (${tournamentId}, ${userId})
    on conflict do nothing`;
  await publishTournamentChange(sql, tournamentId);
  return requireRow(
    await sql<
      WaitlistPosition[]
    >`${selectWaitlistPosition(sql, tournamentId, userId)}`,
  );
}

export async function leaveWaitlist(
  transaction: Transaction,
  tournamentId: string,
  userId: string,
): Promise<WaitlistPosition> {
  const {sql} = transaction;
  await lockTournament(transaction, tournamentId);
  await sql`delete from waitlist_entries where tournament_id = ${tournamentId} and user_id = ${userId}`;
  await publishTournamentChange(sql, tournamentId);
  return {position: null};
}

/** Empties a locked tournament's list and returns the ids of the users who were on it. */
export async function clearWaitlist(
  {sql}: Transaction,
  tournamentId: string,
): Promise<string[]> {
  const entries = await sql<{userId: string}[]>`
    delete from waitlist_entries where tournament_id = ${tournamentId} returning user_id`;
  return entries.map(({userId}) => userId);
}

/** Puts a user back at the position that they held. */
export async function restoreWaitlistEntry(
  {sql}: Transaction,
  tournamentId: string,
  {userId, sequenceNumber}: WaitlistEntry,
): Promise<void> {
  await sql`
    insert into waitlist_entries (tournament_id, sequence_number, user_id) overriding system value
    values (${tournamentId}, ${sequenceNumber}, ${userId})`;
}

/**
 * Gives each free seat of a locked tournament to the next in line. It runs in the transaction that frees the
 * seat, so nobody else ever sees that seat free. Returns the promoted entries.
 */
export async function promoteFromWaitlist(
  transaction: Transaction,
  tournament: Tournament,
): Promise<WaitlistEntry[]> {
  const {sql, now} = transaction;
  if (!isWaitlistOpen(tournament, now)) {
    return [];
  }
  const entries = await sql<WaitlistEntry[]>`
    select user_id, sequence_number from waitlist_entries
    where tournament_id = ${tournament.id}
    order by sequence_number
    limit (select capacity - registered_count from tournaments where id = ${tournament.id})`;
  const userIds = entries.map(({userId}) => userId);
  for (const userId of userIds) {
    await admitPlayer(transaction, tournament, userId);
  }
  await createAlerts(transaction, {
    kind: 'promoted',
    tournamentId: tournament.id,
    userIds,
  });
  return entries;
}
