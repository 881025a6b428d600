import {ApiError} from '../api/errors';
import type {TournamentStatus} from '../tournaments/schemas';
import {resolveStatus} from '../tournaments/status';
import {addToField, removeFromField} from './door';
import {syncFinalTableStatus} from './finalTable';
import {
  eliminatePlayer,
  findFreePlaceUpTo,
  listFreePlaces,
  returnToPlay,
  shiftPlaces,
} from './places';
import {
  countCheckedIn,
  isAwaitingStart,
  isCheckedIn,
  requirePlayerInPlay,
  setStatus,
  updatePlayer,
  updatePlayers,
} from './roster';
import type {Floor, FloorLogKind, FloorPlayer, Seating} from './schemas';
import {isSameSeat, restoreSeats, type PickIndex} from './seats';

/** Holds no name, so that a deleted account leaves none in the log. */
type PlayerSnapshot = Omit<FloorPlayer, 'displayName' | 'photoUrl'>;

/** The part of the floor that an action changed, as it was before the action. */
export interface FloorSnapshot {
  status: TournamentStatus;
  lateRegEndAt: string;
  playerCount: number;
  seating: Seating | null;
  /** Tables that the action opened. */
  addedTables: number[];
  /** The player that the action was about. */
  subject: PlayerSnapshot | null;
  movedPlayers: PlayerSnapshot[];
  finalistIds: string[];
  eliminatedIds: string[];
  bestFreePlace: number;
}

function toSnapshot({
  displayName,
  photoUrl,
  ...snapshot
}: FloorPlayer): PlayerSnapshot {
  return snapshot;
}

export function takeSnapshot(
  before: Floor,
  after: Floor,
  subjectId: string | undefined,
): FloorSnapshot {
  const playerAfterById = new Map(
    after.players.map(player => [player.userId, player]),
  );
  const subject = before.players.find(player => player.userId === subjectId);
  return {
    status: before.tournament.status,
    lateRegEndAt: before.tournament.lateRegEndAt,
    playerCount: countCheckedIn(before),
    seating: before.seating,
    addedTables:
      after.seating?.openTables.filter(
        table => !before.seating?.openTables.includes(table),
      ) ?? [],
    subject: subject ? toSnapshot(subject) : null,
    movedPlayers: before.players
      .filter(
        player =>
          !isSameSeat(player, playerAfterById.get(player.userId) ?? player),
      )
      .map(toSnapshot),
    eliminatedIds: before.players
      .filter(player => player.place !== null)
      .map(player => player.userId),
    bestFreePlace: listFreePlaces(before)[0] ?? 1,
    finalistIds: before.players
      .filter(player => player.finalTable)
      .map(player => player.userId),
  };
}

function revertStart(floor: Floor, snapshot: FloorSnapshot, now: Date): Floor {
  if (!isAwaitingStart(snapshot) || countCheckedIn(floor) > 0) {
    return floor;
  }
  return setStatus(
    floor,
    resolveStatus({...floor.tournament, status: snapshot.status}, now),
  );
}

function closeAddedTables(floor: Floor, {addedTables}: FloorSnapshot): Floor {
  const openTables = floor.seating?.openTables.filter(
    table =>
      !addedTables.includes(table) ||
      floor.players.some(player => player.tableNumber === table),
  );
  return floor.seating && openTables?.length
    ? {...floor, seating: {...floor.seating, openTables}}
    : floor;
}

function restoreFinalists(floor: Floor, {finalistIds}: FloorSnapshot): Floor {
  return syncFinalTableStatus(
    updatePlayers(
      floor,
      player =>
        isCheckedIn(player) && {
          finalTable: finalistIds.includes(player.userId),
        },
    ),
  );
}

/** Puts a player back among the eliminated. Those who went out after them each regain one place. */
function insertAtPlace(floor: Floor, userId: string, place: number): Floor {
  requirePlayerInPlay(floor, userId);
  const freePlace = findFreePlaceUpTo(floor, place);
  if (freePlace === undefined) {
    throw new ApiError('undo_superseded');
  }
  return eliminatePlayer(
    shiftPlaces(floor, -1, {after: freePlace, before: place + 1}),
    {userId, place},
  );
}

interface UndoContext {
  kind: FloorLogKind;
  snapshot: FloorSnapshot;
  /** Players who went out before the subject and have since returned. Negative when returns were undone. */
  earlierReturnCount: number;
  now: Date;
  pickIndex: PickIndex;
}

function revertPlayerAction(
  floor: Floor,
  subject: PlayerSnapshot,
  {kind, snapshot, earlierReturnCount, now, pickIndex}: UndoContext,
): Floor {
  const {userId, finalTable, reentryCount} = subject;
  const reseatPlayers = (unseated: Floor): Floor =>
    restoreSeats(unseated, snapshot.movedPlayers, pickIndex);
  // Arrivals, departures and returns since the action would have shifted the place.
  const playerCount = countCheckedIn(floor);
  const placeOffset = playerCount - snapshot.playerCount + earlierReturnCount;
  const place = Math.min(
    playerCount,
    Math.max(1, Number(subject.place) + placeOffset),
  );

  switch (kind) {
    case 'check_in':
    case 'walk_in':
      requirePlayerInPlay(floor, userId);
      return revertStart(
        closeAddedTables(removeFromField(floor, userId), snapshot),
        snapshot,
        now,
      );
    case 'check_out': {
      const added = addToField(
        floor,
        userId,
        subject.checkedInAt ?? now.toISOString(),
      );
      // The check-out did not shift the places above the best free one.
      const restored = shiftPlaces(added, -1, {
        before: snapshot.bestFreePlace + 1,
      });
      return reseatPlayers(
        syncFinalTableStatus(
          updatePlayer(restored, userId, {finalTable, reentryCount}),
        ),
      );
    }
    case 'elimination':
      return reseatPlayers(returnToPlay(floor, userId, snapshot.eliminatedIds));
    case 'place': {
      // A typed place says nothing of the order of exits, so no other place shifts.
      if (subject.place === null) {
        return reseatPlayers(updatePlayer(floor, userId, {place: null}));
      }
      const swapWithUserId = floor.players.find(
        player => player.place === place,
      )?.userId;
      return eliminatePlayer(floor, {userId, place, swapWithUserId});
    }
    case 'reentry':
    case 'reinstatement':
      return closeAddedTables(
        updatePlayer(insertAtPlace(floor, userId, place), userId, {
          reentryCount,
        }),
        snapshot,
      );
    default:
      return reseatPlayers(floor);
  }
}

/** Reverses one action's effect on the roster and tables, and keeps what has happened since. */
export function revertAction(floor: Floor, context: UndoContext): Floor {
  const {kind, snapshot, now, pickIndex} = context;
  if (snapshot.subject) {
    return revertPlayerAction(floor, snapshot.subject, context);
  }
  const restoreTables = (): Floor =>
    restoreSeats(
      {...floor, seating: snapshot.seating},
      snapshot.movedPlayers,
      pickIndex,
    );

  switch (kind) {
    case 'start':
      if (countCheckedIn(floor) > 0) {
        throw new ApiError('undo_superseded');
      }
      return revertStart(floor, snapshot, now);
    case 'final_table':
      return restoreFinalists(floor, snapshot);
    case 'final_draw':
      return restoreFinalists(restoreTables(), snapshot);
    case 'tables':
    case 'table_break':
      return restoreTables();
    default:
      return floor;
  }
}
