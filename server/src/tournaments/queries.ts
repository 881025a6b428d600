import type {Tournament} from '@finalka/domain/tournaments/schemas';
import type {Queryable, SqlFragment} from '../database/connect';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';

export function selectTournaments(sql: Queryable): SqlFragment {
  return sql`
    select tournaments.*, clubs.name as club_name, cities.name as city, cities.time_zone
    from tournaments
    join clubs on clubs.id = tournaments.club_id
    join cities on cities.id = tournaments.city_id`;
}

/** Every change to a tournament or its roster takes this row lock first. */
export async function lockTournament(
  {sql}: Transaction,
  tournamentId: string,
): Promise<Tournament> {
  const rows = await sql<Tournament[]>`
    ${selectTournaments(sql)}
    where tournaments.id = ${tournamentId}
    for no key update of tournaments`;
  return requireRow(rows, 'tournament_not_found');
}
