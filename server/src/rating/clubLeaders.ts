import type {Language} from '@finalka/domain/common/language';
import type {PageQuery} from '@finalka/domain/common/schemas';
import type {ClubLeadersPage, Leader} from '@finalka/domain/rating/schemas';
import {selectPersonColumns} from '../account/personColumns';
import type {ServerContext} from '../context';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';
import {requireRow} from '../database/rows';
import {findLatestSeason} from './seasonQueries';
import {sortKeySchema} from './standings';

export async function listClubLeaders(
  {sql, clock}: ServerContext,
  clubId: string,
  {cursor, limit}: PageQuery,
  language: Language,
): Promise<ClubLeadersPage> {
  const lastSortKey = sql`decode(${decodeCursor(sortKeySchema, cursor) ?? ''}, 'hex')`;
  const [season, clubs] = await Promise.all([
    findLatestSeason(sql, clock.now()),
    sql`select id from clubs where id = ${clubId}`,
  ]);
  requireRow(clubs, 'club_not_found');
  if (!season) {
    return {season, items: [], nextCursor: null};
  }
  const isInClub = sql`club_id = ${clubId} and season_id = ${season.id}`;
  const rows = await sql<(Leader & {cursorKey: string})[]>`
    select points, played, wins, encode(sort_key, 'hex') as cursor_key, ${selectPersonColumns(sql, language)},
      row_number() over (order by sort_key)
        + (select count(*) from club_standings where ${isInClub} and sort_key <= ${lastSortKey}) as rank
    from (
      select * from club_standings where ${isInClub} and sort_key > ${lastSortKey}
      order by sort_key ${limitToPage(sql, limit)}
    ) as page
    join users on users.id = page.user_id
    order by sort_key`;
  return {season, ...buildPage(rows, limit, row => row.cursorKey)};
}
