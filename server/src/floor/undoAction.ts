import {ApiError} from '@finalka/domain/api/errors';
import {assertFloorOpen, findPlayer} from '@finalka/domain/floor/roster';
import type {
  ActionResult,
  Floor,
  FloorLogKind,
} from '@finalka/domain/floor/schemas';
import {revertAction} from '@finalka/domain/floor/undo';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';
import {saveBoardToken} from '../live/boardLinks';
import {publishTournamentChange} from '../live/publishTournamentChange';
import {restoreClock} from '../live/restoreClock';
import {releaseRegistration} from '../registrations/releaseRegistration';
import {restoreWaitlistEntry} from '../registrations/waitlist';
import {setLateRegistrationEnd} from '../tournaments/setLateRegistrationEnd';
import {selectIsSuperseded, type UndoData} from './actionLog';
import {countEarlierExits} from './countEarlierExits';
import {revertRelease} from './revertRelease';
import {applyFloorChange, type FloorAction} from './runFloorAction';

type FloorUndoData = Extract<UndoData, {snapshot: unknown}>;

interface StoredEntry {
  id: number;
  /** Read only where `undoData` holds a floor snapshot. */
  kind: FloorLogKind;
  playerId: string | null;
  isPlayerDeleted: boolean;
  undoData: UndoData | null;
  isUndone: boolean;
  isSuperseded: boolean;
}

/** Reverses the writes that an action made outside the floor. */
async function revertOwnWrites(
  transaction: Transaction,
  floor: Floor,
  {kind, playerId, isPlayerDeleted}: StoredEntry,
  {snapshot, waitlistEntry}: FloorUndoData,
): Promise<void> {
  const {tournament} = floor;
  if (kind === 'late_registration') {
    await setLateRegistrationEnd(
      transaction,
      tournament,
      snapshot.lateRegEndAt,
    );
  }
  if (kind === 'release' && playerId) {
    if (isPlayerDeleted) {
      throw new ApiError('user_not_found');
    }
    await revertRelease(transaction, floor, playerId, waitlistEntry);
  }
  if (kind === 'walk_in' && playerId) {
    if (waitlistEntry && !isPlayerDeleted) {
      await restoreWaitlistEntry(transaction, tournament.id, waitlistEntry);
    }
    await releaseRegistration(transaction, tournament, playerId);
  }
}

/** How many of the players who went out before the entry's player have since returned to play. */
async function countEarlierReturns(
  transaction: Transaction,
  tournamentId: string,
  {id, playerId}: StoredEntry,
  {earlierExitCount}: FloorUndoData,
): Promise<number> {
  if (playerId === null || earlierExitCount === undefined) {
    return 0;
  }
  const lookup = {tournamentId, playerId, ignoredEntryId: id};
  return earlierExitCount - (await countEarlierExits(transaction, lookup));
}

async function revertEntry(
  {transaction, floor, pickRandomIndex}: FloorAction,
  entry: StoredEntry,
): Promise<Floor> {
  const {kind, undoData} = entry;
  if (!undoData || entry.isSuperseded) {
    throw new ApiError(undoData ? 'undo_superseded' : 'undo_unavailable');
  }
  if ('previousClock' in undoData) {
    await restoreClock(
      transaction,
      floor.tournament.id,
      undoData.previousClock,
    );
    return floor;
  }
  if ('previousBoardToken' in undoData) {
    await saveBoardToken(
      transaction,
      floor.tournament.id,
      undoData.previousBoardToken,
    );
    return floor;
  }
  const after = revertAction(floor, {
    kind,
    snapshot: undoData.snapshot,
    earlierReturnCount: await countEarlierReturns(
      transaction,
      floor.tournament.id,
      entry,
      undoData,
    ),
    now: transaction.now,
    pickIndex: pickRandomIndex,
  });
  await applyFloorChange(transaction, floor, after);
  await revertOwnWrites(transaction, after, entry, undoData);
  return after;
}

export async function undoAction(
  action: FloorAction,
  entryId: number,
): Promise<ActionResult> {
  const {
    transaction: {sql, now},
    request,
    floor,
  } = action;
  const rows = await sql<StoredEntry[]>`
    select floor_log.id, kind, player_id, undo_data, undone_at is not null as is_undone,
      users.deleted_at is not null as is_player_deleted, ${selectIsSuperseded(sql)} as is_superseded
    from floor_log
    left join users on users.id = floor_log.player_id
    where floor_log.id = ${entryId} and tournament_id = ${floor.tournament.id}`;
  const entry = requireRow(rows, 'not_found');
  if (entry.isUndone) {
    return {entry: null, player: findPlayer(floor, entry.playerId) ?? null};
  }
  assertFloorOpen(floor.tournament);
  const after = await revertEntry(action, entry);
  await sql`update floor_log set undone_by = ${request.actor.userId}, undone_at = ${now} where id = ${entryId}`;
  await publishTournamentChange(sql, floor.tournament.id);
  return {entry: null, player: findPlayer(after, entry.playerId) ?? null};
}
