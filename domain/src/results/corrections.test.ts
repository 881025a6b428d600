import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {applyCorrection, planMove} from './corrections';

const USER_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
const toPlaces = userIds =>
  userIds.map((userId, index) => ({userId, place: index + 1}));
const getFinalists = ({placements}) =>
  placements.filter(entry => entry.finalTable).map(entry => entry.userId);

function createOrder(markedCount) {
  return {
    placements: toPlaces(USER_IDS).map(entry => ({
      ...entry,
      finalTable: entry.place <= Math.max(1, markedCount),
    })),
    isWinnerMarked: markedCount > 0,
  };
}

test('a flag that came from winning moves with the win', () => {
  assert.deepEqual(
    getFinalists(applyCorrection(createOrder(0), toPlaces(['b', 'a']))),
    ['b'],
  );
});

test('a marked winner stays a final-table player after losing the win', () => {
  assert.deepEqual(
    getFinalists(applyCorrection(createOrder(3), toPlaces(['b', 'a']))),
    ['b', 'a', 'c'],
  );
});

test('a correction can change a final-table mark', () => {
  const corrected = applyCorrection(createOrder(3), [
    {userId: 'c', place: 3, finalTable: false},
  ]);
  assert.deepEqual(getFinalists(corrected), ['a', 'b']);
});

test('restoring the places after any correction restores the final table', () => {
  const permutation = fc.shuffledSubarray(USER_IDS, {
    minLength: USER_IDS.length,
  });
  fc.assert(
    fc.property(permutation, fc.nat(6), (userIds, markedCount) => {
      const original = createOrder(markedCount);
      const corrected = applyCorrection(original, toPlaces(userIds));
      assert.deepEqual(
        applyCorrection(corrected, toPlaces(USER_IDS)),
        original,
      );
    }),
    {seed: 1},
  );
});

for (const [code, changes] of Object.entries({
  correction_player_unknown: toPlaces(['z']),
  correction_player_repeated: toPlaces(['a', 'a']),
  correction_place_missing: toPlaces(['b']),
})) {
  test(`throws ${code}`, () => {
    assert.throws(() => applyCorrection(createOrder(0), changes), {code});
  });
}

for (const [userId, place, mode, expected] of [
  ['e', 2, 'swap', 'aecdbf'],
  ['e', 2, 'shift', 'aebcdf'],
  ['a', 6, 'shift', 'bcdefa'],
]) {
  test(`moving ${userId} to place ${place} with a ${mode} gives ${expected}`, () => {
    const order = createOrder(0);
    const {placements} = applyCorrection(
      order,
      planMove(order.placements, {userId, place}, mode),
    );
    assert.equal(placements.map(entry => entry.userId).join(''), expected);
  });
}
