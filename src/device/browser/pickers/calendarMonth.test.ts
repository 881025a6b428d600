import {addMonths, getCalendarWeeks} from './calendarMonth';

test.each([
  ['2027-02', '2027-02-01'],
  ['2027-01', '2026-12-28'],
  ['2027-08', '2027-07-26'],
])('the calendar of %s starts on Monday %s', (month, expected) => {
  expect(getCalendarWeeks(month)[0][0]).toBe(expected);
});

test.each([
  ['2027-02', 28],
  ['2028-02', 29],
  ['2027-08', 31],
])('the calendar of %s contains its %i days', (month, expected) => {
  const dates = getCalendarWeeks(month).flat();
  expect(dates.filter(date => date.startsWith(month))).toHaveLength(expected);
});

test('adding months crosses a year boundary', () => {
  expect(addMonths('2027-12', 1)).toBe('2028-01');
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});
