import type {ChatMessage} from '@finalka/domain/chat/schemas';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import {useRef, useState, type ReactElement, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type NativeScrollEvent} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ChevronDown} from '../../../components/glyphs';
import {IconButton} from '../../../components/IconButton';
import type {ApiPagedQuery} from '../../../hooks/useApi';
import type {PendingMessage} from '../../../hooks/useChatOutbox';
import type {ChatRow} from '../buildChatRows';
import {MessageItem} from './MessageItem';
import {PendingMessageItem} from './PendingMessageItem';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  listRef: RefObject<FlashListRef<ChatRow> | null>;
  rows: ChatRow[];
  timeZone: string;
  historyQuery: ApiPagedQuery<'listMessages'>;
  onSelect: (message: ChatMessage) => void;
  onRetry: (message: PendingMessage) => void;
}

/** The distance to the end of the list, in list heights. */
function getDistanceToEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): number {
  return (contentSize.height - contentOffset.y) / layoutMeasurement.height - 1;
}

export function MessageList({
  listRef,
  rows,
  timeZone,
  historyQuery,
  onSelect,
  onRetry,
}: MessageListProps): ReactElement {
  const {t} = useTranslation();
  const isAtEndRef = useRef(true);
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const {hasNextPage, isFetching, fetchNextPage} = historyQuery;
  // Cancelling a running refetch would drop the catch-up.
  const loadEarlierMessages = (): void =>
    void fetchNextPage({cancelRefetch: false});

  const scrollToEnd = (): void =>
    listRef.current?.scrollToEnd({animated: false});

  function handleScroll(event: NativeScrollEvent): void {
    const distance = getDistanceToEnd(event);
    isAtEndRef.current =
      distance <= SCROLL_ANCHORING.autoscrollToBottomThreshold;
    setIsAwayFromEnd(distance > 1);
  }

  // Keeps the latest message in view when the keyboard or the composer takes height.
  function handleLayout(): void {
    if (isAtEndRef.current) {
      scrollToEnd();
    }
  }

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
      onLayout={handleLayout}
      aria-label={t('chat.messages')}
      className="flex-1 border-t border-line">
      <FlashList
        ref={listRef}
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
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={hasNextPage ? loadEarlierMessages : undefined}
        onStartReachedThreshold={1}
        onScroll={event => handleScroll(event.nativeEvent)}
        keyboardShouldPersistTaps="handled"
      />
      {isAwayFromEnd && (
        <IconButton
          icon={ChevronDown}
          variant="inverse"
          label={t('chat.scrollToLatest')}
          className="absolute bottom-2 right-5"
          onPress={scrollToEnd}
        />
      )}
    </View>
  );
}
