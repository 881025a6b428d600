import {HOUR_MS, MINUTE_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, describe, test} from 'node:test';
import {
  createChatMember,
  joinChat,
  postMessages,
} from '../../../test/support/chat';
import {
  createClub,
  createUser,
  getModerator,
} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/testServer';
import {openTestSocket} from '../../../test/support/testSocket';

const MESSAGE_RATE_LIMIT = 20;
const environment = {CHAT_MESSAGES_PER_MINUTE: String(MESSAGE_RATE_LIMIT)};
const server = await startTestServer({environment});
const secondServer = await startTestServer({
  environment,
  databaseUrl: server.databaseUrl,
  clock: server.clock,
});
after(async () => {
  await secondServer.close();
  await server.close();
});

const createTexts = count =>
  Array.from({length: count}, (_, index) => `Message ${index + 1}`);
const listMessages = (user, club, query = {}) =>
  user.call('listMessages', {params: {id: club.chatChannelId}, query});

describe('joining', () => {
  test("the club's admin, a moderator and a player who favourited the club are members", async () => {
    const club = await createClub(server);
    for (const user of [
      club.admin,
      await getModerator(server),
      await createChatMember(server, club),
    ]) {
      const chat = await joinChat(server, club, user);
      assert.deepEqual(chat.joinResponse, {
        type: 'joined',
        channelId: club.chatChannelId,
      });
    }
  });

  test('a non-member is refused and cannot send', async () => {
    const club = await createClub(server);
    const chat = await joinChat(server, club, await createUser(server), {
      expectedFrame: 'refused',
    });
    chat.sendText('Hello', 'attempt-1');
    const {code, clientId} = await chat.receive('error');
    assert.equal(chat.joinResponse.code, 'chat_membership_required');
    assert.deepEqual(
      [code, clientId],
      ['chat_membership_required', 'attempt-1'],
    );
  });

  test('a non-member reads the history', async () => {
    const club = await createClub(server);
    await postMessages(server, club, club.admin, ['Welcome']);
    const {items} = await listMessages(await createUser(server), club);
    assert.equal(items[0].text, 'Welcome');
  });

  test('a refused socket gets messages only if it asked to read', async () => {
    const club = await createClub(server);
    const visitor = await createUser(server);
    const refused = await joinChat(server, club, visitor, {
      expectedFrame: 'refused',
    });
    const reader = await joinChat(server, club, visitor, {
      expectedFrame: 'refused',
      allowsReadOnly: true,
    });
    await postMessages(server, club, club.admin, ['Welcome']);
    assert.equal((await reader.receive('message')).text, 'Welcome');
    refused.send({type: 'ping'});
    await refused.receive('pong');
    assert.deepEqual(refused.unreadFrames, []);
  });

  test('an expired token is refused, and a fresh one works on the same socket', async () => {
    const club = await createClub(server);
    const socket = await openTestSocket(server);
    const expiredToken = club.admin.getAccessToken();
    server.clock.advance(HOUR_MS);
    socket.send({
      type: 'join',
      channelId: club.chatChannelId,
      accessToken: expiredToken,
    });
    assert.equal((await socket.receive('refused')).code, 'unauthorized');
    socket.send({
      type: 'join',
      channelId: club.chatChannelId,
      accessToken: club.admin.getAccessToken(),
    });
    assert.equal(
      (await socket.receive('joined')).channelId,
      club.chatChannelId,
    );
  });

  test('only a verified club has a chat', async () => {
    const player = await createUser(server);
    for (const club of [
      await createClub(server, {status: 'pending'}),
      {chatChannelId: randomUUID()},
    ]) {
      const chat = await joinChat(server, club, player, {
        expectedFrame: 'refused',
      });
      assert.equal(chat.joinResponse.code, 'channel_not_found');
      await assert.rejects(listMessages(player, club), {status: 404});
    }
  });
});

