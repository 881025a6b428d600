import {MINUTE_MS} from '../common/duration';
import type {BlindLevel, Level, TournamentClock} from './schemas';

export interface ClockReading {
  /** `ready` is a paused clock on which no time has been played. */
  state: 'ready' | 'running' | 'paused';
  levelIndex: number;
  level: Level;
  /** Counts levels with blinds only, so a break has the number of the level before it. */
  levelNumber: number;
  remainingMs: number;
  nextBlinds: BlindLevel | null;
  /** Null when no break follows. */
  nextBreakInMs: number | null;
}

export function getLevel(levels: Level[], levelIndex: number): Level {
  const level = levels[levelIndex];
  if (!level) {
    throw new RangeError(
      `Expected levelIndex below ${levels.length}, got ${levelIndex}`,
    );
  }
  return level;
}

export function getDurationMs(level: Level): number {
  return level.minutes * MINUTE_MS;
}

export function sumDurationsMs(levels: Level[]): number {
  return levels.reduce((totalMs, level) => totalMs + getDurationMs(level), 0);
}

export function hasBlinds(level: Level): level is BlindLevel {
  return level.kind === 'blinds';
}

export function getLevelNumber(levels: Level[], levelIndex: number): number {
  return levels.slice(0, levelIndex + 1).filter(hasBlinds).length;
}

function getClockState({
  structure,
  anchor,
}: TournamentClock): ClockReading['state'] {
  if (anchor.runningSince !== null) {
    return 'running';
  }
  const isAtStart =
    anchor.levelIndex === 0 &&
    anchor.remainingMs === getDurationMs(getLevel(structure.levels, 0));
  return isAtStart ? 'ready' : 'paused';
}

/** Derives what the clock shows at the server time `now`. It stops at zero on the last level. */
export function readClock(clock: TournamentClock, now: Date): ClockReading {
  const {levels} = clock.structure;
  const {runningSince} = clock.anchor;
  // A device's estimate of the server time can be slightly before `runningSince`.
  const elapsedMs =
    runningSince === null
      ? 0
      : Math.max(0, now.getTime() - Date.parse(runningSince));

  let levelIndex = clock.anchor.levelIndex;
  let remainingMs = clock.anchor.remainingMs - elapsedMs;
  while (remainingMs <= 0 && levelIndex < levels.length - 1) {
    levelIndex += 1;
    remainingMs += getDurationMs(getLevel(levels, levelIndex));
  }

  const laterLevels = levels.slice(levelIndex + 1);
  const breakOffset = laterLevels.findIndex(level => level.kind === 'break');
  return {
    state: getClockState(clock),
    levelIndex,
    level: getLevel(levels, levelIndex),
    levelNumber: getLevelNumber(levels, levelIndex),
    remainingMs: Math.max(0, remainingMs),
    nextBlinds: laterLevels.find(hasBlinds) ?? null,
    nextBreakInMs:
      breakOffset < 0
        ? null
        : remainingMs + sumDurationsMs(laterLevels.slice(0, breakOffset)),
  };
}
