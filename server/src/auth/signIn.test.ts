import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';
import {
  getWrongCode,
  requestCode,
  signInWithCode,
  verifyCode,
} from '../../../test/support/codes';
import {createTestClient} from '../../../test/support/testClient';
import {startTestServer} from '../../../test/support/testServer';
import {sweepAuthJob} from './sweepAuthJob';

let server;
let contact;

before(async () => {
  server = await startTestServer({
    environment: {
      MODERATOR_CONTACTS: ' Chief@Finalka.test , 8 (900) 000-00-99',
    },
  });
});
after(() => server.close());
beforeEach(() => {
  contact = `${randomUUID()}@finalka.test`;
  server.clock.advance(DAY_MS);
  server.mailer.isAvailable = true;
});

/** Sends the tries at once, and returns their sorted error codes. */
async function sendWrongTries(code, tryCount) {
  const errorCodes = await Promise.all(
    Array.from({length: tryCount}, () =>
      verifyCode(server, contact, getWrongCode(code)).catch(
        error => error.code,
      ),
    ),
  );
  return errorCodes.sort();
}

async function exhaustCodes(codeCount) {
  for (let index = 0; index < codeCount; index += 1) {
    await sendWrongTries(await requestCode(server, contact), 5);
    server.clock.advance(HOUR_MS);
  }
}

test('a new contact gets an account without a profile, and a working access token', async () => {
  const {accessToken, user} = await signInWithCode(server, contact);
  assert.deepEqual(
    [user.displayName, user.role, user.contacts, user.language],
    [null, 'player', [contact], 'en'],
  );
  assert.deepEqual(
    await createTestClient(server.url, () => accessToken).call('getMe'),
    user,
  );
});

test('two spellings of a number are one account', async () => {
  const first = await signInWithCode(server, '8 (912) 345-67-89');
  const second = await signInWithCode(server, '+79123456789');
  assert.equal(second.user.id, first.user.id);
});

test('proving a contact in MODERATOR_CONTACTS makes a moderator', async () => {
  for (const moderatorContact of ['chief@finalka.test', '+79000000099']) {
    assert.equal(
      (await signInWithCode(server, moderatorContact)).user.role,
      'moderator',
    );
  }
});

test('the SMS follows Accept-Language and fits in one part', async () => {
  await requestCode(server, '+79000000001', {language: 'ru'});
  const {text} = server.smsSender.messages.at(-1);
  assert.match(text, /^Финалка: ваш код \d{6}\./);
  assert.ok(text.length <= 70);
});

test('the database holds neither the code, the contact nor the address', async () => {
  const code = await requestCode(server, contact);
  const storedText = JSON.stringify(
    await server.sql`select * from verification_codes`,
  );
  assert.deepEqual(
    [code, contact, '127.0.0.1'].filter(secret => storedText.includes(secret)),
    [],
  );
});

test('a code works once, also when sent twice at once', async () => {
  const code = await requestCode(server, contact);
  const results = await Promise.allSettled([
    verifyCode(server, contact, code),
    verifyCode(server, contact, code),
  ]);
  assert.deepEqual(
    results.map(({status, reason}) => reason?.code ?? status).sort(),
    ['code_expired', 'fulfilled'],
  );
});

test('a code is valid until just before 10 minutes', async () => {
  const code = await requestCode(server, contact);
  server.clock.advance(10 * MINUTE_MS - 1);
  await assert.doesNotReject(verifyCode(server, contact, code));
});

test('a code expires after 10 minutes', async () => {
  const code = await requestCode(server, contact);
  server.clock.advance(10 * MINUTE_MS);
  await assert.rejects(verifyCode(server, contact, code), {
    code: 'code_expired',
  });
});

test('the fifth try can succeed', async () => {
  const code = await requestCode(server, contact);
  await sendWrongTries(code, 4);
  await assert.doesNotReject(verifyCode(server, contact, code));
});

