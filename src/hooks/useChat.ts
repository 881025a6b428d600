import {MAX_UNREAD_COUNT} from '@finalka/domain/chat/schemas';
import {MAX_PAGE_SIZE} from '@finalka/domain/common/limits';
import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {ignoreError} from '../utils/ignoreError';
import {useApiMutation, useApiQuery, type ApiQuery} from './useApi';
import {useIsAppActive} from './useAppStatus';

const UNREAD_REFRESH_INTERVAL_MS = 20_000;

export function useClubChat(clubId: string): ApiQuery<'getClubChat'> {
  return useApiQuery('getClubChat', {params: {id: clubId}});
}

/** The club's unread count as a badge shows it, or null when nothing is unread. */
export function useUnreadCountText(clubId: string): string | null {
  const queryClient = useQueryClient();
  const {data} = useApiQuery(
    'listUnreadChats',
    {query: {limit: MAX_PAGE_SIZE}},
    {staleTime: UNREAD_REFRESH_INTERVAL_MS / 2},
  );

  useFocusEffect(
    useCallback(() => {
      // All badges on a screen share one request.
      const refreshCounts = (): Promise<void> =>
        queryClient.refetchQueries(
          {queryKey: ['listUnreadChats'], stale: true},
          {cancelRefetch: false},
        );
      void refreshCounts();
      const timer = setInterval(refreshCounts, UNREAD_REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [queryClient]),
  );

  const unreadCount = data?.items.find(
    chat => chat.clubId === clubId,
  )?.unreadCount;
  if (!unreadCount) {
    return null;
  }
  return unreadCount < MAX_UNREAD_COUNT
    ? String(unreadCount)
    : `${MAX_UNREAD_COUNT - 1}+`;
}

/** Moves the read mark to `sequence` while the app is in the foreground, one request at a time. */
export function useReadMark(
  channelId: string,
  sequence: number | undefined,
): void {
  const isAppActive = useIsAppActive();
  const {mutate, isPending, variables} = useApiMutation('markChannelRead', {
    invalidates: ['listUnreadChats'],
    // The next message or visit moves the mark again.
    onError: ignoreError,
  });
  const markedSequence = variables?.body.sequence;

  useEffect(() => {
    if (isAppActive && !isPending && sequence && sequence !== markedSequence) {
      mutate({params: {id: channelId}, body: {sequence}});
    }
  }, [channelId, sequence, markedSequence, isAppActive, isPending, mutate]);
}
