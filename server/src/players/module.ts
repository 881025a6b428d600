import type {playerRoutes} from '@finalka/domain/players/routes';
import type {ServerModule} from '../serverModule';

export const playerModule: ServerModule<typeof playerRoutes> = {routes: {}};
