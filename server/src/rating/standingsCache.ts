import {LruMap} from 'toad-cache';
import type {Queryable} from '../database/connect';
import type {PageRow} from './standingStatements';

const MAX_PAGE_COUNT = 300;

/** Returns the rows cached under `key` if no standing has changed since they were read. Otherwise calls `readRows`. */
export type ReadCachedStandings = (
  key: string,
  readRows: () => Promise<PageRow[]>,
) => Promise<PageRow[]>;

export function createStandingsCache(sql: Queryable): ReadCachedStandings {
  const pages = new LruMap<PageRow[]>(MAX_PAGE_COUNT);
  return async (key, readRows) => {
    // The revision is read first, so the rows are never older than it.
    const [current] = await sql<
      {revision: string}[]
    >`select revision from standings_revision`;
    const revisionKey = `${current?.revision}:${key}`;
    const rows = pages.get(revisionKey) ?? (await readRows());
    pages.set(revisionKey, rows);
    return rows;
  };
}
