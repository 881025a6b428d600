import type {Season} from '@finalka/domain/rating/schemas';
import {formatDay} from '../../utils/format';

/** "1 March – 31 May 2027". */
export function formatSeasonDates({startDate, endDate}: Season): string {
  const isWithinOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDay(startDate, isWithinOneYear ? 'long' : 'year')} – ${formatDay(endDate, 'year')}`;
}
