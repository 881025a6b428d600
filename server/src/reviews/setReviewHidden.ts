import type {Transaction} from '../database/transaction';

/** The trigger on `reviews` updates the club's star counts. */
export async function setReviewHidden(
  {sql}: Transaction,
  reviewId: string,
  hidden: boolean,
): Promise<void> {
  await sql`update reviews set hidden = ${hidden} where id = ${reviewId}`;
}
