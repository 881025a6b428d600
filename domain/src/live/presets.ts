import {hasBlinds} from './readClock';
import {
  MAX_CHIP_COUNT,
  type BlindLevel,
  type Level,
  type PresetCode,
  type Structure,
} from './schemas';

export const DEFAULT_BREAK: Level = {kind: 'break', minutes: 10};
const DEFAULT_LEVEL_MINUTES = 15;
const SMALLEST_CHIP = 100;
const FIRST_BIG_BLIND = 200;
/** From this big blind on, the presets use a big blind ante. */
const FIRST_ANTE = 600;
/** The customary big blinds within one power of ten. */
const BIG_BLIND_STEPS = [2, 3, 4, 6, 8, 10, 12, 16];

function createBlindLevel(
  bigBlind: number,
  minutes: number,
  hasAnte: boolean,
): BlindLevel {
  const smallBlind = Math.ceil(bigBlind / 2 / SMALLEST_CHIP) * SMALLEST_CHIP;
  return {
    kind: 'blinds',
    minutes,
    smallBlind,
    bigBlind,
    ante: hasAnte ? bigBlind : 0,
  };
}

/** `stages` lists the big blinds that are played between two breaks. */
function createLevels(minutes: number, stages: number[][]): Level[] {
  return stages.flatMap((bigBlinds, stageIndex) => [
    ...(stageIndex > 0 ? [DEFAULT_BREAK] : []),
    ...bigBlinds.map(bigBlind =>
      createBlindLevel(bigBlind, minutes, bigBlind >= FIRST_ANTE),
    ),
  ]);
}

export const BUILT_IN_PRESETS: Record<PresetCode, Structure> = {
  turbo: {
    startingStack: 15_000,
    levels: createLevels(10, [
      [200, 400, 600, 800, 1200, 1600],
      [2000, 3000, 4000, 6000, 8000, 12_000],
      [16_000, 20_000, 30_000, 40_000, 60_000, 100_000],
    ]),
  },
  standard: {
    startingStack: 25_000,
    levels: createLevels(15, [
      [200, 300, 400, 600, 800, 1000],
      [1200, 1600, 2000, 3000, 4000, 6000],
      [8000, 10_000, 12_000, 16_000, 20_000, 30_000],
      [40_000, 60_000, 80_000, 120_000],
    ]),
  },
  deep: {
    startingStack: 50_000,
    levels: createLevels(20, [
      [200, 300, 400, 500, 600, 800],
      [1000, 1200, 1600, 2000, 2400, 3000],
      [4000, 5000, 6000, 8000, 10_000, 12_000],
      [16_000, 20_000, 30_000, 40_000, 50_000, 60_000],
      [80_000, 100_000, 150_000, 200_000],
    ]),
  },
};

/** The level that the editor offers after `earlierLevels`. */
export function suggestNextLevel(earlierLevels: Level[]): BlindLevel {
  const previous = earlierLevels.filter(hasBlinds).at(-1);
  if (!previous) {
    return createBlindLevel(FIRST_BIG_BLIND, DEFAULT_LEVEL_MINUTES, false);
  }
  const bigBlind = [100, 1000, 10_000, 100_000, 1_000_000]
    .flatMap(magnitude => BIG_BLIND_STEPS.map(step => step * magnitude))
    .find(
      candidate => candidate > previous.bigBlind && candidate <= MAX_CHIP_COUNT,
    );
  return createBlindLevel(
    bigBlind ?? MAX_CHIP_COUNT,
    previous.minutes,
    previous.ante > 0,
  );
}
