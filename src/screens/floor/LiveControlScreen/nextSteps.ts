import {isFinalTableDrawn} from '@finalka/domain/floor/finalTable';
import {canFinish} from '@finalka/domain/floor/finish';
import {isCheckedIn, isInPlay} from '@finalka/domain/floor/roster';
import type {Floor} from '@finalka/domain/floor/schemas';
import type {Table} from '@finalka/domain/floor/seats';
import {getTableAdvice} from '@finalka/domain/floor/tables';
import {
  hasLateRegistrationEnded,
  hasStarted,
} from '@finalka/domain/tournaments/status';
import {t} from 'i18next';
import type {FloorSheet} from '../FloorContext';

export const USUAL_TABLE_SIZE = 9;

export interface Step {
  label: string;
  sheet: FloorSheet;
}

export function createBreakStep({tableNumber, players}: Table): Step {
  return {
    label: t('floor.tables.break', {tableNumber}),
    sheet: {
      name: 'reseat',
      tableNumber,
      userIds: players.map(player => player.userId),
    },
  };
}

function isExpectingArrivals({tournament, players}: Floor, now: Date): boolean {
  return (
    !hasStarted(tournament, now) ||
    (!hasLateRegistrationEnded(tournament, now) && !players.every(isCheckedIn))
  );
}

/** The highest-priority staff action for the current floor state. */
export function findNextStep(floor: Floor, now: Date): Step | null {
  const hasEliminations = floor.players.some(player => player.place !== null);
  if (hasEliminations && canFinish(floor)) {
    return {label: t('floor.finish.title'), sheet: {name: 'finish'}};
  }
  // While the room is still filling, half-empty tables are no reason to close any.
  const isUnderWay = hasEliminations || !isExpectingArrivals(floor, now);
  const userIds = floor.players.filter(isInPlay).map(player => player.userId);
  const fitsOneTable =
    userIds.length > 1 &&
    userIds.length <= (floor.seating?.tableSize ?? USUAL_TABLE_SIZE);
  if (isUnderWay && fitsOneTable && !isFinalTableDrawn(floor)) {
    return {
      label: t('floor.finalTable.draw'),
      sheet: {name: 'reseat', tableNumber: null, userIds},
    };
  }
  const {tableToBreak, balance} = getTableAdvice(floor);
  if (isUnderWay && tableToBreak) {
    return createBreakStep(tableToBreak);
  }
  return (
    balance && {label: t('floor.tables.balance'), sheet: {name: 'balance'}}
  );
}
