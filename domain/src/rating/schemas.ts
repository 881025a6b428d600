import * as z from 'zod';
import {personSchema} from '../common/person';
import {
  cityIdQuerySchema,
  createLineSchema,
  createPageSchema,
  daySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../common/schemas';

export const MAX_SEASON_NAME_LENGTH = 40;

export const seasonFieldsSchema = z.object({
  name: createLineSchema(1, MAX_SEASON_NAME_LENGTH),
  startDate: daySchema,
  endDate: daySchema,
});
export type SeasonFields = z.infer<typeof seasonFieldsSchema>;

export const seasonFormSchema = seasonFieldsSchema.refine(
  ({startDate, endDate}) => endDate >= startDate,
  {path: ['endDate'], params: {errorCode: 'season_ends_before_start'}},
);

export const seasonSchema = z.object({
  id: idSchema,
  name: z.string(),
  startDate: daySchema,
  endDate: daySchema,
  active: z.boolean(),
});
export type Season = z.infer<typeof seasonSchema>;

const leaderSchema = personSchema.extend({
  points: z.int(),
  played: z.int(),
  wins: z.int(),
  rank: z.int(),
});
export type Leader = z.infer<typeof leaderSchema>;

export const standingSchema = leaderSchema.extend({
  id: z.string(),
  seasonId: z.string(),
  cityId: z.int().nullable(),
  city: z.string().nullable(),
  finalTables: z.int(),
  /** `rank` is always national. This is the rank in the home city, under the city filter. */
  cityRank: z.int().nullable(),
});
export type Standing = z.infer<typeof standingSchema>;

export const standingsQuerySchema = pageQuerySchema.extend({
  cityId: cityIdQuerySchema.optional(),
  /** Without a cursor, centres the page on this player. */
  aroundUserId: idSchema.optional(),
});
export type StandingsQuery = z.output<typeof standingsQuerySchema>;

export const standingsPageSchema = createPageSchema(standingSchema).extend({
  previousCursor: z.string().nullable(),
});
export type StandingsPage = z.infer<typeof standingsPageSchema>;

export const seasonSummarySchema = z.object({
  standing: standingSchema.nullable(),
  /** The points that would pass the 100th player; 0 inside the top 100. */
  pointsToTop100: z.int(),
  /** The season's running total after each tournament, oldest first. */
  chart: z.array(z.object({startAt: instantSchema, totalPoints: z.int()})),
});
export type SeasonSummary = z.infer<typeof seasonSummarySchema>;

export const clubLeadersSchema = createPageSchema(leaderSchema).extend({
  season: seasonSchema.nullable(),
});
export type ClubLeadersPage = z.infer<typeof clubLeadersSchema>;
