import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {listAlertKinds} from '../../../test/support/alerts';
import {startTestServer} from '../../../test/support/testServer';
import {createUser} from '../../../test/support/factories';
import {
  createFloorClient,
  createTestFloor,
} from '../../../test/support/testFloor';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

test('an elimination takes the worst free place', async () => {
  const {players, runAction, eliminatePlayers, getPlaces} =
    await createTestFloor(server, {playerCount: 4});
  await runAction('eliminatePlayer', {userId: players[0].id, place: 3});
  await eliminatePlayers(players.slice(1, 3));
  assert.deepEqual(await getPlaces(players), [3, 4, 2, null]);
});

test('a taken place is rejected with the name of its holder', async () => {
  const {players, runAction, eliminatePlayers} = await createTestFloor(server, {
    playerCount: 3,
  });
  await eliminatePlayers([players[0]]);
  await assert.rejects(
    runAction('eliminatePlayer', {userId: players[1].id, place: 3}),
    {reason: `Place 3 is taken by ${players[0].displayName}`},
  );
});

test('a place beyond the field is rejected', async () => {
  const {players, runAction} = await createTestFloor(server, {
    playerCount: 2,
    absentCount: 1,
  });
  await assert.rejects(
    runAction('eliminatePlayer', {userId: players[0].id, place: 3}),
    {code: 'place_out_of_range'},
  );
});

test('first out of 10 is 12th after two more arrive', async () => {
  const {players, absentPlayers, scanPass, eliminatePlayers, getPlaces} =
    await createTestFloor(server, {playerCount: 10, absentCount: 2});
  await eliminatePlayers(players.slice(0, 2));
  await Promise.all(absentPlayers.map(player => scanPass(player)));
  assert.deepEqual(await getPlaces(players.slice(0, 2)), [12, 11]);
});

test('places close up when a checked-in player cancels', async () => {
  const {players, params, eliminatePlayers, getPlaces} = await createTestFloor(
    server,
    {playerCount: 4},
  );
  await eliminatePlayers([players[0]]);
  await players[1].call('cancelRegistration', {params});
  assert.deepEqual(await getPlaces([players[0]]), [3]);
});

test('after a re-entry N counts people and the last elimination counts', async () => {
  const {players, runAction, eliminatePlayers, getPlaces} =
    await createTestFloor(server, {playerCount: 4, allowsReentry: true});
  await eliminatePlayers(players.slice(0, 2));
  await runAction('reenterPlayer', {userId: players[0].id});
  await eliminatePlayers([players[2], players[0]]);
  assert.deepEqual(await getPlaces(players), [2, 4, 3, null]);
});

test('re-entry needs a tournament that allows it', async () => {
  const {players, runAction, eliminatePlayers} = await createTestFloor(server, {
    playerCount: 2,
  });
  await eliminatePlayers([players[0]]);
  await assert.rejects(runAction('reenterPlayer', {userId: players[0].id}), {
    code: 'reentry_not_allowed',
  });
});

test('re-entry ends with late registration', async () => {
  const {players, runAction, eliminatePlayers, tournament} =
    await createTestFloor(server, {playerCount: 2, allowsReentry: true});
  await eliminatePlayers([players[0]]);
  server.clock.set(tournament.lateRegEndAt);
  await assert.rejects(runAction('reenterPlayer', {userId: players[0].id}), {
    code: 'reentry_closed',
  });
});

test('a retried elimination does not repeat after a re-entry', async () => {
  const {
    players: [player],
    runAction,
    getPlaces,
  } = await createTestFloor(server, {playerCount: 3, allowsReentry: true});
  const elimination = {userId: player.id, actionId: 'first'};
  await runAction('eliminatePlayer', elimination);
  await runAction('reenterPlayer', {userId: player.id});
  await runAction('eliminatePlayer', elimination);
  assert.deepEqual(await getPlaces([player]), [null]);
});

test('two admins who eliminate the same players at once give each one place', async () => {
  const floor = await createTestFloor(server, {playerCount: 5});
  const colleague = createFloorClient(
    await createUser(server, {clubId: floor.club.id}),
    floor.tournament,
  );
  const eliminatedPlayers = floor.players.slice(1);
  await Promise.all([
    floor.eliminatePlayers(eliminatedPlayers),
    colleague.eliminatePlayers(eliminatedPlayers.toReversed()),
  ]);
  assert.deepEqual(
    (await floor.getPlaces(eliminatedPlayers)).sort(),
    [2, 3, 4, 5],
  );
});

test('marking the final table sets the status and alerts each finalist once', async () => {
  const {players, runAction, getStatus} = await createTestFloor(server, {
    playerCount: 3,
  });
  await runAction('setFinalTable', {userIds: [players[0].id]});
  await runAction('setFinalTable', {userIds: [players[0].id, players[1].id]});
  assert.equal(await getStatus(), 'final_table');
  assert.deepEqual(await Promise.all(players.map(listAlertKinds)), [
    ['final_table'],
    ['final_table'],
    [],
  ]);
});

test('Finish is rejected while two players have no place', async () => {
  const {players, runAction, eliminatePlayers} = await createTestFloor(server, {
    playerCount: 3,
  });
  await eliminatePlayers([players[0]]);
  await assert.rejects(runAction('finishTournament'), {
    code: 'finish_without_places',
  });
});

test('Finish is rejected when the one missing place is not the first', async () => {
  const {players, runAction} = await createTestFloor(server, {playerCount: 2});
  await runAction('eliminatePlayer', {userId: players[0].id, place: 1});
  await assert.rejects(runAction('finishTournament'), {
    code: 'finish_without_places',
  });
});

