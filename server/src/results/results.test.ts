import {DAY_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {listAlertKinds} from '../../../test/support/alerts';
import {
  createClub,
  createTournament,
  createUsers,
  getModerator,
} from '../../../test/support/factories';
import {
  createSeason,
  insertPlayers,
  insertResult,
} from '../../../test/support/ratingFactories';
import {createTestFloor} from '../../../test/support/testFloor';
import {startTestServer} from '../../../test/support/testServer';

const reason = 'Places were swapped by mistake';
let server, club, moderator, players, params;

before(async () => {
  server = await startTestServer();
  club = await createClub(server);
  moderator = await getModerator(server);
  await createSeason(server, '2030-01-01', '2030-12-31');
});
after(() => server.close());
beforeEach(async () => {
  players = await createUsers(server, 8);
  params = {
    id: (await insertResult(server, club, players, {finalTableSize: 3})).id,
  };
});

const toPlaces = order =>
  order.map((player, index) => ({userId: player.id, place: index + 1}));
const swapTopTwo = client =>
  client.call('correctResults', {
    params,
    body: {places: toPlaces([players[1], players[0]]), reason},
  });
const voidResults = () =>
  moderator.call('voidResults', {params, body: {reason}});
const readCard = player => player.call('getPlayer', {params: {id: player.id}});

test('results list each place with its points', async () => {
  const {items} = await players[0].call('listResults', {params});
  assert.deepEqual(
    items.map(({userId, place}) => ({userId, place})),
    toPlaces(players),
  );
  assert.deepEqual(
    items.map(result => result.points),
    [130, 98, 85, 63, 50, 38, 25, 13],
  );
});

test("the caller's own result comes with any page", async () => {
  const {ownResult} = await players[7].call('listResults', {
    params,
    query: {limit: 2},
  });
  assert.equal(ownResult.place, 8);
});

test('an unfinished tournament has no results to read or correct', async () => {
  params = {id: (await createTournament(server, club)).id};
  assert.deepEqual((await players[0].call('listResults', {params})).items, []);
  await assert.rejects(swapTopTwo(club.admin), {code: 'results_not_final'});
});

test('points, standings, statistics and badges follow a correction', async () => {
  await swapTopTwo(club.admin);
  const cards = await Promise.all(players.slice(0, 2).map(readCard));
  assert.deepEqual(
    cards.map(({standing, statistics, achievementCodes}) => [
      standing.points,
      statistics.wins,
      statistics.averagePlace,
      achievementCodes.includes('first_win'),
    ]),
    [
      [98, 0, 2, false],
      [130, 1, 1, true],
    ],
  );
});

for (const [description, markedIndex, expectedPoints] of [
  ['a marked winner keeps', 0, 93],
  ['an unmarked winner loses', 1, 83],
]) {
  test(`${description} the final-table bonus when corrected to second place`, async () => {
    const floor = await createTestFloor(server, {playerCount: 6});
    const [winner, runnerUp] = floor.players;
    await floor.runAction('setFinalTable', {
      userIds: [floor.players[markedIndex].id],
    });
    await floor.eliminatePlayers(floor.players.slice(1).reverse());
    await floor.runAction('finishTournament');
    const {items} = await floor.runAction('correctResults', {
      places: toPlaces([runnerUp, winner]),
      reason,
    });
    assert.equal(items[1].points, expectedPoints);
  });
}

test('players see that a result was corrected, and why', async () => {
  await swapTopTwo(club.admin);
  const {summary} = await players[5].call('listResults', {params});
  assert.deepEqual(
    [summary.correctedAt, summary.reason],
    [server.clock.now().toISOString(), reason],
  );
  assert.equal(
    (await players[5].call('listMyHistory')).items[0].isCorrected,
    true,
  );
});

test('a correction sent twice alerts the moved players once', async () => {
  await Promise.all([swapTopTwo(club.admin), swapTopTwo(club.admin)]);
  assert.deepEqual(await Promise.all(players.slice(0, 3).map(listAlertKinds)), [
    ['result_corrected'],
    ['result_corrected'],
    [],
  ]);
});

test('the club can correct until just before 24 hours have passed', async () => {
  server.clock.advance(DAY_MS - 1);
  assert.equal((await swapTopTwo(club.admin)).items[0].userId, players[1].id);
});

test('after 24 hours only a moderator can correct', async () => {
  server.clock.advance(DAY_MS);
  await assert.rejects(swapTopTwo(club.admin), {
    status: 403,
    code: 'correction_window_closed',
  });
  assert.equal((await swapTopTwo(moderator)).items[0].userId, players[1].id);
});

test('a correction needs a reason', async () => {
  await assert.rejects(
    club.admin.call('correctResults', {
      params,
      body: {places: toPlaces(players), reason: ' '},
    }),
    {code: 'invalid_input'},
  );
});

test('a correction that leaves a gap names the missing place', async () => {
  await assert.rejects(
    club.admin.call('correctResults', {
      params,
      body: {places: toPlaces([players[1]]), reason},
    }),
    {
      reason: 'Places must be exactly 1 to 8: nobody has place 2',
    },
  );
});

test('all 500 places of a full tournament can be corrected at once', async () => {
  const field = await insertPlayers(server, 500);
  const {id} = await insertResult(server, club, field);
  const {items} = await club.admin.call('correctResults', {
    params: {id},
    body: {places: toPlaces(field.toReversed()), reason},
  });
  assert.equal(items[0].displayName, 'Rival 500');
});

test('a voided tournament leaves standings, statistics and badges', async () => {
  await voidResults();
  const {standing, statistics, achievementCodes, recentWins} = await readCard(
    players[0],
  );
  assert.deepEqual(
    {standing, statistics, achievementCodes, recentWins},
    {
      standing: null,
      statistics: {played: 0, wins: 0, finalTables: 0, averagePlace: null},
      achievementCodes: ['first_check_in'],
      recentWins: [],
    },
  );
});

test('a voided tournament stays in the history without points', async () => {
  await voidResults();
  const [{place, points, isVoided}] = (await players[0].call('listMyHistory'))
    .items;
  assert.deepEqual(
    {place, points, isVoided},
    {place: 1, points: 0, isVoided: true},
  );
});

test('voided results cannot be corrected', async () => {
  await voidResults();
  await assert.rejects(swapTopTwo(moderator), {code: 'results_voided'});
});
