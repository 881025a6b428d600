import type {authRoutes} from '@finalka/domain/auth/routes';
import type {ServerModule} from '../serverModule';
import {refreshSession} from './sessions';

export const authModule: ServerModule<typeof authRoutes> = {
  routes: {
    refreshSession: (context, {body}) =>
      refreshSession(context, body.refreshToken),
  },
};
