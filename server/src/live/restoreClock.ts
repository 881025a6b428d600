import {tournamentClockSchema} from '@finalka/domain/live/schemas';
import type {Transaction} from '../database/transaction';
import {saveClock} from './clockStore';

/** Undoes a clock action. With its previous anchor, the clock reads as if the action had never happened. */
export function restoreClock(
  transaction: Transaction,
  tournamentId: string,
  previousClock: unknown,
): Promise<void> {
  return saveClock(
    transaction,
    tournamentId,
    tournamentClockSchema.nullable().parse(previousClock),
  );
}
