import {DAY_MS, HOUR_MS} from '@finalka/domain/common/duration';
import {randomUUID} from 'node:crypto';
import {MODERATOR_CONTACT} from '../../dev/environment';
import {createSession} from '../../server/src/auth/sessions';
import {runTransaction} from '../../server/src/database/transaction';
import {createTestClient} from './testClient';

export const CITY_IDS = {
  moscow: 524901,
  kazan: 551487,
  yekaterinburg: 1486209,
  vladivostok: 2013348,
  kaliningrad: 554234,
};

let createdUserCount = 0;

/** Starts a session. Each request signs a fresh access token, so a test can move the clock freely. */
export async function signIn(server, user) {
  const session = await runTransaction(server.context, transaction =>
    createSession(transaction, user.id),
  );
  const getAccessToken = () =>
    server.context.accessTokens.sign({
      userId: user.id,
      sessionId: session.sessionId,
    });
  return {
    ...user,
    ...session,
    getAccessToken,
    ...createTestClient(server.url, getAccessToken),
  };
}

/** A signed-in player. `columns` overrides the `users` row. */
export async function createUser(
  server,
  {contact = `${randomUUID()}@finalka.test`, ...columns} = {},
) {
  const {sql, clock} = server;
  createdUserCount += 1;
  const row = {
    displayName: `Player ${createdUserCount}`,
    cityId: CITY_IDS.kazan,
    language: 'en',
    createdAt: clock.now(),
    ...columns,
  };
  const [user] = await sql`insert into users ${sql(row)} returning *`;
  await sql`insert into contacts ${sql({contact, userId: user.id, verifiedAt: clock.now()})}`;
  return signIn(server, {...user, contact});
}

export function createUsers(server, userCount: number) {
  return Promise.all(Array.from({length: userCount}, () => createUser(server)));
}

/** The server's one moderator. */
export async function getModerator(server) {
  const [user] = await server.sql`
    select users.*, contact from users join contacts on contacts.user_id = users.id
    where contact = ${MODERATOR_CONTACT}`;
  return user
    ? signIn(server, user)
    : createUser(server, {
        contact: MODERATOR_CONTACT,
        displayName: 'Moderator',
      });
}

/** A verified club with a signed-in `admin`. `columns` overrides the `clubs` row. */
export async function createClub(server, columns = {}) {
  const {sql, clock} = server;
  const row = {
    name: 'Пятая улица',
    cityId: CITY_IDS.kazan,
    addressText: 'ул. Баумана, 12',
    lat: 55.7903,
    lng: 49.1147,
    hours: 'Ежедневно, 17:00–02:00',
    status: 'verified',
    createdAt: clock.now(),
    ...columns,
  };
  const [club] = await sql`insert into clubs ${sql(row)} returning *`;
  return {...club, admin: await createUser(server, {clubId: club.id})};
}

/** Publishes a tournament through the API. It starts `startsInMs` from now, with two hours of late registration. */
export function createTournament(
  server,
  club,
  {startsInMs = DAY_MS, ...fields} = {},
) {
  const startAtMs = server.clock.now().getTime() + startsInMs;
  return club.admin.call('createTournament', {
    body: {
      title: 'Вечерний дипстек',
      startAt: new Date(startAtMs).toISOString(),
      lateRegEndAt: new Date(startAtMs + 2 * HOUR_MS).toISOString(),
      capacity: 50,
      buyIn: 1500,
      description: '',
      ...fields,
    },
  });
}

export function registerPlayer(player, tournament) {
  return player.call('register', {params: {id: tournament.id}});
}

export async function checkInPlayer(club, player, tournament) {
  const {token} = await registerPlayer(player, tournament);
  return club.admin.call('checkIn', {body: {token}});
}

/** A tournament that starts in an hour, with all of `players` checked in. */
export async function createLiveTournament(server, club, players, fields = {}) {
  const tournament = await createTournament(server, club, {
    startsInMs: HOUR_MS,
    ...fields,
  });
  for (const player of players) {
    await checkInPlayer(club, player, tournament);
  }
  return tournament;
}

/** A finished tournament. `players` is in finishing order, the winner first. */
export async function createFinishedTournament(
  server,
  club,
  players,
  fields = {},
) {
  const tournament = await createLiveTournament(server, club, players, fields);
  const params = {id: tournament.id};
  for (const player of players.slice(1).reverse()) {
    await club.admin.call('eliminatePlayer', {
      params,
      body: {userId: player.id},
    });
  }
  await club.admin.call('finishTournament', {params});
  return tournament;
}
