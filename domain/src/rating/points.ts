export const MIN_RATED_PLAYER_COUNT = 6;
const MAX_BASE_POINTS = 100;
const WIN_BONUS = 20;
const FINAL_TABLE_BONUS = 10;
export const MAX_POINTS = MAX_BASE_POINTS + WIN_BONUS + FINAL_TABLE_BONUS;

interface Placement {
  place: number;
  /** The number of checked-in people; re-entries do not add to it. */
  playerCount: number;
  finalTable: boolean;
}

export interface PointsBreakdown {
  base: number;
  winBonus: number;
  finalTableBonus: number;
  total: number;
}

export function calculatePoints({
  place,
  playerCount,
  finalTable,
}: Placement): PointsBreakdown {
  if (playerCount < MIN_RATED_PLAYER_COUNT) {
    return {base: 0, winBonus: 0, finalTableBonus: 0, total: 0};
  }
  const isWinner = place === 1;
  // Multiplying first keeps halves exact: 100 × (23 / 40) is 57.49999… in floating point.
  const base = Math.round(
    (MAX_BASE_POINTS * (playerCount - place + 1)) / playerCount,
  );
  const winBonus = isWinner ? WIN_BONUS : 0;
  const finalTableBonus = finalTable || isWinner ? FINAL_TABLE_BONUS : 0;
  return {
    base,
    winBonus,
    finalTableBonus,
    total: base + winBonus + finalTableBonus,
  };
}
