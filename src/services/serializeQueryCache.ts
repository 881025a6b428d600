import type {
  DehydratedState,
  InfiniteData,
  QueryKey,
} from '@tanstack/react-query';
import type {PersistedClient} from '@tanstack/react-query-persist-client';

/** A UTF-16 unit takes at most 3 bytes of UTF-8, so this stays below Android's 2 MB per value. */
export const MAX_CACHE_LENGTH = 600_000;
const MAX_SAVED_PAGE_COUNT = 5;

type DehydratedQuery = DehydratedState['queries'][number];

interface RankableQuery {
  queryKey: QueryKey;
  state: {dataUpdatedAt: number};
}

/**
 * Orders `queries` by `rank`: 0 for the newest result of each route, 1 for the next, and so on.
 * Dropping from the end means that many results of one route never evict another route's only one.
 */
export function rankQueries<Query extends RankableQuery>(
  queries: Query[],
): {query: Query; rank: number}[] {
  const countByRoute = new Map<unknown, number>();
  return [...queries]
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .map(query => {
      const [routeName] = query.queryKey;
      const rank = countByRoute.get(routeName) ?? 0;
      countByRoute.set(routeName, rank + 1);
      return {query, rank};
    })
    .sort((first, second) => first.rank - second.rank);
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages of a list, forgets a failed refetch, and makes the next launch refetch regardless of `staleTime`. */
function toSavedQuery(query: DehydratedQuery): DehydratedQuery {
  const {data} = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPagedData(data)
        ? {
            pages: data.pages.slice(0, MAX_SAVED_PAGE_COUNT),
            pageParams: data.pageParams.slice(0, MAX_SAVED_PAGE_COUNT),
          }
        : data,
      status: 'success',
      isInvalidated: true,
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  };
}

/** Returns at most MAX_CACHE_LENGTH characters of JSON. */
export function serializeQueryCache(client: PersistedClient): string {
  const queries: DehydratedQuery[] = [];
  const savedClient = {...client, clientState: {mutations: [], queries}};
  let remainingLength = MAX_CACHE_LENGTH - JSON.stringify(savedClient).length;
  for (const {query} of rankQueries(client.clientState.queries)) {
    const savedQuery = toSavedQuery(query);
    const length = JSON.stringify(savedQuery).length + ','.length;
    if (length <= remainingLength) {
      queries.push(savedQuery);
      remainingLength -= length;
    }
  }
  return JSON.stringify(savedClient);
}
