import {DAY_MS, HOUR_MS, MINUTE_MS} from '@finalka/domain/common/duration';
import {shiftInstant} from '@finalka/domain/tournaments/times';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {joinChat} from '../../../test/support/chat';
import {
  createClub,
  createUser,
  getModerator,
  registerPlayer,
} from '../../../test/support/factories';
import {createTestFloor} from '../../../test/support/testFloor';
import {startTestServer} from '../../../test/support/testServer';

const server = await startTestServer();
const moderator = await getModerator(server);
after(() => server.close());

function suspendClub({id}) {
  return moderator.call('suspendClub', {
    params: {id},
    body: {reason: 'Under review'},
  });
}

/** A tournament of two players, whose club is suspended a minute after its start. */
async function createSuspendedFloor() {
  const floor = await createTestFloor(server, {playerCount: 2, absentCount: 1});
  server.clock.advance(HOUR_MS + MINUTE_MS);
  await suspendClub(floor.club);
  return floor;
}

async function finishTournament(floor) {
  await floor.eliminatePlayers([floor.players[1]]);
  await floor.runAction('finishTournament');
}

test('a tournament that has started can be played out', async () => {
  const floor = await createSuspendedFloor();
  await finishTournament(floor);
  assert.equal(await floor.getStatus(), 'finished');
});

test('a tournament that has started takes no more entries', async () => {
  const {tournament, absentPlayers, runAction} = await createSuspendedFloor();
  await assert.rejects(registerPlayer(await createUser(server), tournament), {
    code: 'registration_closed',
  });
  await assert.rejects(
    runAction('checkInByName', {userId: absentPlayers[0].id}),
    {code: 'check_in_closed'},
  );
});

test('its admins cannot reopen entry', async () => {
  const {tournament, runAction} = await createSuspendedFloor();
  const lateRegEndAt = shiftInstant(tournament.startAt, DAY_MS);
  for (const routeName of ['updateTournament', 'setLateRegistration']) {
    await assert.rejects(runAction(routeName, {lateRegEndAt}), {
      code: 'club_suspended',
    });
  }
});

test('its admins cannot correct a result', async () => {
  const floor = await createSuspendedFloor();
  await finishTournament(floor);
  const places = floor.players.map(({id}, index) => ({
    userId: id,
    place: 2 - index,
  }));
  await assert.rejects(
    floor.runAction('correctResults', {places, reason: 'Swapped'}),
    {code: 'club_suspended'},
  );
});

test('an open chat is told of the suspension', async () => {
  const club = await createClub(server);
  const chat = await joinChat(server, club, club.admin);
  await suspendClub(club);
  assert.equal((await chat.receive('refused')).code, 'channel_not_found');
});
