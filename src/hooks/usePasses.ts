import {MAX_PAGE_SIZE} from '@finalka/domain/common/limits';
import type {Pass} from '@finalka/domain/registrations/pass';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {ApiClient} from '../services/ApiClient';
import {useServerClient} from '../services/ServerClient';
import {replacePasses, usePassStore} from '../store/passStore';
import {invalidateRoutes} from './useApi';
import {useSocketStatus} from './useSocket';

export const PASSES_QUERY_KEY = ['listMyPasses', 'all'];

async function fetchAllPasses(api: ApiClient): Promise<Pass[]> {
  const passes: Pass[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.call('listMyPasses', {
      query: {cursor, limit: MAX_PAGE_SIZE},
    });
    passes.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return passes;
}

export function usePass(tournamentId: string): Pass | undefined {
  return usePassStore(({passes}) =>
    passes.find(pass => pass.tournamentId === tournamentId),
  );
}

/** The state of the sync. Screens read the passes themselves from the store. */
export function usePassesQuery(): UseQueryResult<Pass[]> {
  const {api} = useServerClient();
  return useQuery({
    queryKey: PASSES_QUERY_KEY,
    queryFn: () => fetchAllPasses(api),
  });
}

/** Copies the server's passes to the store. A failed request leaves the store as it is. */
export function usePassSync(): void {
  const queryClient = useQueryClient();
  const {data: passes, dataUpdatedAt} = usePassesQuery();
  const isSocketOpen = useSocketStatus() === 'open';

  useEffect(() => {
    if (passes) {
      replacePasses(passes);
    }
  }, [passes, dataUpdatedAt]);

  // Alerts invalidate the query while the socket is open; this covers the time when it was not.
  useEffect(() => {
    if (isSocketOpen) {
      invalidateRoutes(queryClient, ['listMyPasses']);
    }
  }, [isSocketOpen, queryClient]);
}
