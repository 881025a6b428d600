import type {clubRoutes} from '@finalka/domain/clubs/routes';
import type {ServerModule} from '../serverModule';

export const clubModule: ServerModule<typeof clubRoutes> = {routes: {}};
