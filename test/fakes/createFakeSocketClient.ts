import type {ClientFrame, ServerFrame} from '@finalka/domain/socket/frames';
import type {SocketClient, SocketStatus} from '../../src/services/SocketClient';
import {createEmitter} from '../../src/utils/createEmitter';

interface FakeSocketClient extends SocketClient {
  sentFrames: ClientFrame[];
  emitFrame(frame: ServerFrame): void;
  setStatus(status: SocketStatus): void;
}

/** An event emitter in place of the WebSocket. A test emits the server's frames. */
export function createFakeSocketClient(): FakeSocketClient {
  const frames = createEmitter<ServerFrame>();
  const statuses = createEmitter<SocketStatus>();
  const sentFrames: ClientFrame[] = [];
  let status: SocketStatus = 'open';

  function setStatus(nextStatus: SocketStatus): void {
    status = nextStatus;
    statuses.emit(status);
  }

  return {
    sentFrames,
    emitFrame: frames.emit,
    setStatus,
    connect: () => setStatus('open'),
    disconnect: () => setStatus('connecting'),
    checkConnection: () => undefined,
    getStatus: () => status,
    send(frame) {
      if (status === 'open') {
        sentFrames.push(frame);
      }
      return status === 'open';
    },
    onFrame: frames.subscribe,
    onStatusChange: statuses.subscribe,
  };
}
