import type {Language} from '@finalka/domain/common/language';
import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@finalka/domain/common/schemas';
import type {
  ReportCase,
  ReportStatus,
} from '@finalka/domain/moderation/schemas';
import * as z from 'zod';
import {selectPersonColumns} from '../account/personColumns';
import type {Queryable, SqlFragment} from '../database/connect';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';

const CONTEXT_MESSAGE_COUNT = 2;

const sortKeySchema = z.tuple([instantSchema, idSchema]);

type ContextMessage = ReportCase['messagesBefore'][number] & {
  isBefore: boolean;
};
type ReportCaseRow = Omit<
  ReportCase,
  'author' | 'reportCount' | 'messagesBefore' | 'messagesAfter'
> &
  ReportCase['author'] & {contextMessages: ContextMessage[]};

/** The visible messages around the joined `messages` row, in order. */
function selectContextMessages(sql: Queryable): SqlFragment {
  return sql`to_json(array(
    select context from (
      select neighbours.id, neighbours.text, senders.display_name as "senderName",
        neighbours.sequence < messages.sequence as "isBefore"
      from messages as neighbours
      join users as senders on senders.id = neighbours.sender_id
      where neighbours.channel_id = messages.channel_id and neighbours.state = 'visible' and neighbours.id <> messages.id
        and neighbours.sequence
          between messages.sequence - ${CONTEXT_MESSAGE_COUNT} and messages.sequence + ${CONTEXT_MESSAGE_COUNT}
      order by neighbours.sequence
    ) as context
  ))`;
}

export async function listReportCases(
  sql: Queryable,
  {status, cursor, limit}: PageQuery & {status: ReportStatus},
  language: Language,
): Promise<Page<ReportCase>> {
  const after = decodeCursor(sortKeySchema, cursor);
  const [follows, direction] =
    status === 'open' ? [sql`>`, sql`asc`] : [sql`<`, sql`desc`];
  const rows = await sql<ReportCaseRow[]>`
    select cases.id as content_id, cases.status, cases.status_changed_at,
      case when cases.message_id is null then 'review' else 'message' end as kind,
      array(select reason from reports where case_id = cases.id) as reasons,
      clubs.id as club_id, clubs.name as club_name,
      ${selectPersonColumns(sql, language)}, users.banned_at is not null as is_banned,
      coalesce(messages.text, reviews.text) as text, reviews.stars,
      coalesce(messages.state = 'hidden', reviews.hidden) as hidden,
      ${selectContextMessages(sql)} as context_messages
    from report_cases as cases
    join clubs on clubs.id = cases.club_id
    join users on users.id = cases.author_id
    left join messages on messages.id = cases.message_id
    left join reviews on reviews.id = cases.review_id
    where cases.status = ${status}
      ${after ? sql`and (cases.status_changed_at, cases.id) ${follows} (${new Date(after[0])}, ${after[1]})` : sql``}
    order by cases.status_changed_at ${direction}, cases.id ${direction}
    ${limitToPage(sql, limit)}`;
  const reportCases = rows.map(
    ({
      userId,
      displayName,
      photoUrl,
      isBanned,
      reasons,
      contextMessages,
      ...reportCase
    }) => ({
      ...reportCase,
      author: {userId, displayName, photoUrl, isBanned},
      reportCount: reasons.length,
      reasons: [...new Set(reasons)].sort(),
      messagesBefore: contextMessages.filter(message => message.isBefore),
      messagesAfter: contextMessages.filter(message => !message.isBefore),
    }),
  );
  return buildPage(reportCases, limit, ({statusChangedAt, contentId}) => [
    statusChangedAt,
    contentId,
  ]);
}
