import type {RouteResponse} from '@finalka/domain/api/routes';
import type {CallRoute} from '../client';
import type {Mailbox} from '../mailbox';
import {allowRejection, type Network} from './network';

const KAZAN = {cityId: 551487, lat: 55.79, lng: 49.11};

export interface Person {
  id: string;
  contact: string;
  createdAt: string;
  getAccessToken(): string;
  call: CallRoute;
}

export interface Club {
  id: string;
  chatChannelId: string;
  admin: Person;
}

/** Concurrent calls that fail with an expired access token share one refresh. */
function createSession(
  network: Network,
  firstTokens: RouteResponse<'refreshSession'>,
): Pick<Person, 'call' | 'getAccessToken'> {
  let tokens = firstTokens;
  let pendingRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    tokens = await network.createClient('')('refreshSession', {body: tokens});
    pendingRefresh = null;
  }

  const call: CallRoute = async (name, input) => {
    const response = await allowRejection(
      'unauthorized',
      network.createClient(tokens.accessToken)(name, input),
    );
    if (response !== null) {
      return response;
    }
    pendingRefresh ??= refreshTokens();
    await pendingRefresh;
    return network.createClient(tokens.accessToken)(name, input);
  };
  return {call, getAccessToken: () => tokens.accessToken};
}

export async function signUp(
  network: Network,
  mailbox: Mailbox,
  contact: string,
): Promise<Person> {
  const callAnonymously = network.createClient('');
  await callAnonymously('requestCode', {body: {contact}});
  const {user, ...firstTokens} = await callAnonymously('verifyCode', {
    body: {contact, code: mailbox.getLastCode(contact) ?? ''},
  });
  const {call, getAccessToken} = createSession(network, firstTokens);
  await call('setUpProfile', {
    body: {
      displayName: contact.replace(/@.*/, ''),
      cityId: KAZAN.cityId,
      acceptsRules: true,
      consentsToData: true,
    },
  });
  return {
    id: user.id,
    contact,
    createdAt: user.createdAt,
    getAccessToken,
    call,
  };
}

export async function openClub(
  moderator: Person,
  admin: Person,
): Promise<Club> {
  const {id, chatChannelId} = await admin.call('requestClub', {
    body: {
      ...KAZAN,
      name: `Club ${admin.id}`,
      addressText: 'ул. Баумана, 12',
      hours: '18:00–02:00',
    },
  });
  await moderator.call('approveClub', {params: {id}});
  await moderator.call('assignClubAdmin', {
    params: {id},
    body: {userId: admin.id},
  });
  return {id, chatChannelId, admin};
}
