import {MAX_UNREAD_COUNT, type UnreadChat} from '@finalka/domain/chat/schemas';
import {
  idSchema,
  type Page,
  type PageQuery,
} from '@finalka/domain/common/schemas';
import type {Queryable} from '../database/connect';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';
import {selectMemberClubIds} from './chatAccess';

/** The mark never moves back, and never past the channel's last message. */
export async function markChannelRead(
  sql: Queryable,
  userId: string,
  channelId: string,
  sequence: number,
): Promise<void> {
  await sql`
    insert into chat_read_marks (user_id, channel_id, sequence)
    select ${userId}, id, least(last_sequence, ${sequence}) from chat_channels where id = ${channelId}
    on conflict (user_id, channel_id) do update set sequence = excluded.sequence
    where chat_read_marks.sequence < excluded.sequence`;
}

export async function listUnreadChats(
  sql: Queryable,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<UnreadChat>> {
  const afterClubId = decodeCursor(idSchema, cursor);
  const rows = await sql<UnreadChat[]>`
    select clubs.id as club_id, count(*) as unread_count
    from clubs
    left join chat_read_marks as marks on marks.user_id = ${userId} and marks.channel_id = clubs.chat_channel_id
    cross join lateral (
      select from messages
      where channel_id = clubs.chat_channel_id and sequence > coalesce(marks.sequence, 0)
        and state = 'visible' and sender_id <> ${userId}
        and sender_id not in (select blocked_user_id from blocks where user_id = ${userId})
      order by sequence desc
      limit ${MAX_UNREAD_COUNT}
    ) as unread
    where clubs.id = any(array(${selectMemberClubIds(sql, userId)})) and clubs.status = 'verified'
      ${afterClubId ? sql`and clubs.id > ${afterClubId}` : sql``}
    group by clubs.id
    order by clubs.id
    ${limitToPage(sql, limit)}`;
  return buildPage(rows, limit, chat => chat.clubId);
}
