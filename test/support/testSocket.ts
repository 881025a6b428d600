import {SOCKET_PATH} from '@finalka/domain/api/definitions';
import {once} from 'node:events';
import WebSocket from 'ws';

const FRAME_TIMEOUT_MS = 10_000;

/** Opens a real WebSocket, authenticated as `user` when one is given. */
export async function openTestSocket(server, user = undefined) {
  const socket = new WebSocket(
    server.url.replace(/^http/, 'ws') + SOCKET_PATH,
    {headers: {'accept-language': 'en'}},
  );
  const unreadFrames = [];
  socket.on('message', data => unreadFrames.push(JSON.parse(data.toString())));
  const closeCode = new Promise(resolve => socket.once('close', resolve));
  await once(socket, 'open');

  const send = frame => socket.send(JSON.stringify(frame));

  /** Removes and returns the oldest unread frame of the type, waiting for one if necessary. */
  async function receive(type: string) {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    for (;;) {
      const index = unreadFrames.findIndex(frame => frame.type === type);
      if (index >= 0) {
        return unreadFrames.splice(index, 1)[0];
      }
      await once(socket, 'message', {signal}).catch(() => {
        throw new Error(
          `No "${type}" frame arrived; unread: ${JSON.stringify(unreadFrames)}`,
        );
      });
    }
  }

  if (user) {
    send({type: 'auth', accessToken: user.getAccessToken()});
    await receive('authenticated');
  }
  return {
    socket,
    unreadFrames,
    closeCode,
    send,
    receive,
    close: () => socket.close(),
  };
}
