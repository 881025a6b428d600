import {ApiError} from '../api/errors';
import {
  isInPlay,
  requirePlayerInPlay,
  updatePlayer,
  updatePlayers,
} from './roster';
import type {Floor, FloorPlayer, Seating} from './schemas';

/** Returns a random integer from 0 to `count` − 1. */
export type PickIndex = (count: number) => number;

export type Seat = Pick<FloorPlayer, 'tableNumber' | 'seatNumber'>;
export const NO_SEAT: Seat = {tableNumber: null, seatNumber: null};

export interface Table {
  tableNumber: number;
  /** In seat order. */
  players: FloorPlayer[];
  freeSeats: number[];
}

export function listNumbers(count: number): number[] {
  return Array.from({length: count}, (_item, index) => index + 1);
}

export function isSameSeat(first: Seat, second: Seat): boolean {
  return (
    first.tableNumber === second.tableNumber &&
    first.seatNumber === second.seatNumber
  );
}

export function requireSeating({seating}: Floor): Seating {
  if (!seating) {
    throw new ApiError('seating_off');
  }
  return seating;
}

function buildTable(floor: Floor, tableNumber: number): Table {
  const players = floor.players
    .filter(player => player.tableNumber === tableNumber)
    .sort(
      (first, second) => Number(first.seatNumber) - Number(second.seatNumber),
    );
  const freeSeats = listNumbers(requireSeating(floor).tableSize).filter(
    seatNumber => !players.some(player => player.seatNumber === seatNumber),
  );
  return {tableNumber, players, freeSeats};
}

export function listTables(floor: Floor): Table[] {
  return (
    floor.seating?.openTables.map(tableNumber =>
      buildTable(floor, tableNumber),
    ) ?? []
  );
}

export function requireTable(floor: Floor, tableNumber: number): Table {
  if (!requireSeating(floor).openTables.includes(tableNumber)) {
    throw new ApiError('table_not_open', {tableNumber});
  }
  return buildTable(floor, tableNumber);
}

/** Opens the lowest unused table numbers until at least `tableCount` tables are open. */
export function openMoreTables(
  openTables: number[],
  tableCount: number,
): number[] {
  const addedTables = listNumbers(tableCount)
    .filter(tableNumber => !openTables.includes(tableNumber))
    .slice(0, Math.max(0, tableCount - openTables.length));
  return [...openTables, ...addedTables].sort(
    (first, second) => first - second,
  );
}

function isOpenSeat(
  seating: Seating | null,
  {tableNumber, seatNumber}: Seat,
): boolean {
  return (
    seating !== null &&
    tableNumber !== null &&
    seatNumber !== null &&
    seating.openTables.includes(tableNumber) &&
    seatNumber <= seating.tableSize
  );
}

/** Removes a random free seat from the emptiest tables, so that the draw keeps them balanced. */
function takeRandomSeat(tables: Table[], pickIndex: PickIndex): Seat {
  const maxFreeCount = Math.max(...tables.map(table => table.freeSeats.length));
  const emptiestTables = tables.filter(
    table => table.freeSeats.length === maxFreeCount,
  );
  const table = emptiestTables[pickIndex(emptiestTables.length)];
  const [seatNumber] =
    table?.freeSeats.splice(pickIndex(maxFreeCount), 1) ?? [];
  if (!table || seatNumber === undefined) {
    throw new Error(`Expected a free seat at one of ${tables.length} tables`);
  }
  return {tableNumber: table.tableNumber, seatNumber};
}

/** Draws a seat for everyone in play who has none at an open table, opening tables as they fill. */
export function drawMissingSeats(floor: Floor, pickIndex: PickIndex): Floor {
  const {seating} = floor;
  const cleared = updatePlayers(
    floor,
    player =>
      player.tableNumber !== null && !isOpenSeat(seating, player) && NO_SEAT,
  );
  if (!seating) {
    return cleared;
  }
  const requiredTableCount = Math.ceil(
    floor.players.filter(isInPlay).length / seating.tableSize,
  );
  const opened = {
    ...cleared,
    seating: {
      ...seating,
      openTables: openMoreTables(seating.openTables, requiredTableCount),
    },
  };
  const tables = listTables(opened);
  return updatePlayers(
    opened,
    player =>
      isInPlay(player) &&
      player.tableNumber === null &&
      takeRandomSeat(tables, pickIndex),
  );
}

/** Returns players to earlier seats. One whose seat is now taken or closed draws another. */
export function restoreSeats(
  floor: Floor,
  previousSeats: (Seat & {userId: string})[],
  pickIndex: PickIndex,
): Floor {
  const seatByUserId = new Map(
    previousSeats.map(({userId, tableNumber, seatNumber}) => [
      userId,
      {tableNumber, seatNumber},
    ]),
  );
  const otherPlayers = floor.players.filter(
    player => !seatByUserId.has(player.userId),
  );
  const restored = updatePlayers(floor, player => {
    const seat = isInPlay(player) && seatByUserId.get(player.userId);
    return (
      seat &&
      (otherPlayers.some(other => isSameSeat(other, seat)) ? NO_SEAT : seat)
    );
  });
  return drawMissingSeats(restored, pickIndex);
}

interface Move {
  userId: string;
  tableNumber: number;
  seatNumber?: number | null;
  swapWithUserId?: string | null;
}

export function movePlayer(
  floor: Floor,
  {userId, tableNumber, seatNumber, swapWithUserId}: Move,
  pickIndex: PickIndex,
): Floor {
  const player = requirePlayerInPlay(floor, userId);
  const table = requireTable(floor, tableNumber);
  const {tableSize} = requireSeating(floor);
  if (!seatNumber) {
    if (player.tableNumber === tableNumber) {
      return floor;
    }
    if (table.freeSeats.length === 0) {
      throw new ApiError('table_full', {tableNumber});
    }
    return updatePlayer(floor, userId, takeRandomSeat([table], pickIndex));
  }
  if (seatNumber > tableSize) {
    throw new ApiError('seat_out_of_range', {tableSize});
  }
  const moved = updatePlayer(floor, userId, {tableNumber, seatNumber});
  const occupant = table.players.find(
    other => other !== player && other.seatNumber === seatNumber,
  );
  if (!occupant) {
    return moved;
  }
  if (occupant.userId !== swapWithUserId) {
    throw new ApiError('seat_taken', {displayName: occupant.displayName});
  }
  return updatePlayer(moved, occupant.userId, {
    tableNumber: player.tableNumber,
    seatNumber: player.seatNumber,
  });
}
