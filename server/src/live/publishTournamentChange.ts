import type {Queryable} from '../database/connect';
import {publishMessages} from '../socket/bus';

/** Tells every screen that watches the tournament to read it again, once the transaction commits. */
export function publishTournamentChange(
  sql: Queryable,
  tournamentId: string,
): Promise<void> {
  return publishMessages(sql, [
    {
      topic: `tournament:${tournamentId}`,
      frame: {type: 'tournament_changed', tournamentId},
    },
  ]);
}
