import {lockAccount} from '../account/queries';
import type {Transaction} from '../database/transaction';
import type {ReviewKey} from './queries';

export async function deleteReview(
  transaction: Transaction,
  {userId, clubId}: ReviewKey,
): Promise<void> {
  await lockAccount(transaction, userId);
  await transaction.sql`
    with deleted as (delete from reviews where user_id = ${userId} and club_id = ${clubId} returning *)
    insert into review_tombstones (user_id, club_id, review_id)
    select user_id, club_id, id from deleted where hidden`;
}
