import {ApiError} from '@finalka/domain/api/errors';
import {clientIdSchema} from '@finalka/domain/chat/schemas';
import {MINUTE_MS} from '@finalka/domain/common/duration';
import {
  clientFrameSchema,
  CLOSE_CODES,
  type ClientFrame,
} from '@finalka/domain/socket/frames';
import * as z from 'zod';
import type {ServerContext} from '../context';
import {toApiError} from '../http/errorHandler';
import {parseInput} from '../http/input';
import type {FrameHandlers, SocketConnection} from './connection';

const MAX_FRAME_BYTES = 16 * 1024;
const MAX_QUEUED_FRAME_COUNT = 128;
/** A client that sends this multiple of the frame rate limit is disconnected. */
const DISCONNECT_RATE_FACTOR = 2;

const clientIdFrameSchema = z.object({clientId: clientIdSchema});

type UntypedFrameHandler = (
  context: ServerContext,
  connection: SocketConnection,
  frame: ClientFrame,
) => Promise<void> | void;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('frame_malformed');
  }
}

/** Limits, validates and handles one connection's inbound frames, in order. */
export class FrameReceiver {
  private readonly context: ServerContext;
  private readonly connection: SocketConnection;
  private readonly handlers: FrameHandlers;
  private windowStartMs = 0;
  private windowFrameCount = 0;

  constructor(
    context: ServerContext,
    connection: SocketConnection,
    handlers: FrameHandlers,
  ) {
    this.context = context;
    this.connection = connection;
    this.handlers = handlers;
  }

  receiveFrame(data: Buffer, isBinary: boolean): void {
    const {connection} = this;
    if (!connection.isOpen) {
      return;
    }
    const frameCount = this.countFrame();
    const frameLimit = this.context.config.SOCKET_FRAMES_PER_MINUTE;
    if (frameCount > frameLimit * DISCONNECT_RATE_FACTOR) {
      connection.close(CLOSE_CODES.rateLimited);
    } else if (
      frameCount > frameLimit ||
      connection.queuedTaskCount >= MAX_QUEUED_FRAME_COUNT
    ) {
      this.sendError(new ApiError('rate_limited'));
    } else if (data.length > MAX_FRAME_BYTES) {
      this.sendError(
        new ApiError('frame_too_large', {maxBytes: MAX_FRAME_BYTES}),
      );
    } else if (isBinary) {
      this.sendError(new ApiError('frame_malformed'));
    } else {
      connection.enqueueTask(() => this.handleFrame(data.toString()));
    }
  }

  /** Returns the number of frames in the current one-minute window, this frame included. */
  private countFrame(): number {
    const nowMs = this.context.clock.now().getTime();
    if (Math.abs(nowMs - this.windowStartMs) >= MINUTE_MS) {
      this.windowStartMs = nowMs;
      this.windowFrameCount = 0;
    }
    this.windowFrameCount += 1;
    return this.windowFrameCount;
  }

  private async handleFrame(text: string): Promise<void> {
    const {context, connection} = this;
    let json: unknown;
    try {
      json = parseJson(text);
      const frame = parseInput(
        clientFrameSchema,
        json,
        'frame',
        connection.language,
      );
      const handler = this.handlers[frame.type] as UntypedFrameHandler;
      await handler(context, connection, frame);
    } catch (error) {
      const apiError = toApiError(error);
      if (apiError !== error) {
        context.log.error({err: error}, 'Socket frame failed');
      }
      this.sendError(
        apiError,
        clientIdFrameSchema.safeParse(json).data?.clientId,
      );
    }
  }

  private sendError(error: ApiError, clientId?: string): void {
    this.connection.send({
      type: 'error',
      ...error.toBody(this.connection.language),
      clientId,
    });
  }
}
