import type {liveRoutes} from '@finalka/domain/live/routes';
import type {ServerModule} from '../serverModule';

export const liveModule: ServerModule<typeof liveRoutes> = {
  routes: {},
  frames: {
    watch(_context, connection, {tournamentId}) {
      connection.requireCaller();
      connection.subscribe(`tournament:${tournamentId}`);
      connection.send({type: 'watching', tournamentId});
    },
    unwatch(_context, connection, {tournamentId}) {
      connection.unsubscribe(`tournament:${tournamentId}`);
    },
  },
};
