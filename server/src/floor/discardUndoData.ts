import type {Transaction} from '../database/transaction';

/** Makes the log entries of `scope` final. After a change from outside the log, their undo would restore stale data. */
export async function discardUndoData(
  {sql}: Transaction,
  tournamentId: string,
  scope: string,
): Promise<void> {
  await sql`update floor_log set undo_data = null where tournament_id = ${tournamentId} and scope = ${scope}`;
}
