import {HOUR_MS, MINUTE_MS} from '@finalka/domain/common/duration';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {createRange} from '../../../dev/createRange';
import {createRandom} from '../../../dev/random';
import {startTestServer} from '../../../test/support/testServer';
import {
  createClub,
  createTournament,
  createUser,
  getModerator,
  registerPlayer,
} from '../../../test/support/factories';
import {createFloorClient} from '../../../test/support/testFloor';

const USER_COUNT = 16;
const CAPACITY = 14;
const DEFAULT_SEED = 6;
const SEED = Number(process.env.FLOOR_TEST_SEED ?? DEFAULT_SEED);
// The default seed undoes each of these kinds at least once.
const EXPECTED_UNDONE_KINDS = [
  'check_in',
  'check_out',
  'elimination',
  'final_draw',
  'late_registration',
  'move',
  'place',
  'reentry',
  'reinstatement',
  'release',
  'table_break',
  'tables',
  'walk_in',
];

let server;
let seatRandom;
before(async () => {
  server = await startTestServer({
    environment: {WRITES_PER_USER_PER_MINUTE: '100000'},
    pickRandomIndex: count => seatRandom.drawInteger(count),
  });
});
after(() => server.close());

const createIntegerArbitrary = max => fc.integer({min: 1, max});
const stepArbitrary = fc.record({
  actionIndex: fc.nat(1000),
  userIndex: fc.nat(USER_COUNT - 1),
  otherIndex: fc.nat(USER_COUNT - 1),
  number: createIntegerArbitrary(CAPACITY),
  tableNumber: createIntegerArbitrary(3),
  isUndone: fc.boolean(),
});

function createActions(client, users) {
  const {runAction, params, getFloor, listLog, undoEntry} = client;
  const forPlayer = routeName => step =>
    runAction(routeName, {userId: users[step.userIndex].id});
  const asPlayer = routeName => async step =>
    void (await users[step.userIndex].call(routeName, {params}));
  const findUserId = async predicate =>
    (await getFloor()).players.find(predicate)?.userId;
  const forEliminated = routeName => async step =>
    runAction(routeName, {
      userId:
        (await findUserId(player => player.place)) ?? users[step.userIndex].id,
    });
  return [
    ...[
      'checkInByName',
      'checkInByName',
      'eliminatePlayer',
      'eliminatePlayer',
      'eliminatePlayer',
      'checkOutPlayer',
      'releaseAbsentPlayer',
    ].map(forPlayer),
    ...['reenterPlayer', 'reinstatePlayer'].map(forEliminated),
    ...['register', 'cancelRegistration', 'joinWaitlist'].map(asPlayer),
    async step =>
      runAction('admitWalkIn', {
        code: (await users[step.userIndex].call('createWalkInCode')).code,
      }),
    async ({userIndex, number}) =>
      runAction('eliminatePlayer', {
        userId: users[userIndex].id,
        place: number,
        swapWithUserId: await findUserId(player => player.place === number),
      }),
    step =>
      runAction('setFinalTable', {
        userIds: [users[step.userIndex].id, users[step.otherIndex].id],
      }),
    () => runAction('drawFinalTable'),
    step =>
      runAction('setTables', {
        tableCount: step.number % 5,
        tableSize: 5 + step.tableNumber,
      }),
    ({tableNumber}) => runAction('breakTable', {tableNumber}),
    async ({userIndex, tableNumber, number}) => {
      const seatNumber = number % 8 || null;
      const swapWithUserId = await findUserId(
        player =>
          player.tableNumber === tableNumber &&
          player.seatNumber === seatNumber,
      );
      return runAction('movePlayer', {
        userId: users[userIndex].id,
        tableNumber,
        seatNumber,
        swapWithUserId,
      });
    },
    step =>
      runAction('setLateRegistration', {
        lateRegEndAt: new Date(
          server.clock.now().getTime() + step.number * HOUR_MS,
        ).toISOString(),
      }),
    async () => server.clock.advance(30 * MINUTE_MS),
    ...[0, 1, 2].map(offset => async step => {
      const entries = (await listLog()).filter(entry => entry.canUndo);
      return (
        entries.length > 0 &&
        undoEntry(entries[(step.number * offset) % entries.length])
      );
    }),
  ];
}

function ignoreRejection(error) {
  if (!(error.status < 500)) {
    throw error;
  }
}

function assertInvariants({tournament, players, seating}) {
  const checkedIn = players.filter(player => player.state === 'checked_in');
  const places = checkedIn.flatMap(player => player.place ?? []);
  const seated = players.filter(player => player.tableNumber !== null);
  assert.equal(tournament.registeredCount, players.length);
  assert.ok(players.length <= CAPACITY, 'seats stay within capacity');
  assert.equal(new Set(places).size, places.length);
  assert.ok(
    places.every(place => place <= checkedIn.length),
    'places stay within 1…N',
  );
  assert.deepEqual(
    seated,
    seating ? checkedIn.filter(player => player.place === null) : [],
  );
  assert.equal(
    new Set(seated.map(player => `${player.tableNumber}:${player.seatNumber}`))
      .size,
    seated.length,
  );
  assert.ok(
    seated.every(
      player =>
        seating.openTables.includes(player.tableNumber) &&
        player.seatNumber <= seating.tableSize,
    ),
    'every chair exists',
  );
  assert.equal(
    tournament.status === 'final_table',
    players.some(player => player.finalTable),
  );
}

