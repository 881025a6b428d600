import {ApiError} from '../api/errors';
import {isInPlay} from './roster';
import type {Floor, Seating} from './schemas';
import {
  drawMissingSeats,
  listTables,
  openMoreTables,
  requireSeating,
  requireTable,
  type PickIndex,
  type Table,
} from './seats';

const MIN_IMBALANCE = 2;

/** Replaces the open tables and reseats whoever loses a seat. */
export function applySeating(
  floor: Floor,
  seating: Seating,
  pickIndex: PickIndex,
): Floor {
  const playerCount = floor.players.filter(isInPlay).length;
  const seatCount = seating.openTables.length * seating.tableSize;
  if (seatCount === 0 || playerCount > seatCount) {
    throw new ApiError('seats_insufficient', {playerCount, seatCount});
  }
  return drawMissingSeats({...floor, seating}, pickIndex);
}

export function setTables(
  floor: Floor,
  {tableCount, tableSize}: {tableCount: number; tableSize: number},
  pickIndex: PickIndex,
): Floor {
  if (tableCount === 0) {
    return drawMissingSeats({...floor, seating: null}, pickIndex);
  }
  const keptTables = floor.seating?.openTables.slice(0, tableCount) ?? [];
  return applySeating(
    floor,
    {tableSize, openTables: openMoreTables(keptTables, tableCount)},
    pickIndex,
  );
}

export function breakTable(
  floor: Floor,
  tableNumber: number,
  pickIndex: PickIndex,
): Floor {
  requireTable(floor, tableNumber);
  const {tableSize, openTables} = requireSeating(floor);
  return applySeating(
    floor,
    {
      tableSize,
      openTables: openTables.filter(openTable => openTable !== tableNumber),
    },
    pickIndex,
  );
}

/** True when one table fewer can hold everyone in play. */
export function canBreakTable({players, seating}: Floor): boolean {
  if (!seating || seating.openTables.length === 1) {
    return false;
  }
  return (
    players.filter(isInPlay).length <=
    (seating.openTables.length - 1) * seating.tableSize
  );
}

interface TableAdvice {
  /** Staff pick the player, because the next big blind is the one who moves. */
  balance: {from: Table; to: Table} | null;
  /** The emptiest table, once the others can hold its players. */
  tableToBreak: Table | null;
}

export function getTableAdvice(floor: Floor): TableAdvice {
  const tables = listTables(floor).sort(
    (first, second) =>
      second.players.length - first.players.length ||
      first.tableNumber - second.tableNumber,
  );
  const fullest = tables[0];
  const emptiest = tables.at(-1);
  if (!fullest || !emptiest || fullest === emptiest) {
    return {balance: null, tableToBreak: null};
  }
  const isUnbalanced =
    fullest.players.length - emptiest.players.length >= MIN_IMBALANCE;
  return {
    balance: isUnbalanced ? {from: fullest, to: emptiest} : null,
    tableToBreak: canBreakTable(floor) ? emptiest : null,
  };
}
