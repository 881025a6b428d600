import {calculatePoints} from '@finalka/domain/rating/points';
import assert from 'node:assert/strict';
import {getModerator, signIn} from './factories';
import {readStandings} from './ratingFactories';

const pickTotals = ({
  userId,
  cityId,
  points,
  played,
  wins,
  finalTables,
  rank,
  cityRank,
}) => ({userId, cityId, points, played, wins, finalTables, rank, cityRank});

/** Standings from the places alone, by a plain sort. */
async function recountStandings(server, season) {
  const rows = await server.sql`
    select user_id, users.city_id, users.created_at, place, final_table,
      count(*) over (partition by tournament_id) as player_count
    from registrations
    join results using (tournament_id)
    join tournaments on tournaments.id = tournament_id
    join users on users.id = user_id
    where season_id = ${season.id} and voided_at is null`;
  const totalsByUserId = new Map();
  for (const row of rows) {
    const totals = totalsByUserId.get(row.userId) ?? {
      ...row,
      points: 0,
      played: 0,
      wins: 0,
      finalTables: 0,
    };
    totals.points += calculatePoints(row).total;
    totals.played += 1;
    totals.wins += Number(row.place === 1);
    totals.finalTables += Number(row.finalTable);
    totalsByUserId.set(row.userId, totals);
  }
  return [...totalsByUserId.values()]
    .sort(
      (a, b) =>
        b.points - a.points ||
        b.wins - a.wins ||
        a.played - b.played ||
        Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
        (a.userId < b.userId ? -1 : 1),
    )
    .map((totals, index) =>
      pickTotals({...totals, rank: index + 1, cityRank: null}),
    );
}

/** Compares the national standings, and those of each of `cityIds`, with a recount. */
export async function assertMatchesRecount(server, season, cityIds) {
  const moderator = await getModerator(server);
  const params = {id: season.id};
  const expected = await recountStandings(server, season);
  assert.deepEqual(
    (await readStandings(moderator, season)).map(pickTotals),
    expected,
  );
  for (const cityId of cityIds) {
    const expectedInCity = expected
      .filter(standing => standing.cityId === cityId)
      .map((standing, index) => ({...standing, cityRank: index + 1}));
    assert.deepEqual(
      (await readStandings(moderator, season, {cityId, limit: 45})).map(
        pickTotals,
      ),
      expectedInCity,
    );
    for (const standing of expectedInCity.slice(-1)) {
      const player = await signIn(server, {id: standing.userId});
      assert.deepEqual(
        pickTotals(
          await player.call('getMyStanding', {params, query: {cityId}}),
        ),
        standing,
      );
    }
  }
}
