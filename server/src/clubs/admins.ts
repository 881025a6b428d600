import {ApiError} from '@finalka/domain/api/errors';
import {createClubAlerts} from '../alerts/createAlerts';
import {publishChatAccess} from '../chat/publishChatAccess';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';
import {setContentHidden} from '../moderation/content';
import {logModeratorAction} from '../moderation/logModeratorAction';
import {getClub, lockClub} from './queries';

interface AdminChange {
  moderatorId: string;
  clubId: string;
  userId: string;
}

async function lockPlayer(
  {sql}: Transaction,
  userId: string,
): Promise<{clubId: string | null}> {
  const rows = await sql<{clubId: string | null}[]>`
    select club_id from users where id = ${userId} and display_name is not null for no key update`;
  return requireRow(rows, 'user_not_found');
}

/** An admin's review must not count in their club's rating. Hiding it, unlike deletion, can be reversed. */
async function hideAdminReview(
  transaction: Transaction,
  {moderatorId, clubId, userId}: AdminChange,
): Promise<void> {
  const [review] = await transaction.sql<{id: string}[]>`
    select id from reviews where user_id = ${userId} and club_id = ${clubId}`;
  if (review) {
    await setContentHidden(transaction, moderatorId, {
      kind: 'review',
      contentId: review.id,
      hidden: true,
    });
  }
}

export async function assignClubAdmin(
  transaction: Transaction,
  {moderatorId, clubId, userId}: AdminChange,
): Promise<void> {
  const {sql} = transaction;
  const player = await lockPlayer(transaction, userId);
  const club = await lockClub(transaction, clubId);
  if (player.clubId === clubId) {
    return;
  }
  if (club.status !== 'verified') {
    throw new ApiError('club_not_verified');
  }
  if (player.clubId !== null) {
    const otherClub = await getClub(sql, player.clubId);
    throw new ApiError('admin_of_another_club', {clubName: otherClub.name});
  }
  await sql`update users set club_id = ${clubId} where id = ${userId}`;
  await hideAdminReview(transaction, {moderatorId, clubId, userId});
  await publishChatAccess(transaction, userId, clubId);
  await createClubAlerts(transaction, {
    kind: 'admin_assigned',
    clubId,
    userIds: [userId],
  });
  await logModeratorAction(transaction, {
    moderatorId,
    action: 'assign_admin',
    targetId: userId,
    note: club.name,
  });
}

export async function removeClubAdmin(
  transaction: Transaction,
  {moderatorId, clubId, userId}: AdminChange,
): Promise<void> {
  const {sql} = transaction;
  const player = await lockPlayer(transaction, userId);
  const club = await getClub(sql, clubId);
  if (player.clubId !== clubId) {
    return;
  }
  await sql`update users set club_id = null where id = ${userId}`;
  await publishChatAccess(transaction, userId, clubId);
  await logModeratorAction(transaction, {
    moderatorId,
    action: 'remove_admin',
    targetId: userId,
    note: club.name,
  });
}
