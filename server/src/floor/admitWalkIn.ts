import {ApiError} from '@finalka/domain/api/errors';
import {findCheckInError} from '@finalka/domain/floor/door';
import {findPlayer} from '@finalka/domain/floor/roster';
import type {ActionResult} from '@finalka/domain/floor/schemas';
import {createAlerts} from '../alerts/createAlerts';
import {admitPlayer} from '../registrations/admitPlayer';
import type {WaitlistEntry} from '../registrations/waitlist';
import {assertNoError} from '../tournaments/assertNoError';
import {checkInPlayer} from './checkIn';
import {loadFloor} from './floorStore';
import type {FloorAction} from './runFloorAction';
import {isWalkInCandidate} from './walkInCandidates';
import {redeemWalkInCode} from './walkInCodes';

interface WalkIn {
  code?: string;
  userId?: string;
}

async function resolveUserId(
  {transaction, floor}: FloorAction,
  {code = '', userId}: WalkIn,
): Promise<string> {
  if (userId === undefined) {
    const ownerId = await redeemWalkInCode(transaction, code);
    if (!ownerId) {
      throw new ApiError('walk_in_code_unknown');
    }
    return ownerId;
  }
  if (
    !findPlayer(floor, userId) &&
    !(await isWalkInCandidate(transaction.sql, floor.tournament.id, userId))
  ) {
    throw new ApiError('walk_in_code_required');
  }
  return userId;
}

/** Registers and checks in. For a player who is already registered it is a plain check-in. */
export async function admitWalkIn(
  action: FloorAction,
  walkIn: WalkIn,
): Promise<ActionResult> {
  const {transaction, request, floor} = action;
  const {sql, now} = transaction;
  const {tournament} = floor;
  assertNoError(findCheckInError(tournament, 'registered', now));
  const userId = await resolveUserId(action, walkIn);
  if (findPlayer(floor, userId)) {
    return checkInPlayer(action, userId);
  }

  const [waitlistEntry] = await sql<WaitlistEntry[]>`
    select user_id, sequence_number from waitlist_entries where tournament_id = ${tournament.id} and user_id = ${userId}`;
  await admitPlayer(transaction, tournament, userId);
  await createAlerts(transaction, {
    kind: 'walk_in',
    tournamentId: tournament.id,
    userIds: [userId],
  });
  return checkInPlayer(
    {...action, floor: await loadFloor(sql, tournament, request.language)},
    userId,
    {kind: 'walk_in', waitlistEntry},
  );
}
