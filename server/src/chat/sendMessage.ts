import {ApiError} from '@finalka/domain/api/errors';
import type {ChatMessage} from '@finalka/domain/chat/schemas';
import {MINUTE_MS} from '@finalka/domain/common/duration';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';
import {maskProfanity} from '../moderation/maskProfanity';
import {publishMessages} from '../socket/bus';
import {getChatAccess} from './chatAccess';
import {getMessage, selectMessages} from './queries';

interface MessageInput {
  channelId: string;
  text: string;
  clientId?: string;
}

async function assertWithinRateLimit(
  {sql, now, config}: Transaction,
  senderId: string,
): Promise<void> {
  const {recentCount} = requireRow(
    await sql<{recentCount: number}[]>`
      select count(*) as recent_count from messages
      where sender_id = ${senderId} and sent_at > ${new Date(now.getTime() - MINUTE_MS)}`,
  );
  if (recentCount >= config.CHAT_MESSAGES_PER_MINUTE) {
    throw new ApiError('message_rate_limited');
  }
}

async function insertMessage(
  {sql, now}: Transaction,
  senderId: string,
  {channelId, text, clientId}: MessageInput,
): Promise<ChatMessage> {
  const rows = await sql<{id: string}[]>`
    with channel as (
      insert into chat_channels (id, last_sequence) values (${channelId}, 1)
      on conflict (id) do update set last_sequence = chat_channels.last_sequence + 1
      returning id, last_sequence
    )
    insert into messages (channel_id, sequence, sender_id, client_id, text, sent_at)
    select id, last_sequence, ${senderId}, ${clientId ?? null}, ${maskProfanity(text)}, ${now} from channel
    returning id`;
  return getMessage(sql, requireRow(rows).id);
}

/** Stores and publishes a message. A `clientId` that the sender has used before returns the stored message. */
export async function sendMessage(
  transaction: Transaction,
  senderId: string,
  input: MessageInput,
): Promise<{message: ChatMessage; isDuplicate: boolean}> {
  const {sql} = transaction;
  // Serialises the send with its own retries, a ban and the account's deletion.
  await sql`select from users where id = ${senderId} for no key update`;

  const [storedMessage] = await sql<ChatMessage[]>`
    ${selectMessages(sql)} where sender_id = ${senderId} and client_id = ${input.clientId ?? null}`;
  if (storedMessage) {
    return {message: storedMessage, isDuplicate: true};
  }

  const {errorCode} = await getChatAccess(
    transaction,
    senderId,
    input.channelId,
  );
  if (errorCode) {
    throw new ApiError(errorCode);
  }
  await assertWithinRateLimit(transaction, senderId);

  const message = await insertMessage(transaction, senderId, input);
  await publishMessages(sql, [
    {
      topic: `channel:${message.channelId}`,
      frame: {type: 'message', ...message},
    },
  ]);
  return {message, isDuplicate: false};
}
