import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {setTimeout} from 'node:timers/promises';
import {LOCAL_ENVIRONMENT} from '../environment';

const RESPONSE_LOSS_MS = 100;

export interface TcpProxy {
  /** `targetUrl` with the proxy's host and port. */
  url: string;
  /**
   * Discards the target's responses for a moment, so that some requests succeed without an acknowledgement.
   * Then resets every connection, and every new one for `outageMs`.
   */
  cutConnections(outageMs: number): Promise<void>;
  stop(): void;
}

export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const url = new URL(targetUrl);
  const target = {host: url.hostname, port: Number(url.port), noDelay: true};
  const clientSockets = new Set<Socket>();
  const mutedSockets = new WeakSet<Socket>();
  let activeOutageCount = 0;

  const server = createServer({noDelay: true}, client => {
    client.on('error', () => client.destroy());
    if (activeOutageCount > 0) {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(target);
    clientSockets.add(client);
    client.pipe(upstream);
    client.on('close', () => {
      clientSockets.delete(client);
      upstream.destroy();
    });
    upstream.on(
      'data',
      chunk => mutedSockets.has(client) || client.write(chunk),
    );
    upstream.on('error', () => client.destroy());
    upstream.on('end', () => {
      clientSockets.delete(client);
      client.end();
    });
  });
  await once(server.listen(0, LOCAL_ENVIRONMENT.HOST), 'listening');
  url.host = `${LOCAL_ENVIRONMENT.HOST}:${(server.address() as AddressInfo).port}`;

  const resetConnections = (): void =>
    clientSockets.forEach(socket => socket.resetAndDestroy());

  return {
    url: url.href.replace(/\/$/, ''),
    async cutConnections(outageMs) {
      clientSockets.forEach(socket => mutedSockets.add(socket));
      await setTimeout(RESPONSE_LOSS_MS);
      activeOutageCount += 1;
      resetConnections();
      await setTimeout(outageMs);
      activeOutageCount -= 1;
    },
    stop() {
      server.close();
      resetConnections();
    },
  };
}
