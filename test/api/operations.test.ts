import {routes} from '@finalka/domain/api/routes';
import {getLegalPagePath, LEGAL_PAGE_NAMES} from '@finalka/domain/legal/pages';
import getPort from 'get-port';
import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {after, test} from 'node:test';
import {MIGRATIONS_DIRECTORY} from '../../server/src/paths';
import {createUser} from '../support/factories';
import {createTestDatabase, startTestServer} from '../support/testServer';

const metricsPort = await getPort();
const server = await startTestServer({
  environment: {
    METRICS_PORT: String(metricsPort),
    MAX_PENDING_REQUESTS: '2',
    OPERATOR_NAME: 'ИП <b>Иванов',
    APPLE_TEAM_ID: 'ABCDE12345',
  },
});
after(() => server.close());

const fetchText = async (url: string) => (await fetch(url)).text();

test('two servers that start at once apply each migration once', async t => {
  const database = await createTestDatabase();
  const servers = await Promise.all(
    [1, 2].map(() => startTestServer({databaseUrl: database.url})),
  );
  t.after(async () => {
    await Promise.all(servers.map(({close}) => close()));
    await database.drop();
  });

  const rows = await servers[0]
    .sql`select from schema_migrations where version > 0`;
  assert.equal(rows.length, (await readdir(MIGRATIONS_DIRECTORY)).length);
});

test('/health turns from 200 to 503 when the database is lost', async t => {
  const database = await createTestDatabase();
  const {url, close} = await startTestServer({databaseUrl: database.url});
  t.after(close);

  assert.equal((await fetch(`${url}/health`)).status, 200);
  await database.drop();
  assert.equal((await fetch(`${url}/health`)).status, 503);
});

test('requests past MAX_PENDING_REQUESTS get 503 until the backlog clears', async () => {
  const player = await createUser(server);
  let requests;
  const firstResponse = await server.sql.begin(async sql => {
    await sql`lock table sessions`;
    requests = [1, 2, 3].map(() => player.request('getMe'));
    return Promise.race(requests);
  });

  assert.equal(firstResponse.headers.get('retry-after'), '2');
  assert.deepEqual(
    (await Promise.all(requests)).map(({status}) => status).sort(),
    [200, 200, 503],
  );
  assert.equal((await player.request('getMe')).status, 200);
});

test('metrics are served on their own port only', async () => {
  await fetch(`${server.url}/ping`);
  assert.match(
    await fetchText(`http://127.0.0.1:${metricsPort}/metrics`),
    /finalka_http_request_duration_seconds_count\{method="GET",route="\/ping",status="204"\} 1/,
  );
  assert.equal((await fetch(`${server.url}/metrics`)).status, 404);
});

test('each response has a request id of its own', async () => {
  const first = await server.anonymous.request('getClientConfig');
  const second = await server.anonymous.request('getClientConfig');
  assert.notEqual(
    first.headers.get('x-request-id'),
    second.headers.get('x-request-id'),
  );
});

test('the OpenAPI document describes every route', async () => {
  const {paths} = JSON.parse(
    await fetchText(`${server.url}/api/v1/openapi.json`),
  );
  const operationIds = Object.values(paths)
    .flatMap(Object.values)
    .map(operation => operation.operationId);
  assert.deepEqual(operationIds.sort(), Object.keys(routes).sort());
});

for (const name of LEGAL_PAGE_NAMES) {
  test(`the ${name} page names the operator as text`, async () => {
    for (const language of ['ru', 'en']) {
      const html = await fetchText(
        `${server.url}${getLegalPagePath(name)}?lang=${language}`,
      );
      assert.match(
        html,
        new RegExp(`lang="${language}"[^]*ИП &lt;b&gt;Иванов`),
      );
    }
  });
}

test('the Apple association file names the configured team', async () => {
  const {applinks} = JSON.parse(
    await fetchText(`${server.url}/.well-known/apple-app-site-association`),
  );
  assert.deepEqual(applinks.details[0].appIDs, ['ABCDE12345.ru.finalka.app']);
});
