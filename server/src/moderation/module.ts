import type {moderationRoutes} from '@finalka/domain/moderation/routes';
import type {ServerModule} from '../serverModule';

export const moderationModule: ServerModule<typeof moderationRoutes> = {
  routes: {},
};
