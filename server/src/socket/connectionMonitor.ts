import type {WebSocket} from '@fastify/websocket';
import {CLOSE_CODES} from '@finalka/domain/socket/frames';
import type {SocketConnection} from './connection';

interface MonitoredConnection {
  connection: SocketConnection;
  pingState: 'not_sent' | 'pending' | 'answered';
}

/** Removes dead and unauthenticated sockets. One timer calls `sweepConnections` for all of them. */
export class ConnectionMonitor {
  private readonly entries = new Map<WebSocket, MonitoredConnection>();

  addConnection(socket: WebSocket, connection: SocketConnection): void {
    const entry: MonitoredConnection = {connection, pingState: 'not_sent'};
    this.entries.set(socket, entry);
    socket.on('pong', () => {
      entry.pingState = 'answered';
    });
    socket.on('close', () => this.entries.delete(socket));
  }

  sweepConnections(): void {
    for (const [socket, entry] of this.entries) {
      if (entry.pingState === 'pending') {
        socket.terminate();
      } else if (
        entry.pingState === 'answered' &&
        !entry.connection.hasSubscriptions
      ) {
        // Every accepted credential subscribes the connection to a topic.
        entry.connection.close(CLOSE_CODES.authenticationTimeout);
      } else {
        entry.pingState = 'pending';
        socket.ping();
      }
    }
  }
}
