import type {ClubRequest, ClubStatus} from '@finalka/domain/clubs/schemas';
import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@finalka/domain/common/schemas';
import * as z from 'zod';
import type {Queryable} from '../database/connect';
import {matchNameWords} from '../database/matchNameWords';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';
import {addRatingSummary, selectClubs, type ClubRow} from './queries';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

function buildRequestPage(rows: ClubRow[], limit: number): Page<ClubRequest> {
  return buildPage(rows.map(addRatingSummary), limit, club => [
    club.createdAt,
    club.id,
  ]);
}

export async function listOwnRequests(
  sql: Queryable,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<ClubRequest>> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const rows = await sql<ClubRow[]>`
    ${selectClubs(sql)}
    where requester_id = ${userId}
      ${sortKey ? sql`and (created_at, clubs.id) < (${new Date(sortKey[0])}, ${sortKey[1]})` : sql``}
    order by created_at desc, clubs.id desc
    ${limitToPage(sql, limit)}`;
  return buildRequestPage(rows, limit);
}

export async function listModeratedClubs(
  sql: Queryable,
  {
    status,
    q: searchText,
    cursor,
    limit,
  }: PageQuery & {status: ClubStatus; q: string},
): Promise<Page<ClubRequest>> {
  const condition =
    searchText === ''
      ? sql`status = ${status}`
      : matchNameWords(
          sql,
          sql`extract_name_words(clubs.name || ' ' || cities.name)`,
          searchText,
        );
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const rows = await sql<ClubRow[]>`
    ${selectClubs(sql)}
    where ${condition}
      ${sortKey ? sql`and (created_at, clubs.id) > (${new Date(sortKey[0])}, ${sortKey[1]})` : sql``}
    order by created_at, clubs.id
    ${limitToPage(sql, limit)}`;
  return buildRequestPage(rows, limit);
}
