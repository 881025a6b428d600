import fc from 'fast-check';
import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {assertMatchesRecount} from '../../../test/support/assertMatchesRecount';
import {
  CITY_IDS,
  createClub,
  getModerator,
  signIn,
} from '../../../test/support/factories';
import {
  createSeason,
  insertPlayers,
  insertResult,
} from '../../../test/support/ratingFactories';
import {startTestServer} from '../../../test/support/testServer';
import {runTransaction} from '../database/transaction';
import {rebuildDerivedTables} from '../results/rebuildDerivedTables';
import {segmentTiesJob} from './jobs';
import {updateStandingCity} from './updateStandingCity';

const CITIES = [CITY_IDS.kazan, CITY_IDS.moscow];
let server, club, moderator, season, params;
let year = 2030;

before(async () => {
  server = await startTestServer();
  club = await createClub(server);
  moderator = await getModerator(server);
});
after(() => server.close());

async function startNextSeason() {
  year += 1;
  server.clock.set(`${year}-06-01T12:00:00Z`);
  season = await createSeason(server, `${year}-01-01`, `${year}-12-31`);
  params = {id: season.id};
}
beforeEach(startNextSeason);

const getIds = players => players.map(player => player.userId ?? player.id);
const getRanks = page => page.items.map(standing => standing.rank);
const readPage = query => moderator.call('listStandings', {params, query});

function movePlayer(player, cityId) {
  return runTransaction(server.context, async transaction => {
    await transaction.sql`update users set city_id = ${cityId} where id = ${player.id}`;
    await updateStandingCity(transaction, player.id, cityId);
  });
}

test('a standing has the fields of the data model', async () => {
  const players = await insertPlayers(server, 8);
  await insertResult(server, club, players);
  assert.deepEqual((await readPage()).items[0], {
    id: `${season.id}_${players[0].id}`,
    seasonId: season.id,
    userId: players[0].id,
    displayName: 'Rival 1',
    photoUrl: null,
    cityId: CITY_IDS.kazan,
    city: 'Казань',
    points: 130,
    played: 1,
    wins: 1,
    finalTables: 1,
    rank: 1,
    cityRank: null,
  });
});

test('ties go to more wins, then fewer tournaments, then the older account, then the lower id', async () => {
  const [frequent, lowerId, higherId, newer, winner] = await insertPlayers(
    server,
    5,
  );
  await insertResult(server, club, [
    winner,
    newer,
    higherId,
    lowerId,
    frequent,
  ]);
  await insertResult(server, club, [winner, frequent]);
  assert.deepEqual(
    getIds((await readPage()).items),
    getIds([winner, lowerId, higherId, newer, frequent]),
  );
});

test('a cursor from before a Finish yields the current ranks', async () => {
  const players = await insertPlayers(server, 16);
  await insertResult(server, club, players.slice(0, 8));
  const {nextCursor} = await readPage({limit: 3});
  await insertResult(server, club, players.slice(8));
  assert.deepEqual(
    getRanks(await readPage({limit: 3, cursor: nextCursor})),
    [6, 7, 8],
  );
});

test('a cached first page follows a Finish on another server', async t => {
  const otherServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    clock: server.clock,
  });
  t.after(() => otherServer.close());
  const players = await insertPlayers(server, 8);
  await insertResult(server, club, players);
  await readPage();
  await insertResult(otherServer, club, players);
  assert.equal((await readPage()).items[0].points, 260);
});

test('a cached first page is not served in another language', async () => {
  const [player] = await insertPlayers(server, 1);
  await insertResult(server, club, [player]);
  await (await signIn(server, player)).call('deleteMe');
  await moderator.call('listStandings', {params, language: 'ru'});
  assert.equal((await readPage()).items[0].displayName, 'Deleted player');
});

test('a page around a player continues in both directions', async () => {
  const players = await insertPlayers(server, 12);
  await insertResult(server, club, players);
  const page = await readPage({limit: 5, aroundUserId: players[5].id});
  const previousPage = await readPage({limit: 5, cursor: page.previousCursor});
  const nextPage = await readPage({limit: 5, cursor: page.nextCursor});
  assert.deepEqual([previousPage, page, nextPage].map(getRanks), [
    [1, 2, 3],
    [4, 5, 6, 7, 8],
    [9, 10, 11, 12],
  ]);
  assert.deepEqual(
    [previousPage.previousCursor, nextPage.nextCursor],
    [null, null],
  );
});

test('standings follow a profile edit', async () => {
  const players = await insertPlayers(server, 6);
  await insertResult(server, club, players);
  const player = await signIn(server, players[2]);
  await player.call('updateMe', {
    body: {displayName: 'Ривер', cityId: CITY_IDS.moscow},
  });
  const {items} = await readPage({cityId: CITY_IDS.moscow});
  assert.deepEqual(
    items.map(({displayName, city, rank, cityRank}) => [
      displayName,
      city,
      rank,
      cityRank,
    ]),
    [['Ривер', 'Москва', 3, 1]],
  );
});

