import type {registrationRoutes} from '@finalka/domain/registrations/routes';
import type {ServerModule} from '../serverModule';

export const registrationModule: ServerModule<typeof registrationRoutes> = {
  routes: {},
};
