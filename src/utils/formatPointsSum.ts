import type {PointsBreakdown} from '@finalka/domain/rating/points';
import {t} from 'i18next';

const ADDENDS = ['base', 'winBonus', 'finalTableBonus'] as const;

/** "100 for place + 20 win + 10 final table". */
export function formatPointsSum(points: PointsBreakdown): string {
  return ADDENDS.filter(addend => points[addend] > 0)
    .map(addend => t(`results.sum.${addend}`, {points: points[addend]}))
    .join(' + ');
}
