import type {Page} from '@finalka/domain/common/schemas';
import {matchesSearch} from '@finalka/domain/common/searchText';
import type {WalkInCandidate} from '@finalka/domain/floor/schemas';
import * as z from 'zod';
import {selectPersonColumns} from '../account/personColumns';
import type {Queryable, SqlFragment} from '../database/connect';
import {buildPage, decodeCursor} from '../database/pagination';
import type {RouteRequest} from '../http/handlers';

/** The users whom staff may enter by name: the waiting list, and those who have a result at the club. */
export function selectCandidateIds(
  sql: Queryable,
  tournamentId: string,
): SqlFragment {
  return sql`
    select user_id from waitlist_entries where tournament_id = ${tournamentId}
    union all
    select user_id from player_statistics
    where club_id = (select club_id from tournaments where id = ${tournamentId})`;
}

// One club has few enough players to search them here, by the same rule as on the screens.
export async function listWalkInCandidates(
  sql: Queryable,
  {params, query, language}: RouteRequest<'listWalkInCandidates'>,
): Promise<Page<WalkInCandidate>> {
  const offset = decodeCursor(z.int().nonnegative(), query.cursor) ?? 0;
  const candidates = await sql<WalkInCandidate[]>`
    select ${selectPersonColumns(sql, language)}, waitlist_position
    from users
    left join (
      select user_id, row_number() over (order by sequence_number) as waitlist_position
      from waitlist_entries where tournament_id = ${params.id}
    ) as waitlist on waitlist.user_id = users.id
    where users.id in (${selectCandidateIds(sql, params.id)}) and users.deleted_at is null
      and not exists (
        select from registrations
        where tournament_id = ${params.id} and registrations.user_id = users.id and state <> 'cancelled'
      )
    order by waitlist_position, users.display_name, users.id`;
  const matches = candidates.filter(candidate =>
    matchesSearch(candidate.displayName, query.q),
  );
  return buildPage(
    matches.slice(offset),
    query.limit,
    () => offset + query.limit,
  );
}
