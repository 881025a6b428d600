import * as z from 'zod';
import {createTextSchema, idSchema} from '../common/schemas';

export const MAX_MESSAGE_LENGTH = 1000;
/** Counting stops here. */
export const MAX_UNREAD_COUNT = 100;

export const messageTextSchema = createTextSchema(1, MAX_MESSAGE_LENGTH);

export const clientIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const chatMessageSchema = z.object({
  id: idSchema,
  channelId: idSchema,
  /** The position in the channel: 1, 2, 3… with no gaps. */
  sequence: z.int(),
  /** Of two copies of a message, the one with the higher revision is current. */
  revision: z.int(),
  clientId: z.string().nullable(),
  senderId: idSchema,
  /** Null once the sender's account is deleted. */
  senderName: z.string().nullable(),
  senderPhotoUrl: z.string().nullable(),
  state: z.enum(['visible', 'hidden', 'deleted']),
  /** Empty unless the state is `visible`. */
  text: z.string(),
  sentAt: z.string(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const clubChatSchema = z.object({
  channelId: idSchema,
  clubId: idSchema,
  clubName: z.string(),
  timeZone: z.string(),
  /** The senders whose messages the caller does not want to see. */
  blockedUserIds: z.array(idSchema),
});
export type ClubChat = z.infer<typeof clubChatSchema>;

export const unreadChatSchema = z.object({
  clubId: idSchema,
  unreadCount: z.int(),
});
export type UnreadChat = z.infer<typeof unreadChatSchema>;
