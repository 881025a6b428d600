import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatContact, normalizeContact} from './contact';

test('every usual spelling of a Russian number gives one contact', () => {
  const spellings = [
    '8 (912) 345-67-89',
    '+7 912 345 67 89',
    '79123456789',
    '912.345.67.89',
    '\u202a+7\u00a0912\u00a0345‑67‑89\u202c',
  ];
  for (const spelling of spellings) {
    assert.equal(normalizeContact(spelling), '+79123456789', spelling);
  }
});

test('a foreign number keeps its country code', () => {
  assert.equal(normalizeContact('+375 (29) 123-45-67'), '+375291234567');
});

test('an e-mail address is trimmed and lower-cased', () => {
  assert.equal(
    normalizeContact(' Ivan.Petrov+poker@Mail.RU\n'),
    'ivan.petrov+poker@mail.ru',
  );
  assert.equal(normalizeContact('ivan@Почта.РФ'), 'ivan@почта.рф');
});

test('text that is not exactly one contact is rejected', () => {
  const texts = [
    '',
    '12345',
    '8912345678',
    '+7912345678',
    '+791234567890',
    'ivan@mail',
    'ivan@mail..ru',
    'ivan petrov@mail.ru',
    'a@mail.ru,b@mail.ru',
    'Ivan <ivan@mail.ru>',
    `${'a'.repeat(250)}@mail.ru`,
  ];
  for (const text of texts) {
    assert.equal(normalizeContact(text), null, text);
  }
});

test('a formatted number normalises to itself', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+7[0-9]{10}$/), contact => {
      assert.equal(normalizeContact(formatContact(contact)), contact);
    }),
    {seed: 1},
  );
});
