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

const nameSchema = createTextSchema(0, 30);
const sortKeySchema = z.tuple([nameSchema, nameSchema, idSchema]);
const MAX_CODE_POINT = '\u{10ffff}';

/** Reads the index range of the longest word of `searchText`. A name is listed at its first word in that range. */
function selectNameMatches(sql: Queryable, searchText: string): SqlFragment {
  const prefix = sql`(
    select search_word from unnest(tsvector_to_array(extract_name_words(${searchText}))) as search_word
    order by length(search_word) desc, search_word limit 1
  ) collate "C"`;
  return sql`
    select word, display_name, user_id from user_name_words
    where word >= ${prefix} and word < ${prefix} || ${MAX_CODE_POINT}
      and ${matchNameWords(sql, sql`name_words`, searchText)}
      and word = (
        select min(name_word collate "C") from unnest(tsvector_to_array(name_words)) as name_word
        where name_word >= ${prefix}
      )`;
}

/** Rows of `word, display_name, user_id`, which is also their sort key. */
function selectMatches(sql: Queryable, searchText: string): SqlFragment {
  const selectUsers = sql`select '' as word, display_name, id as user_id from users where display_name is not null`;
  if (searchText === '') {
    return sql`${selectUsers} and banned_at is not null`;
  }
  if (idSchema.safeParse(searchText).success) {
    return sql`${selectUsers} and id = ${searchText}`;
  }
  return selectNameMatches(sql, searchText);
}

export async function searchUsers(
  {sql, config}: ServerContext,
  {q: searchText, cursor, limit}: PageQuery & {q: string},
  language: Language,
): Promise<Page<ModeratedUser>> {
  const after = decodeCursor(sortKeySchema, cursor);
  const rows = await sql<(ModeratedUser & {word: string})[]>`
    with page as (
      select * from (${selectMatches(sql, searchText)}) as matches
      ${after ? sql`where (word, display_name, user_id) > (${after[0]}, ${after[1]}, ${after[2]})` : sql``}
      order by word, display_name, user_id
      ${limitToPage(sql, limit)}
    )
    select word, ${selectPersonColumns(sql, language)},
      (select name from cities where id = users.city_id) as city,
      ${selectIsModerator(sql, config)} as is_moderator, users.banned_at is not null as is_banned,
      users.club_id, clubs.name as club_name
    from page
    join users on users.id = page.user_id
    left join clubs on clubs.id = users.club_id
    order by word, page.display_name, page.user_id`;
  return buildPage(rows, limit, user => [
    user.word,
    user.displayName,
    user.userId,
  ]);
}
