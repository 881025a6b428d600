import websocket, {type WebSocket} from '@fastify/websocket';
import {SOCKET_PATH} from '@finalka/domain/api/definitions';
import type {Language} from '@finalka/domain/common/language';
import {CLOSE_CODES} from '@finalka/domain/socket/frames';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../context';
import {getRequestLanguage} from '../http/input';
import {authenticateConnection} from './authenticate';
import {BUS_CHANNEL} from './bus';
import {SocketConnection, type FrameHandlers} from './connection';
import {ConnectionMonitor} from './connectionMonitor';
import {FrameReceiver} from './frameReceiver';
import {SocketHub} from './hub';

const SWEEP_INTERVAL_MS = 30_000;
const SERVER_OPTIONS = {
  // A larger frame is not buffered: ws closes the socket with code 1009.
  maxPayload: 256 * 1024,
  // A peer that ignores the closing handshake must not delay a shutdown.
  closeTimeout: 2000,
};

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

export async function registerSocket(
  app: FastifyInstance,
  context: ServerContext,
  areaFrameHandlers: FrameHandlers,
): Promise<void> {
  const hub = new SocketHub();
  const monitor = new ConnectionMonitor();
  const frameHandlers = {...sessionFrameHandlers, ...areaFrameHandlers};

  function acceptSocket(socket: WebSocket, language: Language): void {
    const connection = new SocketConnection(socket, hub, language);
    const receiver = new FrameReceiver(context, connection, frameHandlers);
    monitor.addConnection(socket, connection);
    socket.on('message', (data: Buffer, isBinary) =>
      receiver.receiveFrame(data, isBinary),
    );
  }

  await app.register(websocket, {
    options: SERVER_OPTIONS,
    // ws answers a client's protocol violation with the proper close code by itself.
    errorHandler: error =>
      context.log.debug({err: error}, 'Socket protocol error'),
  });
  app.get(SOCKET_PATH, {websocket: true}, (socket: WebSocket, request) => {
    if (
      app.websocketServer.clients.size > context.config.SOCKET_MAX_CONNECTIONS
    ) {
      socket.close(CLOSE_CODES.serverFull);
    } else {
      acceptSocket(socket, getRequestLanguage(request));
    }
  });

  const sweepTimer = setInterval(
    () => monitor.sweepConnections(),
    SWEEP_INTERVAL_MS,
  ).unref();
  app.addHook('onClose', async () => clearInterval(sweepTimer));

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
