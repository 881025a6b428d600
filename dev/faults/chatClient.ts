import {SOCKET_PATH} from '@finalka/domain/api/definitions';
import type {ChatMessage} from '@finalka/domain/chat/schemas';
import type {ClientFrame, ServerFrame} from '@finalka/domain/socket/frames';
import {randomUUID} from 'node:crypto';
import ReconnectingWebSocket from 'partysocket/ws';
import WebSocket from 'ws';
import {CLIENT_TIMEOUT_MS, type Network} from './network';
import type {Person} from './people';
import {pollUntil} from '../pollUntil';

const RETRY_INTERVAL_MS = 5000;

export interface ChatClient {
  userId: string;
  /** What the chat screen would show: the frames received, and the history loaded after each join. */
  listTexts(): string[];
  /** Resolves when the server confirms the message. Until then, it resends with the same `clientId`. */
  sendMessage(text: string): Promise<void>;
  close(): void;
}

export function openChatClient(
  network: Network,
  person: Person,
  channelId: string,
): ChatClient {
  const messagesById = new Map<string, ChatMessage>();
  const unconfirmedFrames = new Set<ClientFrame>();
  let isJoined = false;
  const socket = new ReconnectingWebSocket(
    () => network.pickServerUrl().replace(/^http/, 'ws') + SOCKET_PATH,
    null,
    {
      WebSocket,
      maxEnqueuedMessages: 0,
      minReconnectionDelay: 500,
      reconnectionDelayGrowFactor: 1.6,
      maxReconnectionDelay: RETRY_INTERVAL_MS,
      connectionTimeout: CLIENT_TIMEOUT_MS,
    },
  );
  const sendFrame = (frame: ClientFrame): unknown =>
    socket.send(JSON.stringify(frame));
  const listTexts = (): string[] =>
    Array.from(messagesById.values(), ({text}) => text);

  async function loadHistory(): Promise<void> {
    const {items} = await person.call('listMessages', {
      params: {id: channelId},
      query: {limit: 100},
    });
    items.forEach(message => messagesById.set(message.id, message));
  }

  function sendPendingFrames(): void {
    if (!isJoined) {
      sendFrame({
        type: 'join',
        channelId,
        accessToken: person.getAccessToken(),
      });
    }
    unconfirmedFrames.forEach(sendFrame);
  }

  const retryTimer = setInterval(sendPendingFrames, RETRY_INTERVAL_MS);
  socket.onopen = () => {
    isJoined = false;
    sendPendingFrames();
  };
  socket.onmessage = async event => {
    const frame: ServerFrame = JSON.parse(event.data);
    if (frame.type === 'message') {
      messagesById.set(frame.id, frame);
    } else if (frame.type === 'joined') {
      isJoined = true;
      await loadHistory();
    } else if (frame.type === 'refused') {
      // An HTTP call refreshes the expired access token.
      await person.call('getMe', {});
    } else if (frame.type === 'error' && frame.code === 'internal_error') {
      network.internalErrors.push('socket frame');
    }
  };

  return {
    userId: person.id,
    listTexts,
    async sendMessage(text) {
      const frame: ClientFrame = {
        type: 'send',
        channelId,
        text,
        clientId: randomUUID(),
      };
      unconfirmedFrames.add(frame);
      sendFrame(frame);
      await pollUntil(`the confirmation of "${text}"`, async () =>
        listTexts().includes(text),
      );
      unconfirmedFrames.delete(frame);
    },
    close() {
      clearInterval(retryTimer);
      socket.close();
    },
  };
}
