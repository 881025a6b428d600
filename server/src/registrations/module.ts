import type {registrationRoutes} from '@finalka/domain/registrations/routes';
import {runTransaction} from '../database/transaction';
import type {ServerModule} from '../serverModule';
import {cancelRegistration} from './cancelRegistration';
import {listParticipants, listPasses} from './lists';
import {listWaitlistedTournaments} from './listWaitlistedTournaments';
import {publishSeatCountChange} from './publishSeatCountChange';
import {getRegistration} from './queries';
import {registerPlayer} from './registerPlayer';
import {joinWaitlist, leaveWaitlist} from './waitlist';

export const registrationModule: ServerModule<typeof registrationRoutes> = {
  routes: {
    getRegistration: ({sql}, {params, actor}) =>
      getRegistration(sql, params.id, actor.userId),
    async register(context, {params, actor}) {
      const registration = await registerPlayer(
        context,
        params.id,
        actor.userId,
      );
      publishSeatCountChange(context, params.id);
      return registration;
    },
    cancelRegistration: (context, {params, actor}) =>
      runTransaction(context, transaction =>
        cancelRegistration(transaction, params.id, actor.userId),
      ),
    joinWaitlist: (context, {params, actor}) =>
      runTransaction(context, transaction =>
        joinWaitlist(transaction, params.id, actor.userId),
      ),
    leaveWaitlist: (context, {params, actor}) =>
      runTransaction(context, transaction =>
        leaveWaitlist(transaction, params.id, actor.userId),
      ),
    listParticipants: ({sql}, {params, query, language}) =>
      listParticipants(sql, params.id, query, language),
    listMyPasses: (context, {query, actor}) =>
      listPasses(context, actor.userId, query),
    listMyWaitlists: (context, {query, actor}) =>
      listWaitlistedTournaments(context, actor.userId, query),
  },
};
