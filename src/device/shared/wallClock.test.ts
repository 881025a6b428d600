import {clampToMinimumDate, formatWallClock, parseWallClock} from './wallClock';

test('a date is parsed in UTC', () => {
  expect(parseWallClock('date', '2027-03-28').getTime()).toBe(
    Date.UTC(2027, 2, 28),
  );
});

test.each([
  ['date', '2028-02-29'],
  ['date', '2027-12-31'],
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
])('the %s %s survives a round trip', (mode, value) => {
  expect(formatWallClock(mode, parseWallClock(mode, value))).toBe(value);
});

test.each([
  ['date', '2027-01-07', '2027-01-08'],
  ['date', '2027-01-09', '2027-01-09'],
  ['time', '19:00', '19:00'],
])(
  'with a minimum of 8 January, the %s %s becomes %s',
  (mode, value, expected) => {
    expect(clampToMinimumDate({mode, value, minimumDate: '2027-01-08'})).toBe(
      expected,
    );
  },
);
