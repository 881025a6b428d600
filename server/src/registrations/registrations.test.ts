import {HOUR_MS} from '@finalka/domain/common/duration';
import {isRegistrationOpen} from '@finalka/domain/registrations/rules';
import {tournamentStatusSchema} from '@finalka/domain/tournaments/schemas';
import {shiftInstant} from '@finalka/domain/tournaments/times';
import assert from 'node:assert/strict';
import {after, beforeEach, describe, test} from 'node:test';
import {
  createClub,
  createLiveTournament,
  createTournament,
  createUser,
  createUsers,
  registerPlayer,
} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/testServer';
import {openTestSocket} from '../../../test/support/testSocket';

const server = await startTestServer();
const club = await createClub(server);
after(() => server.close());

let player;
beforeEach(async () => {
  player = await createUser(server);
});

const cancelRegistration = ({id}) =>
  player.call('cancelRegistration', {params: {id}});

async function getRegisteredCount({id}) {
  return (await player.call('getTournament', {params: {id}})).registeredCount;
}

describe('Register', () => {
  test('300 players racing for 50 seats get exactly 50', async () => {
    const tournament = await createTournament(server, club, {capacity: 50});
    const players = await createUsers(server, 300);
    const responses = await Promise.all(
      players.map(concurrentPlayer =>
        concurrentPlayer.request('register', {params: tournament}),
      ),
    );
    const [{count}] =
      await server.sql`select count(*) from registrations where tournament_id = ${tournament.id}`;

    assert.equal(responses.filter(({status}) => status === 200).length, 50);
    assert.equal(
      responses.filter(({body}) => body.reason === 'Tournament full').length,
      250,
    );
    assert.equal(count, 50);
    assert.equal(await getRegisteredCount(tournament), 50);
  });

  test('concurrent requests by one player take one seat', async () => {
    const tournament = await createTournament(server, club);
    const registrations = await Promise.all(
      Array.from({length: 10}, () => registerPlayer(player, tournament)),
    );
    assert.equal(new Set(registrations.map(({token}) => token)).size, 1);
    assert.equal(await getRegisteredCount(tournament), 1);
  });

  test('a repeat in a full tournament returns the registration', async () => {
    const tournament = await createTournament(server, club, {capacity: 2});
    const registration = await registerPlayer(player, tournament);
    await registerPlayer(club.admin, tournament);
    assert.deepEqual(await registerPlayer(player, tournament), registration);
  });

  test('stays open in a running tournament after the start', async () => {
    const tournament = await createLiveTournament(server, club, [club.admin]);
    server.clock.set(shiftInstant(tournament.lateRegEndAt, -1));
    assert.equal(
      (await registerPlayer(player, tournament)).state,
      'registered',
    );
  });

  test('closes by the clock when the job is late', async () => {
    const tournament = await createTournament(server, club);
    server.clock.set(tournament.lateRegEndAt);
    await assert.rejects(registerPlayer(player, tournament), {
      code: 'registration_closed',
    });
  });

  test('the SQL condition agrees with isRegistrationOpen in every status', async () => {
    const tournament = await createTournament(server, club);
    for (const offsetMs of [-1, 0]) {
      server.clock.set(shiftInstant(tournament.lateRegEndAt, offsetMs));
      for (const status of tournamentStatusSchema.options) {
        await server.sql`update tournaments set status = ${status} where id = ${tournament.id}`;
        const newcomer = await createUser(server);
        const response = await newcomer.request('register', {
          params: tournament,
        });
        const expectedStatus = isRegistrationOpen(
          {...tournament, status},
          server.clock.now(),
        )
          ? 200
          : 409;
        assert.equal(
          response.status,
          expectedStatus,
          `${status} at ${offsetMs} ms`,
        );
      }
    }
  });

  test('after a cancellation reuses the record and its token', async () => {
    const tournament = await createTournament(server, club);
    const registration = await registerPlayer(player, tournament);
    await cancelRegistration(tournament);
    assert.deepEqual(await registerPlayer(player, tournament), registration);
  });

  test('notifies the screens that watch the tournament', async () => {
    const tournament = await createTournament(server, club);
    const socket = await openTestSocket(server, club.admin);
    socket.send({type: 'watch', tournamentId: tournament.id});
    await socket.receive('watching');
    await registerPlayer(player, tournament);
    assert.equal(
      (await socket.receive('tournament_changed')).tournamentId,
      tournament.id,
    );
    socket.close();
  });
});

describe('Cancel', () => {
  test('repeated, frees one seat', async () => {
    const tournament = await createTournament(server, club);
    await registerPlayer(club.admin, tournament);
    await registerPlayer(player, tournament);
    await cancelRegistration(tournament);
    assert.equal((await cancelRegistration(tournament)).state, 'cancelled');
    assert.equal(await getRegisteredCount(tournament), 1);
  });

  test('is rejected from the start', async () => {
    const tournament = await createTournament(server, club);
    await registerPlayer(player, tournament);
    server.clock.set(tournament.startAt);
    await assert.rejects(cancelRegistration(tournament), {
      code: 'cancellation_closed',
    });
  });

  test('undoes a check-in', async () => {
    const tournament = await createLiveTournament(server, club, [player]);
    const {state, checkedInAt} = await cancelRegistration(tournament);
    assert.deepEqual(
      {state, checkedInAt},
      {state: 'cancelled', checkedInAt: null},
    );
    assert.equal(await getRegisteredCount(tournament), 0);
  });

  test('is rejected once the player has a place', async () => {
    const tournament = await createLiveTournament(server, club, [
      player,
      ...(await createUsers(server, 2)),
    ]);
    await club.admin.call('eliminatePlayer', {
      params: tournament,
      body: {userId: player.id},
    });
    await assert.rejects(cancelRegistration(tournament), {
      code: 'cancellation_after_elimination',
    });
  });
});

test('passes are the active registrations on the schedule, by start', async () => {
  const tournaments = [];
  for (const hourCount of [4, 3, 2, 1]) {
    tournaments.push(
      await createTournament(server, club, {startsInMs: hourCount * HOUR_MS}),
    );
  }
  const [later, earlier] = await Promise.all(
    tournaments.map(tournament => registerPlayer(player, tournament)),
  );
  await cancelRegistration(tournaments[2]);
  await club.admin.call('cancelTournament', {params: tournaments[3]});

  const {items} = await player.call('listMyPasses');
  assert.deepEqual(
    items.map(({id, token, tournament}) => [id, token, tournament.id]),
    [earlier, later].map(({id, token, tournamentId}) => [
      id,
      token,
      tournamentId,
    ]),
  );
});

test('participants are paged in order of registration, with no private fields', async () => {
  const tournament = await createTournament(server, club);
  const players = await createUsers(server, 3);
  for (const participant of [player, ...players]) {
    await registerPlayer(participant, tournament);
    server.clock.advance(1);
  }
  await cancelRegistration(tournament);

  const firstPage = await player.call('listParticipants', {
    params: tournament,
    query: {limit: 2},
  });
  const lastPage = await player.call('listParticipants', {
    params: tournament,
    query: {cursor: firstPage.nextCursor},
  });
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items],
    players.map(({id, displayName}) => ({
      userId: id,
      displayName,
      photoUrl: null,
    })),
  );
});
