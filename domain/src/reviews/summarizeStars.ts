export interface RatingSummary {
  /** 0 without reviews. */
  ratingAvg: number;
  reviewCount: number;
}

/** `starCounts[0]` is the number of one-star reviews. */
export function summarizeStars(starCounts: number[]): RatingSummary {
  const reviewCount = starCounts.reduce((sum, count) => sum + count, 0);
  const starTotal = starCounts.reduce(
    (sum, count, index) => sum + count * (index + 1),
    0,
  );
  return {
    ratingAvg: reviewCount === 0 ? 0 : starTotal / reviewCount,
    reviewCount,
  };
}
