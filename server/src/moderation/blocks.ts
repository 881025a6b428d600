import {ApiError} from '@finalka/domain/api/errors';
import type {Language} from '@finalka/domain/common/language';
import type {Person} from '@finalka/domain/common/person';
import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@finalka/domain/common/schemas';
import * as z from 'zod';
import {selectPersonColumns} from '../account/personColumns';
import type {Queryable} from '../database/connect';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';

const MAX_BLOCK_COUNT = 500;

const sortKeySchema = z.tuple([instantSchema, idSchema]);

export async function blockUser(
  {sql, now}: Transaction,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  if (userId === blockedUserId) {
    throw new ApiError('cannot_block_self');
  }
  const {otherBlockCount} = requireRow(
    await sql<{otherBlockCount: number}[]>`
      select (select count(*) from blocks where user_id = ${userId} and blocked_user_id <> users.id) as other_block_count
      from users where id = ${blockedUserId} and display_name is not null`,
    'user_not_found',
  );
  if (otherBlockCount >= MAX_BLOCK_COUNT) {
    throw new ApiError('block_limit_reached', {max: MAX_BLOCK_COUNT});
  }
  await sql`insert into blocks ${sql({userId, blockedUserId, createdAt: now})} on conflict do nothing`;
}

export async function unblockUser(
  sql: Queryable,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  await sql`delete from blocks where user_id = ${userId} and blocked_user_id = ${blockedUserId}`;
}

export async function listBlockedUsers(
  sql: Queryable,
  userId: string,
  {cursor, limit}: PageQuery,
  language: Language,
): Promise<Page<Person>> {
  const after = decodeCursor(sortKeySchema, cursor);
  const rows = await sql<(Person & {createdAt: string})[]>`
    select ${selectPersonColumns(sql, language)}, blocks.created_at
    from blocks join users on users.id = blocks.blocked_user_id
    where blocks.user_id = ${userId}
      ${after ? sql`and (blocks.created_at, blocked_user_id) < (${new Date(after[0])}, ${after[1]})` : sql``}
    order by blocks.created_at desc, blocked_user_id desc
    ${limitToPage(sql, limit)}`;
  return buildPage(rows, limit, row => [row.createdAt, row.userId]);
}
