import * as z from 'zod';
import {idSchema} from '../common/schemas';
import type {Alert} from './schemas';

export const alertClientFrameSchemas = [
  z.object({type: z.literal('replay_alerts')}),
  z.object({type: z.literal('acknowledge_alert'), alertId: idSchema}),
] as const;

export type AlertServerFrame =
  | {type: 'alert'; alert: Alert}
  /** Replaces a time-change alert that is switched off: the pass and its reminder still have to move. */
  | {type: 'pass_changed'};
