import type {ChatMessage, ClubChat} from '@finalka/domain/chat/schemas';
import type {Page, PageQuery} from '@finalka/domain/common/schemas';
import * as z from 'zod';
import {selectPhotoUrl} from '../account/personColumns';
import type {Queryable, SqlFragment} from '../database/connect';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';
import {requireRow} from '../database/rows';
import type {Actor} from '../http/access';

/** Selects `ChatMessage` rows. The caller appends the `where` clause. */
export function selectMessages(sql: Queryable): SqlFragment {
  return sql`
    select messages.id, channel_id, sequence, revision, client_id, sender_id, state, sent_at,
      case when state = 'visible' then text else '' end as text,
      senders.display_name as sender_name, senders.photo_url as sender_photo_url
    from messages
    join (select users.id, users.display_name, ${selectPhotoUrl(sql)} from users) as senders
      on senders.id = messages.sender_id`;
}

export async function getMessage(
  sql: Queryable,
  messageId: string,
): Promise<ChatMessage> {
  return requireRow(
    await sql<
      ChatMessage[]
    >`${selectMessages(sql)} where messages.id = ${messageId}`,
  );
}

export async function getClubChat(
  sql: Queryable,
  actor: Actor,
  clubId: string,
): Promise<ClubChat> {
  const rows = await sql<ClubChat[]>`
    select clubs.chat_channel_id as channel_id, clubs.id as club_id, clubs.name as club_name, cities.time_zone,
      array(select blocked_user_id from blocks where user_id = ${actor.userId}) as blocked_user_ids
    from clubs
    join cities on cities.id = clubs.city_id
    where clubs.id = ${clubId} and (clubs.status = 'verified' or ${actor.isModerator})`;
  return requireRow(rows, 'club_not_found');
}

export async function listMessages(
  sql: Queryable,
  actor: Actor,
  channelId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<ChatMessage>> {
  const beforeSequence = decodeCursor(z.int32(), cursor);
  requireRow(
    await sql`
      select from clubs
      where chat_channel_id = ${channelId} and (status = 'verified' or ${actor.isModerator})`,
    'channel_not_found',
  );
  const rows = await sql<ChatMessage[]>`
    ${selectMessages(sql)}
    where channel_id = ${channelId} ${beforeSequence === null ? sql`` : sql`and sequence < ${beforeSequence}`}
    order by sequence desc
    ${limitToPage(sql, limit)}`;
  return buildPage(rows, limit, message => message.sequence);
}
