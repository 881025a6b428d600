import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryCache, QueryClient, type Query} from '@tanstack/react-query';
import type {PersistQueryClientOptions} from '@tanstack/react-query-persist-client';
import type {KeyValueStorage} from '../device/types/device';
import {getSession} from '../store/sessionStore';
import {RequestError} from './ApiClient';
import {rankQueries, serializeQueryCache} from './serializeQueryCache';

const MAX_RETRY_COUNT = 1;
const MAX_SAVED_RESULTS_PER_ROUTE = 50;

/** Saves a query on the device for reading offline. */
export const PERSISTED_QUERY_OPTIONS = {
  gcTime: Infinity,
  meta: {isPersisted: true},
};

/** Testing for data, not success, keeps a query whose last refetch failed. */
function isSavedQuery({meta, state}: Query): boolean {
  return meta?.isPersisted === true && state.data !== undefined;
}

/** Saved queries never expire, so their number is bounded instead. */
function evictOldestQueries(queryCache: QueryCache): void {
  rankQueries(queryCache.findAll({predicate: isSavedQuery}))
    .filter(
      ({query, rank}) =>
        rank >= MAX_SAVED_RESULTS_PER_ROUTE && query.getObserversCount() === 0,
    )
    .forEach(({query}) => queryCache.remove(query));
}

export function createQueryClient(): QueryClient {
  const queryCache: QueryCache = new QueryCache({
    onSuccess: () => evictOldestQueries(queryCache),
  });
  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        retry: (failureCount, error) =>
          error instanceof RequestError &&
          error.isRetryable &&
          failureCount < MAX_RETRY_COUNT,
      },
      // The default would pause an offline write and send it later.
      mutations: {networkMode: 'always'},
      hydrate: {queries: {gcTime: Infinity}},
    },
  });
}

function getOwnerId(): string {
  return getSession()?.userId ?? '';
}

/** Call it after the session is restored: a cache that another user saved is discarded. */
export function createPersistOptions(
  storage: KeyValueStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'finalka.queries',
      serialize: client =>
        serializeQueryCache({...client, buster: getOwnerId()}),
    }),
    buster: getOwnerId(),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: isSavedQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}
