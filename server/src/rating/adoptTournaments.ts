import type {Transaction} from '../database/transaction';
import {syncTop100} from '../players/syncTop100';
import {rebuildStandings} from '../results/rebuildDerivedTables';
import {lockStandings} from './lockStandings';

interface Reassignment {
  status: string;
  oldSeasonId: string | null;
  newSeasonId: string | null;
}

/** Serializes changes to seasons' dates. Take it before any tournament lock. */
export async function lockSeasonDates({sql}: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('season dates'))`;
}

/**
 * Moves every tournament to the season that contains its start in club time, with its points.
 * The row locks order this against Finish: either the result is recounted here, or Finish sees the new season.
 */
export async function adoptTournaments(
  transaction: Transaction,
): Promise<void> {
  const {sql} = transaction;
  const reassignments = await sql<Reassignment[]>`
    with misassigned as (
      select tournaments.id, season_id as old_season_id, new_season_id
      from tournaments
      join cities on cities.id = tournaments.city_id,
      lateral (
        select (
          select id from seasons
          where (start_at at time zone time_zone)::date between start_date and end_date
        ) as new_season_id
      ) as assignment
      where season_id is distinct from new_season_id
      order by tournaments.id
      for no key update of tournaments
    )
    update tournaments set season_id = new_season_id
    from misassigned where misassigned.id = tournaments.id
    returning status, old_season_id, new_season_id`;

  const seasonIds = new Set(
    reassignments
      .filter(({status}) => status === 'finished')
      .flatMap(({oldSeasonId, newSeasonId}) => [oldSeasonId, newSeasonId])
      .filter(seasonId => seasonId !== null),
  );
  await lockStandings(transaction);
  if (seasonIds.size > 0) {
    await rebuildStandings(
      transaction,
      sql`season_id = any(${[...seasonIds]}::uuid[])`,
    );
  }
  await syncTop100(transaction);
}
