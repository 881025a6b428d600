import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {pollUntil} from '../../dev/pollUntil';
import {getWrongCode, requestCode, verifyCode} from '../support/codes';
import {createClub, createTournament, createUser} from '../support/factories';
import {createTestClient} from '../support/testClient';
import {openTestSocket} from '../support/testSocket';
import {startBuiltServer} from './builtServer';

const server = await startBuiltServer({environment: {LOG_LEVEL: 'debug'}});
after(() => server.close());

const indexHtml = await (await fetch(server.url)).text();
const scriptUrl = server.url + indexHtml.match(/\/assets\/main\.\w+\.js/)[0];

function waitForBlockedQuery(sql) {
  return pollUntil("a query to wait for this transaction's lock", async () => {
    const waiters =
      await sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    return waiters.length > 0;
  });
}

for (const encoding of ['br', 'gzip']) {
  test(`a script is served with ${encoding}`, async () => {
    const {headers} = await fetch(scriptUrl, {
      method: 'HEAD',
      headers: {'accept-encoding': encoding},
    });
    assert.equal(headers.get('content-encoding'), encoding);
  });
}

test('a hashed asset is cacheable for a year', async () => {
  const {headers} = await fetch(scriptUrl, {method: 'HEAD'});
  assert.equal(
    headers.get('cache-control'),
    'public, max-age=31536000, immutable',
  );
});

for (const path of ['/', '/clubs/any', '/service-worker.js']) {
  test(`${path} is revalidated on every use`, async () => {
    const {headers} = await fetch(server.url + path, {method: 'HEAD'});
    const revalidation = await fetch(server.url + path, {
      headers: {
        'if-none-match': headers.get('etag'),
        'cache-control': 'max-age=0',
      },
    });
    assert.deepEqual(
      [headers.get('cache-control'), revalidation.status],
      ['no-cache', 304],
    );
  });
}

for (const path of ['/', '/clubs/any', '/legal/privacy']) {
  test(`${path} has the security headers`, async () => {
    const {headers} = await fetch(server.url + path, {method: 'HEAD'});
    const contentPolicy = headers.get('content-security-policy');
    assert.match(contentPolicy, /^default-src 'self';.*frame-ancestors 'none'/);
    assert.doesNotMatch(contentPolicy, /script-src/);
    assert.match(headers.get('strict-transport-security'), /max-age=\d{8}/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
  });
}

for (const path of [
  '/assets/absent.js',
  '/package.json',
  '/server/main.js',
  '/.env',
]) {
  test(`${path} is not found`, async () => {
    assert.equal((await fetch(server.url + path)).status, 404);
  });
}

test("the dev panel's routes are absent", async () => {
  assert.equal(
    await (await fetch(`${server.url}/dev/logins`)).text(),
    indexHtml,
  );
  assert.equal(
    (await fetch(`${server.url}/dev/demo`, {method: 'POST'})).status,
    404,
  );
});

for (const [description, trustedProxies, expectedStatuses] of [
  ['counts from a named proxy', '127.0.0.1', [204, 204]],
  ['is ignored from any other peer', '127.0.0.2', [204, 429]],
  ['is ignored by default', '', [204, 429]],
]) {
  test(`X-Forwarded-For ${description}`, async t => {
    const {anonymous, close} = await startBuiltServer({
      environment: {
        TRUSTED_PROXIES: trustedProxies,
        CODES_PER_ADDRESS_PER_HOUR: '1',
      },
    });
    t.after(close);
    const statuses = [];
    for (const clientNumber of [1, 2]) {
      const {status} = await anonymous.request('requestCode', {
        body: {contact: `client${clientNumber}@finalka.test`},
        headers: {'x-forwarded-for': `192.0.2.${clientNumber}`},
      });
      statuses.push(status);
    }
    assert.deepEqual(statuses, expectedStatuses);
  });
}

test('the debug log holds no code, token or contact', async () => {
  const contact = 'private.person@finalka.test';
  const code = await requestCode(server, contact);
  await assert.rejects(verifyCode(server, contact, getWrongCode(code)));
  const {accessToken, refreshToken} = await verifyCode(server, contact, code);
  await server.anonymous.call('refreshSession', {body: {refreshToken}});
  (await openTestSocket(server, {getAccessToken: () => accessToken})).close();
  await fetch(`${server.url}/tv/${refreshToken}`);
  await createTestClient(server.url, () => accessToken).request('searchUsers', {
    query: {q: contact},
  });
  server.mailer.stop();
  await assert.rejects(requestCode(server, contact), {code: 'code_not_sent'});
  await pollUntil('the last log line', async () =>
    server.getOutput().includes('"status":503'),
  );

  const secrets = [
    'private.person',
    accessToken,
    refreshToken.split('.').at(-1),
    `(?<!"pid":)\\b${code}\\b`,
  ];
  assert.doesNotMatch(server.getOutput(), new RegExp(secrets.join('|')));
});

test('a server that freezes inside a transaction loses its locks and recovers', async () => {
  const club = await createClub(server);
  const {id} = await createTournament(server, club);
  const cancelTournament = () =>
    club.admin.request('cancelTournament', {params: {id}});
  const lockTournament = sql =>
    sql`select from tournaments where id = ${id} for update`;
  let request;
  await server.sql.begin(async sql => {
    await lockTournament(sql);
    request = cancelTournament();
    await waitForBlockedQuery(sql);
    process.kill(server.pid, 'SIGSTOP');
  });

  await pollUntil('the frozen server to take the lock', async () => {
    const holders = await server.sql`
      select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`;
    return holders.length > 0;
  });
  await lockTournament(server.sql);
  process.kill(server.pid, 'SIGCONT');

  assert.equal((await request).status, 503);
  assert.equal((await cancelTournament()).status, 200);
});

test('SIGTERM finishes a request in flight, then exits with 0', async () => {
  const player = await createUser(server);
  const socket = await openTestSocket(server, player);
  let request;
  await server.sql.begin(async sql => {
    await sql`lock table sessions`;
    request = player.request('getMe');
    await waitForBlockedQuery(sql);
    process.kill(server.pid, 'SIGTERM');
    await socket.closeCode;
  });

  assert.equal((await request).status, 200);
  assert.equal(await server.exitStatus, 0);
});
