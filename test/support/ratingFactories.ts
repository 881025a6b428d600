import {runTransaction} from '../../server/src/database/transaction';
import {findSeasonId} from '../../server/src/rating/findSeasonId';
import {applyResults} from '../../server/src/results/applyResults';
import {CITY_IDS, getModerator} from './factories';

export async function createSeason(
  server,
  startDate,
  endDate,
  name = `Season ${startDate}`,
) {
  const moderator = await getModerator(server);
  return moderator.call('createSeason', {body: {name, startDate, endDate}});
}

/** Players without sessions, spread over `cityIds`. Their ids ascend, and each pair shares a creation time. */
export function insertPlayers(
  {sql, clock},
  playerCount,
  cityIds = [CITY_IDS.kazan],
) {
  return sql`
    insert into users (id, display_name, city_id, created_at)
    select id, 'Rival ' || number, (${cityIds}::integer[])[(number - 1) % ${cityIds.length} + 1],
      ${clock.now()}::timestamptz + number / 2 * interval '1 ms'
    from (
      select id, row_number() over (order by id) as number
      from (select gen_random_uuid() as id from generate_series(1, ${playerCount}::integer)) as ids
    ) as numbered
    order by number
    returning *`;
}

/** Finishes a tournament in one transaction, without the floor's requests. `players` is in finishing order. */
export function insertResult(
  server,
  club,
  players,
  {
    startAt = server.clock.now(),
    finalTableSize = 1,
    title = 'Вечерний дипстек',
  } = {},
) {
  return runTransaction(server.context, async transaction => {
    const {sql, now} = transaction;
    const {timeZone} = server.context.cities.get(club.cityId);
    const [tournament] = await sql`
      insert into tournaments ${sql({
        clubId: club.id,
        cityId: club.cityId,
        seasonId: await findSeasonId(transaction, startAt, timeZone),
        title,
        startAt,
        lateRegEndAt: startAt,
        capacity: 500,
        registeredCount: players.length,
        buyIn: 0,
        status: 'finished',
        updatedAt: now,
      })} returning *`;
    await sql`
      insert into registrations (tournament_id, user_id, token, state, registered_at, checked_in_at, place, final_table)
      select ${tournament.id}, user_id, md5(gen_random_uuid()::text), 'checked_in', ${startAt}, ${startAt},
        place, place <= ${finalTableSize}
      from unnest(${players.map(player => player.id)}::uuid[]) with ordinality as players (user_id, place)`;
    await applyResults(transaction, tournament.id, {
      isWinnerMarked: finalTableSize > 1,
    });
    return tournament;
  });
}

/** The whole leaderboard, read page by page. */
export async function readStandings(client, season, query = {}) {
  const standings = [];
  let cursor;
  do {
    const page = await client.call('listStandings', {
      params: {id: season.id},
      query: {limit: 100, ...query, cursor},
    });
    standings.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return standings;
}
