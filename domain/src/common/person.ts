import * as z from 'zod';
import type {LocalizedText} from './language';
import {idSchema} from './schemas';

export const DELETED_PLAYER_NAME: LocalizedText = {
  en: 'Deleted player',
  ru: 'Удалённый игрок',
};

/** How a user appears to others. `photoUrl` is relative to the server's address. */
export const personSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;
