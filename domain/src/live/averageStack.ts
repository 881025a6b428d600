import type {LiveFacts} from './schemas';

/** Every entry and re-entry brings one starting stack. Null without a structure or a player in play. */
export function calculateAverageStack({
  clock,
  playerCount,
  reentryCount,
  remainingPlayerCount,
}: LiveFacts): number | null {
  if (!clock || remainingPlayerCount === 0) {
    return null;
  }
  const chipCount =
    clock.structure.startingStack * (playerCount + reentryCount);
  return Math.round(chipCount / remainingPlayerCount);
}
