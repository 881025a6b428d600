import type {ChatMessage, ClubChat} from '@finalka/domain/chat/schemas';
import {toClubTime, type ClubTime} from '@finalka/domain/common/clubTime';
import type {PendingMessage} from '../../hooks/useChatOutbox';

export interface MessageRow {
  type: 'own' | 'incoming';
  key: string;
  message: ChatMessage;
  clubTime: ClubTime;
  startsDay: boolean;
  /** The first of consecutive messages from one sender. */
  startsGroup: boolean;
}

export type ChatRow =
  MessageRow | {type: 'pending'; key: string; message: PendingMessage};

// Time zone conversion is slow under Hermes, and each new message rebuilds all rows.
const clubTimeCache = new WeakMap<ChatMessage, ClubTime>();

function getClubTime(message: ChatMessage, timeZone: string): ClubTime {
  const clubTime =
    clubTimeCache.get(message) ?? toClubTime(message.sentAt, timeZone);
  clubTimeCache.set(message, clubTime);
  return clubTime;
}

export function buildChatRows(
  {timeZone, blockedUserIds}: ClubChat,
  userId: string | undefined,
  messages: readonly ChatMessage[],
  pendingMessages: readonly PendingMessage[],
): ChatRow[] {
  const blockedIds = new Set(blockedUserIds);
  const rows: MessageRow[] = [];
  for (const message of messages.filter(
    ({senderId}) => !blockedIds.has(senderId),
  )) {
    const previousRow = rows.at(-1);
    const clubTime = getClubTime(message, timeZone);
    const startsDay = clubTime.day !== previousRow?.clubTime.day;
    rows.push({
      type: message.senderId === userId ? 'own' : 'incoming',
      key: message.id,
      message,
      clubTime,
      startsDay,
      startsGroup:
        startsDay || message.senderId !== previousRow?.message.senderId,
    });
  }
  return [
    ...rows,
    ...pendingMessages.map((message): ChatRow => ({
      type: 'pending',
      key: message.clientId,
      message,
    })),
  ];
}
