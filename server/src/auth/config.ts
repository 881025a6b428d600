import * as z from 'zod';

export const authConfigShape = {
  MODERATOR_CONTACTS: z.string().transform(list => list.split(',')),
};
