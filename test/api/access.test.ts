import {routes} from '@finalka/domain/api/routes';
import {MINUTE_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {loadDemo} from '../support/demo';
import {createClub, createUser} from '../support/factories';
import {createTestClient} from '../support/testClient';
import {startTestServer} from '../support/testServer';
import {createSampleInput} from './sampleInput';
import {
  ANY_CLUB_ADMIN_ROUTES,
  MODERATOR_ROUTES,
  OWN_CLUB_OR_MODERATOR_ROUTES,
  OWN_CLUB_ROUTES,
  PUBLIC_ROUTES,
} from './expectedAccess';

const server = await startTestServer();
after(() => server.close());

// Deleting the account would end the caller's session before the remaining routes are called.
const ROUTE_NAMES = [
  ...Object.keys(routes).filter(name => name !== 'deleteMe'),
  'deleteMe',
];

async function findRoutes(
  demo,
  client,
  hasStatus: (status: number) => boolean,
) {
  const names = [];
  for (const name of ROUTE_NAMES) {
    const {status} = await client.request(
      name,
      createSampleInput(routes[name], demo),
    );
    if (hasStatus(status)) {
      names.push(name);
    }
  }
  return names.sort();
}

test('only the public routes answer without a token', async () => {
  const names = await findRoutes(
    await loadDemo(server),
    server.anonymous,
    status => status !== 401,
  );
  // The refresh route is public too, and answers the sample's invalid token with 401.
  assert.deepEqual(names, PUBLIC_ROUTES.toSorted());
});

for (const [role, loginName, expectedRoutes] of [
  [
    'a player',
    'regular',
    [
      ...ANY_CLUB_ADMIN_ROUTES,
      ...OWN_CLUB_ROUTES,
      ...OWN_CLUB_OR_MODERATOR_ROUTES,
      ...MODERATOR_ROUTES,
    ],
  ],
  ["the club's admin", 'firstAdmin', [...MODERATOR_ROUTES, 'saveReview']],
  [
    "another club's admin",
    'secondAdmin',
    [...OWN_CLUB_ROUTES, ...OWN_CLUB_OR_MODERATOR_ROUTES, ...MODERATOR_ROUTES],
  ],
  ['a moderator', 'moderator', [...ANY_CLUB_ADMIN_ROUTES, ...OWN_CLUB_ROUTES]],
]) {
  test(`${role} is forbidden exactly the expected routes`, async () => {
    const demo = await loadDemo(server);
    const names = await findRoutes(
      demo,
      demo.users[loginName],
      status => status === 403,
    );
    assert.deepEqual(names, expectedRoutes.toSorted());
  });
}

test("a removed admin's rights end at once, while the token is still valid", async () => {
  const {admin} = await createClub(server);
  await server.sql`update users set club_id = null where id = ${admin.id}`;
  await assert.rejects(admin.call('checkIn', {body: {token: 'any'}}), {
    status: 403,
  });
});

test('an access token expires after 15 minutes', async () => {
  const accessToken = (await createUser(server)).getAccessToken();
  server.clock.advance(15 * MINUTE_MS);
  await assert.rejects(
    createTestClient(server.url, () => accessToken).call('listSeasons'),
    {status: 401},
  );
});

test('an unsigned access token is rejected', async () => {
  const [, claims] = (await createUser(server)).getAccessToken().split('.');
  const header = Buffer.from('{"alg":"none"}').toString('base64url');
  await assert.rejects(
    createTestClient(server.url, () => `${header}.${claims}.`).call(
      'listSeasons',
    ),
    {status: 401},
  );
});
