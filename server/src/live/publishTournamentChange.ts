import type {Queryable} from '../database/connect';
import {publishMessages, type Topic} from '../socket/bus';

/** Boards have their own topic, so that revoking a link affects no signed-in watcher. */
export function getBoardTopic(tournamentId: string): Topic {
  return `tournament:${tournamentId}:board`;
}

/** Tells every screen that watches the tournament to read it again, once the transaction commits. */
export function publishTournamentChange(
  sql: Queryable,
  tournamentId: string,
  {isUrgent}: {isUrgent?: boolean} = {},
): Promise<void> {
  return publishMessages(sql, [
    {
      topic: `tournament:${tournamentId}`,
      frame: {type: 'tournament_changed', tournamentId, isUrgent},
    },
    {
      topic: getBoardTopic(tournamentId),
      frame: {type: 'board_changed', isUrgent},
    },
  ]);
}