test('players deleted during their first Finish leave no name in the standings', async () => {
  const players = await insertPlayers(server, 6);
  const clients = await Promise.all(
    players.map(player => signIn(server, player)),
  );
  await Promise.all([
    insertResult(server, club, players),
    ...clients.map(client => client.call('deleteMe')),
  ]);
  const {items} = await readPage();
  assert.deepEqual(
    items.map(({displayName}) => displayName),
    players.map(() => 'Deleted player'),
  );
});

test('a deleted player keeps both ranks, without a name', async () => {
  const players = await insertPlayers(server, 6);
  await insertResult(server, club, players);
  await (await signIn(server, players[1])).call('deleteMe');
  const {items} = await readPage({cityId: CITY_IDS.kazan});
  assert.deepEqual(getIds(items), getIds(players));
  assert.deepEqual(
    [items[1].displayName, items[1].rank, items[1].cityRank],
    ['Deleted player', 2, 2],
  );
});

test('the summary has the running total and the gap to the top 100', async () => {
  const players = await insertPlayers(server, 200);
  await insertResult(server, club, players, {
    startAt: `${year}-02-01T15:00:00Z`,
  });
  await insertResult(server, club, [...players.slice(0, 9), players[150]]);
  const summary = await (
    await signIn(server, players[150])
  ).call('getSeasonSummary', {params});
  assert.deepEqual(
    summary.chart.map(point => point.totalPoints),
    [25, 35],
  );
  assert.equal(summary.pointsToTop100, 51 - 35 + 1);
});

test("a club's leaders count only the points won there", async () => {
  const players = await insertPlayers(server, 6);
  await insertResult(server, club, players);
  await insertResult(server, await createClub(server), players.toReversed());
  const readLeaders = cursor =>
    moderator.call('listClubLeaders', {
      params: {id: club.id},
      query: {limit: 2, cursor},
    });
  const {items} = await readLeaders((await readLeaders()).nextCursor);
  assert.deepEqual(
    items.map(({rank, points}) => [rank, points]),
    [
      [3, 67],
      [4, 50],
    ],
  );
});

test('a player who has not played has no standing', async () => {
  await assert.rejects(moderator.call('getMyStanding', {params}), {
    code: 'standing_not_found',
  });
});

test('an unknown season is not an empty leaderboard', async () => {
  await assert.rejects(
    moderator.call('listStandings', {params: {id: club.id}}),
    {code: 'season_not_found'},
  );
});

test('concurrent finishes and moves that share players equal a recount', async () => {
  const players = await insertPlayers(server, 30, CITIES);
  const orders = fc.sample(fc.shuffledSubarray([...players], {minLength: 20}), {
    seed: 1,
    numRuns: 24,
  });
  await Promise.all(
    orders.flatMap((order, index) => [
      insertResult(server, club, order),
      movePlayer(players[index], CITY_IDS.moscow),
    ]),
  );
  await assertMatchesRecount(server, season, CITIES);
});

test('after any sequence of changes, derived ranks equal a plain sort of a recount', async () => {
  const players = [...(await insertPlayers(server, 200, CITIES))];
  let results;
  const pickResult = index => results[index % results.length];
  const actions = {
    async finish({order, index}) {
      results.unshift({
        order,
        ...(await insertResult(server, club, order, {
          finalTableSize: (index % 9) + 1,
        })),
      });
    },
    correct({index}) {
      const {id, order} = pickResult(index % 3);
      const places = order.map((player, position) => ({
        userId: player.id,
        place: ((position + index) % order.length) + 1,
      }));
      return moderator.call('correctResults', {
        params: {id},
        body: {places, reason: 'Recount'},
      });
    },
    void({index}) {
      const {id} = pickResult(index % 5);
      results = results.filter(result => result.id !== id);
      return moderator.call('voidResults', {
        params: {id},
        body: {reason: 'Duplicate'},
      });
    },
    move: ({order, index}) => movePlayer(order[0], CITIES[index % 2]),
    segment: () => segmentTiesJob.run(server.context, {}),
    rebuild: () => runTransaction(server.context, rebuildDerivedTables),
  };
  const step = fc.record({
    action: fc.constantFrom('finish', 'finish', ...Object.keys(actions)),
    order: fc.shuffledSubarray(players, {minLength: 2, maxLength: 40}),
    index: fc.nat(100),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 10, maxLength: 10}),
      async steps => {
        await startNextSeason();
        results = [];
        // Unrated games put 180 players in one tie, large enough to be cut into segments in each city.
        for (let index = 0; index < 180; index += 5) {
          await actions.finish({
            order: players.slice(index, index + 5),
            index: 0,
          });
        }
        await actions.segment();
        const scopes =
          await server.sql`select distinct city_id from rank_tie_segments where season_id = ${season.id}`;
        assert.equal(scopes.length, 3);
        for (const {action, ...input} of steps) {
          await actions[action](input);
          await assertMatchesRecount(server, season, CITIES);
        }
      },
    ),
    {seed: 7, numRuns: 3, endOnFailure: true},
  );
});
