import type {tournamentRoutes} from '@finalka/domain/tournaments/routes';
import type {ServerModule} from '../serverModule';

export const tournamentModule: ServerModule<typeof tournamentRoutes> = {
  routes: {},
};
