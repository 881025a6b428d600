import {MINUTE_MS} from '@finalka/domain/common/duration';
import {CLOSE_CODES} from '@finalka/domain/socket/frames';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, describe, test} from 'node:test';
import WebSocket, {WebSocketServer} from 'ws';
import {joinChat} from '../../../test/support/chat';
import {createClub, createUser} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/testServer';
import {openTestSocket} from '../../../test/support/testSocket';
import {SocketConnection} from './connection';
import {ConnectionMonitor} from './connectionMonitor';
import {SocketHub} from './hub';

const server = await startTestServer();
const limitedServer = await startTestServer({
  databaseUrl: server.databaseUrl,
  environment: {SOCKET_FRAMES_PER_MINUTE: '3'},
});
after(async () => {
  await limitedServer.close();
  await server.close();
});

function sendPings(socket, count) {
  for (let index = 0; index < count; index += 1) {
    socket.send({type: 'ping'});
  }
}

describe('bad frames', () => {
  const badFrames = [
    ['a binary frame', Buffer.from('{"type":"ping"}'), 'frame_malformed'],
    ['malformed JSON', '{"type":', 'frame_malformed'],
    [
      'an oversize frame',
      JSON.stringify({type: 'ping', padding: 'x'.repeat(20_000)}),
      'frame_too_large',
    ],
    ['an unknown type', '{"type":"constructor"}', 'invalid_input'],
    ['deep nesting', '['.repeat(8000) + ']'.repeat(8000), 'invalid_input'],
  ];
  for (const [name, data, expectedCode] of badFrames) {
    test(`${name} gets an error frame, and the socket keeps working`, async () => {
      const client = await openTestSocket(server);
      client.socket.send(data);
      assert.equal((await client.receive('error')).code, expectedCode);
      sendPings(client, 1);
      await client.receive('pong');
    });
  }

  test('a frame too large to buffer closes only its own socket', async () => {
    const [sender, bystander] = await Promise.all([
      openTestSocket(server),
      openTestSocket(server),
    ]);
    sender.socket.send('x'.repeat(300_000));
    assert.equal(await sender.closeCode, 1009);
    sendPings(bystander, 1);
    await bystander.receive('pong');
  });

  test('arbitrary field values never cause an internal error', async () => {
    const club = await createClub(server);
    const client = await openTestSocket(server, club.admin);
    const value = fc.oneof(
      fc.jsonValue(),
      fc.string({unit: 'binary'}),
      fc.constant(club.chatChannelId),
    );
    const frame = fc.record(
      {
        type: fc.constantFrom('join', 'send', 'leave', 'auth'),
        channelId: value,
        text: value,
        clientId: value,
        accessToken: value,
      },
      {requiredKeys: ['type']},
    );
    for (const sample of fc.sample(frame, {numRuns: 200, seed: 1})) {
      client.send(sample);
      sendPings(client, 1);
      await client.receive('pong');
    }
    assert.deepEqual(
      client.unreadFrames.filter(({code}) => code === 'internal_error'),
      [],
    );
  });
});

describe('authentication', () => {
  test('a send before any token is rejected', async () => {
    const club = await createClub(server);
    const client = await openTestSocket(server);
    client.send({type: 'send', channelId: club.chatChannelId, text: 'Hello'});
    assert.equal((await client.receive('error')).code, 'unauthorized');
  });

  test('a socket cannot switch to another session', async () => {
    const client = await openTestSocket(server, await createUser(server));
    client.send({
      type: 'auth',
      accessToken: (await createUser(server)).getAccessToken(),
    });
    assert.equal((await client.receive('error')).code, 'forbidden');
  });
});

describe('limits', () => {
  test('a frame over the rate limit is rejected until the minute ends', async () => {
    const client = await openTestSocket(limitedServer);
    sendPings(client, 4);
    assert.equal((await client.receive('error')).code, 'rate_limited');
    limitedServer.clock.advance(MINUTE_MS);
    client.socket.send('{');
    assert.equal((await client.receive('error')).code, 'frame_malformed');
  });

  test('twice the frame rate closes the socket', async () => {
    const client = await openTestSocket(limitedServer);
    sendPings(client, 7);
    assert.equal(await client.closeCode, CLOSE_CODES.rateLimited);
  });

  test('frames beyond the inbound queue are rejected while a handler waits', async () => {
    const club = await createClub(server);
    const chat = await joinChat(server, club, club.admin);
    await server.sql.begin(async sql => {
      await sql`select from users where id = ${club.admin.id} for update`;
      chat.sendText('Waits for the lock');
      sendPings(chat, 128);
      assert.equal((await chat.receive('error')).code, 'rate_limited');
    });
    await chat.receive('message');
  });

  test('a full server closes a new socket', async context => {
    const smallServer = await startTestServer({
      databaseUrl: server.databaseUrl,
      environment: {SOCKET_MAX_CONNECTIONS: '1'},
    });
    context.after(() => smallServer.close());
    await openTestSocket(smallServer);
    assert.equal(
      await (
        await openTestSocket(smallServer)
      ).closeCode,
      CLOSE_CODES.serverFull,
    );
  });

  test('a lost LISTEN connection makes clients reconnect', async () => {
    const client = await openTestSocket(server, await createUser(server));
    await server.sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query ilike 'listen %'`;
    assert.equal(await client.closeCode, CLOSE_CODES.restart);
  });
});

describe('stalled connections', () => {
  async function connectMonitoredSocket(context, clientOptions = {}) {
    const socketServer = new WebSocketServer({host: '127.0.0.1', port: 0});
    await once(socketServer, 'listening');
    const client = new WebSocket(
      `ws://127.0.0.1:${socketServer.address().port}`,
      clientOptions,
    );
    const [[socket]] = await Promise.all([
      once(socketServer, 'connection'),
      once(client, 'open'),
    ]);
    context.after(() => {
      client.terminate();
      socketServer.close();
    });
    const connection = new SocketConnection(socket, new SocketHub(), 'en');
    const monitor = new ConnectionMonitor();
    monitor.addConnection(socket, connection);
    return {client, socket, connection, monitor};
  }

  test('an authenticated socket that answers pings stays open', async context => {
    const {socket, connection, monitor} = await connectMonitoredSocket(context);
    connection.subscribe('user:1');
    monitor.sweepConnections();
    await once(socket, 'pong');
    monitor.sweepConnections();
    assert.equal(connection.isOpen, true);
  });

  test('a socket that misses a ping is terminated', async context => {
    const {client, connection, monitor} = await connectMonitoredSocket(
      context,
      {autoPong: false},
    );
    connection.subscribe('user:1');
    monitor.sweepConnections();
    await once(client, 'ping');
    monitor.sweepConnections();
    assert.equal(connection.isOpen, false);
  });

  test('an unauthenticated socket is closed at its second sweep', async context => {
    const {client, socket, monitor} = await connectMonitoredSocket(context);
    monitor.sweepConnections();
    await once(socket, 'pong');
    monitor.sweepConnections();
    const [closeCode] = await once(client, 'close');
    assert.equal(closeCode, CLOSE_CODES.authenticationTimeout);
  });

  test('a reader that falls a megabyte behind is terminated', async context => {
    const {client, connection} = await connectMonitoredSocket(context);
    client.pause();
    const frame = Buffer.alloc(64 * 1024, 'x');
    for (
      let frameCount = 0;
      frameCount < 1000 && connection.isOpen;
      frameCount += 1
    ) {
      connection.sendSerialized(frame);
    }
    assert.equal(connection.isOpen, false);
  });
});
