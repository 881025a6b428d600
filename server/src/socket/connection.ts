import {ApiError} from '@finalka/domain/api/errors';
import type {Language} from '@finalka/domain/common/language';
import {
  CLOSE_CODES,
  type ClientFrame,
  type ServerFrame,
} from '@finalka/domain/socket/frames';
import type {WebSocket} from '@fastify/websocket';
import type {Caller} from '../auth/accessTokens';
import type {ServerContext} from '../context';
import type {AccessChange, Topic} from './bus';
import type {SocketHub, Subscriber} from './hub';

const MAX_SEND_BACKLOG_BYTES = 1024 * 1024;
const MAX_TOPIC_COUNT = 128;
const TEXT_FRAME = {binary: false};

export type FrameHandlers = {
  [Type in ClientFrame['type']]?: (
    context: ServerContext,
    connection: SocketConnection,
    frame: Extract<ClientFrame, {type: Type}>,
  ) => Promise<void> | void;
};

type AccessChangeListener = (change: AccessChange) => Promise<void>;

export class SocketConnection implements Subscriber {
  caller: Caller | null = null;
  language: Language;
  queuedTaskCount = 0;
  private queue = Promise.resolve();
  private readonly socket: WebSocket;
  private readonly hub: SocketHub;
  private readonly subscriptions = new Map<
    Topic,
    AccessChangeListener | undefined
  >();

  constructor(socket: WebSocket, hub: SocketHub, language: Language) {
    this.socket = socket;
    this.hub = hub;
    this.language = language;
    socket.on('close', () =>
      this.subscriptions.forEach((_listener, topic) => this.unsubscribe(topic)),
    );
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  get hasSubscriptions(): boolean {
    return this.subscriptions.size > 0;
  }

  requireCaller(): Caller {
    if (!this.caller) {
      throw new ApiError('unauthorized');
    }
    return this.caller;
  }

  /** Runs the connection's tasks one at a time. If one throws, the client must reconnect and catch up. */
  enqueueTask(task: () => Promise<void>): void {
    this.queuedTaskCount += 1;
    this.queue = this.queue
      .then(task)
      .catch(() => this.close(CLOSE_CODES.restart))
      .finally(() => {
        this.queuedTaskCount -= 1;
      });
  }

  isSubscribed(topic: Topic): boolean {
    return this.subscriptions.has(topic);
  }

  subscribe(topic: Topic, onAccessChange?: AccessChangeListener): void {
    // A handler can resume after the socket has closed.
    if (!this.isOpen) {
      return;
    }
    if (
      !this.isSubscribed(topic) &&
      this.subscriptions.size >= MAX_TOPIC_COUNT
    ) {
      throw new ApiError('rate_limited');
    }
    this.subscriptions.set(topic, onAccessChange);
    this.hub.subscribe(topic, this);
  }

  unsubscribe(topic: Topic): void {
    this.subscriptions.delete(topic);
    this.hub.unsubscribe(topic, this);
  }

  handleAccessChange(change: AccessChange): void {
    this.enqueueTask(async () => {
      for (const listener of [...this.subscriptions.values()]) {
        await listener?.(change);
      }
    });
  }

  send(frame: ServerFrame): void {
    this.sendSerialized(JSON.stringify(frame));
  }

  sendSerialized(frame: Buffer | string): void {
    if (this.socket.bufferedAmount > MAX_SEND_BACKLOG_BYTES) {
      this.socket.terminate();
    } else {
      this.socket.send(frame, TEXT_FRAME);
    }
  }

  /** Frames that are still queued lose the caller's rights. */
  close(code: number): void {
    this.caller = null;
    this.socket.close(code);
  }
}
