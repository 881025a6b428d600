import {ApiError} from '@finalka/domain/api/errors';
import {resolveLateRegistrationEnd} from '@finalka/domain/floor/door';
import {
  assertFloorOpen,
  findPlayer,
  isCheckedIn,
} from '@finalka/domain/floor/roster';
import type {ActionResult} from '@finalka/domain/floor/schemas';
import {createAlerts} from '../alerts/createAlerts';
import {releaseRegistration} from '../registrations/releaseRegistration';
import {setLateRegistrationEnd} from '../tournaments/setLateRegistrationEnd';
import {commitAction, type FloorAction} from './runFloorAction';

export async function releaseAbsentPlayer(
  action: FloorAction,
  userId: string,
): Promise<ActionResult> {
  const {transaction, floor} = action;
  assertFloorOpen(floor.tournament);
  const player = findPlayer(floor, userId);
  if (!player) {
    return {entry: null, player: null};
  }
  if (isCheckedIn(player)) {
    throw new ApiError('already_checked_in');
  }
  const [waitlistEntry] = await releaseRegistration(
    transaction,
    floor.tournament,
    userId,
  );
  await createAlerts(transaction, {
    kind: 'released',
    tournamentId: floor.tournament.id,
    userIds: [userId],
  });
  const {entry} = await commitAction(action, {
    kind: 'release',
    playerId: userId,
    after: floor,
    hasOwnWrites: true,
    waitlistEntry,
  });
  return {entry, player: {...player, state: 'cancelled'}};
}

export async function moveLateRegistrationEnd(
  action: FloorAction,
  requestedEnd: string | null,
): Promise<ActionResult> {
  const {transaction, floor} = action;
  const {tournament} = floor;
  assertFloorOpen(tournament);
  const lateRegEndAt = resolveLateRegistrationEnd(
    tournament,
    requestedEnd,
    transaction.now,
  ).toISOString();
  await setLateRegistrationEnd(transaction, tournament, lateRegEndAt);
  return commitAction(action, {
    kind: 'late_registration',
    after: floor,
    details: {lateRegEndAt},
    hasOwnWrites: lateRegEndAt !== tournament.lateRegEndAt,
  });
}
