import {LruMap} from 'toad-cache';
import type {Queryable} from '../database/connect';

const MAX_PAGE_COUNT = 300;

/** Returns the encoded page cached under `key` if no standing has changed since it was read. Otherwise calls `readPage`. */
export type ReadCachedStandings = (
  key: string,
  readPage: () => Promise<Buffer>,
) => Promise<Buffer>;

export function createStandingsCache(sql: Queryable): ReadCachedStandings {
  const pages = new LruMap<Buffer>(MAX_PAGE_COUNT);
  return async (key, readPage) => {
    // The revision is read first, so the page is never older than it.
    const [current] = await sql<{revision: string}[]>`
      select revision from standings_revision`;
    const revisionKey = `${current?.revision}:${key}`;
    const page = pages.get(revisionKey) ?? (await readPage());
    pages.set(revisionKey, page);
    return page;
  };
}
