import type {ContentReference} from '@finalka/domain/moderation/schemas';
import {setMessageHidden} from '../chat/setMessageHidden';
import type {Queryable} from '../database/connect';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';
import {setReviewHidden} from '../reviews/setReviewHidden';
import {logModeratorAction} from './logModeratorAction';

interface Content {
  authorId: string;
  clubId: string;
  hidden: boolean;
}

async function getContent(
  sql: Queryable,
  {kind, contentId}: ContentReference,
): Promise<Content> {
  const rows =
    kind === 'message'
      ? await sql<Content[]>`
          select sender_id as author_id, clubs.id as club_id, state = 'hidden' as hidden
          from messages join clubs on clubs.chat_channel_id = messages.channel_id
          where messages.id = ${contentId} and state <> 'deleted'`
      : await sql<
          Content[]
        >`select user_id as author_id, club_id, hidden from reviews where id = ${contentId}`;
  return requireRow(rows, 'content_not_found');
}

/** Locks the author, which serialises reports, moderators and the account's deletion, then reads the content again. */
export async function lockContent(
  {sql}: Transaction,
  reference: ContentReference,
): Promise<Content> {
  const {authorId} = await getContent(sql, reference);
  await sql`select from users where id = ${authorId} for no key update`;
  return getContent(sql, reference);
}

export async function setContentHidden(
  transaction: Transaction,
  moderatorId: string,
  {kind, contentId, hidden}: ContentReference & {hidden: boolean},
): Promise<void> {
  const content = await lockContent(transaction, {kind, contentId});
  if (content.hidden === hidden) {
    return;
  }
  const setHidden = kind === 'message' ? setMessageHidden : setReviewHidden;
  await setHidden(transaction, contentId, hidden);
  await logModeratorAction(transaction, {
    moderatorId,
    action: hidden ? `hide_${kind}` : `restore_${kind}`,
    targetId: contentId,
  });
}
