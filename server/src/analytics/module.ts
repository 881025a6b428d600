import type {analyticsRoutes} from '@finalka/domain/analytics/routes';
import type {ServerModule} from '../serverModule';

export const analyticsModule: ServerModule<typeof analyticsRoutes> = {
  routes: {},
};
