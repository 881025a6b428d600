import {MINUTE_MS} from '@finalka/domain/common/duration';
import {BUILT_IN_PRESETS} from '@finalka/domain/live/presets';
import {readClock} from '@finalka/domain/live/readClock';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  createClub,
  createFinishedTournament,
  createTournament,
  createUser,
  createUsers,
} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/testServer';
import {openTestSocket} from '../../../test/support/testSocket';

const server = await startTestServer();
after(() => server.close());
const club = await createClub(server);
const secondAdmin = await createUser(server, {clubId: club.id});
const structure = BUILT_IN_PRESETS.turbo;
const FIRST_STEP = {type: 'step', fromLevelIndex: 0, toLevelIndex: 1};

function sendCommand(
  params,
  command,
  {admin = club.admin, actionId = undefined} = {},
) {
  return admin.call('controlClock', {params, body: {command, actionId}});
}

async function startClock() {
  const params = {id: (await createTournament(server, club)).id};
  await club.admin.call('setClockStructure', {params, body: {structure}});
  await sendCommand(params, {type: 'start'});
  return params;
}

async function readPosition(params) {
  const {clock} = await club.admin.call('getLiveState', {params});
  const {state, levelIndex, remainingMs} = readClock(clock, server.clock.now());
  return {state, levelIndex, minutes: remainingMs / MINUTE_MS};
}

async function listLogEntries(params) {
  return (await club.admin.call('listFloorLog', {params})).items;
}

function undoEntry(params, entry) {
  return club.admin.call('undoFloorAction', {
    params: {...params, entryId: entry.id},
  });
}

test('a paused clock keeps its time', async () => {
  const params = await startClock();
  server.clock.advance(13 * MINUTE_MS);
  await sendCommand(params, {type: 'pause'});
  server.clock.advance(30 * MINUTE_MS);

  assert.deepEqual(await readPosition(params), {
    state: 'paused',
    levelIndex: 1,
    minutes: 7,
  });
});

test('two admins who step at once move one level and log one entry', async () => {
  const params = await startClock();
  await Promise.all([
    sendCommand(params, FIRST_STEP),
    sendCommand(params, FIRST_STEP, {admin: secondAdmin}),
  ]);

  assert.equal((await readPosition(params)).levelIndex, 1);
  assert.deepEqual(
    (await listLogEntries(params)).map(entry => entry.kind),
    ['clock_step', 'clock_start', 'clock_structure'],
  );
});

test('a step from an outdated level is rejected', async () => {
  const params = await startClock();
  server.clock.advance(25 * MINUTE_MS);

  await assert.rejects(sendCommand(params, FIRST_STEP), {
    code: 'clock_level_changed',
  });
});

test('a retried adjustment applies once', async () => {
  const params = await startClock();
  await sendCommand(params, {type: 'adjust', seconds: 60}, {actionId: 'retry'});
  await sendCommand(params, {type: 'adjust', seconds: 60}, {actionId: 'retry'});

  assert.equal((await readPosition(params)).minutes, 11);
});

test('after an undo the clock reads as if the step had never happened', async () => {
  const params = await startClock();
  server.clock.advance(3 * MINUTE_MS);
  await sendCommand(params, FIRST_STEP);
  server.clock.advance(MINUTE_MS);
  const [stepEntry] = await listLogEntries(params);
  await undoEntry(params, stepEntry);

  assert.deepEqual(await readPosition(params), {
    state: 'running',
    levelIndex: 0,
    minutes: 6,
  });
});

test('undoing every clock action leaves the tournament without a clock', async () => {
  const params = await startClock();
  for (const entry of await listLogEntries(params)) {
    await undoEntry(params, entry);
  }

  await assert.rejects(sendCommand(params, {type: 'start'}), {
    code: 'clock_not_set_up',
  });
});

test('a removed clock can be restored', async () => {
  const params = await startClock();
  await club.admin.call('removeClock', {params});
  assert.equal((await club.admin.call('getLiveState', {params})).clock, null);
  const [removalEntry] = await listLogEntries(params);
  await undoEntry(params, removalEntry);

  assert.equal((await readPosition(params)).state, 'running');
});

test('a newly started server has the same clock', async context => {
  const params = await startClock();
  const link = await club.admin.call('createBoardLink', {params});
  server.clock.advance(24 * MINUTE_MS);
  const newServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    clock: server.clock,
  });
  context.after(() => newServer.close());

  const {clock} = await newServer.anonymous.call('getBoard', {params: link});
  const {levelIndex, remainingMs} = readClock(clock, server.clock.now());
  assert.deepEqual([levelIndex, remainingMs], [2, 6 * MINUTE_MS]);
});

test('a clock action reaches watchers as an urgent change', async () => {
  const params = await startClock();
  const socket = await openTestSocket(server, await createUser(server));
  socket.send({type: 'watch', tournamentId: params.id});
  await socket.receive('watching');
  await sendCommand(params, {type: 'pause'});

  assert.equal((await socket.receive('tournament_changed')).isUrgent, true);
});

test('a finished tournament takes no clock', async () => {
  const {id} = await createFinishedTournament(
    server,
    club,
    await createUsers(server, 2),
  );

  await assert.rejects(
    club.admin.call('setClockStructure', {params: {id}, body: {structure}}),
    {code: 'floor_closed'},
  );
});

test('a structure that ends with a break is rejected with the cause', async () => {
  const levels = [...structure.levels, {kind: 'break', minutes: 10}];

  await assert.rejects(
    club.admin.call('saveClockPreset', {
      params: {code: 'deep'},
      body: {structure: {...structure, levels}},
    }),
    {status: 400, reason: /must end with a level that has blinds/},
  );
});

test('an edited preset belongs to its club until it is reset', async () => {
  const otherClub = await createClub(server);
  const params = {code: 'turbo'};
  const getTurboStack = async admin =>
    (await admin.call('listClockPresets')).items[0].structure.startingStack;
  await club.admin.call('saveClockPreset', {
    params,
    body: {structure: {...structure, startingStack: 777}},
  });

  assert.equal(await getTurboStack(secondAdmin), 777);
  assert.equal(await getTurboStack(otherClub.admin), 15_000);
  await club.admin.call('resetClockPreset', {params});
  assert.equal(await getTurboStack(secondAdmin), 15_000);
});
