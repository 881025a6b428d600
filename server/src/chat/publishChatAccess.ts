import type {Transaction} from '../database/transaction';
import {publishMessages} from '../socket/bus';

/** Makes the user's sockets re-read their right to write in the club's chat, or in every chat without `clubId`. */
export function publishChatAccess(
  {sql}: Transaction,
  userId: string,
  clubId?: string,
): Promise<void> {
  return publishMessages(sql, [
    {topic: `user:${userId}`, accessChange: {clubId}},
  ]);
}
