import * as z from 'zod';
import {
  cityIdQuerySchema,
  cityIdSchema,
  coerceInteger,
  createLineSchema,
  createTextSchema,
  daySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../common/schemas';
import {registrationStateSchema} from '../registrations/schemas';

export const MAX_PLAYER_COUNT = 500;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_REPEAT_WEEK_COUNT = 12;
const MAX_BUY_IN = 1_000_000;

export const tournamentStatusSchema = z.enum([
  'scheduled',
  'registration_closed',
  'running',
  'final_table',
  'finished',
  'cancelled',
]);
export type TournamentStatus = z.infer<typeof tournamentStatusSchema>;

export const tournamentSchema = z.object({
  id: idSchema,
  clubId: idSchema,
  clubName: z.string(),
  cityId: cityIdSchema,
  city: z.string(),
  timeZone: z.string(),
  title: z.string(),
  startAt: instantSchema,
  lateRegEndAt: instantSchema,
  capacity: z.int(),
  buyIn: z.int(),
  description: z.string(),
  allowsReentry: z.boolean(),
  status: tournamentStatusSchema,
  seasonId: idSchema.nullable(),
  registeredCount: z.int(),
  updatedAt: instantSchema,
});
export type Tournament = z.infer<typeof tournamentSchema>;

/** A tournament in a list. */
export const tournamentSummarySchema = tournamentSchema.omit({
  description: true,
  allowsReentry: true,
  seasonId: true,
  updatedAt: true,
});
export type TournamentSummary = z.infer<typeof tournamentSummarySchema>;

/** `registrationState` and `waitlistPosition` are the caller's. */
export const tournamentDetailSchema = tournamentSchema.extend({
  seriesId: idSchema.nullable(),
  seasonName: z.string().nullable(),
  waitlistCount: z.int(),
  waitlistPosition: z.int().nullable(),
  registrationState: registrationStateSchema.nullable(),
});
export type TournamentDetail = z.infer<typeof tournamentDetailSchema>;

export const buyInSchema = z.int().min(0).max(MAX_BUY_IN);

export const tournamentFieldsSchema = z.object({
  title: createLineSchema(1, MAX_TITLE_LENGTH),
  startAt: instantSchema,
  lateRegEndAt: instantSchema,
  capacity: z.int().min(2).max(MAX_PLAYER_COUNT),
  buyIn: buyInSchema,
  description: createTextSchema(0, MAX_DESCRIPTION_LENGTH),
  allowsReentry: z.boolean(),
});
export type TournamentFields = z.infer<typeof tournamentFieldsSchema>;

export const repeatRuleSchema = z.object({
  /** ISO weekdays: 1 is Monday. */
  weekdays: z
    .array(z.int().min(1).max(7))
    .max(7)
    .refine(weekdays => weekdays.length > 0, {
      params: {errorCode: 'weekday_required'},
    })
    .meta({minItems: 1}),
  weekCount: z.int().min(1).max(MAX_REPEAT_WEEK_COUNT),
});
export type RepeatRule = z.infer<typeof repeatRuleSchema>;

export const newTournamentSchema = tournamentFieldsSchema
  .partial({lateRegEndAt: true, description: true, allowsReentry: true})
  .extend({
    repeat: repeatRuleSchema.optional(),
    /** A retry with the same key returns the tournament that the first request published. */
    idempotencyKey: createLineSchema(1, 64).optional(),
  });
export type NewTournament = z.infer<typeof newTournamentSchema>;

/** `following` also covers the later tournaments of the same series. */
export const seriesScopeSchema = z
  .enum(['single', 'following'])
  .default('single');
export type SeriesScope = z.infer<typeof seriesScopeSchema>;

export const tournamentUpdateSchema = tournamentFieldsSchema
  .partial()
  .extend({scope: seriesScopeSchema});
export type TournamentUpdate = z.infer<typeof tournamentUpdateSchema>;

export const scheduleQuerySchema = pageQuerySchema.extend({
  cityId: cityIdQuerySchema.optional(),
  clubId: idSchema.optional(),
  from: daySchema.optional(),
  to: daySchema.optional(),
  buyInMin: coerceInteger(0, MAX_BUY_IN).optional(),
  buyInMax: coerceInteger(0, MAX_BUY_IN).optional(),
});
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;
