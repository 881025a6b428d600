import * as z from 'zod';
import {idSchema} from '../common/schemas';
import {boardTokenSchema} from './schemas';

export const liveClientFrameSchemas = [
  z.object({type: z.literal('watch'), tournamentId: idSchema}),
  z.object({type: z.literal('unwatch'), tournamentId: idSchema}),
  z.object({type: z.literal('watch_board'), token: boardTokenSchema}),
  z.object({type: z.literal('unwatch_board'), token: boardTokenSchema}),
] as const;

/** `isUrgent` asks the client to refetch at once, even during a burst of changes. */
export type LiveServerFrame =
  | {type: 'watching'; tournamentId: string}
  | {type: 'tournament_changed'; tournamentId: string; isUrgent?: boolean}
  | {type: 'board_changed'; isUrgent?: boolean};
