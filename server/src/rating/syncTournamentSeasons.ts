import type {Queryable, SqlFragment} from '../database/connect';
import type {Transaction} from '../database/transaction';
import {syncTop100} from '../players/syncTop100';
import {addToStandings, selectResultDeltas} from '../results/totals';
import {lockStandings} from './lockStandings';
import {segmentLargeTies, updateRankIndex} from './rankIndex';

interface Reassignment {
  id: string;
  oldSeasonId: string | null;
  newSeasonId: string | null;
}

/** Serializes changes to seasons' dates. Take it before any tournament lock. */
export async function lockSeasonDates({sql}: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('season dates'))`;
}

/**
 * The tournaments that can be in the wrong season: those outside their season or near its ends, and those
 * without a season that are in or near one. A margin of a day covers every club's offset from UTC.
 */
function selectCandidateIds(sql: Queryable): SqlFragment {
  return sql`
    select candidates.id from seasons, lateral (
      select id from tournaments where season_id = seasons.id and start_at < (start_date + 1)::timestamptz
      union all
      select id from tournaments where season_id = seasons.id and start_at >= end_date::timestamptz
      union all
      select id from tournaments
      where season_id is null and start_at between (start_date - 1)::timestamptz and (end_date + 2)::timestamptz
    ) as candidates`;
}

function lockMisassignedTournaments({
  sql,
}: Transaction): Promise<Reassignment[]> {
  return sql<Reassignment[]>`
    select tournaments.id, season_id as old_season_id, new_season_id
    from tournaments
    join cities on cities.id = tournaments.city_id,
    lateral (
      select (
        select id from seasons
        where (start_at at time zone time_zone)::date between start_date and end_date
      ) as new_season_id
    ) as assignment
    where tournaments.id = any(array(${selectCandidateIds(sql)})) and season_id is distinct from new_season_id
    order by tournaments.id
    for no key update of tournaments`;
}

/** Subtracts the tournaments' results from their old seasons and adds them to the new ones. */
async function reassignTournaments(
  {sql}: Transaction,
  reassignments: Reassignment[],
): Promise<void> {
  const tournamentIds = reassignments.map(({id}) => id);
  const seasonIds = new Set(
    reassignments
      .flatMap(({oldSeasonId, newSeasonId}) => [oldSeasonId, newSeasonId])
      .filter(seasonId => seasonId !== null),
  );
  const isMoved = sql`tournaments.id = any(${tournamentIds}::uuid[])`;
  const isAffected = sql`
    season_id = any(${[...seasonIds]}::uuid[]) and user_id in (
      select user_id from registrations where tournament_id = any(${tournamentIds}::uuid[]) and points is not null
    )`;

  // With the default 4 MB, grouping a national season's results spills to disk.
  await sql`set local work_mem = '128MB'`;
  await updateRankIndex(sql, isAffected, -1);
  await addToStandings(sql, selectResultDeltas(sql, isMoved, -1));
  for (const table of ['standings', 'club_standings']) {
    await sql`delete from ${sql(table)} where ${isAffected} and played = 0`;
  }
  await sql`
    update tournaments set season_id = "newSeasonId"
    from json_to_recordset(${JSON.stringify(reassignments)}::text::json) as moved (id uuid, "newSeasonId" uuid)
    where moved.id = tournaments.id`;
  await addToStandings(sql, selectResultDeltas(sql, isMoved, 1));
  await updateRankIndex(sql, isAffected, 1);
  await segmentLargeTies(sql);
}

/**
 * Moves every tournament to the season that contains its start in club time, with its points.
 * The row locks order this against Finish: either the result is moved here, or Finish sees the new season.
 */
export async function syncTournamentSeasons(
  transaction: Transaction,
): Promise<void> {
  const reassignments = await lockMisassignedTournaments(transaction);
  await lockStandings(transaction);
  if (reassignments.length > 0) {
    await reassignTournaments(transaction, reassignments);
  }
  await syncTop100(transaction);
}
