import {SOCKET_PATH} from '@finalka/domain/api/definitions';
import type {ClientFrame, ServerFrame} from '@finalka/domain/socket/frames';
import ReconnectingWebSocket from 'partysocket/ws';
import {getSession} from '../store/sessionStore';
import {createEmitter} from '../utils/createEmitter';
import {getLanguage} from '../utils/i18n';
import {createHeartbeat} from './createHeartbeat';
import type {SessionRefresher} from './createSessionRefresher';
import type {SocketClient, SocketStatus} from './SocketClient';

export function createSocketClient(
  serverUrl: string,
  refreshSession: SessionRefresher,
): SocketClient {
  const frames = createEmitter<ServerFrame>();
  const statuses = createEmitter<SocketStatus>();
  const socket = new ReconnectingWebSocket(
    serverUrl.replace(/^http/, 'ws') + SOCKET_PATH,
    null,
    {
      startClosed: true,
      maxEnqueuedMessages: 0,
      // The random part spreads the devices out after a server restart.
      minReconnectionDelay: 500 + Math.random() * 500,
      reconnectionDelayGrowFactor: 1.6,
      maxReconnectionDelay: 20_000,
      connectionTimeout: 10_000,
    },
  );
  const heartbeat = createHeartbeat(
    () => writeFrame({type: 'ping'}),
    () => socket.reconnect(),
  );
  let status: SocketStatus = 'connecting';
  let pendingAccessToken: string | undefined;

  function setStatus(nextStatus: SocketStatus): void {
    if (status !== nextStatus) {
      status = nextStatus;
      statuses.emit(status);
    }
  }

  function writeFrame(frame: ClientFrame): void {
    socket.send(JSON.stringify(frame));
  }

  function authenticate(): void {
    pendingAccessToken = getSession()?.accessToken;
    if (pendingAccessToken) {
      writeFrame({
        type: 'auth',
        accessToken: pendingAccessToken,
        language: getLanguage(),
      });
    } else {
      setStatus('open');
    }
  }

  // After a failure here, the next pong starts another attempt.
  async function refreshAndAuthenticate(
    rejectedAccessToken: string,
  ): Promise<void> {
    await refreshSession(rejectedAccessToken);
    authenticate();
  }

  function handleFrame(frame: ServerFrame): void {
    if (frame.type === 'pong') {
      heartbeat.handlePong(frame.serverTime);
      if (status !== 'open' && !pendingAccessToken) {
        authenticate();
      }
    } else if (frame.type === 'authenticated') {
      pendingAccessToken = undefined;
      setStatus('open');
    } else if (frame.type === 'error' && pendingAccessToken) {
      if (frame.code === 'unauthorized') {
        refreshAndAuthenticate(pendingAccessToken).catch(() =>
          setStatus('reconnecting'),
        );
      }
      pendingAccessToken = undefined;
    } else {
      frames.emit(frame);
    }
  }

  socket.onopen = () => {
    heartbeat.sendPing();
    authenticate();
  };
  socket.onmessage = event => handleFrame(JSON.parse(event.data));
  socket.onclose = () => {
    heartbeat.stop();
    setStatus('reconnecting');
  };

  return {
    connect() {
      socket.reconnect();
      setStatus('connecting');
    },
    disconnect: () => socket.close(),
    checkConnection() {
      if (socket.readyState === socket.OPEN) {
        heartbeat.sendPing();
      } else if (status === 'reconnecting') {
        socket.reconnect();
      }
    },
    getStatus: () => status,
    send(frame) {
      if (status === 'open') {
        writeFrame(frame);
      }
      return status === 'open';
    },
    onFrame: frames.subscribe,
    onStatusChange: statuses.subscribe,
  };
}
