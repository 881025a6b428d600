import {DAY_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';
import {LOCAL_ENVIRONMENT, MODERATOR_CONTACT} from '../../../dev/environment';
import {requestCode, signInWithCode} from '../../../test/support/codes';
import {startTestServer} from '../../../test/support/testServer';
import {parseConfig} from '../config';

let server;

before(async () => {
  server = await startTestServer({
    environment: {
      TRUSTED_PROXIES: '127.0.0.1',
      SMS_COUNTRIES: 'ru, by',
      EMAIL_DOMAINS: 'ru, Club.example',
      CODES_PER_ADDRESS_PER_HOUR: '4',
      SMS_CODES_PER_CONTACT_PER_DAY: '2',
      SMS_CODES_PER_ADDRESS_PER_DAY: '3',
      SMS_CODES_PER_DAY: '5',
    },
  });
});
after(() => server.close());
beforeEach(() => server.clock.advance(DAY_MS));

/** Sends ten requests at once, each with the contact and the forwarded address for its index. */
async function countAcceptedRequests(getContact, getAddress) {
  const results = await Promise.allSettled(
    Array.from({length: 10}, (_, index) =>
      requestCode(server, getContact(index), {
        headers: {'x-forwarded-for': getAddress(index)},
      }),
    ),
  );
  return results.filter(({status}) => status === 'fulfilled').length;
}

const createEmailAddress = () => `${randomUUID()}@club.example`;
const createPhoneNumber = index => `+7900000000${index}`;

test('CODES_PER_ADDRESS_PER_HOUR limits each address separately', async () => {
  assert.equal(
    await countAcceptedRequests(createEmailAddress, () => '192.0.2.1'),
    4,
  );
  assert.equal(
    await countAcceptedRequests(createEmailAddress, () => '192.0.2.2'),
    4,
  );
});

test('an IPv6 /64 network counts as one address', async () => {
  assert.equal(
    await countAcceptedRequests(
      createEmailAddress,
      index => `2001:db8::${index}`,
    ),
    4,
  );
});

test('IPv4-mapped addresses count separately', async () => {
  assert.equal(
    await countAcceptedRequests(
      createEmailAddress,
      index => `::ffff:192.0.2.${index}`,
    ),
    10,
  );
});

test('SMS_CODES_PER_ADDRESS_PER_DAY limits SMS from one address', async () => {
  assert.equal(
    await countAcceptedRequests(createPhoneNumber, () => '192.0.2.1'),
    3,
  );
});

test('SMS_CODES_PER_DAY caps all SMS and leaves e-mail working', async () => {
  assert.equal(
    await countAcceptedRequests(createPhoneNumber, index => `192.0.2.${index}`),
    5,
  );
  await assert.doesNotReject(requestCode(server, createEmailAddress()));
});

test('SMS_CODES_PER_CONTACT_PER_DAY counts used codes too', async () => {
  await signInWithCode(server, '+79000000001');
  await signInWithCode(server, '+79000000001');
  await assert.rejects(requestCode(server, '+79000000001'), {
    code: 'sms_limit_reached',
  });
});

test('SMS_COUNTRIES adds countries', async () => {
  assert.match(await requestCode(server, '+375291234567'), /^\d{6}$/);
});

test('EMAIL_DOMAINS allows whole domains and zones only', async () => {
  await assert.doesNotReject(requestCode(server, 'ivan@example.ru'));
  await assert.rejects(requestCode(server, 'ivan@otherclub.example'), {
    reason: 'Use an e-mail in one of these domains: ru, club.example',
  });
});

test("EMAIL_DOMAINS does not apply to a moderator's contact", async () => {
  await assert.doesNotReject(requestCode(server, MODERATOR_CONTACT));
});

test('a server without an SMS sender rejects a phone number', async t => {
  const mailOnlyServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    smsSender: null,
  });
  t.after(() => mailOnlyServer.close());
  await assert.rejects(requestCode(mailOnlyServer, '+79123456789'), {
    code: 'sms_unavailable',
  });
});

for (const [name, value] of [
  ['MODERATOR_CONTACTS', 'chief@finalka.test,admin'],
  ['MODERATOR_CONTACTS', ','],
  ['SMS_COUNTRIES', 'Russia'],
  ['EMAIL_DOMAINS', '@mail.ru'],
  ['SMS_CODES_PER_DAY', 'many'],
]) {
  test(`${name}=${value} is rejected by name`, () => {
    assert.throws(
      () =>
        parseConfig({
          ...LOCAL_ENVIRONMENT,
          DATABASE_URL: server.databaseUrl,
          [name]: value,
        }),
      {
        message: new RegExp(`^${name}: `),
      },
    );
  });
}
