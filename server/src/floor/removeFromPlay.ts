import {removeFromField} from '@finalka/domain/floor/door';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import type {Transaction} from '../database/transaction';
import {loadFloor, saveFloor} from './floorStore';

/** Returns a checked-in player of a locked tournament to `registered`: frees the seat and closes up the places. */
export async function removeFromPlay(
  transaction: Transaction,
  tournament: Tournament,
  userId: string,
): Promise<void> {
  const floor = await loadFloor(transaction.sql, tournament, 'en');
  await saveFloor(transaction, floor, removeFromField(floor, userId));
}
