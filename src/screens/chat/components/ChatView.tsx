import type {ChatMessage, ClubChat} from '@finalka/domain/chat/schemas';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import type {UserContent} from '../../../components/moderation/ContentActionList';
import {ContentActionsSheet} from '../../../components/moderation/ContentActionsSheet';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {useReadMark} from '../../../hooks/useChat';
import {useChatChannel} from '../../../hooks/useChatChannel';
import {useChatOutbox} from '../../../hooks/useChatOutbox';
import {useUserId} from '../../../store/sessionStore';
import {buildChatRows} from '../buildChatRows';
import {useFollowEnd} from '../useFollowEnd';
import {ChatRulesSheet} from './ChatRulesSheet';
import {ChatSkeleton} from './ChatSkeleton';
import {Composer} from './Composer';
import {ConnectionStatus} from './ConnectionStatus';
import {MessageList} from './MessageList';
import {ReadOnlyNotice} from './ReadOnlyNotice';

export function ChatView({chat}: {chat: ClubChat}): ReactElement {
  const {t} = useTranslation();
  const userId = useUserId();
  const followEnd = useFollowEnd();
  const [selectedContent, setSelectedContent] = useState<UserContent | null>(
    null,
  );
  const [areRulesOpen, setAreRulesOpen] = useState(false);
  const {historyQuery, messages, joinResponse} = useChatChannel(chat.channelId);
  const {pendingMessages, sendText, retryMessage} = useChatOutbox(
    chat.channelId,
    messages,
  );
  useReadMark(chat.channelId, messages.at(-1)?.sequence);

  const rows = useMemo(
    () => buildChatRows(chat, userId, messages, pendingMessages),
    [chat, userId, messages, pendingMessages],
  );

  const selectMessage = useCallback(
    ({id, senderId, senderName, text, state}: ChatMessage) =>
      setSelectedContent({
        kind: 'message',
        id,
        authorId: senderId,
        authorName: senderName ?? '',
        text,
        isHidden: state === 'hidden',
      }),
    [],
  );

  function handleSend(text: string): void {
    sendText(text);
    followEnd.scrollToEnd();
  }

  return (
    <Screen
      title={chat.clubName}
      body="fixed"
      headerRight={
        <IconButton
          icon={DocumentText}
          variant="outline"
          label={t('chat.rules.title')}
          onPress={() => setAreRulesOpen(true)}
        />
      }
      footer={
        joinResponse?.type === 'refused' ? (
          <ReadOnlyNotice clubId={chat.clubId} error={joinResponse} />
        ) : (
          <Composer channelId={chat.channelId} onSend={handleSend} />
        )
      }>
      <QueryView query={historyQuery} skeleton={<ChatSkeleton />}>
        {() => (
          <MessageList
            followEnd={followEnd}
            rows={rows}
            timeZone={chat.timeZone}
            historyQuery={historyQuery}
            onSelect={selectMessage}
            onRetry={retryMessage}
          />
        )}
      </QueryView>
      <ConnectionStatus />
      <ContentActionsSheet
        content={selectedContent}
        onClose={() => setSelectedContent(null)}
      />
      <ChatRulesSheet
        isOpen={areRulesOpen}
        onClose={() => setAreRulesOpen(false)}
      />
    </Screen>
  );
}
