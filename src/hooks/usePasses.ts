import type {Pass} from '@finalka/domain/registrations/pass';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {fetchAllPages} from '../services/fetchAllPages';
import {useServerClient} from '../services/ServerClient';
import {replacePasses, usePassStore} from '../store/passStore';
import {invalidateRoutes} from './useApi';
import {useSocketStatus} from './useSocket';

export const PASSES_QUERY_KEY = ['listMyPasses', 'all'];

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
    queryFn: () => fetchAllPages(query => api.call('listMyPasses', {query})),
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
