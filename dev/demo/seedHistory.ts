import {toClubTime} from '@finalka/domain/common/clubTime';
import {ACHIEVEMENTS} from '@finalka/domain/players/achievements';
import type {ServerContext} from '../../server/src/context';
import {
  runTransaction,
  type Transaction,
} from '../../server/src/database/transaction';
import {rebuildDerivedTables} from '../../server/src/results/rebuildDerivedTables';
import content from './content.json' with {type: 'json'};
import type {DemoPeople} from './seedPeople';
import {HISTORY_DAY_COUNT} from './seedSeasons';

const DAYS_PER_TOURNAMENT = 3;
const ATTENDANCE_PROBABILITY = 0.78;
const GUEST_PROBABILITY = 0.03;
const NO_SHOW_PROBABILITY = 0.08;
const FINAL_TABLE_SIZE = 6;
const DAYS_BETWEEN_DEBUTS = 9;

async function insertFinishedTournaments({
  sql,
  now,
}: Transaction): Promise<void> {
  const today = toClubTime(now, 'Europe/Moscow').day;
  await sql`
    insert into tournaments (
      club_id, city_id, season_id, title, description, start_at, late_reg_end_at,
      capacity, buy_in, status, updated_at
    )
    select clubs.id, clubs.city_id, seasons.id,
      (${content.titles}::text[])[1 + days_ago % ${content.titles.length}], ${content.description},
      start_at, start_at + interval '2 hours', 36, 500 * (1 + days_ago % 3), 'finished', start_at
    from clubs
    join cities on cities.id = clubs.city_id
    cross join lateral (
      -- The reference to clubs.id makes PostgreSQL draw the days again for each club.
      select clubs.id, min_days_ago + floor(random() * ${DAYS_PER_TOURNAMENT})::integer as days_ago
      from generate_series(1, ${HISTORY_DAY_COUNT}::integer, ${DAYS_PER_TOURNAMENT}::integer) as min_days_ago
    ) as days
    join seasons on ${today}::date - days_ago between start_date and end_date
    cross join timezone(cities.time_zone, ${today}::date - days_ago + time '19:00') as start_at`;
}

/** A regular with a lower index has played for longer and places higher. Regulars also visit their city's other clubs. */
async function insertResults(
  {sql, now}: Transaction,
  {clubs}: DemoPeople,
): Promise<void> {
  const regulars = clubs.flatMap(club =>
    club.regulars.map((user, index) => ({
      user_id: user.id,
      home_club_id: club.id,
      home_city_id: club.cityId,
      debut_days_ago: (club.regulars.length - index) * DAYS_BETWEEN_DEBUTS,
      handicap: 1 + index / club.regulars.length,
    })),
  );
  await sql`
    with entries as materialized (
      select tournaments.id as tournament_id, user_id, start_at,
        random() >= ${NO_SHOW_PROBABILITY} as has_played, random() * handicap as sort_key
      from tournaments
      join json_to_recordset(${JSON.stringify(regulars)}::text::json) as regulars (
        user_id uuid, home_club_id uuid, home_city_id integer, debut_days_ago integer, handicap real
      ) on home_city_id = city_id
      where start_at > ${now}::timestamptz - debut_days_ago * interval '1 day'
        and random() < case when home_club_id = club_id
          then ${ATTENDANCE_PROBABILITY}::real else ${GUEST_PROBABILITY}::real end
    ), results as (
      select *, case when has_played
        then row_number() over (partition by tournament_id, has_played order by sort_key) end as place
      from entries
    )
    insert into registrations (tournament_id, user_id, token, state, registered_at, checked_in_at, place, final_table)
    select tournament_id, user_id, md5(random()::text), case when has_played then 'checked_in' else 'no_show' end,
      start_at - interval '1 day', case when has_played then start_at end,
      place, has_played and place <= ${FINAL_TABLE_SIZE}
    from results`;
  await sql`
    update tournaments set registered_count = (
      select count(*) from registrations where tournament_id = tournaments.id and state = 'checked_in'
    )`;
}

/** Dates each achievement by the tournament or the season that earned it. */
async function backdateAchievements({sql}: Transaction): Promise<void> {
  await sql`
    with totals as (
      select user_id, checked_in_at, count(*) over history as played,
        count(*) filter (where place = 1) over history as wins,
        count(*) filter (where final_table) over history as final_tables
      from registrations where state = 'checked_in'
      window history as (partition by user_id order by checked_in_at)
    ), milestones as (
      select user_id, code, min(checked_in_at) as reached_at
      from totals, lateral (values
        ('first_check_in', true),
        ('first_win', wins > 0),
        ('ten_tournaments', played >= ${ACHIEVEMENTS.ten_tournaments.target}),
        ('five_final_tables', final_tables >= ${ACHIEVEMENTS.five_final_tables.target})
      ) as achievements (code, is_reached)
      where is_reached
      group by user_id, code
    )
    update user_achievements set earned_at = reached_at from milestones
    where (milestones.user_id, milestones.code) = (user_achievements.user_id, user_achievements.code)`;
  await sql`
    update user_achievements set earned_at = (select min(end_date) + 1 from seasons) where code = 'top_100'`;
}

/** Fills both seasons with finished tournaments. */
export async function seedHistory(
  context: ServerContext,
  people: DemoPeople,
): Promise<void> {
  await runTransaction(context, async transaction => {
    await transaction.sql`select setseed(0)`;
    await insertFinishedTournaments(transaction);
    await insertResults(transaction, people);
    await rebuildDerivedTables(transaction);
    await backdateAchievements(transaction);
  });
}
