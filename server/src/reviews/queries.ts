import {ApiError} from '@finalka/domain/api/errors';
import type {Language} from '@finalka/domain/common/language';
import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@finalka/domain/common/schemas';
import type {Review} from '@finalka/domain/reviews/schemas';
import * as z from 'zod';
import {selectPersonColumns} from '../account/personColumns';
import type {Queryable, SqlFragment} from '../database/connect';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';
import type {Actor} from '../http/access';
import {selectVisitedClubIds} from '../players/selectVisitedClubIds';

export interface ReviewKey {
  userId: string;
  clubId: string;
}

const sortKeySchema = z.tuple([instantSchema, idSchema]);

function selectReviews(sql: Queryable, language: Language): SqlFragment {
  return sql`
    select reviews.id, reviews.club_id, stars, text, hidden, reviews.created_at, edited_at,
      ${selectPersonColumns(sql, language)},
      exists (
        select from (${selectVisitedClubIds(sql, sql`reviews.user_id`)}) as visits
        where visits.club_id = reviews.club_id
      ) as has_played
    from reviews join users on users.id = reviews.user_id`;
}

export async function findReview(
  sql: Queryable,
  {userId, clubId}: ReviewKey,
  language: Language,
): Promise<Review | null> {
  const [review] = await sql<Review[]>`
    ${selectReviews(sql, language)} where reviews.user_id = ${userId} and reviews.club_id = ${clubId}`;
  return review ?? null;
}

export async function getReview(
  sql: Queryable,
  key: ReviewKey,
  language: Language,
): Promise<Review> {
  const review = await findReview(sql, key, language);
  if (!review) {
    throw new ApiError('review_not_found');
  }
  return review;
}

export async function listReviews(
  sql: Queryable,
  actor: Actor,
  {clubId, cursor, limit}: PageQuery & {clubId: string},
  language: Language,
): Promise<Page<Review>> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const rows = await sql<Review[]>`
    ${selectReviews(sql, language)}
    where reviews.club_id = ${clubId} and (not hidden or ${actor.isModerator})
      and reviews.user_id not in (select blocked_user_id from blocks where blocks.user_id = ${actor.userId})
      ${sortKey ? sql`and (reviews.created_at, reviews.id) < (${new Date(sortKey[0])}, ${sortKey[1]})` : sql``}
    order by reviews.created_at desc, reviews.id desc
    ${limitToPage(sql, limit)}`;
  return buildPage(rows, limit, review => [review.createdAt, review.id]);
}
