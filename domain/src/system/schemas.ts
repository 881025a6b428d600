import * as z from 'zod';
import {cityIdSchema} from '../common/schemas';

export const citySchema = z.object({
  id: cityIdSchema,
  name: z.string(),
  region: z.string(),
  hasNamesake: z.boolean(),
  timeZone: z.string(),
  lat: z.number(),
  lng: z.number(),
  population: z.int(),
});
export type City = z.infer<typeof citySchema>;

export const clientConfigSchema = z.object({
  isSmsEnabled: z.boolean(),
  publicUrl: z.string(),
  operatorName: z.string(),
  operatorContact: z.string(),
  mapTiles: z
    .object({urlTemplate: z.string(), attribution: z.string()})
    .nullable(),
});