function omitUpdateTime(floor) {
  return {...floor, tournament: {...floor.tournament, updatedAt: null}};
}

async function finishNight(client) {
  const {players} = await client.getFloor();
  // The order of the concurrent steps is not seeded, so any night can end with everyone checked out.
  if (!players.some(player => player.state === 'checked_in')) {
    await assert.rejects(client.runAction('finishTournament'), {
      code: 'finish_without_players',
    });
    return [];
  }
  const standing = players.filter(
    player => player.state === 'checked_in' && player.place === null,
  );
  await client.eliminatePlayers(standing.map(player => ({id: player.userId})));
  await client.runAction('finishTournament');
  return (await client.getFloor()).players.filter(
    player => player.state === 'checked_in',
  );
}

function addToRecount(recount, results) {
  const playerCount = results.length;
  for (const {userId, place, finalTable} of results) {
    const isWinner = place === 1;
    const points =
      Math.round((100 * (playerCount - place + 1)) / playerCount) +
      20 * isWinner +
      10 * finalTable;
    const total = (recount[userId] ??= {
      points: 0,
      played: 0,
      wins: 0,
      finalTables: 0,
    });
    total.points += playerCount < 6 ? 0 : points;
    total.played += 1;
    total.wins += isWinner;
    total.finalTables += finalTable;
  }
}

test('random nights keep capacity, chairs, places and standings right, and each undo is exact', async () => {
  const moderator = await getModerator(server);
  const season = await moderator.call('createSeason', {
    body: {name: '2030', startDate: '2030-01-01', endDate: '2030-12-31'},
  });
  const club = await createClub(server);
  const colleague = await createUser(server, {clubId: club.id});
  // The floor lists its players in id order, so a seed repeats a night only with fixed ids.
  const users = await Promise.all(
    createRange(USER_COUNT).map(index =>
      createUser(server, {
        id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      }),
    ),
  );
  const recount = {};
  const undoneKinds = new Set();

  async function playNight(steps, concurrentSteps, seatSeed) {
    seatRandom = createRandom(seatSeed);
    const tournament = await createTournament(server, club, {
      startsInMs: HOUR_MS,
      capacity: CAPACITY,
      allowsReentry: true,
    });
    const client = createFloorClient(club.admin, tournament);
    const actionsByAdmin = [
      client,
      createFloorClient(colleague, tournament),
    ].map(admin => createActions(admin, users));
    const runStep = (step, index) => {
      const actions = actionsByAdmin[index % 2];
      return actions[step.actionIndex % actions.length](step).catch(
        ignoreRejection,
      );
    };
    await client.runAction('setTables', {tableCount: 1, tableSize: 6});
    for (const user of users.slice(0, CAPACITY - 1)) {
      await registerPlayer(user, tournament);
    }
    for (const user of users.slice(0, 8)) {
      await client.runAction('checkInByName', {userId: user.id});
    }

    let floor = await client.getFloor();
    for (const [index, step] of steps.entries()) {
      const entry = (await runStep(step, index))?.entry;
      const nextFloor = await client.getFloor();
      assertInvariants(nextFloor);
      const hasPromoted =
        !['walk_in', 'release'].includes(entry?.kind) &&
        nextFloor.players.some(
          player => !floor.players.some(({userId}) => userId === player.userId),
        );
      if (entry && step.isUndone && !hasPromoted) {
        await client.undoEntry(entry);
        assert.deepEqual(
          omitUpdateTime(await client.getFloor()),
          omitUpdateTime(floor),
        );
        undoneKinds.add(entry.kind);
      } else {
        floor = nextFloor;
      }
    }
    await Promise.all(concurrentSteps.map(runStep));
    assertInvariants(await client.getFloor());

    const results = await finishNight(client);
    assert.deepEqual(
      results
        .map(result => result.place)
        .sort((first, second) => first - second),
      results.map((_result, index) => index + 1),
    );
    addToRecount(recount, results);
    const {items} = await moderator.call('listStandings', {
      params: {id: season.id},
    });
    assert.deepEqual(
      Object.fromEntries(
        items.map(({userId, points, played, wins, finalTables}) => [
          userId,
          {points, played, wins, finalTables},
        ]),
      ),
      recount,
    );
  }

  const createSteps = stepCount =>
    fc.array(stepArbitrary, {minLength: stepCount, maxLength: stepCount});
  await fc.assert(
    fc.asyncProperty(createSteps(60), createSteps(12), fc.nat(), playNight),
    {
      seed: SEED,
      numRuns: 10,
      unbiased: true,
      endOnFailure: true,
    },
  );
  if (SEED === DEFAULT_SEED) {
    assert.deepEqual([...undoneKinds].sort(), EXPECTED_UNDONE_KINDS);
  }
});
