import {formatDay} from './format';

test('formatDay keeps the day number on the same line as its month', () => {
  expect(formatDay('2030-03-08')).toBe('8\u00a0марта');
});

test('formatDay omits the Russian year abbreviation', () => {
  expect(formatDay('2030-03-08', 'year')).toMatch(/марта 2030$/);
});
