import {useApiQuery, type ApiQuery} from './useApi';

// Every tab header mounts this query.
const STALE_TIME_MS = 2000;

export function useCurrentUser(): ApiQuery<'getMe'> {
  return useApiQuery(
    'getMe',
    {},
    {isPersisted: true, staleTime: STALE_TIME_MS},
  );
}
