import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LOCAL_ENVIRONMENT} from '../../dev/environment';
import {parseConfig} from './config';

const ENVIRONMENT = {
  ...LOCAL_ENVIRONMENT,
  DATABASE_URL: 'postgres://localhost/finalka',
  HOST: undefined,
};

for (const name of [
  'DATABASE_URL',
  'PUBLIC_URL',
  'TOKEN_SECRET',
  'SMTP_URL',
  'MAIL_FROM',
  'MODERATOR_CONTACTS',
  'OPERATOR_NAME',
  'OPERATOR_CONTACT',
]) {
  test(`a blank ${name} is reported by name`, () => {
    assert.throws(() => parseConfig({...ENVIRONMENT, [name]: ' '}), {
      message: `${name}: is not set`,
    });
  });
}

for (const secret of [
  'short',
  'a'.repeat(64),
  '0123456789abcdef'.repeat(4),
  'please-change-me-0123456789-abcdefgh',
]) {
  test(`the secret "${secret}" is rejected as weak`, () => {
    assert.throws(
      () => parseConfig({...ENVIRONMENT, TOKEN_SECRET: secret}),
      /TOKEN_SECRET: is weak/,
    );
  });
}

test('TRUSTED_PROXIES takes only addresses and ranges', () => {
  assert.throws(
    () => parseConfig({...ENVIRONMENT, TRUSTED_PROXIES: 'true'}),
    /TRUSTED_PROXIES: must list IP addresses/,
  );
});

test('by default the server listens on loopback, trusts no proxy and serves no metrics', () => {
  const {HOST, PORT, TRUSTED_PROXIES, METRICS_PORT} = parseConfig(ENVIRONMENT);
  assert.deepEqual(
    [HOST, PORT, TRUSTED_PROXIES, METRICS_PORT],
    ['127.0.0.1', 3000, undefined, undefined],
  );
});
