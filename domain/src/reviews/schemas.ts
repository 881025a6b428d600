import * as z from 'zod';
import {personSchema} from '../common/person';
import {createTextSchema, idSchema} from '../common/schemas';

export const MIN_REVIEW_LENGTH = 10;
export const MAX_REVIEW_LENGTH = 1000;

export const reviewFieldsSchema = z.object({
  stars: z.int().min(1).max(5),
  text: createTextSchema(MIN_REVIEW_LENGTH, MAX_REVIEW_LENGTH),
});
export type ReviewFields = z.infer<typeof reviewFieldsSchema>;

export const reviewSchema = personSchema.extend({
  id: idSchema,
  clubId: idSchema,
  stars: z.int(),
  text: z.string(),
  hidden: z.boolean(),
  /** The author has checked in at the club. */
  hasPlayed: z.boolean(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
});
export type Review = z.infer<typeof reviewSchema>;