test('only five of twenty concurrent tries are checked', async () => {
  const code = await requestCode(server, contact);
  assert.deepEqual(await sendWrongTries(code, 20), [
    ...Array(16).fill('code_tries_exhausted'),
    ...Array(4).fill('code_wrong'),
  ]);
  await assert.rejects(verifyCode(server, contact, code), {
    code: 'code_tries_exhausted',
  });
});

test('an unused code is not sent again for 60 seconds', async () => {
  await requestCode(server, contact);
  server.clock.advance(18 * SECOND_MS);
  await assert.rejects(requestCode(server, contact), {
    status: 429,
    details: {resendAfterSeconds: 42},
  });
  server.clock.advance(42 * SECOND_MS);
  await assert.doesNotReject(requestCode(server, contact));
});

test('concurrent requests send one code', async () => {
  await Promise.allSettled(
    Array.from({length: 10}, () => requestCode(server, contact)),
  );
  assert.equal(server.mailer.getMessagesTo(contact).length, 1);
});

test('a replaced code stays invalid after its successor is used', async () => {
  const oldCode = await requestCode(server, contact);
  server.clock.advance(MINUTE_MS);
  await signInWithCode(server, contact);
  await assert.rejects(verifyCode(server, contact, oldCode), {
    code: 'code_expired',
  });
});

test('failed sends give a reason, and neither delay nor limit the next request', async () => {
  server.mailer.isAvailable = false;
  for (let index = 0; index < 6; index += 1) {
    await assert.rejects(requestCode(server, contact), {
      status: 503,
      code: 'code_not_sent',
    });
  }
  server.mailer.isAvailable = true;
  await assert.doesNotReject(signInWithCode(server, contact));
});

test('a failed resend leaves the previous code valid', async () => {
  const code = await requestCode(server, contact);
  server.clock.advance(MINUTE_MS);
  server.mailer.isAvailable = false;
  await assert.rejects(requestCode(server, contact));
  await assert.doesNotReject(verifyCode(server, contact, code));
});

test('a contact gets five unused codes an hour', async () => {
  for (let index = 0; index < 5; index += 1) {
    await requestCode(server, contact);
    server.clock.advance(MINUTE_MS);
  }
  await assert.rejects(requestCode(server, contact), {
    code: 'code_limit_reached',
  });
  server.clock.advance(55 * MINUTE_MS);
  await assert.doesNotReject(requestCode(server, contact));
});

test('30 consecutive failures across codes lock the contact for a day', async () => {
  await exhaustCodes(6);
  await assert.rejects(requestCode(server, contact), {code: 'contact_locked'});
  server.clock.advance(DAY_MS);
  await assert.doesNotReject(signInWithCode(server, contact));
});

test('a right code resets the consecutive failures', async () => {
  await exhaustCodes(5);
  await signInWithCode(server, contact);
  await exhaustCodes(1);
  await assert.doesNotReject(signInWithCode(server, contact));
});

test('by default SMS goes to Russian mobiles only', async () => {
  await assert.rejects(requestCode(server, '+7 495 123-45-67'), {
    code: 'phone_not_mobile',
  });
  await assert.rejects(requestCode(server, '+7 701 123-45-67'), {
    code: 'phone_country_not_allowed',
  });
  await assert.rejects(requestCode(server, '+375 29 123-45-67'), {
    code: 'phone_country_not_allowed',
  });
});

test('200 players behind one address sign in at once with the default limits', async () => {
  const sessions = await Promise.all(
    Array.from({length: 200}, (_, index) =>
      signInWithCode(server, `+7${9170000000 + index}`),
    ),
  );
  assert.equal(new Set(sessions.map(({user}) => user.id)).size, 200);
});

test('the sweep keeps only the codes of the last day', async () => {
  await requestCode(server, contact);
  server.clock.advance(DAY_MS);
  await requestCode(server, contact);
  await sweepAuthJob.run(server.context);
  assert.equal((await server.sql`select from verification_codes`).count, 1);
});
