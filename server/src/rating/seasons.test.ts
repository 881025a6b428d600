import {MINUTE_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {
  CITY_IDS,
  createClub,
  createLiveTournament,
  createTournament,
  createUsers,
  getModerator,
} from '../../../test/support/factories';
import {
  createSeason,
  insertResult,
  readStandings,
} from '../../../test/support/ratingFactories';
import {runDueJobs} from '../../../test/support/runDueJobs';
import {startTestServer} from '../../../test/support/testServer';
import {runTransaction} from '../database/transaction';
import {createSeason as insertSeason} from './saveSeason';

let server, club, moderator, players;
let year = 2030;

before(async () => {
  server = await startTestServer();
  club = await createClub(server);
  moderator = await getModerator(server);
  players = await createUsers(server, 6);
});
after(() => server.close());
beforeEach(() => {
  year += 1;
  server.clock.set(`${year}-04-15T12:00:00Z`);
});

const createSpring = () =>
  createSeason(server, `${year}-03-01`, `${year}-05-31`, 'Spring');
const readPoints = async season =>
  (await readStandings(moderator, season)).map(standing => standing.points);
const readSeasonId = async ({id}) =>
  (await moderator.call('getTournament', {params: {id}})).seasonId;
const updateSeason = ({id}, body) =>
  moderator.call('updateSeason', {params: {id}, body});

test('a season is active from its first day through its last, in Moscow time', async () => {
  const {id} = await createSpring();
  const states = [];
  for (const instant of [
    '02-27T12:00:00',
    '03-01T00:00:00',
    '05-31T23:59:59',
    '06-01T00:00:00',
  ]) {
    server.clock.set(`${year}-${instant}+03:00`);
    states.push((await moderator.call('getSeason', {params: {id}})).active);
  }
  assert.deepEqual(states, [false, true, true, false]);
});

test('sharing one day is an overlap, and the error names the other season', async () => {
  await createSpring();
  await assert.rejects(createSeason(server, `${year}-05-31`, `${year}-08-31`), {
    status: 409,
    reason: 'These dates overlap the season “Spring”',
  });
});

test('of two identical seasons created at once, one is saved', async () => {
  const outcomes = await Promise.allSettled([createSpring(), createSpring()]);
  assert.deepEqual(outcomes.map(outcome => outcome.reason?.code).sort(), [
    'season_overlaps',
    undefined,
  ]);
});

test('a season cannot end before it starts', async () => {
  await assert.rejects(createSeason(server, `${year}-03-02`, `${year}-03-01`), {
    status: 400,
  });
  await assert.rejects(
    updateSeason(await createSpring(), {endDate: `${year}-02-01`}),
    {code: 'season_ends_before_start'},
  );
});

test('seasons are listed latest first', async () => {
  const spring = await createSpring();
  const summer = await createSeason(server, `${year}-06-01`, `${year}-08-31`);
  const firstPage = await moderator.call('listSeasons', {query: {limit: 1}});
  const secondPage = await moderator.call('listSeasons', {
    query: {limit: 1, cursor: firstPage.nextCursor},
  });
  assert.deepEqual([...firstPage.items, ...secondPage.items], [summer, spring]);
});

test('a later season adopts finished and upcoming tournaments', async () => {
  await insertResult(server, club, players);
  const upcoming = await createTournament(server, club);
  const season = await createSpring();
  assert.deepEqual(await readPoints(season), [130, 83, 67, 50, 33, 17]);
  assert.equal(await readSeasonId(upcoming), season.id);
});

test('club time decides the season, before and after the season exists', async () => {
  const easternClub = await createClub(server, {cityId: CITY_IDS.vladivostok});
  const playInBothClubs = () =>
    Promise.all(
      [club, easternClub].map(host =>
        insertResult(server, host, players, {
          startAt: `${year}-05-31T15:00:00Z`,
        }),
      ),
    );
  const earlier = await playInBothClubs();
  const season = await createSpring();
  const later = await playInBothClubs();
  assert.deepEqual(
    await Promise.all([...earlier, ...later].map(readSeasonId)),
    [season.id, null, season.id, null],
  );
});

test('shortening a season removes the points outside its dates', async () => {
  const season = await createSpring();
  await insertResult(server, club, players);
  await updateSeason(season, {startDate: `${year}-05-01`});
  assert.deepEqual(await readPoints(season), []);
});

test('shortening a season keeps the points inside its dates', async () => {
  const season = await createSpring();
  await insertResult(server, club, players);
  await insertResult(server, club, [...players].reverse(), {
    startAt: new Date(`${year}-03-15T12:00:00Z`),
  });
  await updateSeason(season, {startDate: `${year}-04-01`});
  const {points, played, rank} = await players[5].call('getMyStanding', {
    params: {id: season.id},
  });
  assert.deepEqual({points, played, rank}, {points: 17, played: 1, rank: 6});
});

test('finishes that race with the creation of their season count once', async () => {
  const tournaments = await Promise.all(
    Array.from({length: 6}, async () => {
      const {id} = await createLiveTournament(server, club, players);
      for (const player of players.slice(1).reverse()) {
        await club.admin.call('eliminatePlayer', {
          params: {id},
          body: {userId: player.id},
        });
      }
      return {id};
    }),
  );
  const finishTournaments = batch =>
    Promise.all(
      batch.map(params => club.admin.call('finishTournament', {params})),
    );
  const body = {
    name: 'Spring',
    startDate: `${year}-03-01`,
    endDate: `${year}-05-31`,
  };
  const [, season] = await Promise.all([
    finishTournaments(tournaments.slice(0, 3)),
    moderator.call('createSeason', {body}),
    finishTournaments(tournaments.slice(3)),
  ]);
  assert.deepEqual(
    await readPoints(season),
    [130, 83, 67, 50, 33, 17].map(points => points * 6),
  );
});

test('a tournament published before its season commits is adopted a minute later', async () => {
  const [season, tournament] = await runTransaction(
    server.context,
    async transaction => [
      await insertSeason(transaction, moderator.id, {
        name: 'Spring',
        startDate: `${year}-03-01`,
        endDate: `${year}-05-31`,
      }),
      await createTournament(server, club),
    ],
  );
  assert.equal(tournament.seasonId, null);
  server.clock.advance(MINUTE_MS);
  await runDueJobs(server);
  assert.equal(await readSeasonId(tournament), season.id);
});
