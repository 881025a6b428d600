import {calculateAverageStack} from '@finalka/domain/live/averageStack';
import {BUILT_IN_PRESETS} from '@finalka/domain/live/presets';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  createClub,
  createFinishedTournament,
  createLiveTournament,
  createUsers,
} from '../../../test/support/factories';
import {createFloorClient} from '../../../test/support/testFloor';
import {startTestServer} from '../../../test/support/testServer';
import {openTestSocket} from '../../../test/support/testSocket';

const server = await startTestServer();
after(() => server.close());
const club = await createClub(server);
const {admin} = club;
const players = await createUsers(server, 8);

async function startTournament() {
  const {id} = await createLiveTournament(server, club, players, {
    allowsReentry: true,
  });
  const params = {id};
  await admin.call('setTables', {params, body: {tableCount: 2, tableSize: 6}});
  return {params, ...(await admin.call('createBoardLink', {params}))};
}

function getBoard(token) {
  return server.anonymous.call('getBoard', {params: {token}});
}

function eliminatePlayer(params, player, place = undefined) {
  return admin.call('eliminatePlayer', {
    params,
    body: {userId: player.id, place},
  });
}

async function getOwnEntry(params, player) {
  return (await player.call('getLiveState', {params})).ownEntry;
}

async function openBoardSocket(token) {
  const socket = await openTestSocket(server);
  socket.send({type: 'watch_board', token});
  await socket.receive('board_changed');
  return socket;
}

async function undoLatestAction(params) {
  const {listLog, undoEntry} = createFloorClient(admin, params);
  const [entry] = await listLog();
  await undoEntry(entry);
}

test('the board shows seats by name, without ids, contacts or pass tokens', async () => {
  const {token} = await startTournament();
  const board = await getBoard(token);

  assert.equal(board.seats.length, 8);
  assert.deepEqual(Object.keys(board.seats[0]), [
    'tableNumber',
    'seatNumber',
    'displayName',
  ]);
  assert.doesNotMatch(JSON.stringify(board), /@|[\w-]{32}/);
});

test('the token ignores letter case', async () => {
  const {token} = await startTournament();

  assert.equal((await getBoard(token.toUpperCase())).playerCount, 8);
});

test('creating the link again returns the same token', async () => {
  const {params, token} = await startTournament();

  assert.deepEqual(await admin.call('createBoardLink', {params}), {token});
});

test('a floor action reaches a signed-out board over the socket', async () => {
  const {params, token} = await startTournament();
  const socket = await openBoardSocket(token);
  await eliminatePlayer(params, players[7]);
  await socket.receive('board_changed');

  assert.equal((await getBoard(token)).remainingPlayerCount, 7);
});

test('a revoked token reads nothing and gets no later frames, even after a new link is made', async () => {
  const {params, token} = await startTournament();
  const revokedSocket = await openBoardSocket(token);
  await admin.call('revokeBoardLink', {params});
  await revokedSocket.receive('board_changed');
  const newLink = await admin.call('createBoardLink', {params});
  const newSocket = await openBoardSocket(newLink.token);
  // A connection's tasks run in order, so the pong follows the access check.
  revokedSocket.send({type: 'ping'});
  await revokedSocket.receive('pong');
  // The registrations' batched frame can arrive just before the revocation's.
  revokedSocket.unreadFrames.length = 0;

  await eliminatePlayer(params, players[7]);
  await newSocket.receive('board_changed');

  await assert.rejects(getBoard(token), {code: 'board_link_unknown'});
  assert.deepEqual(revokedSocket.unreadFrames, []);
});

test('undoing a revocation restores the same link', async () => {
  const {params, token} = await startTournament();
  await admin.call('revokeBoardLink', {params});
  await undoLatestAction(params);

  assert.equal((await getBoard(token)).playerCount, 8);
});

test('undoing the creation of a link turns its board off', async () => {
  const {params, token} = await startTournament();
  await undoLatestAction(params);

  await assert.rejects(getBoard(token), {code: 'board_link_unknown'});
});

test('a finished tournament has a podium of three', async () => {
  const {id} = await createFinishedTournament(server, club, players);
  const {token} = await admin.call('createBoardLink', {params: {id}});

  assert.deepEqual((await getBoard(token)).podium, [
    {place: 1, displayName: players[0].displayName, points: 130},
    {place: 2, displayName: players[1].displayName, points: 88},
    {place: 3, displayName: players[2].displayName, points: 75},
  ]);
});

test('the average stack counts the chips of re-entries', async () => {
  const {params, token} = await startTournament();
  await admin.call('setClockStructure', {
    params,
    body: {structure: BUILT_IN_PRESETS.turbo},
  });
  await eliminatePlayer(params, players[7]);
  await admin.call('reenterPlayer', {params, body: {userId: players[7].id}});
  await eliminatePlayer(params, players[6]);

  assert.equal(calculateAverageStack(await getBoard(token)), 19_286);
});

test('a player in play has secured the points of the next place, and one who is out those of their own', async () => {
  const {params} = await startTournament();
  await eliminatePlayer(params, players[7]);

  assert.equal((await getOwnEntry(params, players[0])).securedPoints, 25);
  assert.deepEqual(await getOwnEntry(params, players[7]), {
    tableNumber: null,
    seatNumber: null,
    place: 8,
    securedPoints: 13,
  });
});

test('a typed place secures nothing for the others while a worse place is free', async () => {
  const {params} = await startTournament();
  await eliminatePlayer(params, players[7], 3);

  assert.equal((await getOwnEntry(params, players[0])).securedPoints, 13);
});

test('secured points include the final table bonus', async () => {
  const {params} = await startTournament();
  await admin.call('setFinalTable', {params, body: {userIds: [players[0].id]}});

  assert.equal((await getOwnEntry(params, players[0])).securedPoints, 23);
});

test('a spectator has no own entry', async () => {
  const {params} = await startTournament();

  assert.equal(await getOwnEntry(params, admin), null);
});
