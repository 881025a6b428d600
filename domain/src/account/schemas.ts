import * as z from 'zod';
import {LANGUAGES} from '../common/language';
import {
  cityIdSchema,
  createLineSchema,
  idSchema,
  instantSchema,
} from '../common/schemas';

export const MAX_NAME_LENGTH = 30;
export const MAX_CONTACT_COUNT = 2;
const MAX_PHOTO_BYTES = 3 * 1024 * 1024;
export const MAX_PHOTO_BASE64_LENGTH = (MAX_PHOTO_BYTES / 3) * 4;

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

function createAcceptanceSchema(errorCode: string): z.ZodBoolean {
  return z
    .boolean()
    .refine(isAccepted => isAccepted, {params: {errorCode}})
    .meta({const: true});
}

const photoSchema = z
  .string()
  .refine(base64 => base64.length <= MAX_PHOTO_BASE64_LENGTH, {
    params: {errorCode: 'photo_too_large'},
  })
  .meta({
    description: 'A JPEG, PNG, GIF or WebP file in Base64',
    maxLength: MAX_PHOTO_BASE64_LENGTH,
  });

export const profileSchema = z.object({
  displayName: createLineSchema(2, MAX_NAME_LENGTH),
  cityId: cityIdSchema,
  /** Null removes the photo. Without the field, the photo stays. */
  photo: photoSchema.nullish(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileSetupSchema = profileSchema.extend({
  acceptsRules: createAcceptanceSchema('rules_not_accepted'),
  consentsToData: createAcceptanceSchema('consent_required'),
});

export const accountChangesSchema = profileSchema
  .extend(
    userSchema.pick({
      language: true,
      notifyStart: true,
      notifyTimeChange: true,
      notifyFinalTable: true,
    }).shape,
  )
  .partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;
