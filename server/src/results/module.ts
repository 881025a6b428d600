import type {resultRoutes} from '@finalka/domain/results/routes';
import type {ServerModule} from '../serverModule';

export const resultModule: ServerModule<typeof resultRoutes> = {routes: {}};