describe('sending', () => {
  test('a message reaches a member on another server', async () => {
    const club = await createClub(server);
    const reader = await joinChat(
      secondServer,
      club,
      await createChatMember(server, club),
    );
    await postMessages(server, club, club.admin, ['Старт в 19:00']);
    const {channelId, senderId, senderName, text, sentAt} =
      await reader.receive('message');
    assert.deepEqual(
      {channelId, senderId, senderName, text, sentAt},
      {
        channelId: club.chatChannelId,
        senderId: club.admin.id,
        senderName: club.admin.displayName,
        text: 'Старт в 19:00',
        sentAt: server.clock.now().toISOString(),
      },
    );
  });

  test('concurrent senders on two servers see the order of the history', async () => {
    const club = await createClub(server);
    const chats = await Promise.all(
      [server, secondServer, server, secondServer].map(async host =>
        joinChat(host, club, await createChatMember(server, club)),
      ),
    );
    createTexts(15).forEach(text => chats.forEach(chat => chat.sendText(text)));
    const receivedIds = chats.map(() => []);
    for (const [index, chat] of chats.entries()) {
      while (receivedIds[index].length < 60) {
        receivedIds[index].push((await chat.receive('message')).id);
      }
    }
    const history = (
      await listMessages(club.admin, club, {limit: 100})
    ).items.reverse();
    assert.deepEqual(
      history.map(message => message.sequence),
      history.map((_, index) => index + 1),
    );
    receivedIds.forEach(ids =>
      assert.deepEqual(
        ids,
        history.map(message => message.id),
      ),
    );
  });

  test('a retry that races its original on another server stores one message', async () => {
    const club = await createClub(server);
    const sockets = await Promise.all(
      [server, secondServer].map(host => openTestSocket(host, club.admin)),
    );
    sockets.forEach(socket =>
      socket.send({
        type: 'send',
        channelId: club.chatChannelId,
        text: 'Once',
        clientId: 'same',
      }),
    );
    const [first, second] = await Promise.all(
      sockets.map(socket => socket.receive('message')),
    );
    assert.equal(first.id, second.id);
    assert.equal((await listMessages(club.admin, club)).items.length, 1);
  });

  test('markup and emoji come back as typed', async () => {
    const club = await createClub(server);
    const texts = [
      '<b>A♠ K♥</b> & <script>alert("x")</script>',
      "👨‍👩‍👧 🇷🇺 \\n '; --\n**{name}**",
      '🃏'.repeat(1000),
      '"'.repeat(1000),
    ];
    const messages = await postMessages(server, club, club.admin, texts);
    assert.deepEqual(
      messages.map(message => message.text),
      texts,
    );
  });

  test('obscene words are masked', async () => {
    const club = await createClub(server);
    const [message] = await postMessages(server, club, club.admin, [
      'Ну пиздец, опять ривер',
    ]);
    assert.equal(message.text, 'Ну п*****, опять ривер');
  });

  test('blank, overlong and control-character texts are rejected', async () => {
    const club = await createClub(server);
    const chat = await joinChat(server, club, club.admin);
    for (const text of [' \n ', 'я'.repeat(1001), 'a\u0000b', '\ud800', 42]) {
      chat.sendText(text);
      assert.equal((await chat.receive('error')).details.field, 'text');
    }
  });

  test('the message rate limit spans servers and lifts after a minute', async () => {
    const club = await createClub(server);
    await postMessages(
      server,
      club,
      club.admin,
      createTexts(MESSAGE_RATE_LIMIT),
    );
    const chat = await joinChat(secondServer, club, club.admin);
    chat.sendText('Too fast');
    assert.equal((await chat.receive('error')).code, 'message_rate_limited');
    server.clock.advance(MINUTE_MS);
    chat.sendText('A minute later');
    assert.equal((await chat.receive('message')).text, 'A minute later');
  });
});

describe('history', () => {
  test('pages run newest first and do not shift when a message arrives', async () => {
    const club = await createClub(server);
    await postMessages(server, club, club.admin, createTexts(5));
    const firstPage = await listMessages(club.admin, club, {limit: 3});
    await postMessages(server, club, club.admin, ['Late']);
    const secondPage = await listMessages(club.admin, club, {
      limit: 3,
      cursor: firstPage.nextCursor,
    });
    assert.deepEqual(
      [...firstPage.items, ...secondPage.items].map(
        message => message.sequence,
      ),
      [5, 4, 3, 2, 1],
    );
    assert.equal(secondPage.nextCursor, null);
  });
});

describe('unread counts', () => {
  const listUnread = async user => (await user.call('listUnreadChats')).items;
  const markRead = (user, club, sequence) =>
    user.call('markChannelRead', {
      params: {id: club.chatChannelId},
      body: {sequence},
    });

  test("counts others' messages after the read mark", async () => {
    const club = await createClub(server);
    const member = await createChatMember(server, club);
    await postMessages(server, club, club.admin, createTexts(3));
    await postMessages(server, club, member, ['Mine']);
    await markRead(member, club, 1);
    assert.deepEqual(await listUnread(member), [
      {clubId: club.id, unreadCount: 2},
    ]);
  });

  test('the read mark neither moves back nor passes the last message', async () => {
    const club = await createClub(server);
    const member = await createChatMember(server, club);
    await postMessages(server, club, club.admin, createTexts(3));
    await markRead(member, club, 1000);
    await markRead(member, club, 1);
    await postMessages(server, club, club.admin, ['New']);
    assert.equal((await listUnread(member))[0].unreadCount, 1);
  });

  test("a blocked sender's messages do not count", async () => {
    const club = await createClub(server);
    const member = await createChatMember(server, club);
    await member.call('blockUser', {params: {id: club.admin.id}});
    await postMessages(server, club, club.admin, ['Blocked']);
    assert.deepEqual(await listUnread(member), []);
  });
});
