import {ApiError} from '@finalka/domain/api/errors';
import {DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE} from '@finalka/domain/common/limits';
import type {Page} from '@finalka/domain/common/schemas';
import type * as z from 'zod';
import type {Queryable, SqlFragment} from './connect';

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<SortKey>(
  sortKeySchema: z.ZodType<SortKey>,
  cursor: string | undefined,
): SortKey | null {
  if (!cursor) {
    return null;
  }
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ApiError('invalid_cursor');
  }
}

/**
 * A LIMIT clause for more than `limit` rows. It is one of two constants, so that the generic plan
 * is made for one page.
 */
export function limitToPage(sql: Queryable, limit: number): SqlFragment {
  const pageSize =
    limit <= DEFAULT_PAGE_SIZE ? DEFAULT_PAGE_SIZE : MAX_PAGE_SIZE;
  return sql.unsafe(`limit ${pageSize + 1}`);
}

/** Builds a page from a query that asked for more than `limit` rows. */
export function buildPage<Row>(
  rows: readonly Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return {
    items,
    nextCursor: hasNextPage ? encodeCursor(getSortKey(lastItem)) : null,
  };
}
