import * as z from 'zod';
import {idSchema} from '../common/schemas';
import type {Alert} from './schemas';

export const alertClientFrameSchemas = [
  z.object({type: z.literal('replay_alerts')}),
  z.object({type: z.literal('acknowledge_alert'), alertId: idSchema}),
] as const;

export type AlertServerFrame = {type: 'alert'; alert: Alert};
