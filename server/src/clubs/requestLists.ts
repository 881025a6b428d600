import type {ClubRequest, ClubStatus} from '@finalka/domain/clubs/schemas';
import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@finalka/domain/common/schemas';
import * as z from 'zod';
import type {Queryable} from '../database/connect';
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

export async function listClubsByStatus(
  sql: Queryable,
  {status, cursor, limit}: PageQuery & {status: ClubStatus},
): Promise<Page<ClubRequest>> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const rows = await sql<ClubRow[]>`
    ${selectClubs(sql)}
    where status = ${status}
      ${sortKey ? sql`and (created_at, clubs.id) > (${new Date(sortKey[0])}, ${sortKey[1]})` : sql``}
    order by created_at, clubs.id
    ${limitToPage(sql, limit)}`;
  return buildRequestPage(rows, limit);
}
