import type {ClubSummary} from '@finalka/domain/clubs/schemas';
import {
  createTextSchema,
  idSchema,
  type Page,
  type PageQuery,
} from '@finalka/domain/common/schemas';
import * as z from 'zod';
import type {ServerContext} from '../context';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';
import {
  addRatingSummary,
  matchFutureTournaments,
  selectClubs,
  type ClubRow,
} from './queries';

interface CatalogueQuery extends PageQuery {
  cityId?: number;
  favouritedByUserId?: string;
}

type CatalogueRow = ClubRow &
  (
    | {tournamentId: null}
    | {tournamentId: string; title: string; startAt: string}
  );

const nameSchema = createTextSchema(0, 100);
const sortKeySchema = z.tuple([nameSchema, nameSchema, idSchema]);

function toClubSummary(row: CatalogueRow): ClubSummary {
  return {
    ...addRatingSummary(row),
    nextTournament:
      row.tournamentId === null
        ? null
        : {id: row.tournamentId, title: row.title, startAt: row.startAt},
  };
}

export async function listCatalogue(
  {sql, clock}: ServerContext,
  {cityId, favouritedByUserId, cursor, limit}: CatalogueQuery,
): Promise<Page<ClubSummary>> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const rows = await sql<CatalogueRow[]>`
    select page.*, next_tournament.*
    from (
      ${selectClubs(sql)}
      where clubs.status = 'verified'
        ${cityId ? sql`and clubs.city_id = ${cityId}` : sql``}
        ${favouritedByUserId ? sql`and clubs.id in (select club_id from favourites where user_id = ${favouritedByUserId})` : sql``}
        ${sortKey ? sql`and (cities.name, clubs.name, clubs.id) > (${sortKey[0]}, ${sortKey[1]}, ${sortKey[2]})` : sql``}
      order by cities.name, clubs.name, clubs.id
      ${limitToPage(sql, limit)}
    ) as page
    left join lateral (
      select id as tournament_id, title, start_at from tournaments
      where club_id = page.id and ${matchFutureTournaments(sql, clock.now())}
      order by start_at, id
      limit 1
    ) as next_tournament on true
    order by page.city, page.name, page.id`;
  return buildPage(rows.map(toClubSummary), limit, club => [
    club.city,
    club.name,
    club.id,
  ]);
}
