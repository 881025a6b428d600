import type {OutgoingMessage} from '../store/chatStore';
import {createNoConnectionError, RequestError} from './ApiClient';
import type {SocketClient} from './SocketClient';

const CONFIRMATION_TIMEOUT_MS = 15_000;

/** Resolves when the server confirms the message. Otherwise rejects with a `RequestError`; a retry is always safe. */
export function sendChatMessage(
  socket: SocketClient,
  {channelId, text, clientId}: OutgoingMessage,
): Promise<void> {
  const cleanups: (() => void)[] = [];
  return new Promise<void>((resolve, reject) => {
    const rejectAsDisconnected = (): void => reject(createNoConnectionError());
    const timer = setTimeout(rejectAsDisconnected, CONFIRMATION_TIMEOUT_MS);
    cleanups.push(
      () => clearTimeout(timer),
      socket.onStatusChange(rejectAsDisconnected),
      socket.onFrame(frame => {
        if (frame.type === 'message' && frame.clientId === clientId) {
          resolve();
        } else if (frame.type === 'error' && frame.clientId === clientId) {
          reject(new RequestError(frame));
        }
      }),
    );
    if (!socket.send({type: 'send', channelId, text, clientId})) {
      rejectAsDisconnected();
    }
  }).finally(() => cleanups.forEach(cleanup => cleanup()));
}
