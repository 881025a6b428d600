import type {chatRoutes} from '@finalka/domain/chat/routes';
import type {ServerModule} from '../serverModule';

export const chatModule: ServerModule<typeof chatRoutes> = {routes: {}};