for (const [description, standingCount] of [
  ['left standing', 1],
  ['given place 1', 0],
]) {
  test(`Finish awards the points when the winner is ${description}`, async () => {
    const {players, runAction, eliminatePlayers, params} =
      await createTestFloor(server, {playerCount: 8});
    await eliminatePlayers(players.slice(standingCount).reverse());
    await runAction('finishTournament');
    const {items} = await players[0].call('listResults', {params});
    assert.deepEqual(
      items.map(item => item.userId),
      players.map(player => player.id),
    );
    assert.deepEqual(
      items.map(item => item.points),
      [130, 88, 75, 63, 50, 38, 25, 13],
    );
  });
}

test('Finish sent twice at once counts the game once', async () => {
  const {players, runAction, eliminatePlayers} = await createTestFloor(server, {
    playerCount: 2,
  });
  await eliminatePlayers([players[1]]);
  await Promise.all([
    runAction('finishTournament'),
    runAction('finishTournament'),
  ]);
  const [statistics] =
    await server.sql`select played, wins from player_statistics where user_id = ${players[0].id}`;
  assert.deepEqual(statistics, {played: 1, wins: 1});
});

test('Finish turns the absent into no-shows and closes the door', async () => {
  const {absentPlayers, runAction, scanPass, getFloor, getPlayers} =
    await createTestFloor(server, {playerCount: 1, absentCount: 1});
  await runAction('finishTournament');
  assert.equal((await getPlayers(absentPlayers))[0].state, 'no_show');
  assert.equal((await getFloor()).tournament.registeredCount, 1);
  await assert.rejects(scanPass(absentPlayers[0]), {reason: 'Check-in closed'});
});

test('a check-in draws a seat and opens another table when the rest are full', async () => {
  const {absentPlayers, runAction, scanPass} = await createTestFloor(server, {
    playerCount: 6,
    absentCount: 1,
  });
  await runAction('setTables', {tableCount: 1, tableSize: 6});
  assert.equal((await scanPass(absentPlayers[0])).tableNumber, 2);
});

test('breaking a table alerts the moved players only', async () => {
  const {absentPlayers, runAction, scanPass} = await createTestFloor(server, {
    absentCount: 4,
  });
  await runAction('setTables', {tableCount: 2, tableSize: 6});
  const passes = await Promise.all(
    absentPlayers.map(player => scanPass(player)),
  );
  await runAction('breakTable', {tableNumber: 2});
  assert.deepEqual(
    await Promise.all(absentPlayers.map(listAlertKinds)),
    passes.map(pass => (pass.tableNumber === 2 ? ['seat_change'] : [])),
  );
});

test('the log says who acted and who undid it, and when', async () => {
  const {players, runAction, listLog, club, tournament} = await createTestFloor(
    server,
    {playerCount: 2},
  );
  const colleague = await createUser(server, {clubId: club.id});
  const createdAt = server.clock.now().toISOString();
  const {entry} = await runAction('eliminatePlayer', {userId: players[0].id});
  server.clock.advance(1000);
  await createFloorClient(colleague, tournament).undoEntry(entry);
  assert.deepEqual((await listLog())[0], {
    ...entry,
    actorName: club.admin.displayName,
    playerName: players[0].displayName,
    createdAt,
    undoneByName: colleague.displayName,
    undoneAt: server.clock.now().toISOString(),
    canUndo: false,
  });
});

test('undoing an earlier elimination keeps the later ones in order', async () => {
  const {players, runAction, eliminatePlayers, undoEntry, getPlaces} =
    await createTestFloor(server, {playerCount: 4});
  const {entry} = await runAction('eliminatePlayer', {userId: players[0].id});
  await eliminatePlayers(players.slice(1, 3));
  await undoEntry(entry);
  assert.deepEqual(await getPlaces(players), [null, 4, 3, null]);
});

test('a repeated undo changes nothing', async () => {
  const {players, runAction, eliminatePlayers, undoEntry, getPlaces} =
    await createTestFloor(server, {playerCount: 2});
  const {entry} = await runAction('eliminatePlayer', {userId: players[0].id});
  await undoEntry(entry);
  await eliminatePlayers([players[0]]);
  await undoEntry(entry);
  assert.deepEqual(await getPlaces(players), [2, null]);
});

test("one player's actions are undone newest first", async () => {
  const {players, eliminatePlayers, undoEntry, listLog} = await createTestFloor(
    server,
    {playerCount: 1},
  );
  await eliminatePlayers(players);
  await assert.rejects(undoEntry((await listLog()).at(-1)), {
    code: 'undo_superseded',
  });
});

test('undoing the only check-in returns the tournament to scheduled', async () => {
  const {undoEntry, listLog, getStatus} = await createTestFloor(server, {
    playerCount: 1,
  });
  await undoEntry((await listLog())[0]);
  assert.equal(await getStatus(), 'scheduled');
});

test('a manual start can be undone', async () => {
  const {runAction, undoEntry, getStatus} = await createTestFloor(server);
  const {entry} = await runAction('startTournament');
  assert.equal(await getStatus(), 'running');
  await undoEntry(entry);
  assert.equal(await getStatus(), 'scheduled');
});

test('a finished tournament takes no floor action and no undo', async () => {
  const {players, runAction, undoEntry} = await createTestFloor(server, {
    playerCount: 2,
  });
  const {entry} = await runAction('eliminatePlayer', {userId: players[0].id});
  await runAction('finishTournament');
  await assert.rejects(undoEntry(entry), {code: 'floor_closed'});
  await assert.rejects(runAction('reinstatePlayer', {userId: players[0].id}), {
    code: 'floor_closed',
  });
});
