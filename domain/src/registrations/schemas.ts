import * as z from 'zod';
import {idSchema, instantSchema} from '../common/schemas';

export const registrationStateSchema = z.enum([
  'registered',
  'checked_in',
  'cancelled',
  'no_show',
]);
export type RegistrationState = z.infer<typeof registrationStateSchema>;

/** The caller's own registration. No other response carries a pass token. */
export const registrationSchema = z.object({
  id: idSchema,
  tournamentId: idSchema,
  userId: idSchema,
  token: z.string(),
  state: registrationStateSchema,
  checkedInAt: instantSchema.nullable(),
  finalTable: z.boolean(),
  place: z.int().nullable(),
  points: z.int().nullable(),
});
export type Registration = z.infer<typeof registrationSchema>;
