import {HOUR_MS} from '@finalka/domain/common/duration';
import {shiftInstant} from '@finalka/domain/tournaments/times';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {moveTournament} from '../../../test/support/alerts';
import {
  createClub,
  createLiveTournament,
  createUser,
  registerPlayer,
} from '../../../test/support/factories';
import {createTestFloor} from '../../../test/support/testFloor';
import {startTestServer} from '../../../test/support/testServer';

const server = await startTestServer();
after(() => server.close());

// Of six players, those at indexes 0, 1 and 2 go out in that order.
for (const [reentryIndexes, undoIndexes, expectedPlaces] of [
  [[1, 0], [1], [null, 6, 5]],
  [
    [0, 1],
    [0, 1],
    [6, 5, 4],
  ],
  [[2, 1], [2], [6, null, 5]],
]) {
  test(`re-entries of [${reentryIndexes}], undone for [${undoIndexes}], keep the order of exits`, async () => {
    const floor = await createTestFloor(server, {
      playerCount: 6,
      allowsReentry: true,
    });
    const players = floor.players.slice(0, 3);
    await floor.eliminatePlayers(players);
    const entryByIndex = new Map();
    for (const index of reentryIndexes) {
      const {entry} = await floor.runAction('reenterPlayer', {
        userId: players[index].id,
      });
      entryByIndex.set(index, entry);
    }
    for (const index of undoIndexes) {
      await floor.undoEntry(entryByIndex.get(index));
    }
    assert.deepEqual(await floor.getPlaces(players), expectedPlaces);
  });
}

test('a walk-in cannot be undone once the player has cancelled and registered again', async () => {
  const {tournament, params, runAction, undoEntry} =
    await createTestFloor(server);
  const player = await createUser(server);
  const {code} = await player.call('createWalkInCode');
  const {entry} = await runAction('admitWalkIn', {code});
  await player.call('cancelRegistration', {params});
  await registerPlayer(player, tournament);
  await assert.rejects(undoEntry(entry), {code: 'undo_unavailable'});
});

test('a change of late registration cannot be undone once the start has moved', async () => {
  const {club, tournament, runAction, undoEntry} =
    await createTestFloor(server);
  const {entry} = await runAction('setLateRegistration', {
    lateRegEndAt: shiftInstant(tournament.lateRegEndAt, HOUR_MS),
  });
  await moveTournament(club, tournament, HOUR_MS);
  await assert.rejects(undoEntry(entry), {code: 'undo_unavailable'});
});

test('undoing a walk-in before the start leaves nobody waiting for a free seat', async () => {
  const {club, tournament, params, runAction, undoEntry} =
    await createTestFloor(server, {playerCount: 2, capacity: 2});
  const player = await createUser(server);
  await player.call('joinWaitlist', {params});
  server.clock.set(tournament.startAt);
  await runAction('updateTournament', {capacity: 3});
  const {entry} = await runAction('admitWalkIn', {userId: player.id});
  await moveTournament(club, tournament, HOUR_MS);
  await undoEntry(entry);
  assert.equal(
    (await player.call('getRegistration', {params})).state,
    'registered',
  );
});

test('check-ins that are undone at once in several tournaments withdraw the badge', async () => {
  const club = await createClub(server);
  const player = await createUser(server);
  const tournaments = await Promise.all(
    [1, 2, 3].map(() => createLiveTournament(server, club, [player])),
  );
  await Promise.all(
    tournaments.map(({id}) =>
      club.admin.call('checkOutPlayer', {
        params: {id},
        body: {userId: player.id},
      }),
    ),
  );
  const {achievementCodes} = await player.call('getPlayer', {
    params: {id: player.id},
  });
  assert.deepEqual(achievementCodes, []);
});

for (const [routeName, typedPlace] of [
  ['eliminatePlayer', 5],
  ['checkOutPlayer', 1],
]) {
  test(`undoing ${routeName} keeps a place ${typedPlace} that was typed before it`, async () => {
    const {players, runAction, undoEntry, getPlaces} = await createTestFloor(
      server,
      {playerCount: 6},
    );
    await runAction('eliminatePlayer', {
      userId: players[0].id,
      place: typedPlace,
    });
    const {entry} = await runAction(routeName, {userId: players[1].id});
    await undoEntry(entry);
    assert.deepEqual(await getPlaces(players.slice(0, 2)), [typedPlace, null]);
  });
}
