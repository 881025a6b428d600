import {mergeMessages} from '@finalka/domain/chat/mergeMessages';
import type {ChatMessage} from '@finalka/domain/chat/schemas';
import type {Page} from '@finalka/domain/common/schemas';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {useApiPagedQuery, type ApiPagedQuery} from './useApi';

const PAGE_SIZE = 50;
const RETRY_DELAY_MS = 5000;
/** After a longer gap the chat starts again from its newest messages. */
const MAX_GAP_LENGTH = 500;

export interface ChatHistory {
  historyQuery: ApiPagedQuery<'listMessages'>;
  /** Oldest first, without gaps. */
  messages: ChatMessage[];
  reloadHistory(): Promise<void>;
}

interface LoadedHistory {
  pages?: Page<ChatMessage>[];
  items: ChatMessage[];
}

/**
 * A reload returns as many pages as before, counted from the newest message, so it may not reach the
 * first message shown. The older messages stay on screen while further pages re-read them.
 */
export function useChatHistory(
  channelId: string,
  receivedMessages: readonly ChatMessage[],
): ChatHistory {
  const queryClient = useQueryClient();
  const input = {params: {id: channelId}, query: {limit: PAGE_SIZE}};
  const historyQuery = useApiPagedQuery('listMessages', input);
  const {data, error, isFetching, hasNextPage, fetchNextPage, refetch} =
    historyQuery;
  const pages = data?.pages;
  const oldestPagedSequence = pages?.at(-1)?.items.at(-1)?.sequence ?? 1;

  const [loaded, setLoaded] = useState<LoadedHistory>({items: []});
  const messages = useMemo(
    () => (loaded.pages ? mergeMessages(loaded.items, receivedMessages) : []),
    [loaded, receivedMessages],
  );
  if (pages && pages !== loaded.pages) {
    const gapLength = oldestPagedSequence - (messages.at(-1)?.sequence ?? 0);
    const retainedMessages = gapLength > MAX_GAP_LENGTH ? [] : messages;
    setLoaded({
      pages,
      items: [...retainedMessages, ...pages.flatMap(page => page.items)],
    });
  }

  const isCatchingUp =
    hasNextPage && oldestPagedSequence > (messages[0]?.sequence ?? Infinity);
  useEffect(() => {
    if (isCatchingUp && !isFetching && !error) {
      void fetchNextPage({cancelRefetch: false});
    }
  }, [isCatchingUp, oldestPagedSequence, isFetching, error, fetchNextPage]);

  useEffect(() => {
    const timer =
      error?.isRetryable && !isFetching
        ? setTimeout(() => refetch(), RETRY_DELAY_MS)
        : undefined;
    return () => clearTimeout(timer);
  }, [error, isFetching, refetch]);

  async function reloadHistory(): Promise<void> {
    const queryKey = ['listMessages', input];
    // A request that is in flight may have been answered before the subscription began.
    await queryClient.cancelQueries({queryKey});
    await queryClient.invalidateQueries({queryKey});
  }

  return {historyQuery, messages, reloadHistory};
}
