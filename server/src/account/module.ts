import type {accountRoutes} from '@finalka/domain/account/routes';
import type {ServerModule} from '../serverModule';
import {addContact, removeContact} from './contacts';
import {deleteAccount, eraseActivityJob} from './deleteAccount';
import {getPhoto} from './photos';
import {getUser} from './queries';
import {updateAccount} from './updateAccount';

export const accountModule: ServerModule<typeof accountRoutes> = {
  routes: {
    getMe: (context, {actor}) => getUser(context, actor.userId),
    setUpProfile: (context, {actor, body}) =>
      updateAccount(context, actor.userId, body),
    updateMe: (context, {actor, body}) =>
      updateAccount(context, actor.userId, body),
    deleteMe: (context, {actor}) => deleteAccount(context, actor.userId),
    addContact: (context, {actor, body}) =>
      addContact(context, actor.userId, body),
    removeContact: (context, {actor, body}) =>
      removeContact(context, actor.userId, body.contact),
    async getPhoto({sql}, {params, reply}) {
      const jpeg = await getPhoto(sql, params.id);
      // `private` keeps shared caches from serving a photo after its account is deleted.
      reply.header('cache-control', 'private, max-age=31536000, immutable');
      return jpeg;
    },
  },
  jobs: [eraseActivityJob],
};
