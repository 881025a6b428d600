import {calculatePoints} from '@finalka/domain/rating/points';
import type {Queryable, SqlFragment} from '../database/connect';

/** Sets the points of every player in the given finished tournaments from their places. */
export async function writePoints(
  sql: Queryable,
  tournamentIds: string[],
): Promise<void> {
  const placements = await sql<
    {playerCount: number; place: number; finalTable: boolean}[]
  >`
    select distinct player_count, place, final_table
    from results join registrations using (tournament_id)
    where tournament_id = any(${tournamentIds}::uuid[]) and place is not null`;
  const pointsByPlacement = Object.fromEntries(
    placements.map(placement => [
      `${placement.playerCount}:${placement.place}:${placement.finalTable}`,
      calculatePoints(placement).total,
    ]),
  );
  const points = sql`(points_by_placement -> (player_count || ':' || place || ':' || final_table))::integer`;
  await sql`
    with lookup as materialized (select ${JSON.stringify(pointsByPlacement)}::text::jsonb as points_by_placement)
    update registrations set points = ${points}
    from results, lookup
    where results.tournament_id = registrations.tournament_id
      and results.tournament_id = any(${tournamentIds}::uuid[])
      and points is distinct from ${points}`;
}

/**
 * Creates the `results` row and the points of each finished tournament that matches `condition`
 * and has none yet. Without `finish`, as after a bulk insert, its values are inferred from the rows.
 */
export async function recordResults(
  sql: Queryable,
  condition: SqlFragment,
  finish: {finishedAt: Date; isWinnerMarked: boolean} | null,
): Promise<void> {
  const rows = await sql<{tournamentId: string}[]>`
    insert into results (tournament_id, player_count, is_winner_marked, finished_at)
    select tournaments.id, count(place),
      coalesce(${finish?.isWinnerMarked ?? null}, count(*) filter (where final_table and place > 1) > 0),
      coalesce(${finish?.finishedAt ?? null}, tournaments.updated_at)
    from tournaments left join registrations on registrations.tournament_id = tournaments.id
    where ${condition} and status = 'finished'
    group by tournaments.id
    on conflict do nothing
    returning tournament_id`;
  await writePoints(
    sql,
    rows.map(row => row.tournamentId),
  );
}
