import * as z from 'zod';
import {daySchema} from '../common/schemas';

export const CSV_MEDIA_TYPE = 'text/csv';

export const periodUnitSchema = z.enum(['week', 'month']);
export type PeriodUnit = z.infer<typeof periodUnitSchema>;

const periodSchema = z.object({
  /** The Monday or the first of the month, in club time. */
  startDate: daySchema,
  tournamentCount: z.int(),
  checkInCount: z.int(),
  noShowCount: z.int(),
  /** People whose first tournament in the club is in this period. */
  newPlayerCount: z.int(),
  /** People who had played in the club before this period. */
  returningPlayerCount: z.int(),
});
export type AnalyticsPeriod = z.infer<typeof periodSchema>;

export const clubAnalyticsSchema = z.object({
  /** Oldest first. The last one is the current period. */
  periods: z.array(periodSchema),
  /** Distinct people over all the periods. */
  playerCount: z.int(),
});
export type ClubAnalytics = z.infer<typeof clubAnalyticsSchema>;
