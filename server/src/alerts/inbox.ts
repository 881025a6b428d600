import type {Alert} from '@finalka/domain/alerts/schemas';
import type {Language} from '@finalka/domain/common/language';
import type {Page, PageQuery} from '@finalka/domain/common/schemas';
import * as z from 'zod';
import type {Queryable} from '../database/connect';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';
import {requireRow} from '../database/rows';
import {selectAlerts, toAlert, type AlertRow} from './queries';

const sortKeySchema = z.int().positive();

export async function listAlerts(
  sql: Queryable,
  userId: string,
  {cursor, limit}: PageQuery,
  language: Language,
): Promise<Page<Alert>> {
  const upperBound =
    decodeCursor(sortKeySchema, cursor) ?? Number.MAX_SAFE_INTEGER;
  const rows = await sql<AlertRow[]>`
    ${selectAlerts(sql)}
    where alerts.user_id = ${userId} and alerts.sequence_number < ${upperBound}
    order by alerts.sequence_number desc
    ${limitToPage(sql, limit)}`;
  const {items, nextCursor} = buildPage(rows, limit, row => row.sequenceNumber);
  return {items: items.map(row => toAlert(row, language)), nextCursor};
}

export async function countUnreadAlerts(
  sql: Queryable,
  userId: string,
): Promise<{unreadCount: number}> {
  return requireRow(
    await sql<{unreadCount: number}[]>`
      select count(*) as unread_count from alerts where user_id = ${userId} and not is_read`,
  );
}

/** An alert that has been read needs no replay and no copy. */
export async function markAlertsRead(
  sql: Queryable,
  userId: string,
  newestAlertId: string,
): Promise<void> {
  await sql`
    update alerts set is_read = true, is_acknowledged = true, copy_due_at = null
    where user_id = ${userId} and not is_read and sequence_number <= (
      select sequence_number from alerts where id = ${newestAlertId} and user_id = ${userId}
    )`;
}
