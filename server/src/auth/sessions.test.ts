import {getSessionId} from '@finalka/domain/auth/rules';
import {DAY_MS, MINUTE_MS} from '@finalka/domain/common/duration';
import {CLOSE_CODES} from '@finalka/domain/socket/frames';
import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {createUser, signIn} from '../../../test/support/factories';
import {createTestClient} from '../../../test/support/testClient';
import {startTestServer} from '../../../test/support/testServer';
import {openTestSocket} from '../../../test/support/testSocket';
import {sweepAuthJob} from './sweepAuthJob';

const UNAUTHORIZED = {status: 401, code: 'unauthorized'};

let server;
let user;

before(async () => {
  server = await startTestServer();
});
after(() => server.close());
beforeEach(async () => {
  user = await createUser(server);
});

async function rotateToken(refreshToken) {
  const tokens = await server.anonymous.call('refreshSession', {
    body: {refreshToken},
  });
  return tokens.refreshToken;
}

function signOut({refreshToken}) {
  return server.anonymous.call('signOut', {
    body: {sessionId: getSessionId(refreshToken)},
  });
}

test('an access token expires after 15 minutes', async () => {
  const accessToken = user.getAccessToken();
  server.clock.advance(15 * MINUTE_MS);
  await assert.rejects(
    createTestClient(server.url, () => accessToken).call('getMe'),
    UNAUTHORIZED,
  );
});

test('a refresh token stays valid until its successor is used', async () => {
  const lostToken = await rotateToken(user.refreshToken);
  server.clock.advance(30 * DAY_MS);
  assert.notEqual(lostToken, user.refreshToken);
  assert.equal(await rotateToken(user.refreshToken), lostToken);
});

test('parallel refreshes get the same valid successor', async () => {
  const successors = await Promise.all(
    Array.from({length: 10}, () => rotateToken(user.refreshToken)),
  );
  assert.equal(new Set(successors).size, 1);
  await assert.doesNotReject(rotateToken(successors[0]));
});

test('reuse after the successor was used revokes the family', async () => {
  const newestToken = await rotateToken(await rotateToken(user.refreshToken));
  await assert.rejects(rotateToken(user.refreshToken), UNAUTHORIZED);
  await assert.rejects(rotateToken(newestToken), UNAUTHORIZED);
  await assert.rejects(user.call('getMe'), UNAUTHORIZED);
});

test('a malformed or altered token is rejected and revokes nothing', async () => {
  for (const token of [
    '',
    'a.b.c',
    user.sessionId,
    user.refreshToken.replace('.0.', '.1.'),
  ]) {
    await assert.rejects(rotateToken(token), UNAUTHORIZED);
  }
  await assert.doesNotReject(rotateToken(user.refreshToken));
});

test('a session expires after 180 idle days', async () => {
  server.clock.advance(180 * DAY_MS);
  await assert.rejects(rotateToken(user.refreshToken), UNAUTHORIZED);
});

test('a session in use expires after 730 days', async () => {
  let {refreshToken} = user;
  for (let index = 0; index < 7; index += 1) {
    server.clock.advance(100 * DAY_MS);
    refreshToken = await rotateToken(refreshToken);
  }
  server.clock.advance(30 * DAY_MS);
  await assert.rejects(rotateToken(refreshToken), UNAUTHORIZED);
});

test('signing out ends that session alone', async () => {
  const otherDevice = await signIn(server, user);
  await signOut(user);
  await assert.rejects(user.call('getMe'), UNAUTHORIZED);
  await assert.rejects(rotateToken(user.refreshToken), UNAUTHORIZED);
  await assert.doesNotReject(otherDevice.call('getMe'));
});

test("signing out closes the session's socket", async () => {
  const socket = await openTestSocket(server, user);
  await signOut(user);
  assert.equal(await socket.closeCode, CLOSE_CODES.sessionRevoked);
});

test('the sweep deletes only expired sessions', async () => {
  server.clock.advance(180 * DAY_MS);
  const {sessionId} = await signIn(server, user);
  await sweepAuthJob.run(server.context);
  assert.deepEqual(
    [...(await server.sql`select id from sessions`)],
    [{id: sessionId}],
  );
});
