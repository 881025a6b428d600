import {routes} from '@finalka/domain/api/routes';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {loadDemo} from '../support/demo';
import {startTestServer} from '../support/testServer';
import {createSampleInput} from './sampleInput';

const server = await startTestServer();
after(() => server.close());

// Reads come first, so that they see the demo before the writes change it.
const ROUTES = Object.entries(routes)
  .filter(([name]) => name !== 'deleteMe')
  .sort(
    ([, first], [, second]) =>
      Number(second.method === 'GET') - Number(first.method === 'GET'),
  );

async function listOthersSecrets(userId: string) {
  const rows = await server.sql`
    select contact as secret from contacts where user_id <> ${userId}
    union all
    select token from registrations where user_id <> ${userId}`;
  return new Set(rows.map(row => row.secret));
}

for (const loginName of ['regular', 'firstAdmin', 'secondAdmin', 'moderator']) {
  test(`no response shows ${loginName} another person's contact or pass token`, async () => {
    const demo = await loadDemo(server);
    const user = demo.users[loginName];
    const secrets = await listOthersSecrets(user.id);

    for (const [name, route] of ROUTES) {
      const tournaments = route.path.startsWith('/tournaments/:id')
        ? Object.values(demo.tournaments)
        : [undefined];
      for (const tournament of tournaments) {
        const {body = ''} = await user.request(
          name,
          createSampleInput(route, demo, tournament),
        );
        const words = (
          Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)
        ).split(/[^\w@.+-]+/);
        assert.deepEqual(
          words.filter(word => secrets.has(word)),
          [],
          name,
        );
      }
    }
  });
}
