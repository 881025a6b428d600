import type {Transaction} from '../database/transaction';
import {publishMessages} from '../socket/bus';
import {getMessage} from './queries';

export async function setMessageHidden(
  {sql}: Transaction,
  messageId: string,
  hidden: boolean,
): Promise<void> {
  await sql`
    update messages set state = ${hidden ? 'hidden' : 'visible'}, revision = revision + 1
    where id = ${messageId}`;
  const message = await getMessage(sql, messageId);
  await publishMessages(sql, [
    {
      topic: `channel:${message.channelId}`,
      frame: {type: 'message_changed', ...message},
    },
  ]);
}
