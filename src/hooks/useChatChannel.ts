import type {ChatMessage} from '@finalka/domain/chat/schemas';
import type {ServerFrame, ServerFrameOf} from '@finalka/domain/socket/frames';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useServerClient} from '../services/ServerClient';
import {useChatHistory, type ChatHistory} from './useChatHistory';
import {useSocketStatus} from './useSocket';

const JOIN_RETRY_INTERVAL_MS = 5000;

type JoinResponse = ServerFrameOf<'joined' | 'refused'>;

interface ChatChannel extends ChatHistory {
  /** The server's latest decision on whether the user may write. */
  joinResponse: JoinResponse | null;
}

/** Follows a channel while its screen is focused. Each join reloads the history, which closes any gap. */
export function useChatChannel(channelId: string): ChatChannel {
  const {socket} = useServerClient();
  const isFocused = useIsFocused();
  const isSocketOpen = useSocketStatus() === 'open';
  const [receivedMessages, setReceivedMessages] = useState<ChatMessage[]>([]);
  const [joinResponse, setJoinResponse] = useState<JoinResponse | null>(null);
  const history = useChatHistory(channelId, receivedMessages);
  const reloadHistory = useEffectEvent(history.reloadHistory);

  useEffect(() => {
    if (!isFocused || !isSocketOpen) {
      return undefined;
    }
    const sendJoin = (): boolean =>
      socket.send({type: 'join', channelId, allowsReadOnly: true});
    const joinRetryTimer = setInterval(sendJoin, JOIN_RETRY_INTERVAL_MS);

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

  return {...history, joinResponse};
}
