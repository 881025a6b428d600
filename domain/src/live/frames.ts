import * as z from 'zod';
import {idSchema} from '../common/schemas';

export const liveClientFrameSchemas = [
  z.object({type: z.literal('watch'), tournamentId: idSchema}),
  z.object({type: z.literal('unwatch'), tournamentId: idSchema}),
] as const;

export type LiveServerFrame =
  | {type: 'watching'; tournamentId: string}
  | {type: 'tournament_changed'; tournamentId: string};
