import * as z from 'zod';
import {alertClientFrameSchemas, type AlertServerFrame} from '../alerts/frames';
import type {ErrorBody} from '../api/errors';
import {chatClientFrameSchemas, type ChatServerFrame} from '../chat/frames';
import {LANGUAGES} from '../common/language';
import {liveClientFrameSchemas, type LiveServerFrame} from '../live/frames';
import type {PlayerServerFrame} from '../players/frames';

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('auth'),
    accessToken: z.string().max(1024),
    language: z.enum(LANGUAGES).optional(),
  }),
  z.object({type: z.literal('ping')}),
  ...alertClientFrameSchemas,
  ...chatClientFrameSchemas,
  ...liveClientFrameSchemas,
]);
export type ClientFrame = z.output<typeof clientFrameSchema>;

export type ServerFrame =
  | {type: 'authenticated'}
  | {type: 'pong'; serverTime: string}
  /** `clientId` repeats that of the rejected frame. */
  | ({type: 'error'; clientId?: string} & ErrorBody)
  | AlertServerFrame
  | ChatServerFrame
  | LiveServerFrame
  | PlayerServerFrame;

export type ServerFrameOf<Type extends ServerFrame['type']> = Extract<
  ServerFrame,
  {type: Type}
>;

export const CLOSE_CODES = {
  /** Frames may have been missed: reconnect and catch up. */
  restart: 1012,
  serverFull: 1013,
  sessionRevoked: 4401,
  authenticationTimeout: 4408,
  rateLimited: 4429,
} as const;
