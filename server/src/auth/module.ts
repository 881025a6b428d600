import type {authRoutes} from '@finalka/domain/auth/routes';
import {runTransaction} from '../database/transaction';
import type {ServerModule} from '../serverModule';
import {requestCode} from './requestCode';
import {refreshSession, revokeSessions} from './sessions';
import {signIn} from './signIn';
import {sweepAuthJob} from './sweepAuthJob';

export const authModule: ServerModule<typeof authRoutes> = {
  routes: {
    requestCode: (context, {body, language, reply}) =>
      requestCode(context, {
        contact: body.contact,
        ipAddress: reply.request.ip,
        language,
      }),
    verifyCode: (context, {body, language}) => signIn(context, body, language),
    refreshSession: (context, {body}) =>
      refreshSession(context, body.refreshToken),
    signOut: (context, {body}) =>
      runTransaction(context, transaction =>
        revokeSessions(transaction, [body.sessionId]),
      ),
  },
  jobs: [sweepAuthJob],
};
