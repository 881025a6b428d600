import type {Transaction} from '../database/transaction';
import {
  selectAuthoredReasons,
  selectRedactedText,
} from '../moderation/eraseReasons';

/** Erases a user's reviews, favourites and unapproved requests. The caller holds the user's row lock. */
export async function eraseClubData(
  {sql}: Transaction,
  userId: string,
): Promise<void> {
  const ownClubId = sql`(select club_id from users where users.id = ${userId})`;
  const hasAuthoredReason = sql`(id, status_reason) in (${selectAuthoredReasons(sql, userId)})`;
  // The trigger on reviews would lock the clubs in arbitrary order, so two erasures could deadlock.
  await sql`
    select from clubs
    where requester_id = ${userId} or id = ${ownClubId} or ${hasAuthoredReason}
      or id in (select club_id from reviews where user_id = ${userId})
    order by id for no key update`;
  await sql`update clubs set status_reason = null where ${hasAuthoredReason}`;
  await sql`update clubs set status_reason = ${selectRedactedText(sql, 'status_reason', userId)} where id = ${ownClubId}`;
  await sql`delete from reviews where user_id = ${userId}`;
  await sql`delete from review_tombstones where user_id = ${userId}`;
  await sql`delete from favourites where user_id = ${userId}`;
  // The reason for a rejection can name the requester.
  await sql`
    update moderator_actions set note = null
    where action = 'reject_club' and target_id in (select id from clubs where requester_id = ${userId})`;
  await sql`delete from clubs where requester_id = ${userId} and status in ('pending', 'rejected')`;
  await sql`update clubs set requester_id = null where requester_id = ${userId}`;
}
