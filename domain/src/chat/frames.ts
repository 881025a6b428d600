import * as z from 'zod';
import type {ErrorBody} from '../api/errors';
import {idSchema} from '../common/schemas';
import {clientIdSchema, messageTextSchema, type ChatMessage} from './schemas';

export const chatClientFrameSchemas = [
  z.object({
    type: z.literal('join'),
    channelId: idSchema,
    /** Optional on a connection that is already authenticated. */
    accessToken: z.string().max(1024).optional(),
    /** Delivers the channel's messages even when the join is refused. */
    allowsReadOnly: z.boolean().optional(),
  }),
  z.object({type: z.literal('leave'), channelId: idSchema}),
  z.object({
    type: z.literal('send'),
    channelId: idSchema,
    text: messageTextSchema,
    /** A repeated `clientId` is answered with the first message and stores nothing. */
    clientId: clientIdSchema.optional(),
  }),
] as const;

export type ChatServerFrame =
  | {type: 'joined'; channelId: string}
  | ({type: 'refused'; channelId: string} & ErrorBody)
  | ({type: 'message'} & ChatMessage)
  | ({type: 'message_changed'} & ChatMessage)
  | {type: 'history_changed'; channelId: string};
