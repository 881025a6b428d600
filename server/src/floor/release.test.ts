import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {listAlertKinds} from '../../../test/support/alerts';
import {createUsers} from '../../../test/support/factories';
import {createTestFloor} from '../../../test/support/testFloor';
import {startTestServer} from '../../../test/support/testServer';

const server = await startTestServer();
after(() => server.close());

async function createFloorWithWaitlist() {
  const floor = await createTestFloor(server, {absentCount: 2, capacity: 2});
  const waitingUsers = await createUsers(server, 2);
  for (const user of waitingUsers) {
    await user.call('joinWaitlist', {params: floor.params});
  }
  const releaseSeat = () =>
    floor.runAction('releaseAbsentPlayer', {userId: floor.absentPlayers[0].id});
  return {...floor, waitingUsers, releaseSeat};
}

test('before the start a released seat goes to the next in line', async () => {
  const {releaseSeat, getPlayers, waitingUsers} =
    await createFloorWithWaitlist();
  await releaseSeat();
  assert.deepEqual(
    (await getPlayers(waitingUsers)).map(player => player?.state),
    ['registered', undefined],
  );
});

test('after the start staff seat anyone who waits, and an undo restores their position', async () => {
  const {releaseSeat, runAction, undoEntry, waitingUsers, tournament, params} =
    await createFloorWithWaitlist();
  server.clock.set(tournament.startAt);
  await releaseSeat();
  await undoEntry(
    (await runAction('admitWalkIn', {userId: waitingUsers[0].id})).entry,
  );
  const {waitlistPosition, registeredCount} = await waitingUsers[0].call(
    'getTournament',
    {params},
  );
  assert.deepEqual(
    {waitlistPosition, registeredCount},
    {waitlistPosition: 1, registeredCount: 1},
  );
});

test('a player is told when their seat is released, and when that is undone', async () => {
  const {
    absentPlayers: [player],
    runAction,
    undoEntry,
  } = await createTestFloor(server, {absentCount: 1});
  await undoEntry(
    (await runAction('releaseAbsentPlayer', {userId: player.id})).entry,
  );
  assert.deepEqual(await listAlertKinds(player), ['promoted', 'released']);
});

test("a checked-in player's seat cannot be released", async () => {
  const {players, runAction} = await createTestFloor(server, {playerCount: 1});
  await assert.rejects(
    runAction('releaseAbsentPlayer', {userId: players[0].id}),
    {code: 'already_checked_in'},
  );
});

test('undoing a release returns the promoted player to the head of the waiting list', async () => {
  const {releaseSeat, undoEntry, getFloor, waitingUsers, params} =
    await createFloorWithWaitlist();
  const initialFloor = await getFloor();
  await undoEntry((await releaseSeat()).entry);

  assert.deepEqual(await getFloor(), initialFloor);
  const {waitlistPosition} = await waitingUsers[0].call('getTournament', {
    params,
  });
  assert.equal(waitlistPosition, 1);
  assert.deepEqual(await listAlertKinds(waitingUsers[0]), [
    'waitlisted',
    'promoted',
  ]);
});

test('undoing a release keeps the promoted player when another seat is free', async () => {
  const {releaseSeat, undoEntry, getFloor, club, params} =
    await createFloorWithWaitlist();
  const {entry} = await releaseSeat();
  await club.admin.call('updateTournament', {params, body: {capacity: 4}});
  await undoEntry(entry);

  assert.equal((await getFloor()).players.length, 4);
});

test('a release cannot be undone once the promoted player has checked in', async () => {
  const {releaseSeat, undoEntry, runAction, waitingUsers} =
    await createFloorWithWaitlist();
  const {entry} = await releaseSeat();
  await runAction('checkInByName', {userId: waitingUsers[0].id});

  await assert.rejects(undoEntry(entry), {code: 'undo_seat_taken'});
});
