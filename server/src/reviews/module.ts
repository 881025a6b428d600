import type {reviewRoutes} from '@finalka/domain/reviews/routes';
import type {ServerModule} from '../serverModule';

export const reviewModule: ServerModule<typeof reviewRoutes> = {routes: {}};
