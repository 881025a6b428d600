import {ApiError} from '@finalka/domain/api/errors';
import type {
  ContentReference,
  ReportReason,
} from '@finalka/domain/moderation/schemas';
import type {Transaction} from '../database/transaction';
import {lockContent} from './content';
import {logModeratorAction} from './logModeratorAction';

/** One report per person. A new reporter reopens a resolved case, unless the content is hidden. */
export async function reportContent(
  transaction: Transaction,
  reporterId: string,
  {kind, contentId, reason}: ContentReference & {reason: ReportReason},
): Promise<void> {
  const {sql, now} = transaction;
  const {authorId, clubId, hidden} = await lockContent(transaction, {
    kind,
    contentId,
  });
  if (authorId === reporterId) {
    throw new ApiError('cannot_report_self');
  }
  const ownReports =
    await sql`select from reports where case_id = ${contentId} and reporter_id = ${reporterId}`;
  if (hidden || ownReports.length > 0) {
    return;
  }
  await sql`
    insert into report_cases ${sql({[`${kind}Id`]: contentId, authorId, clubId, status: 'open', statusChangedAt: now})}
    on conflict (id) do update set status = 'open', status_changed_at = ${now}
    where report_cases.status = 'resolved'`;
  await sql`insert into reports ${sql({caseId: contentId, reporterId, reason})}`;
}

/** Returns whether the case was open. */
export async function resolveReportCase(
  {sql, now}: Transaction,
  contentId: string,
): Promise<boolean> {
  const {count} = await sql`
    update report_cases set status = 'resolved', status_changed_at = ${now}
    where id = ${contentId} and status = 'open'`;
  return count > 0;
}

export async function dismissReports(
  transaction: Transaction,
  moderatorId: string,
  contentId: string,
): Promise<void> {
  if (await resolveReportCase(transaction, contentId)) {
    await logModeratorAction(transaction, {
      moderatorId,
      action: 'dismiss_reports',
      targetId: contentId,
    });
  }
}
