import type {Language} from '@finalka/domain/common/language';
import {
  createTextSchema,
  idSchema,
  type Page,
  type PageQuery,
} from '@finalka/domain/common/schemas';
import type {ModeratedUser} from '@finalka/domain/moderation/schemas';
import * as z from 'zod';
import {selectPersonColumns} from '../account/personColumns';
import {selectIsModerator} from '../account/queries';
import type {ServerContext} from '../context';
import type {Queryable, SqlFragment} from '../database/connect';
import {matchNameWords} from '../database/matchNameWords';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';

const sortKeySchema = z.tuple([createTextSchema(0, 30), idSchema]);

function buildSearchCondition(sql: Queryable, searchText: string): SqlFragment {
  if (searchText === '') {
    return sql`users.banned_at is not null`;
  }
  if (idSchema.safeParse(searchText).success) {
    return sql`users.id = ${searchText}`;
  }
  return matchNameWords(sql, sql`users.display_name`, searchText);
}

export async function searchUsers(
  {sql, config}: ServerContext,
  {q: searchText, cursor, limit}: PageQuery & {q: string},
  language: Language,
): Promise<Page<ModeratedUser>> {
  const after = decodeCursor(sortKeySchema, cursor);
  const rows = await sql<ModeratedUser[]>`
    with matches as (
      select * from users
      where display_name is not null and ${buildSearchCondition(sql, searchText)}
        ${after ? sql`and (display_name, id) > (${after[0]}, ${after[1]})` : sql``}
      order by display_name, id
      ${limitToPage(sql, limit)}
    )
    select ${selectPersonColumns(sql, language)}, cities.name as city,
      ${selectIsModerator(sql, config)} as is_moderator, users.banned_at is not null as is_banned,
      users.club_id, clubs.name as club_name
    from matches as users
    join cities on cities.id = users.city_id
    left join clubs on clubs.id = users.club_id
    order by users.display_name, users.id`;
  return buildPage(rows, limit, user => [user.displayName, user.userId]);
}
