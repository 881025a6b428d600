import {encodeCursor} from '../../server/src/database/pagination';

const ID = '00000000-0000-4000-8000-000000000000';

export const INVALID_TEXTS = [
  '',
  ' ',
  'nul\0byte text',
  'escape\u001b[31m',
  "'; drop table users; --",
  '%_\\ &|!:*()',
  'я'.repeat(1100),
  '-1',
  '1.5',
  '1e400',
  '2147483648',
  '99999999999999999999',
  '2027-02-30',
  '0000-01-01',
  '2027-02-30T25:61:00Z',
  '2031-05-01T16:00:00+23:59',
  '9999-12-31T23:59:59Z',
  ID,
];

export const INVALID_JSON_VALUES = [
  ...INVALID_TEXTS,
  'lone \ud83d surrogate',
  null,
  true,
  -1,
  1.5,
  2 ** 31 - 1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  [],
  [null],
  {toString: 1},
];

const SORT_KEY_VALUES = [
  ID,
  -1,
  2 ** 53 - 1,
  'nul\0',
  '2031-05-01T16:00:00+23:59',
];

export const FORGED_CURSORS = [
  {},
  ...SORT_KEY_VALUES,
  ...SORT_KEY_VALUES.map(value => [value]),
  ...SORT_KEY_VALUES.map(value => [value, ID]),
].map(encodeCursor);
