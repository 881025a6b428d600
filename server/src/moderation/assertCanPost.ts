import {ApiError} from '@finalka/domain/api/errors';
import type {Queryable} from '../database/connect';

export async function assertCanPost(
  sql: Queryable,
  userId: string,
): Promise<void> {
  const bans =
    await sql`select from users where id = ${userId} and banned_at is not null`;
  if (bans.length > 0) {
    throw new ApiError('posting_banned');
  }
}
