import {SOCKET_PATH} from '@finalka/domain/api/definitions';
import type {ClientFrame, ServerFrame} from '@finalka/domain/socket/frames';
import ReconnectingWebSocket, {type Options} from 'partysocket/ws';
import {getSession} from '../store/sessionStore';
import {createEmitter} from '../utils/createEmitter';
import {getLanguage} from '../utils/i18n';
import {createHeartbeat} from './createHeartbeat';
import type {SessionRefresher} from './createSessionRefresher';
import {polyfillMessageEvent} from './polyfillMessageEvent';
import type {SocketClient, SocketStatus} from './SocketClient';

const RECONNECTION_OPTIONS: Options = {
  maxEnqueuedMessages: 0,
  // The random part spreads the devices out after a server restart.
  minReconnectionDelay: 500 + Math.random() * 500,
  reconnectionDelayGrowFactor: 1.6,
  maxReconnectionDelay: 20_000,
  connectionTimeout: 10_000,
};

export function createSocketClient(
  serverUrl: string,
  refreshSession: SessionRefresher,
): SocketClient {
  polyfillMessageEvent();
  const socketUrl = serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
  const frames = createEmitter<ServerFrame>();
  const statuses = createEmitter<SocketStatus>();
  const heartbeat = createHeartbeat(
    () => writeFrame({type: 'ping'}),
    () => openSocket('reconnecting'),
  );
  let socket: ReconnectingWebSocket | null = null;
  let status: SocketStatus = 'connecting';
  let pendingAccessToken: string | undefined;

  function setStatus(nextStatus: SocketStatus): void {
    if (status !== nextStatus) {
      status = nextStatus;
      statuses.emit(status);
    }
  }

  function writeFrame(frame: ClientFrame): boolean {
    return socket?.send(JSON.stringify(frame)) ?? false;
  }

  function authenticateSocket(): void {
    pendingAccessToken = getSession()?.accessToken;
    if (pendingAccessToken) {
      writeFrame({
        type: 'auth',
        accessToken: pendingAccessToken,
        language: getLanguage(),
      });
    } else if (socket?.readyState === ReconnectingWebSocket.OPEN) {
      setStatus('open');
    }
  }

  function handleFrame(frame: ServerFrame): void {
    if (frame.type === 'pong') {
      heartbeat.handlePong(frame.serverTime);
      // Retries an authentication that failed on this connection.
      if (status !== 'open' && !pendingAccessToken) {
        authenticateSocket();
      }
    } else if (frame.type === 'authenticated') {
      pendingAccessToken = undefined;
      setStatus('open');
    } else if (frame.type === 'error' && pendingAccessToken) {
      if (frame.code === 'unauthorized') {
        refreshSession(pendingAccessToken).then(authenticateSocket, () =>
          setStatus('reconnecting'),
        );
      } else {
        setStatus('reconnecting');
      }
      pendingAccessToken = undefined;
    } else {
      frames.emit(frame);
    }
  }

  function closeSocket(nextStatus: SocketStatus): void {
    if (socket) {
      socket.onclose = null;
      socket.close();
    }
    socket = null;
    heartbeat.stop();
    setStatus(nextStatus);
  }

  // partysocket's own `reconnect` does not interrupt a running backoff delay; a new instance does.
  function openSocket(initialStatus: SocketStatus): void {
    closeSocket(initialStatus);
    socket = new ReconnectingWebSocket(socketUrl, null, RECONNECTION_OPTIONS);
    socket.onopen = () => {
      heartbeat.sendPing();
      authenticateSocket();
    };
    socket.onmessage = event => handleFrame(JSON.parse(event.data));
    socket.onclose = () => {
      heartbeat.stop();
      setStatus('reconnecting');
    };
  }

  return {
    connect: () => openSocket('connecting'),
    disconnect: () => closeSocket('connecting'),
    checkConnection() {
      if (socket?.readyState === ReconnectingWebSocket.OPEN) {
        heartbeat.sendPing();
      } else if (status === 'reconnecting') {
        openSocket('reconnecting');
      }
    },
    getStatus: () => status,
    send: frame => status === 'open' && writeFrame(frame),
    onFrame: frames.subscribe,
    onStatusChange: statuses.subscribe,
  };
}
