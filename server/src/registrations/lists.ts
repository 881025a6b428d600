import type {Language} from '@finalka/domain/common/language';
import type {Person} from '@finalka/domain/common/person';
import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@finalka/domain/common/schemas';
import type {Pass} from '@finalka/domain/registrations/pass';
import * as z from 'zod';
import {selectPersonColumns} from '../account/personColumns';
import type {ServerContext} from '../context';
import type {Queryable} from '../database/connect';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';
import {matchAfterCursor, matchSchedule} from '../tournaments/schedule';
import {getSortKey, SUMMARY_JSON_SQL} from '../tournaments/summaries';

const participantSortKeySchema = z.tuple([instantSchema, idSchema]);

export async function listParticipants(
  sql: Queryable,
  tournamentId: string,
  {cursor, limit}: PageQuery,
  language: Language,
): Promise<Page<Person>> {
  const sortKey = decodeCursor(participantSortKeySchema, cursor);
  const rows = await sql<(Person & {registeredAt: string})[]>`
    select ${selectPersonColumns(sql, language)}, registered_at
    from registrations join users on users.id = registrations.user_id
    where tournament_id = ${tournamentId} and state in ('registered', 'checked_in')
      ${sortKey ? sql`and (registered_at, user_id) > (${new Date(sortKey[0])}, ${sortKey[1]})` : sql``}
    order by registered_at, user_id
    ${limitToPage(sql, limit)}`;
  return buildPage(rows, limit, row => [row.registeredAt, row.userId]);
}

export async function listPasses(
  {sql, clock}: ServerContext,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Pass>> {
  const rows = await sql<Pass[]>`
    select ${sql.unsafe(SUMMARY_JSON_SQL)}::json as tournament, registrations.id,
      tournament_id, user_id, token, state, checked_in_at, final_table, place, points
    from registrations
    join tournaments on tournaments.id = registrations.tournament_id
    join clubs on clubs.id = tournaments.club_id
    join cities on cities.id = tournaments.city_id
    where user_id = ${userId} and state in ('registered', 'checked_in') and points is null
      and ${matchSchedule(sql, clock.now())} and ${matchAfterCursor(sql, cursor)}
    order by tournaments.start_at, tournaments.id
    ${limitToPage(sql, limit)}`;
  return buildPage(rows, limit, pass => getSortKey(pass.tournament));
}
