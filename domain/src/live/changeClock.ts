import {ApiError} from '../api/errors';
import {MINUTE_MS, SECOND_MS} from '../common/duration';
import {getDurationMs, getLevel, hasBlinds, readClock} from './readClock';
import type {ClockCommand, Level, Structure, TournamentClock} from './schemas';

/** The display has two digits for the minutes. */
const MAX_REMAINING_MS = 99 * MINUTE_MS;

/** Anchors the clock at `now` with a new position, running or paused as before. */
function moveAnchor(
  clock: TournamentClock,
  levelIndex: number,
  remainingMs: number,
  now: Date,
): TournamentClock {
  return {
    structure: clock.structure,
    anchor: {
      levelIndex,
      remainingMs: Math.min(remainingMs, MAX_REMAINING_MS),
      runningSince:
        clock.anchor.runningSince === null ? null : now.toISOString(),
    },
  };
}

function stepClock(
  clock: TournamentClock,
  {fromLevelIndex, toLevelIndex}: Extract<ClockCommand, {type: 'step'}>,
  now: Date,
): TournamentClock {
  const {levelIndex} = readClock(clock, now);
  // Another admin, or the running clock itself, has already made this step.
  if (levelIndex === toLevelIndex) {
    return clock;
  }
  if (levelIndex !== fromLevelIndex) {
    throw new ApiError('clock_level_changed');
  }
  const targetLevel = clock.structure.levels[toLevelIndex];
  if (!targetLevel) {
    throw new ApiError('clock_level_unknown');
  }
  return moveAnchor(clock, toLevelIndex, getDurationMs(targetLevel), now);
}

export function applyClockCommand(
  clock: TournamentClock,
  command: ClockCommand,
  now: Date,
): TournamentClock {
  const {state, levelIndex, remainingMs} = readClock(clock, now);
  switch (command.type) {
    case 'start':
      return state === 'running'
        ? clock
        : {
            ...clock,
            anchor: {levelIndex, remainingMs, runningSince: now.toISOString()},
          };
    case 'pause':
      return state === 'running'
        ? {...clock, anchor: {levelIndex, remainingMs, runningSince: null}}
        : clock;
    case 'step':
      return stepClock(clock, command, now);
    case 'adjust': {
      // Taking time off leaves the last second, so that an adjustment never changes the level.
      const minRemainingMs = Math.min(remainingMs, SECOND_MS);
      const adjustedMs = Math.max(
        minRemainingMs,
        remainingMs + command.seconds * SECOND_MS,
      );
      return moveAnchor(clock, levelIndex, adjustedMs, now);
    }
  }
}

/** Identifies a level by its big blind, and a break by the big blind before it. */
function getLevelKey(levels: Level[], levelIndex: number): string {
  const latestBlinds = levels
    .slice(0, levelIndex + 1)
    .filter(hasBlinds)
    .at(-1);
  return `${getLevel(levels, levelIndex).kind}:${latestBlinds?.bigBlind}`;
}

/** Follows the current level when an edit inserts or deletes levels before it. */
function findIndexAfterEdit(
  oldLevels: Level[],
  newLevels: Level[],
  oldIndex: number,
): number {
  const key = getLevelKey(oldLevels, oldIndex);
  const isEditedInPlace =
    oldLevels.length === newLevels.length &&
    oldLevels
      .slice(0, oldIndex)
      .every(
        (_level, index) =>
          getLevelKey(oldLevels, index) === getLevelKey(newLevels, index),
      );
  if (isEditedInPlace) {
    return oldIndex;
  }
  const [nearestIndex] = [...newLevels.keys()]
    .filter(index => getLevelKey(newLevels, index) === key)
    .sort(
      (first, second) =>
        Math.abs(first - oldIndex) - Math.abs(second - oldIndex),
    );
  return nearestIndex ?? Math.min(oldIndex, newLevels.length - 1);
}

/** Keeps the time played in the current level. A level cut shorter than that ends now. */
export function applyStructure(
  clock: TournamentClock | null,
  structure: Structure,
  now: Date,
): TournamentClock {
  const reading = clock && readClock(clock, now);
  if (!clock || !reading || reading.state === 'ready') {
    const remainingMs = getDurationMs(getLevel(structure.levels, 0));
    return {
      structure,
      anchor: {levelIndex: 0, remainingMs, runningSince: null},
    };
  }
  const levelIndex = findIndexAfterEdit(
    clock.structure.levels,
    structure.levels,
    reading.levelIndex,
  );
  const playedMs = getDurationMs(reading.level) - reading.remainingMs;
  const remainingMs = Math.max(
    0,
    getDurationMs(getLevel(structure.levels, levelIndex)) - playedMs,
  );
  return moveAnchor({...clock, structure}, levelIndex, remainingMs, now);
}
