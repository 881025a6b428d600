import * as z from 'zod';
import {personSchema} from '../common/person';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../common/schemas';
import {MAX_PLAYER_COUNT} from '../tournaments/schemas';

export const MAX_REASON_LENGTH = 300;

export const reasonFormSchema = z.object({
  reason: createTextSchema(1, MAX_REASON_LENGTH),
});

const placeChangeSchema = z.object({
  userId: idSchema,
  place: z.int().min(1).max(MAX_PLAYER_COUNT),
  finalTable: z.boolean().optional(),
});
export type PlaceChange = z.infer<typeof placeChangeSchema>;

/** Players who are not listed keep their places. */
export const correctionSchema = reasonFormSchema.extend({
  places: z.array(placeChangeSchema).min(1).max(MAX_PLAYER_COUNT),
});
export type Correction = z.infer<typeof correctionSchema>;

const playerResultSchema = personSchema.extend({
  place: z.int(),
  finalTable: z.boolean(),
  points: z.int(),
});
export type PlayerResult = z.infer<typeof playerResultSchema>;

const resultSummarySchema = z.object({
  playerCount: z.int(),
  finishedAt: instantSchema,
  correctedAt: instantSchema.nullable(),
  voidedAt: instantSchema.nullable(),
  /** Why the results were last corrected or voided. */
  reason: z.string().nullable(),
  /** False when the winner counts as a final-table player only by having won. */
  isWinnerMarked: z.boolean(),
});
export type ResultSummary = z.infer<typeof resultSummarySchema>;

export const resultsPageSchema = createPageSchema(playerResultSchema).extend({
  /** Null until the tournament is finished. */
  summary: resultSummarySchema.nullable(),
  ownResult: playerResultSchema.nullable(),
});
export type ResultsPage = z.infer<typeof resultsPageSchema>;
