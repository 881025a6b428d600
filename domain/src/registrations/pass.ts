import type * as z from 'zod';
import {tournamentSummarySchema} from '../tournaments/schemas';
import {registrationSchema} from './schemas';

/** Everything that the pass screen shows, so that it renders offline. */
export const passSchema = registrationSchema.extend({
  tournament: tournamentSummarySchema,
});
export type Pass = z.infer<typeof passSchema>;
