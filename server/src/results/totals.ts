import type {Queryable, SqlFragment} from '../database/connect';

/** One row of addends per counted result in the tournaments that match `condition`. `sign` -1 negates them. */
export function selectResultDeltas(
  sql: Queryable,
  condition: SqlFragment,
  sign: 1 | -1,
): SqlFragment {
  return sql`
    select user_id, season_id, club_id, sign as played, sign * points as points, sign * place as place,
      sign * (place = 1)::integer as wins, sign * (final_table or place = 1)::integer as final_tables
    from tournaments
    join registrations on registrations.tournament_id = tournaments.id
    cross join (select ${sign}::integer as sign) as direction
    where ${condition} and points is not null`;
}

export async function addToStatistics(
  sql: Queryable,
  deltas: SqlFragment,
): Promise<void> {
  await sql`
    insert into player_statistics as totals (user_id, club_id, display_name, played, wins, final_tables, place_sum)
    select user_id, club_id, (select display_name from users where id = user_id),
      sum(played), sum(wins), sum(final_tables), sum(place)
    from (${deltas}) as deltas
    group by user_id, club_id
    order by user_id
    on conflict (user_id, club_id) do update set
      played = totals.played + excluded.played,
      wins = totals.wins + excluded.wins,
      final_tables = totals.final_tables + excluded.final_tables,
      place_sum = totals.place_sum + excluded.place_sum`;
}

/** Updates national and club standings. The caller updates the rank index. */
export async function addToStandings(
  sql: Queryable,
  deltas: SqlFragment,
): Promise<void> {
  await sql`
    with deltas as (
      select deltas.*, created_at, display_name, photo_id, coalesce(city_id, former_city_id) as city_id
      from (${deltas}) as deltas join users on users.id = deltas.user_id
      where season_id is not null
    ), updated_club_standings as (
      insert into club_standings as totals (season_id, club_id, user_id, user_created_at, points, played, wins)
      select season_id, club_id, user_id, created_at, sum(points), sum(played), sum(wins)
      from deltas group by user_id, season_id, club_id, created_at
      order by user_id
      on conflict (user_id, season_id, club_id) do update set
        points = totals.points + excluded.points,
        played = totals.played + excluded.played,
        wins = totals.wins + excluded.wins
    )
    insert into standings as totals (
      season_id, user_id, user_created_at, display_name, photo_id, city_id, points, played, wins, final_tables
    )
    select season_id, user_id, created_at, display_name, photo_id, city_id,
      sum(points), sum(played), sum(wins), sum(final_tables)
    from deltas group by user_id, season_id, created_at, display_name, photo_id, city_id
    order by season_id, sum(points) desc
    on conflict (user_id, season_id) do update set
      points = totals.points + excluded.points,
      played = totals.played + excluded.played,
      wins = totals.wins + excluded.wins,
      final_tables = totals.final_tables + excluded.final_tables`;
}
