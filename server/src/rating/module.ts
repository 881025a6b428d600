import type {ratingRoutes} from '@finalka/domain/rating/routes';
import type {ServerModule} from '../serverModule';

export const ratingModule: ServerModule<typeof ratingRoutes> = {routes: {}};
