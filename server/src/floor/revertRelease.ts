import {ApiError} from '@finalka/domain/api/errors';
import {findPlayer} from '@finalka/domain/floor/roster';
import type {Floor} from '@finalka/domain/floor/schemas';
import {isFull} from '@finalka/domain/tournaments/status';
import {createAlerts} from '../alerts/createAlerts';
import type {Transaction} from '../database/transaction';
import {admitPlayer} from '../registrations/admitPlayer';
import {vacateSeat} from '../registrations/releaseRegistration';
import {
  restoreWaitlistEntry,
  type WaitlistEntry,
} from '../registrations/waitlist';

/** Returns a promoted player to their position on the waiting list, unless they have checked in or left. */
async function revertPromotion(
  transaction: Transaction,
  floor: Floor,
  entry: WaitlistEntry | undefined,
): Promise<void> {
  if (!entry || findPlayer(floor, entry.userId)?.state !== 'registered') {
    throw new ApiError('undo_seat_taken');
  }
  const tournamentId = floor.tournament.id;
  await vacateSeat(transaction, tournamentId, entry.userId);
  await restoreWaitlistEntry(transaction, tournamentId, entry);
  await createAlerts(transaction, {
    kind: 'waitlisted',
    tournamentId,
    userIds: [entry.userId],
  });
}

/** Gives a released seat back to `userId`. `promotedEntry` is the waiting player who received it. */
export async function revertRelease(
  transaction: Transaction,
  floor: Floor,
  userId: string,
  promotedEntry: WaitlistEntry | undefined,
): Promise<void> {
  const {tournament} = floor;
  if (findPlayer(floor, userId)) {
    return;
  }
  if (isFull(tournament)) {
    await revertPromotion(transaction, floor, promotedEntry);
  }
  await admitPlayer(transaction, tournament, userId);
  await createAlerts(transaction, {
    kind: 'promoted',
    tournamentId: tournament.id,
    userIds: [userId],
  });
}
