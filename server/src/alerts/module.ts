import type {alertRoutes} from '@finalka/domain/alerts/routes';
import type {ServerModule} from '../serverModule';

export const alertModule: ServerModule<typeof alertRoutes> = {routes: {}};
