import type {PointsBreakdown} from '@finalka/domain/rating/points';
import {t} from 'i18next';

const ADDENDS = ['base', 'winBonus', 'finalTableBonus'] as const;

/** "100 for place + 20 win + 10 final table", or undefined without a bonus. */
export function formatPointsSum(points: PointsBreakdown): string | undefined {
  if (points.total === points.base) {
    return undefined;
  }
  return ADDENDS.filter(addend => points[addend] > 0)
    .map(addend => t(`results.sum.${addend}`, {points: points[addend]}))
    .join(' + ');
}
