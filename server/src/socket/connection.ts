import {ApiError} from '@finalka/domain/api/errors';
import type {Language} from '@finalka/domain/common/language';
import type {ClientFrame, ServerFrame} from '@finalka/domain/socket/frames';
import type {WebSocket} from '@fastify/websocket';
import type {Caller} from '../auth/accessTokens';
import type {ServerContext} from '../context';
import type {Topic} from './bus';
import type {SocketHub, Subscriber} from './hub';

const MAX_SEND_BACKLOG_BYTES = 1024 * 1024;
const MAX_TOPIC_COUNT = 128;

export type FrameHandlers = {
  [Type in ClientFrame['type']]?: (
    context: ServerContext,
    connection: SocketConnection,
    frame: Extract<ClientFrame, {type: Type}>,
  ) => Promise<void> | void;
};

export class SocketConnection implements Subscriber {
  caller: Caller | null = null;
  language: Language;
  private readonly socket: WebSocket;
  private readonly hub: SocketHub;
  private readonly topics = new Set<Topic>();

  constructor(socket: WebSocket, hub: SocketHub, language: Language) {
    this.socket = socket;
    this.hub = hub;
    this.language = language;
    socket.once('close', () =>
      this.topics.forEach(topic => this.unsubscribe(topic)),
    );
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  requireCaller(): Caller {
    if (!this.caller) {
      throw new ApiError('unauthorized');
    }
    return this.caller;
  }

  subscribe(topic: Topic): void {
    // A handler can resume after the socket has closed.
    if (!this.isOpen || this.topics.has(topic)) {
      return;
    }
    if (this.topics.size >= MAX_TOPIC_COUNT) {
      throw new ApiError('rate_limited');
    }
    this.topics.add(topic);
    this.hub.subscribe(topic, this);
  }

  unsubscribe(topic: Topic): void {
    this.topics.delete(topic);
    this.hub.unsubscribe(topic, this);
  }

  send(frame: ServerFrame): void {
    this.sendSerialized(JSON.stringify(frame));
  }

  sendSerialized(frame: string): void {
    if (this.socket.bufferedAmount > MAX_SEND_BACKLOG_BYTES) {
      this.socket.terminate();
    } else {
      this.socket.send(frame);
    }
  }

  close(code: number): void {
    this.socket.close(code);
  }
}
