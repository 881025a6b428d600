import * as z from 'zod';
import {LANGUAGES} from '../common/language';
import {cityIdSchema, idSchema, instantSchema} from '../common/schemas';

/** The caller's own record. The name and the city are null until profile setup. */
export const userSchema = z.object({
  id: idSchema,
  displayName: z.string().nullable(),
  cityId: cityIdSchema.nullable(),
  city: z.string().nullable(),
  photoUrl: z.string().nullable(),
  role: z.enum(['player', 'clubAdmin', 'moderator']),
  /** Set for a club's admin, who may be a moderator as well. */
  clubId: idSchema.nullable(),
  contacts: z.array(z.string()),
  language: z.enum(LANGUAGES),
  createdAt: instantSchema,
  notifyStart: z.boolean(),
  notifyTimeChange: z.boolean(),
  notifyFinalTable: z.boolean(),
});
export type User = z.infer<typeof userSchema>;
