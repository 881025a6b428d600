import getPort from 'get-port';
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {after, test} from 'node:test';
import {getDatabaseUrl} from '../../dev/database/admin';
import {BUILT_SERVER_PATH, startServerProcess} from '../../dev/serverProcess';
import {createTestDatabase} from '../support/testServer';

const database = await createTestDatabase();
const portHolder = createServer();
await once(portHolder.listen(0, '127.0.0.1'), 'listening');
const takenPort = portHolder.address().port;
const closedPort = await getPort({host: '127.0.0.1'});

after(async () => {
  portHolder.close();
  await database.drop();
});

for (const [description, environment, expectedOutput] of [
  ['a missing setting', {SMTP_URL: ''}, 'SMTP_URL: is not set'],
  ['a weak secret', {TOKEN_SECRET: 'secret'}, 'TOKEN_SECRET: is weak'],
  [
    'an unreachable database',
    {DATABASE_URL: `postgres://postgres@127.0.0.1:${closedPort}/finalka`},
    'Cannot connect to DATABASE_URL: connect ECONNREFUSED',
  ],
  [
    'a database that does not exist',
    {DATABASE_URL: getDatabaseUrl('finalka_absent')},
    'Cannot connect to DATABASE_URL: .*"finalka_absent"',
  ],
  [
    'a port in use',
    {PORT: String(takenPort)},
    `listen EADDRINUSE: .*:${takenPort}`,
  ],
]) {
  test(`the server exits with 1 and names ${description}`, async () => {
    await assert.rejects(
      startServerProcess([BUILT_SERVER_PATH], {
        DATABASE_URL: database.url,
        ...environment,
      }),
      {
        message: new RegExp(
          `^Server exited with 1:\nCannot start:\n${expectedOutput}`,
        ),
      },
    );
  });
}
