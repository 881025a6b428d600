import {buildRoutePath} from '@finalka/domain/api/definitions';
import {routes} from '@finalka/domain/api/routes';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {loadDemo} from '../support/demo';
import {startTestServer} from '../support/testServer';
import {
  generateInvalidInputs,
  getPermittedUser,
  listRoutesWithInput,
} from './generateInvalidInputs';

const server = await startTestServer({
  environment: {WRITES_PER_USER_PER_MINUTE: '100000'},
});
after(() => server.close());
const demo = await loadDemo(server);

for (const [name, route] of listRoutesWithInput()) {
  test(`${name} rejects invalid input with a reason and never fails on odd input`, async () => {
    const user = getPermittedUser(route, demo);
    await Promise.all(
      generateInvalidInputs(route, demo).map(async ({input, isSchemaValid}) => {
        const {status, body} = await user.request(name, input);
        const isRejected = status >= 400 && status < 500 && body.reason;
        assert.ok(
          isRejected || (isSchemaValid && status < 300),
          `${status} for ${JSON.stringify(input)}`,
        );
      }),
    );
  });
}

function postRawBody(body: string, contentType = 'application/json') {
  return fetch(server.url + buildRoutePath(routes.requestCode), {
    method: 'POST',
    headers: {'content-type': contentType},
    body,
  });
}

for (const [description, sendRequest, expectedStatus, expectedCode] of [
  ['broken JSON', () => postRawBody('{"contact":'), 400, 'malformed_json'],
  [
    'a __proto__ key',
    () => postRawBody('{"__proto__": {}}'),
    400,
    'malformed_json',
  ],
  [
    'deep nesting',
    () => postRawBody(`{"contact":${'['.repeat(30_000)}${']'.repeat(30_000)}}`),
    400,
    'invalid_input',
  ],
  [
    'a body over 64 KB',
    () => postRawBody(JSON.stringify({contact: 'a'.repeat(66_000)})),
    413,
    'body_too_large',
  ],
  [
    'a form body',
    () => postRawBody('contact=a', 'application/x-www-form-urlencoded'),
    415,
    'unsupported_media_type',
  ],
  [
    'a broken percent escape',
    () => fetch(`${server.url}/api/v1/photos/%E0%A4%A`),
    400,
    'malformed_request',
  ],
  [
    'an unknown path',
    () => fetch(`${server.url}/api/v1/nothing`),
    404,
    'not_found',
  ],
]) {
  test(`${description} is answered with ${expectedCode}`, async () => {
    const response = await sendRequest();
    assert.deepEqual(
      [response.status, (await response.json()).code],
      [expectedStatus, expectedCode],
    );
  });
}

test('a reason names the field in the language of Accept-Language', async () => {
  const requestInLanguage = language =>
    demo.users.regular.call('listCities', {query: {limit: 101}, language});
  await assert.rejects(requestInLanguage('en-US,en;q=0.9'), {
    reason: 'limit: At most 100',
  });
  await assert.rejects(requestInLanguage('de'), {
    reason: 'limit: Не больше 100',
  });
});
