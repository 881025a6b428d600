import {findNextStep} from './nextSteps';

const tournament = {
  status: 'running',
  startAt: '2030-01-10T16:00:00Z',
  lateRegEndAt: '2030-01-10T18:00:00Z',
};

function findSheetName(states, instant) {
  const players = states.map((state, index) => ({
    userId: String(index),
    state,
    place: null,
  }));
  return findNextStep({tournament, players, seating: null}, new Date(instant))
    ?.sheet.name;
}

test('the final table is offered at the start when everyone has arrived', () => {
  expect(findSheetName(['checked_in', 'checked_in'], tournament.startAt)).toBe(
    'reseat',
  );
});

test('the final table is not offered while a registered player can still arrive', () => {
  expect(
    findSheetName(
      ['checked_in', 'checked_in', 'registered'],
      tournament.startAt,
    ),
  ).toBeUndefined();
});

test('a no-show does not delay the final table past late registration', () => {
  expect(
    findSheetName(
      ['checked_in', 'checked_in', 'registered'],
      tournament.lateRegEndAt,
    ),
  ).toBe('reseat');
});
