import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import type {PersistQueryClientOptions} from '@tanstack/react-query-persist-client';
import type {KeyValueStorage} from '../device/types/device';
import {RequestError} from './ApiClient';

const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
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

export function createPersistOptions(
  storage: KeyValueStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({storage, key: 'finalka.queries'}),
    maxAge: Infinity,
    dehydrateOptions: {
      // Testing for data, not success, keeps a query whose last refetch failed.
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
