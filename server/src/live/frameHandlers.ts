import type {FrameHandlers} from '../socket/connection';
import {findBoardTournamentId} from './boardLinks';
import {getBoardTopic} from './publishTournamentChange';

export const liveFrameHandlers: FrameHandlers = {
  watch(_context, connection, {tournamentId}) {
    connection.requireCaller();
    connection.subscribe(`tournament:${tournamentId}`);
    connection.send({type: 'watching', tournamentId});
  },

  unwatch(_context, connection, {tournamentId}) {
    connection.unsubscribe(`tournament:${tournamentId}`);
  },

  async watch_board({sql}, connection, {token}) {
    const tournamentId = await findBoardTournamentId(sql, token);
    if (tournamentId) {
      const topic = getBoardTopic(tournamentId);
      connection.subscribe(topic, async () => {
        if (!(await findBoardTournamentId(sql, token))) {
          connection.unsubscribe(topic);
        }
      });
    }
    // The refetch brings whatever the board missed while disconnected, a revocation included.
    connection.send({type: 'board_changed', isUrgent: true});
  },

  async unwatch_board({sql}, connection, {token}) {
    const tournamentId = await findBoardTournamentId(sql, token);
    if (tournamentId) {
      connection.unsubscribe(getBoardTopic(tournamentId));
    }
  },
};
