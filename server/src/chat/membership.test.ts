import {CLOSE_CODES} from '@finalka/domain/socket/frames';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  createChatMember,
  joinChat,
  postMessages,
} from '../../../test/support/chat';
import {
  checkInPlayer,
  createClub,
  createLiveTournament,
  createUser,
  getModerator,
  registerPlayer,
} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/testServer';

const server = await startTestServer();
after(() => server.close());

const READ_ONLY = {expectedFrame: 'refused', allowsReadOnly: true};

test('favouriting the club admits an open read-only socket', async () => {
  const [club, player] = await Promise.all([
    createClub(server),
    createUser(server),
  ]);
  const chat = await joinChat(server, club, player, READ_ONLY);
  await player.call('addFavourite', {params: {id: club.id}});
  assert.equal((await chat.receive('joined')).channelId, club.chatChannelId);
});

test('removing the favourite takes the membership from an open socket', async () => {
  const club = await createClub(server);
  const member = await createChatMember(server, club);
  const chat = await joinChat(server, club, member);
  await member.call('removeFavourite', {params: {id: club.id}});
  assert.equal(
    (await chat.receive('refused')).code,
    'chat_membership_required',
  );
});

test('a check-in makes a member, and a registration alone does not', async () => {
  const [club, player] = await Promise.all([
    createClub(server),
    createUser(server),
  ]);
  const tournament = await createLiveTournament(server, club, []);
  await registerPlayer(player, tournament);
  const chat = await joinChat(server, club, player, READ_ONLY);
  await checkInPlayer(club, player, tournament);
  assert.equal((await chat.receive('joined')).channelId, club.chatChannelId);
});

test("a suspended club's chat takes no messages", async () => {
  const [club, moderator] = await Promise.all([
    createClub(server),
    getModerator(server),
  ]);
  const chat = await joinChat(server, club, club.admin);
  await moderator.call('suspendClub', {
    params: {id: club.id},
    body: {reason: 'Cash games'},
  });
  chat.sendText('Anyone here?');
  assert.equal((await chat.receive('error')).code, 'channel_not_found');
});

test('signing out closes the socket', async () => {
  const club = await createClub(server);
  const chat = await joinChat(server, club, club.admin);
  await club.admin.call('signOut', {body: {sessionId: club.admin.sessionId}});
  assert.equal(await chat.closeCode, CLOSE_CODES.sessionRevoked);
});

test('deleting an account erases its name and texts, and tells open chats', async () => {
  const [club, moderator] = await Promise.all([
    createClub(server),
    getModerator(server),
  ]);
  const member = await createChatMember(server, club, {
    displayName: 'Private Name',
  });
  const [message] = await postMessages(server, club, member, ['Private text']);
  const content = {kind: 'message', contentId: message.id};
  await club.admin.call('reportContent', {body: content});
  await moderator.call('setContentHidden', {body: {...content, hidden: true}});
  const chat = await joinChat(server, club, club.admin);

  await member.call('deleteMe');

  await chat.receive('history_changed');
  const responses = await Promise.all([
    moderator.call('listMessages', {params: {id: club.chatChannelId}}),
    moderator.call('listReportCases', {query: {status: 'resolved'}}),
    moderator.call('listModerationLog'),
  ]);
  assert.equal(responses[0].items[0].state, 'deleted');
  assert.doesNotMatch(JSON.stringify(responses), /Private/);
});
