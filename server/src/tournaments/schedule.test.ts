import {addDays, toClubTime} from '@finalka/domain/common/clubTime';
import {HOUR_MS} from '@finalka/domain/common/duration';
import {shiftInstant} from '@finalka/domain/tournaments/times';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  CITY_IDS,
  createClub,
  createFinishedTournament,
  createLiveTournament,
  createTournament,
  createUser,
  createUsers,
} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/testServer';

const server = await startTestServer();
const player = await createUser(server);
after(() => server.close());

async function listAllIds(routeName, {params = {}, query = {}}) {
  const ids = [];
  let cursor;
  do {
    const page = await player.call(routeName, {
      params,
      query: {...query, cursor},
    });
    ids.push(...page.items.map(({id}) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

test('any filter and page size gives exactly the matching tournaments, by start', async () => {
  const cityIds = [CITY_IDS.kaliningrad, CITY_IDS.kazan, CITY_IDS.vladivostok];
  const tournaments = [];
  for (const cityId of cityIds) {
    const club = await createClub(server, {cityId});
    // From 09:00 UTC, these offsets fall on both sides of midnight in each zone.
    for (const hourCount of [4, 5, 11, 12, 13, 28, 29, 37]) {
      tournaments.push(
        await createTournament(server, club, {
          startsInMs: hourCount * HOUR_MS,
          buyIn: (hourCount % 3) * 500,
        }),
      );
    }
  }
  tournaments.sort((left, right) =>
    left.startAt + left.id < right.startAt + right.id ? -1 : 1,
  );
  const day = fc.nat(2).map(dayCount => addDays('2030-03-01', dayCount));
  const buyIn = fc.constantFrom(0, 500, 1000);
  const queries = fc.record(
    {
      cityId: fc.constantFrom(...cityIds),
      from: day,
      to: day,
      buyInMin: buyIn,
      buyInMax: buyIn,
      limit: fc.integer({min: 2, max: 9}),
    },
    {requiredKeys: []},
  );

  await fc.assert(
    fc.asyncProperty(queries, async query => {
      const {
        from = '2000',
        to = '2100',
        buyInMin = 0,
        buyInMax = Infinity,
      } = query;
      const expected = tournaments.filter(tournament => {
        const clubDay = toClubTime(tournament.startAt, tournament.timeZone).day;
        return (
          (!query.cityId || tournament.cityId === query.cityId) &&
          clubDay >= from &&
          clubDay <= to &&
          tournament.buyIn >= buyInMin &&
          tournament.buyIn <= buyInMax
        );
      });
      assert.deepEqual(
        await listAllIds('listTournaments', {query}),
        expected.map(({id}) => id),
      );
    }),
    {
      seed: 1,
      numRuns: 60,
      examples: [[{limit: 2}], [{from: '2030-03-02', to: '2030-03-02'}]],
    },
  );
});

test('live tournaments are on the schedule; finished and cancelled ones are in the past list', async () => {
  const club = await createClub(server);
  const players = await createUsers(server, 2);
  const upcoming = await createTournament(server, club);
  const live = await createLiveTournament(server, club, players);
  const finished = await createFinishedTournament(server, club, players);
  const cancelled = await club.admin.call('cancelTournament', {
    params: await createTournament(server, club),
  });
  server.clock.advance(5 * HOUR_MS);

  assert.deepEqual(
    await listAllIds('listTournaments', {query: {clubId: club.id}}),
    [live.id, upcoming.id],
  );
  assert.deepEqual(
    await listAllIds('listPastClubTournaments', {
      params: club,
      query: {limit: 1},
    }),
    [cancelled.id, finished.id],
  );
});

test('an unfinished tournament leaves the schedule 12 hours after late registration', async () => {
  const club = await createClub(server);
  const tournament = await createLiveTournament(server, club, [player]);
  const query = {clubId: club.id};

  server.clock.set(shiftInstant(tournament.lateRegEndAt, 12 * HOUR_MS - 1));
  assert.deepEqual(await listAllIds('listTournaments', {query}), [
    tournament.id,
  ]);
  server.clock.advance(1);
  assert.deepEqual(await listAllIds('listTournaments', {query}), []);
  assert.deepEqual(
    await listAllIds('listPastClubTournaments', {params: club}),
    [tournament.id],
  );
});

test('a malformed cursor is rejected', async () => {
  await assert.rejects(
    player.call('listTournaments', {query: {cursor: 'abc'}}),
    {code: 'invalid_cursor'},
  );
});
