import * as z from 'zod';
import {cityIdSchema, idSchema, instantSchema} from '../common/schemas';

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
