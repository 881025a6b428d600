import {mergeMessages} from '@finalka/domain/chat/mergeMessages';
import type {ChatMessage} from '@finalka/domain/chat/schemas';
import type {ServerFrame, ServerFrameOf} from '@finalka/domain/socket/frames';
import {useIsFocused} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useServerClient} from '../services/ServerClient';
import {useApiPagedQuery, type ApiPagedQuery} from './useApi';
import {useSocketStatus} from './useSocket';

const PAGE_SIZE = 50;
const RETRY_DELAY_MS = 5000;

export type JoinResponse = ServerFrameOf<'joined' | 'refused'>;

interface ChatChannel {
  historyQuery: ApiPagedQuery<'listMessages'>;
  /** Oldest first, without gaps. */
  messages: ChatMessage[];
  /** The server's latest decision on whether the user may write. */
  joinResponse: JoinResponse | null;
}

/** Follows a channel while its screen is focused. Each join re-reads the loaded history, which closes any gap. */
export function useChatChannel(channelId: string): ChatChannel {
  const {socket} = useServerClient();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isSocketOpen = useSocketStatus() === 'open';
  const [receivedMessages, setReceivedMessages] = useState<ChatMessage[]>([]);
  const [joinResponse, setJoinResponse] = useState<JoinResponse | null>(null);
  const historyInput = {params: {id: channelId}, query: {limit: PAGE_SIZE}};
  const historyQuery = useApiPagedQuery('listMessages', historyInput);

  const reloadHistory = useEffectEvent(async () => {
    const queryKey = ['listMessages', historyInput];
    // A request that is in flight may have been answered before the subscription began.
    await queryClient.cancelQueries({queryKey});
    await queryClient.invalidateQueries({queryKey});
  });

  useEffect(() => {
    if (!isFocused || !isSocketOpen) {
      return undefined;
    }
    const sendJoin = (): boolean =>
      socket.send({type: 'join', channelId, allowsReadOnly: true});
    const joinRetryTimer = setInterval(sendJoin, RETRY_DELAY_MS);

    function handleFrame(frame: ServerFrame): void {
      if (!('channelId' in frame) || frame.channelId !== channelId) {
        return;
      }
      if (frame.type === 'message' || frame.type === 'message_changed') {
        setReceivedMessages(messages => [...messages, frame]);
        return;
      }
      if (frame.type === 'joined' || frame.type === 'refused') {
        clearInterval(joinRetryTimer);
        setJoinResponse(frame);
      }
      void reloadHistory();
    }

    const unsubscribe = socket.onFrame(handleFrame);
    sendJoin();
    return () => {
      clearInterval(joinRetryTimer);
      unsubscribe();
      socket.send({type: 'leave', channelId});
    };
  }, [socket, channelId, isFocused, isSocketOpen]);

  const hasFailedReload =
    historyQuery.isRefetchError &&
    historyQuery.error.isRetryable &&
    !historyQuery.isFetching;
  useEffect(() => {
    const timer = hasFailedReload
      ? setTimeout(() => reloadHistory(), RETRY_DELAY_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [hasFailedReload]);

  const pages = historyQuery.data?.pages;
  const messages = useMemo(
    () =>
      pages
        ? mergeMessages(
            pages.flatMap(page => page.items),
            receivedMessages,
          )
        : [],
    [pages, receivedMessages],
  );

  return {historyQuery, messages, joinResponse};
}
