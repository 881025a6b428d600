import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {calculatePoints, MAX_POINTS} from './points';

const getBase = (place, playerCount) =>
  calculatePoints({place, playerCount, finalTable: false}).base;

const ratedPlacement = fc.integer({min: 6, max: 500}).chain(playerCount =>
  fc.record({
    playerCount: fc.constant(playerCount),
    place: fc.integer({min: 1, max: playerCount}),
    finalTable: fc.boolean(),
  }),
);
const assertForAllPlacements = predicate =>
  fc.assert(fc.property(ratedPlacement, predicate), {seed: 1, numRuns: 1000});

test('eight players get the base points 100, 88, 75, 63, 50, 38, 25 and 13', () => {
  assert.deepEqual(
    [1, 2, 3, 4, 5, 6, 7, 8].map(place => getBase(place, 8)),
    [100, 88, 75, 63, 50, 38, 25, 13],
  );
});

test('an exact half rounds up: 18th of 40 is 58', () => {
  assert.equal(getBase(18, 40), 58);
});

test('the winner gets both bonuses without a final-table mark', () => {
  assert.deepEqual(
    calculatePoints({place: 1, playerCount: 6, finalTable: false}),
    {base: 100, winBonus: 20, finalTableBonus: 10, total: 130},
  );
});

test('five players get neither points nor bonuses', () => {
  assert.deepEqual(
    calculatePoints({place: 1, playerCount: 5, finalTable: true}),
    {base: 0, winBonus: 0, finalTableBonus: 0, total: 0},
  );
});

test('base points equal exact integer arithmetic for every place and field size', () => {
  for (let playerCount = 6n; playerCount <= 500n; playerCount += 1n) {
    for (let place = 1n; place <= playerCount; place += 1n) {
      const expected =
        (200n * (playerCount - place + 1n) + playerCount) / (2n * playerCount);
      assert.equal(
        getBase(Number(place), Number(playerCount)),
        Number(expected),
      );
    }
  }
});

test('a better place never earns fewer points', () => {
  assertForAllPlacements(placement => {
    const better = {...placement, place: Math.max(1, placement.place - 1)};
    return calculatePoints(better).total >= calculatePoints(placement).total;
  });
});

test('only the winner reaches the maximum', () => {
  assertForAllPlacements(
    placement =>
      calculatePoints(placement).total >= MAX_POINTS ===
      (placement.place === 1),
  );
});
