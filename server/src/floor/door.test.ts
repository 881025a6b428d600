import {HOUR_MS, MINUTE_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {listAlertKinds} from '../../../test/support/alerts';
import {startTestServer} from '../../../test/support/testServer';
import {
  createClub,
  createUser,
  registerPlayer,
} from '../../../test/support/factories';
import {createTestFloor} from '../../../test/support/testFloor';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const getWalkInCode = async user => (await user.call('createWalkInCode')).code;

test('a scan checks the player in and sets the tournament running', async () => {
  const {
    absentPlayers: [player],
    scanPass,
    getStatus,
  } = await createTestFloor(server, {absentCount: 1});
  const {displayName, state} = await scanPass(player);
  assert.deepEqual(
    [displayName, state, await getStatus()],
    [player.displayName, 'checked_in', 'running'],
  );
});

test('the window opens exactly two hours before the start', async () => {
  const {
    absentPlayers: [player],
    scanPass,
  } = await createTestFloor(server, {
    absentCount: 1,
    startsInMs: 2 * HOUR_MS + 1,
  });
  await assert.rejects(scanPass(player), {reason: 'Too early'});
  server.clock.advance(1);
  assert.equal((await scanPass(player)).state, 'checked_in');
});

test('the window closes exactly at the end of late registration', async () => {
  const {absentPlayers, scanPass, tournament} = await createTestFloor(server, {
    absentCount: 2,
  });
  server.clock.set(new Date(Date.parse(tournament.lateRegEndAt) - 1));
  await scanPass(absentPlayers[0]);
  server.clock.advance(1);
  await assert.rejects(scanPass(absentPlayers[1]), {reason: 'Check-in closed'});
});

test('any text that is not a token is an unknown pass', async () => {
  const {scanPass} = await createTestFloor(server);
  for (const token of [
    '',
    'a'.repeat(32),
    '\0'.repeat(32),
    'https://finalka.test/меню',
  ]) {
    await assert.rejects(scanPass({token}), {reason: 'Unknown pass'});
  }
});

test('"Wrong club" comes before a cancellation and names nobody', async () => {
  const {
    players: [player],
    runAction,
  } = await createTestFloor(server, {playerCount: 1});
  await runAction('cancelTournament');
  const {admin} = await createClub(server);
  const {body} = await admin.request('checkIn', {body: {token: player.token}});
  assert.deepEqual(body, {code: 'pass_wrong_club', reason: 'Wrong club'});
});

test('errors come in order: tournament, registration, repeat, then time', async () => {
  const {players, absentPlayers, scanPass, runAction, params, tournament} =
    await createTestFloor(server, {playerCount: 1, absentCount: 1});
  await absentPlayers[0].call('cancelRegistration', {params});
  server.clock.set(tournament.lateRegEndAt);
  await assert.rejects(scanPass(players[0]), {reason: 'Already checked in'});
  await assert.rejects(scanPass(absentPlayers[0]), {
    reason: 'Registration cancelled',
  });
  await runAction('cancelTournament');
  await assert.rejects(scanPass(absentPlayers[0]), {
    reason: 'Tournament cancelled',
  });
});

test('a repeated scanId gets the first response', async () => {
  const {
    absentPlayers: [player],
    scanPass,
  } = await createTestFloor(server, {absentCount: 1});
  assert.deepEqual(
    await scanPass(player, 'scan-1'),
    await scanPass(player, 'scan-1'),
  );
});

test('a scanId reused for another pass checks that pass in', async () => {
  const {absentPlayers, scanPass, getPlayers} = await createTestFloor(server, {
    absentCount: 2,
  });
  await scanPass(absentPlayers[0], 'scan-1');
  await scanPass(absentPlayers[1], 'scan-1');
  assert.deepEqual(
    (await getPlayers(absentPlayers)).map(player => player.state),
    ['checked_in', 'checked_in'],
  );
});

test('a second scan gives the name and the time of the first', async () => {
  const {
    absentPlayers: [player],
    scanPass,
  } = await createTestFloor(server, {absentCount: 1});
  const {checkedInAt} = await scanPass(player, 'scan-1');
  server.clock.advance(MINUTE_MS);
  const {reason, details} = await scanPass(player, 'scan-2').catch(
    error => error,
  );
  assert.deepEqual(
    [reason, details.displayName, details.checkedInAt],
    ['Already checked in', player.displayName, checkedInAt],
  );
});

test('concurrent scans of one pass give one check-in', async () => {
  const {
    absentPlayers: [player],
    scanPass,
  } = await createTestFloor(server, {absentCount: 1});
  const results = await Promise.allSettled(
    ['a', 'b', 'c', 'd'].map(scanId => scanPass(player, scanId)),
  );
  assert.equal(
    results.filter(result => result.status === 'fulfilled').length,
    1,
  );
});

test('undoing a check-in keeps the registration and revokes the badge', async () => {
  const {
    players: [player],
    runAction,
  } = await createTestFloor(server, {playerCount: 1});
  const result = await runAction('checkOutPlayer', {userId: player.id});
  const {items} = await player.call('listMyAchievements');
  assert.deepEqual(
    [result.player.state, items.filter(item => item.earnedAt)],
    ['registered', []],
  );
});

test('a walk-in code, typed with a space, checks its owner in and tells them', async () => {
  const {runAction} = await createTestFloor(server);
  const user = await createUser(server);
  const code = await getWalkInCode(user);
  const {player} = await runAction('admitWalkIn', {
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });
  assert.deepEqual(
    [player.userId, player.state, await listAlertKinds(user)],
    [user.id, 'checked_in', ['walk_in']],
  );
});

test('a walk-in code works once, apart from a retry of the same request', async () => {
  const {runAction} = await createTestFloor(server);
  const code = await getWalkInCode(await createUser(server));
  const result = await runAction('admitWalkIn', {code, actionId: 'first'});
  assert.deepEqual(
    await runAction('admitWalkIn', {code, actionId: 'first'}),
    result,
  );
  await assert.rejects(runAction('admitWalkIn', {code}), {
    code: 'walk_in_code_unknown',
  });
});

test('a walk-in code expires after five minutes', async () => {
  const {runAction} = await createTestFloor(server);
  const code = await getWalkInCode(await createUser(server));
  server.clock.advance(5 * MINUTE_MS);
  await assert.rejects(runAction('admitWalkIn', {code}), {
    code: 'walk_in_code_unknown',
  });
});

test('a club gets 20 wrong walk-in codes in ten minutes', async () => {
  const {runAction} = await createTestFloor(server);
  server.clock.advance(10 * MINUTE_MS);
  const guessCode = () =>
    runAction('admitWalkIn', {code: '000000'}).catch(error => error.status);
  const statuses = await Promise.all(Array.from({length: 22}, guessCode));
  assert.equal(statuses.filter(status => status === 429).length, 2);
  server.clock.advance(10 * MINUTE_MS);
  assert.equal(await guessCode(), 404);
});

test('a full tournament rejects a walk-in and keeps the code valid', async () => {
  const {runAction, absentPlayers} = await createTestFloor(server, {
    absentCount: 2,
    capacity: 2,
  });
  const code = await getWalkInCode(await createUser(server));
  await assert.rejects(runAction('admitWalkIn', {code}), {
    reason: 'Tournament full',
  });
  await runAction('releaseAbsentPlayer', {userId: absentPlayers[0].id});
  assert.equal(
    (await runAction('admitWalkIn', {code})).player.state,
    'checked_in',
  );
});

test('a player who is new to the club cannot be entered without their code', async () => {
  const {runAction} = await createTestFloor(server);
  const {id: userId} = await createUser(server);
  await assert.rejects(runAction('admitWalkIn', {userId}), {
    code: 'walk_in_code_required',
  });
});

test('closing late registration closes the door, and extending it reopens it', async () => {
  const {
    absentPlayers: [player],
    scanPass,
    runAction,
    tournament,
  } = await createTestFloor(server, {absentCount: 1});
  server.clock.set(tournament.startAt);
  await runAction('setLateRegistration', {lateRegEndAt: null});
  await assert.rejects(scanPass(player), {reason: 'Check-in closed'});
  await runAction('setLateRegistration', {
    lateRegEndAt: tournament.lateRegEndAt,
  });
  assert.equal((await scanPass(player)).state, 'checked_in');
});

test('the final table ends online registration only', async () => {
  const {players, absentPlayers, scanPass, runAction, tournament} =
    await createTestFloor(server, {playerCount: 1, absentCount: 1});
  await runAction('setFinalTable', {userIds: [players[0].id]});
  await assert.rejects(registerPlayer(await createUser(server), tournament), {
    code: 'registration_closed',
  });
  assert.equal((await scanPass(absentPlayers[0])).state, 'checked_in');
});
