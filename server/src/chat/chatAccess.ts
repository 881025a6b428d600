import type {ErrorCode} from '@finalka/domain/api/errors';
import {selectIsModerator} from '../account/queries';
import type {Config} from '../config';
import type {Queryable, SqlFragment} from '../database/connect';
import {selectVisitedClubIds} from '../players/selectVisitedClubIds';

interface ChatRights {
  clubId: string;
  hasProfile: boolean;
  isBanned: boolean;
  isMember: boolean;
}

interface ChatAccess {
  /** Null when no verified club has the channel. */
  clubId: string | null;
  /** Why the user cannot write, or null for a member. */
  errorCode: ErrorCode | null;
}

/** The clubs that the user administers, has favourited or has checked in at. Ids can repeat. */
export function selectMemberClubIds(
  sql: Queryable,
  userId: string,
): SqlFragment {
  return sql`
    select club_id from users where id = ${userId}
    union all
    select club_id from favourites where user_id = ${userId}
    union all
    ${selectVisitedClubIds(sql, userId)}`;
}

function getAccessErrorCode({
  hasProfile,
  isBanned,
  isMember,
}: ChatRights): ErrorCode | null {
  if (!hasProfile) {
    return 'profile_required';
  }
  if (isBanned) {
    return 'posting_banned';
  }
  return isMember ? null : 'chat_membership_required';
}

export async function getChatAccess(
  {sql, config}: {sql: Queryable; config: Config},
  userId: string,
  channelId: string,
): Promise<ChatAccess> {
  const [rights] = await sql<ChatRights[]>`
    select clubs.id as club_id,
      users.display_name is not null as has_profile,
      users.banned_at is not null as is_banned,
      exists (select from (${selectMemberClubIds(sql, userId)}) as memberships where memberships.club_id = clubs.id)
        or ${selectIsModerator(sql, config)} as is_member
    from users, clubs
    where users.id = ${userId} and clubs.chat_channel_id = ${channelId} and clubs.status = 'verified'`;
  return rights
    ? {clubId: rights.clubId, errorCode: getAccessErrorCode(rights)}
    : {clubId: null, errorCode: 'channel_not_found'};
}
