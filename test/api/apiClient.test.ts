import {HOUR_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer, request as sendHttpRequest} from 'node:http';
import {createRequire} from 'node:module';
import {after, before, beforeEach, test} from 'node:test';
import {createUser} from '../support/factories';
import {startTestServer} from '../support/testServer';

// The app's package is CommonJS. With `import`, tsx would load a second copy of the session store.
const require = createRequire(import.meta.url);
const {createApiClient} = require('../../src/services/createApiClient');
const {createRequestSender} = require('../../src/services/createRequestSender');
const {
  createSessionRefresher,
} = require('../../src/services/createSessionRefresher');
const {setStoreStorage} = require('../../src/store/createPersistedStore');
const {
  endSession,
  getSession,
  setSession,
} = require('../../src/store/sessionStore');

const storedItems = new Map();
let server;
let proxy;
let api;
let user;
let refreshCount;
let handleRefresh;
let onStorageRead;

function forwardRequest(request, onResponse) {
  const {url, method, headers} = request;
  request.pipe(
    sendHttpRequest(server.url + url, {method, headers}, onResponse),
  );
}

function proxyRequest(request, response) {
  forwardRequest(request, upstream =>
    upstream.pipe(response.writeHead(upstream.statusCode, upstream.headers)),
  );
}

function startSession({id, getAccessToken, refreshToken}) {
  setSession({
    userId: id,
    hasProfile: true,
    accessToken: getAccessToken(),
    refreshToken,
  });
}

before(async () => {
  server = await startTestServer();
  proxy = createServer((request, response) => {
    if (request.url.endsWith('/auth/refresh')) {
      refreshCount += 1;
      handleRefresh(request, response);
    } else {
      proxyRequest(request, response);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const sendRequest = createRequestSender(
    `http://127.0.0.1:${proxy.address().port}`,
  );
  api = createApiClient(sendRequest, createSessionRefresher(sendRequest));
  setStoreStorage({
    async getItem(key) {
      const value = storedItems.get(key) ?? null;
      onStorageRead?.();
      return value;
    },
    setItem: async (key, value) => storedItems.set(key, value),
  });
});

after(async () => {
  proxy.close();
  await server.close();
});

// Each test starts signed in, with an expired access token.
beforeEach(async () => {
  user = await createUser(server);
  startSession(user);
  server.clock.advance(HOUR_MS);
  refreshCount = 0;
  onStorageRead = undefined;
  handleRefresh = proxyRequest;
});

test('concurrent calls share one refresh', async () => {
  const responses = await Promise.all(
    Array.from({length: 10}, () => api.call('getMe', {})),
  );
  assert.deepEqual(
    responses.map(({id}) => id),
    Array(10).fill(user.id),
  );
  assert.equal(refreshCount, 1);
});

test('a rejected refresh signs out', async () => {
  await server.anonymous.call('signOut', {body: {sessionId: user.sessionId}});
  await assert.rejects(api.call('getMe', {}), {code: 'unauthorized'});
  assert.equal(getSession(), null);
});

const TRANSIENT_FAULTS = {
  'a lost response': (request, response) =>
    forwardRequest(request, upstream =>
      upstream.resume().on('end', () => response.destroy()),
    ),
  'a 503 from the server': (_request, response) =>
    response
      .writeHead(503)
      .end('{"code":"service_unavailable","reason":"Busy"}'),
  'a 502 from a proxy': (_request, response) =>
    response.writeHead(502).end('Bad Gateway'),
  'a 401 from a proxy': (_request, response) =>
    response.writeHead(401).end('<h1>Log in</h1>'),
  "a captive portal's page": (_request, response) =>
    response
      .writeHead(200, {'content-type': 'text/html'})
      .end('<h1>Free Wi-Fi</h1>'),
};

for (const [name, injectFault] of Object.entries(TRANSIENT_FAULTS)) {
  test(`the session survives ${name} during a refresh`, async () => {
    handleRefresh = injectFault;
    await assert.rejects(api.call('getMe', {}), {isRetryable: true});
    handleRefresh = proxyRequest;
    assert.equal((await api.call('getMe', {})).id, user.id);
  });
}

test('a refresh uses the tokens that another browser tab has rotated', async () => {
  const first = await server.anonymous.call('refreshSession', {
    body: {refreshToken: user.refreshToken},
  });
  const second = await server.anonymous.call('refreshSession', {body: first});
  const stored = JSON.parse(storedItems.get('finalka.session'));
  Object.assign(stored.state.session, second);
  storedItems.set('finalka.session', JSON.stringify(stored));

  assert.equal((await api.call('getMe', {})).id, user.id);
});

test('a refresh that finishes after sign-out does not sign back in', async () => {
  handleRefresh = (request, response) => {
    endSession();
    proxyRequest(request, response);
  };
  await assert.rejects(api.call('getMe', {}));
  assert.equal(getSession(), null);
});

test('a sign-out while a refresh reads the saved tokens is not undone', async () => {
  onStorageRead = endSession;
  await assert.rejects(api.call('getMe', {}), {code: 'unauthorized'});
  assert.equal(getSession(), null);
});

test("one user's slow response does not reach the next user", async () => {
  const nextUser = await createUser(server);
  startSession(user);
  const pendingCall = api.call('getMe', {});
  startSession(nextUser);
  await assert.rejects(pendingCall, {code: 'no_connection'});
});
