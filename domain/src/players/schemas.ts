import * as z from 'zod';
import {personSchema} from '../common/person';
import {idSchema, instantSchema} from '../common/schemas';
import {seasonSchema, standingSchema} from '../rating/schemas';

export const achievementCodeSchema = z.enum([
  'first_check_in',
  'first_win',
  'ten_tournaments',
  'five_final_tables',
  'top_100',
  'five_clubs',
]);
export type AchievementCode = z.infer<typeof achievementCodeSchema>;

export const achievementSchema = z.object({
  code: achievementCodeSchema,
  title: z.string(),
  condition: z.string(),
  earnedAt: instantSchema.nullable(),
  /** Earned, and not yet celebrated on any device. */
  isNew: z.boolean(),
  /** The count so far, up to `target`. Null for `top_100`, which has `currentRank` instead. */
  progress: z.int().nullable(),
  target: z.int(),
  currentRank: z.int().nullable(),
});
export type Achievement = z.infer<typeof achievementSchema>;

export const historyEntrySchema = z.object({
  tournamentId: idSchema,
  title: z.string(),
  clubName: z.string(),
  startAt: instantSchema,
  timeZone: z.string(),
  place: z.int(),
  playerCount: z.int(),
  finalTable: z.boolean(),
  points: z.int(),
  isCorrected: z.boolean(),
  isVoided: z.boolean(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyFilterSchema = z.enum(['all', 'wins', 'finalTables']);
export type HistoryFilter = z.infer<typeof historyFilterSchema>;

const playerStatisticsSchema = z.object({
  played: z.int(),
  wins: z.int(),
  finalTables: z.int(),
  averagePlace: z.number().nullable(),
});

export const playerCardSchema = personSchema.extend({
  city: z.string().nullable(),
  isDeleted: z.boolean(),
  statistics: playerStatisticsSchema,
  achievementCodes: z.array(achievementCodeSchema),
  /** The latest season that has started, and the player's standing in it. */
  season: seasonSchema.nullable(),
  standing: standingSchema.nullable(),
  recentWins: z.array(historyEntrySchema),
});
export type PlayerCard = z.infer<typeof playerCardSchema>;
