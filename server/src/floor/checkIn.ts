import {ApiError} from '@finalka/domain/api/errors';
import {
  addToField,
  findCheckInError,
  summarizePass,
} from '@finalka/domain/floor/door';
import {findPlayer} from '@finalka/domain/floor/roster';
import type {ActionResult, PassSummary} from '@finalka/domain/floor/schemas';
import {drawMissingSeats} from '@finalka/domain/floor/seats';
import type {ServerContext} from '../context';
import {requireRow} from '../database/rows';
import type {RouteRequest} from '../http/handlers';
import type {WaitlistEntry} from '../registrations/waitlist';
import {selectPlayerColumns} from './floorStore';
import {commitAction, runFloorAction, type FloorAction} from './runFloorAction';

const TOKEN_PATTERN = /^[!-~]{32}$/;

interface CheckInOptions {
  kind?: 'check_in' | 'walk_in';
  /** Names the holder of a cancelled registration, who is not on the floor. */
  pass?: PassSummary;
  waitlistEntry?: WaitlistEntry;
}

export function checkInPlayer(
  action: FloorAction,
  userId: string,
  {kind = 'check_in', pass, waitlistEntry}: CheckInOptions = {},
): Promise<ActionResult> {
  const {floor, pickRandomIndex} = action;
  const {now} = action.transaction;
  const player = findPlayer(floor, userId);
  const errorCode = findCheckInError(
    floor.tournament,
    player?.state ?? 'cancelled',
    now,
  );
  if (errorCode) {
    throw new ApiError(
      errorCode,
      player ? summarizePass(floor.tournament, player) : pass,
    );
  }
  const after = drawMissingSeats(
    addToField(floor, userId, now.toISOString()),
    pickRandomIndex,
  );
  return commitAction(action, {
    kind,
    playerId: userId,
    after,
    waitlistEntry,
  });
}

export async function checkInByToken(
  context: ServerContext,
  {body, actor, language}: RouteRequest<'checkIn'>,
): Promise<PassSummary> {
  const {sql} = context;
  if (!TOKEN_PATTERN.test(body.token)) {
    throw new ApiError('pass_unknown');
  }
  const rows = await sql<(PassSummary & {clubId: string})[]>`
    select ${selectPlayerColumns(sql, language)},
      tournament_id, title as tournament_title, start_at, tournaments.club_id, time_zone
    from registrations
    join users on users.id = registrations.user_id
    join tournaments on tournaments.id = registrations.tournament_id
    join cities on cities.id = tournaments.city_id
    where token = ${body.token}`;
  const {clubId, ...pass} = requireRow(rows, 'pass_unknown');
  if (clubId !== actor.clubId) {
    throw new ApiError('pass_wrong_club');
  }
  const {player} = await runFloorAction(
    context,
    {
      params: {id: pass.tournamentId},
      body: {actionId: body.scanId, userId: pass.userId},
      actor,
      language,
    },
    action => checkInPlayer(action, pass.userId, {pass}),
  );
  return {...pass, ...player, state: 'checked_in'};
}
