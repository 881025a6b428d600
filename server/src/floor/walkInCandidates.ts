import type {Page} from '@finalka/domain/common/schemas';
import type {WalkInCandidate} from '@finalka/domain/floor/schemas';
import * as z from 'zod';
import {selectPersonColumns} from '../account/personColumns';
import type {Queryable, SqlFragment} from '../database/connect';
import {matchNameWords} from '../database/matchNameWords';
import {buildPage, decodeCursor} from '../database/pagination';
import type {RouteRequest} from '../http/handlers';

function selectWaitlist(sql: Queryable, tournamentId: string): SqlFragment {
  return sql`
    select user_id, display_name, extract_name_words(display_name) as name_words,
      row_number() over (order by sequence_number) as waitlist_position
    from waitlist_entries join users on users.id = waitlist_entries.user_id
    where tournament_id = ${tournamentId}`;
}

/** Those who have a result at the tournament's club, and are neither registered nor waiting. */
function selectClubPlayers(sql: Queryable, tournamentId: string): SqlFragment {
  return sql`
    select user_id, display_name, name_words, null::bigint as waitlist_position
    from player_statistics
    where club_id = (select club_id from tournaments where id = ${tournamentId}) and display_name is not null
      and user_id not in (
        select user_id from registrations where tournament_id = ${tournamentId} and state <> 'cancelled'
        union all
        select user_id from waitlist_entries where tournament_id = ${tournamentId}
      )`;
}

/** True when staff may enter this unregistered user by name, without their code. */
export async function isWalkInCandidate(
  sql: Queryable,
  tournamentId: string,
  userId: string,
): Promise<boolean> {
  const rows = await sql`
    select from (${selectWaitlist(sql, tournamentId)} union all ${selectClubPlayers(sql, tournamentId)}) as candidates
    where user_id = ${userId} and display_name is not null`;
  return rows.length > 0;
}

/** The waiting list in its order, then the club's players by name. */
export async function listWalkInCandidates(
  sql: Queryable,
  {params, query, language}: RouteRequest<'listWalkInCandidates'>,
): Promise<Page<WalkInCandidate>> {
  const offset = decodeCursor(z.int32().nonnegative(), query.cursor) ?? 0;
  const nextOffset = offset + query.limit;
  const isMatch =
    query.q === '' ? sql`true` : matchNameWords(sql, sql`name_words`, query.q);
  const rows = await sql<WalkInCandidate[]>`
    select ${selectPersonColumns(sql, language)}, waitlist_position
    from (
      select * from (${selectWaitlist(sql, params.id)}) as waitlist where ${isMatch}
      union all (
        select * from (${selectClubPlayers(sql, params.id)}) as club_players where ${isMatch}
        order by display_name, user_id limit ${nextOffset + 1}
      )
    ) as candidates
    join users on users.id = candidates.user_id and users.deleted_at is null
    order by waitlist_position, candidates.display_name, candidates.user_id
    offset ${offset}`;
  return buildPage(rows, query.limit, () => nextOffset);
}
