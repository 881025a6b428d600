import type {Transaction} from '../database/transaction';
import {eraseModerationData} from '../moderation/eraseModerationData';
import {publishMessages} from '../socket/bus';

/** The messages keep their rows, without text, so that each channel's sequence stays gapless. */
export async function eraseChatData(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const {sql} = transaction;
  const channels = await sql<{channelId: string}[]>`
    with erased as (
      update messages
      set state = 'deleted', text = '', client_id = null, revision = revision + 1
      where sender_id = ${userId}
      returning channel_id
    )
    select distinct channel_id from erased`;
  await sql`delete from chat_read_marks where user_id = ${userId}`;
  await eraseModerationData(transaction, userId);
  await publishMessages(
    sql,
    channels.map(({channelId}) => ({
      topic: `channel:${channelId}`,
      frame: {type: 'history_changed', channelId},
    })),
  );
}
