import type {Queryable, SqlFragment} from '../database/connect';

const MIN_SEGMENT_SIZE = 32;

/**
 * Adds (`sign` 1) or subtracts (`sign` -1) the standings that match `condition` in the rank index.
 * A change to standings is wrapped in a subtraction and an addition, under `lockStandings`.
 */
export async function updateRankIndex(
  sql: Queryable,
  condition: SqlFragment,
  sign: 1 | -1,
): Promise<void> {
  await sql`
    with entries as (
      select season_id, scope.city_id, points, sort_key, ${sign}::integer as delta
      from standings, lateral (values (0), (standings.city_id)) as scope (city_id)
      where ${condition} and scope.city_id is not null
    ), updated_blocks as (
      insert into rank_block_counts as counts
      select season_id, city_id, points / 64, sum(delta) from entries group by 1, 2, 3 order by 1, 2, 3
      on conflict (season_id, city_id, block)
      do update set player_count = counts.player_count + excluded.player_count
    ), updated_points as (
      insert into rank_point_counts as counts
      select season_id, city_id, points, sum(delta) from entries group by 1, 2, 3 order by 1, 2, 3
      on conflict (season_id, city_id, points)
      do update set player_count = counts.player_count + excluded.player_count
    )
    insert into rank_tie_segments as counts
    select season_id, city_id, points, last_sort_key, sum(delta)
    from entries, lateral (
      select last_sort_key from rank_tie_segments
      where (season_id, city_id, points) = (entries.season_id, entries.city_id, entries.points)
        and last_sort_key >= entries.sort_key
      order by last_sort_key limit 1
    ) as segment
    group by 1, 2, 3, 4
    on conflict (season_id, city_id, points, last_sort_key)
    do update set player_count = counts.player_count + excluded.player_count`;
}

/**
 * Re-segments each tie that has a segment, or a remainder, of more than twice the intended size.
 * Ranks are exact without this; it bounds the rows that one rank has to count.
 */
export async function segmentLargeTies(sql: Queryable): Promise<void> {
  await sql`
    create temporary table large_ties as
    select season_id, city_id, points, segment_size
    from rank_point_counts as ties
    left join rank_tie_segments as segments using (season_id, city_id, points),
    greatest(${sql.unsafe(String(MIN_SEGMENT_SIZE))}, sqrt(ties.player_count)::integer / 3) as segment_size
    where ties.player_count > 2 * segment_size
    group by season_id, city_id, points, segment_size, ties.player_count
    having 2 * segment_size < greatest(
      max(segments.player_count), ties.player_count - coalesce(sum(segments.player_count), 0)
    )`;
  await sql`
    delete from rank_tie_segments
    where (season_id, city_id, points) in (select season_id, city_id, points from large_ties)`;
  await sql`
    insert into rank_tie_segments
    select season_id, city_id, points, sort_key, segment_size
    from large_ties as ties, lateral (
      select sort_key, row_number() over (order by sort_key) as position
      from (
        select season_id, sort_key from standings where ties.city_id = 0
        union all
        select season_id, sort_key from standings where city_id = ties.city_id
      ) as scoped
      where season_id = ties.season_id
        and sort_key between int4send(~ties.points) and int4send(~ties.points) || int8send(-1)
    ) as members
    where position % segment_size = 0
    order by 1, 2, 3, 4`;
  await sql`drop table large_ties`;
}
