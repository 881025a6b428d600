import type {accountRoutes} from '@finalka/domain/account/routes';
import type {ServerModule} from '../serverModule';
import {getUser} from './queries';

export const accountModule: ServerModule<typeof accountRoutes> = {
  routes: {getMe: (context, {actor}) => getUser(context, actor.userId)},
};
