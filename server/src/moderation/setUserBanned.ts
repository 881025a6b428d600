import {ApiError} from '@finalka/domain/api/errors';
import {selectIsModerator} from '../account/queries';
import {publishChatAccess} from '../chat/publishChatAccess';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';
import {logModeratorAction} from './logModeratorAction';

export async function setUserBanned(
  transaction: Transaction,
  moderatorId: string,
  userId: string,
  isBanned: boolean,
): Promise<void> {
  const {sql, now, config} = transaction;
  const user = requireRow(
    await sql<{isBanned: boolean; isModerator: boolean}[]>`
      select banned_at is not null as is_banned, ${selectIsModerator(sql, config)} as is_moderator
      from users where id = ${userId} and display_name is not null
      for no key update`,
    'user_not_found',
  );
  if (user.isBanned === isBanned) {
    return;
  }
  if (isBanned && user.isModerator) {
    throw new ApiError('cannot_ban_moderator');
  }
  await sql`update users set banned_at = ${isBanned ? now : null} where id = ${userId}`;
  await logModeratorAction(transaction, {
    moderatorId,
    action: isBanned ? 'ban_user' : 'unban_user',
    targetId: userId,
  });
  await publishChatAccess(transaction, userId);
}
