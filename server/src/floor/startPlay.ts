import {isAwaitingStart} from '@finalka/domain/floor/roster';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import type {Transaction} from '../database/transaction';

/** Sets a locked tournament running, unless it is past that status. */
export async function startPlay(
  {sql, now}: Transaction,
  tournament: Tournament,
): Promise<void> {
  if (isAwaitingStart(tournament)) {
    await sql`update tournaments set status = 'running', updated_at = ${now} where id = ${tournament.id}`;
  }
}
