import {ApiError} from '@finalka/domain/api/errors';
import type {ReviewFields} from '@finalka/domain/reviews/schemas';
import {lockAccount} from '../account/queries';
import {assertClubVerified, getClub} from '../clubs/queries';
import type {Transaction} from '../database/transaction';
import type {Actor} from '../http/access';
import {assertCanPost} from '../moderation/assertCanPost';
import {maskProfanity} from '../moderation/maskProfanity';

export async function saveReview(
  transaction: Transaction,
  actor: Actor,
  clubId: string,
  {stars, text}: ReviewFields,
): Promise<void> {
  const {sql, now} = transaction;
  const {userId} = actor;
  const account = await lockAccount(transaction, userId);
  if (account.clubId === clubId) {
    throw new ApiError('own_club_review');
  }
  await assertCanPost(sql, userId);
  assertClubVerified(await getClub(sql, clubId));

  const [tombstone] = await sql<{reviewId: string}[]>`
    delete from review_tombstones where user_id = ${userId} and club_id = ${clubId} returning review_id`;
  const row = {
    userId,
    clubId,
    stars,
    text: maskProfanity(text),
    createdAt: now,
    ...(tombstone && {id: tombstone.reviewId, hidden: true}),
  };
  await sql`
    insert into reviews ${sql(row)}
    on conflict (user_id, club_id) do update
      set stars = excluded.stars, text = excluded.text, edited_at = ${now}
      where (reviews.stars, reviews.text) <> (excluded.stars, excluded.text)`;
}
