import type {Language} from '@finalka/domain/common/language';
import {assertFloorOpen, findPlayer} from '@finalka/domain/floor/roster';
import type {
  ActionResult,
  Floor,
  FloorLogKind,
  LogDetails,
} from '@finalka/domain/floor/schemas';
import type {PickIndex} from '@finalka/domain/floor/seats';
import {takeSnapshot} from '@finalka/domain/floor/undo';
import type {ServerContext} from '../context';
import {runTransaction, type Transaction} from '../database/transaction';
import type {Actor} from '../http/access';
import {publishTournamentChange} from '../live/publishTournamentChange';
import {
  promoteFromWaitlist,
  type WaitlistEntry,
} from '../registrations/waitlist';
import {lockTournament} from '../tournaments/queries';
import {appendLogEntry, listRecordedActions} from './actionLog';
import {countEarlierExits} from './countEarlierExits';
import {loadRoster, saveFloor} from './floorStore';

export interface FloorRequest {
  params: {id: string};
  body: {actionId?: string | null; userId?: string};
  actor: Actor;
  language: Language;
}

/** One action in progress, holding the tournament's lock. */
export interface FloorAction {
  transaction: Transaction;
  request: FloorRequest;
  floor: Floor;
  pickRandomIndex: PickIndex;
}

interface Outcome {
  kind: FloorLogKind;
  after: Floor;
  playerId?: string;
  details?: LogDetails;
  /** Set when the action wrote rows of its own, so that it is logged even if `after` equals the floor. */
  hasOwnWrites?: boolean;
  waitlistEntry?: WaitlistEntry;
}

const TABLE_KINDS: FloorLogKind[] = [
  'tables',
  'table_break',
  'final_table',
  'final_draw',
];

export async function applyFloorChange(
  transaction: Transaction,
  before: Floor,
  after: Floor,
): Promise<boolean> {
  const hasChanged = await saveFloor(transaction, before, after);
  if (
    before.tournament.status === 'final_table' &&
    after.tournament.status !== 'final_table'
  ) {
    // Seats that were freed while the final table had registration closed.
    await promoteFromWaitlist(transaction, after.tournament);
  }
  return hasChanged;
}

/** Saves an action's outcome, logs it and tells the watching screens. */
export async function commitAction(
  {transaction, request, floor}: FloorAction,
  {kind, after, playerId, details, hasOwnWrites, waitlistEntry}: Outcome,
): Promise<ActionResult> {
  const player = findPlayer(after, playerId) ?? null;
  if (!(await applyFloorChange(transaction, floor, after)) && !hasOwnWrites) {
    return {entry: null, player};
  }
  const tournamentId = floor.tournament.id;
  const loggedDetails = details ?? {
    place: player?.place,
    tableNumber: player?.tableNumber,
    seatNumber: player?.seatNumber,
  };
  const earlierExitCount =
    playerId && findPlayer(floor, playerId)?.place
      ? await countEarlierExits(transaction, {tournamentId, playerId})
      : undefined;
  const [id] = await Promise.all([
    appendLogEntry(transaction, {
      tournamentId,
      kind,
      scope: playerId ?? (TABLE_KINDS.includes(kind) ? 'tables' : kind),
      actorId: request.actor.userId,
      actionId: request.body.actionId,
      playerId,
      details: loggedDetails,
      undoData:
        kind === 'finish'
          ? null
          : {
              snapshot: takeSnapshot(floor, after, playerId),
              waitlistEntry,
              earlierExitCount,
            },
    }),
    publishTournamentChange(transaction.sql, tournamentId),
  ]);
  return {entry: {id, kind, details: loggedDetails}, player};
}

/** Runs `work` under the tournament's lock, unless the request repeats a logged one. */
export function runFloorAction(
  context: ServerContext,
  request: FloorRequest,
  work: (action: FloorAction) => Promise<ActionResult>,
): Promise<ActionResult> {
  const {params, body, language} = request;
  return runTransaction(context, async transaction => {
    // One round trip. PostgreSQL starts the reads only after it has granted the lock.
    const [tournament, roster, recordedActions] = await Promise.all([
      lockTournament(transaction, params.id),
      loadRoster(transaction.sql, params.id, language),
      listRecordedActions(transaction, params.id, body.actionId),
    ]);
    const floor = {tournament, ...roster};
    const recorded = recordedActions.find(
      ({playerId}) => body.userId === undefined || body.userId === playerId,
    );
    return recorded
      ? {
          entry: recorded,
          player: findPlayer(floor, recorded.playerId) ?? null,
        }
      : work({
          transaction,
          request,
          floor,
          pickRandomIndex: context.pickRandomIndex,
        });
  });
}

/** Runs an action that is a pure rule over the floor of an unfinished tournament. */
export function applyFloorRule(
  context: ServerContext,
  request: FloorRequest,
  rule: (floor: Floor, now: Date) => Outcome,
): Promise<ActionResult> {
  return runFloorAction(context, request, action => {
    assertFloorOpen(action.floor.tournament);
    return commitAction(action, {
      playerId: request.body.userId,
      ...rule(action.floor, action.transaction.now),
    });
  });
}
