import {HOUR_MS} from '@finalka/domain/common/duration';
import {shiftInstant} from '@finalka/domain/tournaments/times';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  createClub,
  createTournament,
  createUser,
  createUsers,
  registerPlayer,
} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/testServer';

const server = await startTestServer({
  environment: {WRITES_PER_USER_PER_MINUTE: '10000'},
});
const club = await createClub(server);
after(() => server.close());

/** A full tournament with two seated and three waiting players. */
async function createWaitlist() {
  const tournament = await createTournament(server, club, {capacity: 2});
  const params = {id: tournament.id};
  const seated = await createUsers(server, 2);
  const waiting = await createUsers(server, 3);
  for (const player of seated) {
    await registerPlayer(player, tournament);
  }
  for (const player of waiting) {
    await player.call('joinWaitlist', {params});
  }
  return {tournament, params, seated, waiting};
}

/** Each player's position on the list, 'registered', or null. */
function getPositions(players, params) {
  return Promise.all(
    players.map(async player => {
      const {waitlistPosition, registrationState} = await player.call(
        'getTournament',
        {params},
      );
      return (
        waitlistPosition ??
        (registrationState === 'registered' ? registrationState : null)
      );
    }),
  );
}

test('joining again keeps the position', async () => {
  const {params, waiting} = await createWaitlist();
  assert.deepEqual(await waiting[1].call('joinWaitlist', {params}), {
    position: 2,
  });
});

test('a registered player cannot join', async () => {
  const {params, seated} = await createWaitlist();
  await assert.rejects(seated[0].call('joinWaitlist', {params}), {
    code: 'already_registered',
  });
});

test('a promoted player gets an alert and a pass', async () => {
  const {params, seated, waiting} = await createWaitlist();
  await seated[0].call('cancelRegistration', {params});
  const alerts = await waiting[0].call('listAlerts');
  const passes = await waiting[0].call('listMyPasses');
  assert.deepEqual(
    alerts.items.map(({kind}) => kind),
    ['promoted'],
  );
  assert.deepEqual(
    passes.items.map(({tournamentId}) => tournamentId),
    [params.id],
  );
});

test('players who race a cancellation do not jump the line', async () => {
  const {params, seated, waiting} = await createWaitlist();
  const concurrentPlayers = await createUsers(server, 20);
  await Promise.all([
    ...seated.map(player => player.call('cancelRegistration', {params})),
    ...[waiting[2], ...concurrentPlayers].map(player =>
      player.request('register', {params}),
    ),
  ]);
  assert.deepEqual(await getPositions(waiting, params), [
    'registered',
    'registered',
    1,
  ]);
});

test('a deleted account gives up its seat and its position', async () => {
  const {params, seated, waiting} = await createWaitlist();
  await waiting[0].call('deleteMe');
  await seated[0].call('deleteMe');
  assert.deepEqual(await getPositions(waiting.slice(1), params), [
    'registered',
    1,
  ]);
});

test('promotion stops at the start, and resumes when the start moves later', async () => {
  const {tournament, params, seated, waiting} = await createWaitlist();
  server.clock.set(tournament.startAt);
  await seated[0].call('deleteMe');
  assert.deepEqual(await getPositions(waiting, params), [1, 2, 3]);
  await club.admin.call('updateTournament', {
    params,
    body: {startAt: shiftInstant(tournament.startAt, HOUR_MS)},
  });
  assert.deepEqual(await getPositions(waiting, params), ['registered', 1, 2]);
});

/** Three players wait when a started tournament gains `freeSeatCount` seats. */
async function freeSeatsAfterStart(freeSeatCount) {
  const waitlist = await createWaitlist();
  server.clock.set(waitlist.tournament.startAt);
  await club.admin.call('updateTournament', {
    params: waitlist.params,
    body: {capacity: 2 + freeSeatCount},
  });
  return waitlist;
}

test('late registration does not jump the line', async () => {
  const {tournament, waiting} = await freeSeatsAfterStart(1);
  for (const player of [await createUser(server), waiting[1]]) {
    await assert.rejects(registerPlayer(player, tournament), {
      reason: 'Tournament full',
    });
  }
});

test('after the start the first in line can register for a free seat', async () => {
  const {tournament, params, waiting} = await freeSeatsAfterStart(1);
  await registerPlayer(waiting[0], tournament);
  assert.deepEqual(await getPositions(waiting, params), ['registered', 1, 2]);
});

test('concurrent late registrations get only the seats that nobody waits for', async () => {
  const {params} = await freeSeatsAfterStart(5);
  const players = await createUsers(server, 10);
  const responses = await Promise.all(
    players.map(player => player.request('register', {params})),
  );
  assert.equal(responses.filter(({status}) => status === 200).length, 2);
});

test('nobody can join from the start', async () => {
  const {tournament, params} = await createWaitlist();
  const player = await createUser(server);
  server.clock.set(tournament.startAt);
  await assert.rejects(player.call('joinWaitlist', {params}), {
    code: 'waitlist_closed',
  });
});

function applyToModel(model, {routeName, playerIndex, capacity}) {
  const {seated, queue} = model;
  const isFull = seated.size === model.capacity;
  const actions = {
    register: () => isFull || seated.add(playerIndex),
    cancelRegistration: () => seated.delete(playerIndex),
    joinWaitlist: () =>
      isFull && !seated.has(playerIndex) && queue.add(playerIndex),
    leaveWaitlist: () => queue.delete(playerIndex),
    updateTournament: () =>
      capacity >= seated.size && Object.assign(model, {capacity}),
  };
  actions[routeName]();
  for (const next of [...queue].slice(0, model.capacity - seated.size)) {
    queue.delete(next);
    seated.add(next);
  }
}

test('any sequence of actions leaves the seats and the line as a first-come queue would', async () => {
  const players = await createUsers(server, 6);
  const action = fc.record({
    routeName: fc.constantFrom(
      'register',
      'register',
      'joinWaitlist',
      'joinWaitlist',
      'joinWaitlist',
      'cancelRegistration',
      'leaveWaitlist',
      'updateTournament',
    ),
    playerIndex: fc.nat(players.length - 1),
    capacity: fc.integer({min: 2, max: 4}),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(action, {minLength: 25, maxLength: 30}),
      async actions => {
        const params = await createTournament(server, club, {capacity: 2});
        const model = {capacity: 2, seated: new Set(), queue: new Set()};
        for (const step of actions) {
          const {status} =
            step.routeName === 'updateTournament'
              ? await club.admin.request(step.routeName, {
                  params,
                  body: {capacity: step.capacity},
                })
              : await players[step.playerIndex].request(step.routeName, {
                  params,
                });
          assert.ok(status < 500);
          applyToModel(model, step);
        }
        const expected = players.map((_player, index) =>
          model.seated.has(index)
            ? 'registered'
            : [...model.queue].indexOf(index) + 1 || null,
        );
        assert.deepEqual(await getPositions(players, params), expected);
      },
    ),
    {seed: 1, numRuns: 10},
  );
});

test('a tournament is among the waiting lists of only those who still wait', async () => {
  const {params, seated, waiting} = await createWaitlist();
  await seated[0].call('cancelRegistration', {params});
  const pages = await Promise.all(
    waiting.map(player => player.call('listMyWaitlists')),
  );
  assert.deepEqual(
    pages.map(({items}) => items.map(({id}) => id)),
    [[], [params.id], [params.id]],
  );
});
