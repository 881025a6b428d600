import type {Language} from '@finalka/domain/common/language';
import {DELETED_PLAYER_NAME} from '@finalka/domain/common/person';
import type {Page, PageQuery} from '@finalka/domain/common/schemas';
import type {ModerationLogEntry} from '@finalka/domain/moderation/schemas';
import * as z from 'zod';
import type {Queryable} from '../database/connect';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';

/** Names and texts are joined on read, so the log keeps nothing of a deleted account. */
export async function listModerationLog(
  sql: Queryable,
  {cursor, limit}: PageQuery,
  language: Language,
): Promise<Page<ModerationLogEntry>> {
  const beforeId = decodeCursor(z.int32(), cursor);
  const rows = await sql<ModerationLogEntry[]>`
    select actions.*,
      coalesce(moderators.display_name, ${DELETED_PLAYER_NAME[language]}) as moderator_name,
      coalesce(users.display_name, clubs.name, seasons.name, tournaments.title) as target_name,
      coalesce(nullif(messages.text, ''), reviews.text) as target_text,
      coalesce(messages.state = 'hidden', reviews.hidden, false) as is_target_hidden
    from moderator_actions as actions
    join users as moderators on moderators.id = actions.moderator_id
    left join messages on messages.id = actions.target_id
    left join reviews on reviews.id = actions.target_id
    left join users on users.id = coalesce(messages.sender_id, reviews.user_id, actions.target_id)
    left join clubs on clubs.id = actions.target_id
    left join seasons on seasons.id = actions.target_id
    left join tournaments on tournaments.id = actions.target_id
    ${beforeId === null ? sql`` : sql`where actions.id < ${beforeId}`}
    order by actions.id desc
    ${limitToPage(sql, limit)}`;
  return buildPage(rows, limit, entry => entry.id);
}
