import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS, MINUTE_MS} from '../common/duration';
import {applyClockCommand, applyStructure} from './changeClock';
import {BUILT_IN_PRESETS, suggestNextLevel} from './presets';
import {hasBlinds, readClock, sumDurationsMs} from './readClock';
import {
  levelSchema,
  MAX_CHIP_COUNT,
  MAX_LEVEL_MINUTES,
  structureSchema,
  tournamentClockSchema,
} from './schemas';

fc.configureGlobal({seed: 20300301, numRuns: 300});

const {turbo} = BUILT_IN_PRESETS;
const minutes = fc.integer({min: 1, max: MAX_LEVEL_MINUTES});
const blindLevels = fc.record({
  kind: fc.constant('blinds'),
  minutes,
  smallBlind: fc.constant(1),
  bigBlind: fc.integer({min: 1, max: MAX_CHIP_COUNT}),
  ante: fc.nat(1000),
});
const breaks = fc.record({kind: fc.constant('break'), minutes});
const structures = fc
  .tuple(fc.array(fc.oneof(blindLevels, breaks)), blindLevels)
  .map(([levels, lastLevel]) => ({
    startingStack: 10_000,
    levels: [...levels, lastLevel],
  }));
// Whole minutes land exactly on level boundaries.
const durationsMs = fc.oneof(
  fc.nat(3 * HOUR_MS),
  minutes.map(count => count * MINUTE_MS),
);

function toInstant(elapsedMs) {
  return new Date(Date.parse('2030-03-01T16:00:00Z') + elapsedMs);
}

function startClock(structure) {
  return applyClockCommand(
    applyStructure(null, structure, toInstant(0)),
    {type: 'start'},
    toInstant(0),
  );
}

function readAfterEdit(elapsedMinutes, levels) {
  const now = toInstant(elapsedMinutes * MINUTE_MS);
  const {level, remainingMs} = readClock(
    applyStructure(startClock(turbo), {...turbo, levels}, now),
    now,
  );
  return {bigBlind: level.bigBlind, minutes: remainingMs / MINUTE_MS};
}

test('the time played equals the time spent running, whatever the pauses', () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom('start', 'pause'), durationsMs),
  );
  fc.assert(
    fc.property(structures, steps, (structure, commands) => {
      let clock = applyStructure(null, structure, toInstant(0));
      let elapsedMs = 0;
      let runningMs = 0;
      for (const [type, durationMs] of commands) {
        clock = applyClockCommand(clock, {type}, toInstant(elapsedMs));
        elapsedMs += durationMs;
        runningMs += type === 'start' ? durationMs : 0;
      }
      const {levelIndex, remainingMs} = readClock(clock, toInstant(elapsedMs));
      const playedMs =
        sumDurationsMs(structure.levels.slice(0, levelIndex + 1)) - remainingMs;
      assert.equal(
        playedMs,
        Math.min(runningMs, sumDurationsMs(structure.levels)),
      );
    }),
  );
});

test('a break begins exactly when its countdown ends', () => {
  fc.assert(
    fc.property(structures, durationsMs, (structure, elapsedMs) => {
      const clock = startClock(structure);
      const {nextBreakInMs} = readClock(clock, toInstant(elapsedMs));
      fc.pre(nextBreakInMs !== null);
      const {level, remainingMs} = readClock(
        clock,
        toInstant(elapsedMs + nextBreakInMs),
      );
      assert.deepEqual(
        [level.kind, remainingMs],
        ['break', level.minutes * MINUTE_MS],
      );
    }),
  );
});

test('an adjustment keeps the level and a valid anchor', () => {
  fc.assert(
    fc.property(
      structures,
      durationsMs,
      fc.integer({min: -3600, max: 3600}),
      (structure, elapsedMs, seconds) => {
        const now = toInstant(elapsedMs);
        const clock = startClock(structure);
        const adjusted = tournamentClockSchema.parse(
          applyClockCommand(clock, {type: 'adjust', seconds}, now),
        );
        assert.equal(
          readClock(adjusted, now).levelIndex,
          readClock(clock, now).levelIndex,
        );
      },
    ),
  );
});

test('saving an unchanged structure does not move the clock', () => {
  fc.assert(
    fc.property(structures, durationsMs, (structure, elapsedMs) => {
      const now = toInstant(elapsedMs);
      const clock = startClock(structure);
      assert.deepEqual(
        readClock(applyStructure(clock, structure, now), now),
        readClock(clock, now),
      );
    }),
  );
});

test('any change of structure leaves a valid, running clock', () => {
  fc.assert(
    fc.property(
      structures,
      structures,
      durationsMs,
      (oldStructure, newStructure, elapsedMs) => {
        const now = toInstant(elapsedMs);
        const clock = tournamentClockSchema.parse(
          applyStructure(startClock(oldStructure), newStructure, now),
        );
        assert.equal(readClock(clock, now).state, 'running');
      },
    ),
  );
});

test('a device that is behind the anchor shows the full level', () => {
  assert.equal(
    readClock(startClock(turbo), toInstant(-400)).remainingMs,
    10 * MINUTE_MS,
  );
});

test('level numbers and the next blinds skip breaks', () => {
  const clock = startClock(turbo);

  assert.equal(
    readClock(clock, toInstant(55 * MINUTE_MS)).nextBlinds.bigBlind,
    2000,
  );
  assert.equal(readClock(clock, toInstant(70 * MINUTE_MS)).levelNumber, 7);
});

test('deleting an earlier level keeps the current blinds and time', () => {
  assert.deepEqual(readAfterEdit(24, turbo.levels.slice(1)), {
    bigBlind: 600,
    minutes: 6,
  });
});

test('editing the current blinds applies them at once', () => {
  const levels = turbo.levels.with(2, {...turbo.levels[2], bigBlind: 500});

  assert.deepEqual(readAfterEdit(24, levels), {bigBlind: 500, minutes: 6});
});

test('a level cut below the time played ends, and the next one starts in full', () => {
  const levels = turbo.levels.map(level => ({...level, minutes: 3}));

  assert.deepEqual(readAfterEdit(28, levels), {bigBlind: 800, minutes: 3});
});

test('every built-in preset is valid and its blinds rise', () => {
  for (const structure of Object.values(BUILT_IN_PRESETS)) {
    const bigBlinds = structureSchema
      .parse(structure)
      .levels.filter(hasBlinds)
      .map(level => level.bigBlind);
    assert.ok(
      bigBlinds
        .slice(1)
        .every((bigBlind, index) => bigBlind > bigBlinds[index]),
    );
  }
});

test('a suggested level is valid and never lowers the blinds', () => {
  fc.assert(
    fc.property(blindLevels, level => {
      assert.ok(
        levelSchema.parse(suggestNextLevel([level])).bigBlind >= level.bigBlind,
      );
    }),
  );
});
