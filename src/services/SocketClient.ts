import type {ClientFrame, ServerFrame} from '@finalka/domain/socket/frames';

/** `open` means authenticated too, when someone is signed in. */
export type SocketStatus = 'connecting' | 'open' | 'reconnecting';

/** The device's one connection for chat, alerts and live tournaments. */
export interface SocketClient {
  /** Opens the connection, replacing the current one, and keeps it open. */
  connect(): void;
  disconnect(): void;
  /** Probes an open connection now, or retries a lost one without its delay. */
  checkConnection(): void;
  getStatus(): SocketStatus;
  /** Returns false, and queues nothing, unless the status is `open`. */
  send(frame: ClientFrame): boolean;
  onFrame(listener: (frame: ServerFrame) => void): () => void;
  onStatusChange(listener: (status: SocketStatus) => void): () => void;
}
