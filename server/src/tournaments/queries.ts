import type {
  SeriesScope,
  Tournament,
  TournamentDetail,
} from '@finalka/domain/tournaments/schemas';
import type {Queryable, SqlFragment} from '../database/connect';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';
import {selectWaitlistPosition} from '../registrations/queries';

function selectTournaments(sql: Queryable): SqlFragment {
  return sql`
    select tournaments.*, clubs.name as club_name, cities.name as city, cities.time_zone
    from tournaments
    join clubs on clubs.id = tournaments.club_id
    join cities on cities.id = tournaments.city_id`;
}

// The lock precedes the joins, which would drop a row whose city_id changed during the wait.
function lockTournaments(
  sql: Queryable,
  condition: SqlFragment,
): Promise<Tournament[]> {
  return sql<Tournament[]>`
    with tournaments as (select * from tournaments where ${condition} order by id for no key update)
    ${selectTournaments(sql)}`;
}

/** Every change to a tournament or its roster takes this row lock first. */
export async function lockTournament(
  {sql}: Transaction,
  tournamentId: string,
): Promise<Tournament> {
  const rows = await lockTournaments(sql, sql`id = ${tournamentId}`);
  return requireRow(rows, 'tournament_not_found');
}

/** Locks the unfinished tournaments that match `condition`, in id order to avoid deadlocks. */
export function lockActiveTournaments(
  {sql}: Transaction,
  condition: SqlFragment,
): Promise<Tournament[]> {
  return lockTournaments(
    sql,
    sql`status not in ('finished', 'cancelled') and ${condition}`,
  );
}

/** Locks a tournament and, with the scope `following`, the later unfinished ones of its series. */
export async function lockSeries(
  transaction: Transaction,
  tournamentId: string,
  scope: SeriesScope,
): Promise<{tournament: Tournament; following: Tournament[]}> {
  const {sql} = transaction;
  const series =
    scope === 'following'
      ? await lockActiveTournaments(
          transaction,
          sql`tournaments.id in (
            select later.id from tournaments as origin
            join tournaments as later on later.series_id = origin.series_id and later.start_at >= origin.start_at
            where origin.id = ${tournamentId})`,
        )
      : [];
  return {
    tournament: await lockTournament(transaction, tournamentId),
    following: series.filter(({id}) => id !== tournamentId),
  };
}

export async function getTournament(
  sql: Queryable,
  tournamentId: string,
): Promise<Tournament> {
  const rows = await sql<
    Tournament[]
  >`${selectTournaments(sql)} where tournaments.id = ${tournamentId}`;
  return requireRow(rows, 'tournament_not_found');
}

export async function getTournamentDetail(
  sql: Queryable,
  tournamentId: string,
  userId: string,
): Promise<TournamentDetail> {
  const rows = await sql<TournamentDetail[]>`
    select tournament.*, seasons.name as season_name, registrations.state as registration_state,
      (select count(*) from waitlist_entries where tournament_id = tournament.id) as waitlist_count,
      (${selectWaitlistPosition(sql, tournamentId, userId)}) as waitlist_position
    from (${selectTournaments(sql)} where tournaments.id = ${tournamentId}) as tournament
    left join seasons on seasons.id = tournament.season_id
    left join registrations on registrations.tournament_id = tournament.id and registrations.user_id = ${userId}`;
  return requireRow(rows, 'tournament_not_found');
}
