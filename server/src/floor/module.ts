import type {floorRoutes} from '@finalka/domain/floor/routes';
import type {ServerModule} from '../serverModule';

export const floorModule: ServerModule<typeof floorRoutes> = {routes: {}};
