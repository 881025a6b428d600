import type {ChatMessage} from '@finalka/domain/chat/schemas';
import {onlineManager} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sendChatMessage} from '../services/sendChatMessage';
import {useServerClient} from '../services/ServerClient';
import {
  addToOutbox,
  removeFromOutbox,
  useChatStore,
  type OutgoingMessage,
} from '../store/chatStore';
import {useUserId} from '../store/sessionStore';
import {createRequestId} from '../utils/createRequestId';

interface Delivery {
  status: 'sending' | 'failed';
  failureReason?: string;
}

export type PendingMessage = OutgoingMessage & Delivery;

interface ChatOutbox {
  pendingMessages: PendingMessage[];
  sendText(text: string): void;
  retryMessage(message: OutgoingMessage): void;
}

/** Keeps the user's messages on the device until they appear in `messages`. Only the user starts a retry. */
export function useChatOutbox(
  channelId: string,
  messages: readonly ChatMessage[],
): ChatOutbox {
  const {t} = useTranslation();
  const {socket} = useServerClient();
  const userId = useUserId();
  const outbox = useChatStore(state => state.outbox);
  const [deliveries, setDeliveries] = useState<Record<string, Delivery>>({});

  const storedClientIds = useMemo(
    () =>
      new Set(
        messages
          .filter(({senderId}) => senderId === userId)
          .map(({clientId}) => clientId),
      ),
    [messages, userId],
  );

  // Covers a confirmation that was lost with the connection.
  useEffect(() => {
    outbox
      .filter(({clientId}) => storedClientIds.has(clientId))
      .forEach(({clientId}) => removeFromOutbox(clientId));
  }, [outbox, storedClientIds]);

  const pendingMessages = useMemo(
    () =>
      outbox
        .filter(
          message =>
            message.channelId === channelId &&
            !storedClientIds.has(message.clientId),
        )
        .map((message): PendingMessage => ({
          ...message,
          status: 'failed',
          ...deliveries[message.clientId],
        })),
    [outbox, channelId, storedClientIds, deliveries],
  );

  function deliverMessage(message: OutgoingMessage): void {
    const setDelivery = (delivery: Delivery): void =>
      setDeliveries(current => ({...current, [message.clientId]: delivery}));
    if (!onlineManager.isOnline()) {
      setDelivery({status: 'failed', failureReason: t('common.noConnection')});
      return;
    }
    setDelivery({status: 'sending'});
    sendChatMessage(socket, message).then(
      () => removeFromOutbox(message.clientId),
      (error: Error) =>
        setDelivery({status: 'failed', failureReason: error.message}),
    );
  }

  return {
    pendingMessages,
    sendText(text) {
      const message = {clientId: createRequestId(), channelId, text};
      addToOutbox(message);
      deliverMessage(message);
    },
    retryMessage: deliverMessage,
  };
}
