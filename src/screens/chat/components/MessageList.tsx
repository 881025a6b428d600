import type {ChatMessage} from '@finalka/domain/chat/schemas';
import {FlashList} from '@shopify/flash-list';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ChevronDown} from '../../../components/glyphs';
import {IconButton} from '../../../components/IconButton';
import type {ApiPagedQuery} from '../../../hooks/useApi';
import type {PendingMessage} from '../../../hooks/useChatOutbox';
import type {ChatRow} from '../buildChatRows';
import type {FollowEnd} from '../useFollowEnd';
import {MessageItem} from './MessageItem';
import {PendingMessageItem} from './PendingMessageItem';

const SCROLL_ANCHORING = {startRenderingFromBottom: true};

interface MessageListProps {
  followEnd: FollowEnd;
  rows: ChatRow[];
  timeZone: string;
  historyQuery: ApiPagedQuery<'listMessages'>;
  onSelect: (message: ChatMessage) => void;
  onRetry: (message: PendingMessage) => void;
}

export function MessageList({
  followEnd,
  rows,
  timeZone,
  historyQuery,
  onSelect,
  onRetry,
}: MessageListProps): ReactElement {
  const {t} = useTranslation();
  const {hasNextPage, isFetching, fetchNextPage} = historyQuery;
  // Cancelling a running refetch would drop the catch-up.
  const loadEarlierMessages = (): void =>
    void fetchNextPage({cancelRefetch: false});

  if (rows.length === 0 && !hasNextPage) {
    return (
      <EmptyState
        icon={Messages2}
        title={t('chat.empty.title')}
        hint={t('chat.empty.hint')}
        className="flex-1 overflow-hidden"
      />
    );
  }
  return (
    <View
      role="log"
      onLayout={followEnd.handleResize}
      aria-label={t('chat.messages')}
      className="flex-1 border-t border-line">
      <FlashList
        ref={followEnd.listRef}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={({item: row}) =>
          row.type === 'pending' ? (
            <PendingMessageItem message={row.message} onRetry={onRetry} />
          ) : (
            <MessageItem
              message={row.message}
              clubTime={row.clubTime}
              timeZone={timeZone}
              isOwn={row.type === 'own'}
              startsDay={row.startsDay}
              startsGroup={row.startsGroup}
              onSelect={onSelect}
            />
          )
        }
        ListHeaderComponent={
          hasNextPage ? (
            <Button
              variant="plain"
              size="small"
              label={t('chat.loadEarlier')}
              isLoading={isFetching}
              onPress={loadEarlierMessages}
            />
          ) : null
        }
        ListFooterComponent={<View className="h-3" />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={hasNextPage ? loadEarlierMessages : undefined}
        onStartReachedThreshold={1}
        onScroll={followEnd.handleScroll}
        onContentSizeChange={followEnd.handleResize}
        keyboardShouldPersistTaps="handled"
      />
      {followEnd.isFarFromEnd && (
        <IconButton
          icon={ChevronDown}
          variant="inverse"
          label={t('chat.scrollToLatest')}
          className="absolute bottom-2 right-5"
          onPress={followEnd.scrollToEnd}
        />
      )}
    </View>
  );
}
