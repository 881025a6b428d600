import websocket, {type WebSocket} from '@fastify/websocket';
import {SOCKET_PATH} from '@finalka/domain/api/definitions';
import {ApiError} from '@finalka/domain/api/errors';
import {
  clientFrameSchema,
  CLOSE_CODES,
  type ClientFrame,
} from '@finalka/domain/socket/frames';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../context';
import {toApiError} from '../http/errorHandler';
import {getRequestLanguage, parseInput} from '../http/input';
import {authenticateConnection} from './authenticate';
import {BUS_CHANNEL} from './bus';
import {SocketConnection, type FrameHandlers} from './connection';
import {SocketHub} from './hub';

const MAX_FRAME_BYTES = 16 * 1024;

type UntypedFrameHandler = (
  context: ServerContext,
  connection: SocketConnection,
  frame: ClientFrame,
) => Promise<void> | void;

const sessionFrameHandlers: FrameHandlers = {
  async auth(context, connection, {accessToken, language}) {
    connection.language = language ?? connection.language;
    await authenticateConnection(context, connection, accessToken);
    connection.send({type: 'authenticated'});
  },
  ping({clock}, connection) {
    connection.send({type: 'pong', serverTime: clock.now().toISOString()});
  },
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('malformed_json');
  }
}

export async function registerSocket(
  app: FastifyInstance,
  context: ServerContext,
  areaFrameHandlers: FrameHandlers,
): Promise<void> {
  const hub = new SocketHub();
  const frameHandlers = {...sessionFrameHandlers, ...areaFrameHandlers};

  async function handleFrame(
    connection: SocketConnection,
    text: string,
  ): Promise<void> {
    try {
      const frame = parseInput(
        clientFrameSchema,
        parseJson(text),
        'frame',
        connection.language,
      );
      await (frameHandlers[frame.type] as UntypedFrameHandler)(
        context,
        connection,
        frame,
      );
    } catch (error) {
      const apiError = toApiError(error);
      if (apiError !== error) {
        context.log.error({err: error}, 'Socket frame failed');
      }
      connection.send({type: 'error', ...apiError.toBody(connection.language)});
    }
  }

  await app.register(websocket, {options: {maxPayload: MAX_FRAME_BYTES}});
  app.get(SOCKET_PATH, {websocket: true}, (socket: WebSocket, request) => {
    const connection = new SocketConnection(
      socket,
      hub,
      getRequestLanguage(request),
    );
    // One connection's frames are handled strictly in order.
    let queue = Promise.resolve();
    socket.on('message', data => {
      queue = queue.then(() => handleFrame(connection, data.toString()));
    });
  });

  await context.sql.listen(
    BUS_CHANNEL,
    payload => hub.dispatch(JSON.parse(payload)),
    // Messages sent while LISTEN was down are lost, so clients must reconnect and catch up.
    () =>
      app.websocketServer.clients.forEach(socket =>
        socket.close(CLOSE_CODES.restart),
      ),
  );
}
