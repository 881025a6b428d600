import assert from 'node:assert/strict';
import {test} from 'node:test';
import {maskContacts} from './logger';

test('e-mail addresses and phone numbers are masked', () => {
  assert.equal(
    maskContacts(
      '{"msg":"550 <anna@mail.ru> unknown; +79123456789 and 79123456789 failed"}',
    ),
    '{"msg":"550 <[contact]> unknown; [contact] and [contact] failed"}',
  );
});

test('timestamps and scoped package paths are kept', () => {
  const line =
    '{"time":1799412345678,"stack":"at /app/node_modules/@fastify/static/index.js"}';
  assert.equal(maskContacts(line), line);
});
