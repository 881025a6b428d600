import {MAX_PAGE_SIZE} from '@finalka/domain/common/schemas';
import type {Pass} from '@finalka/domain/registrations/pass';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {ApiClient} from '../services/ApiClient';
import {useServerClient} from '../services/ServerClient';
import {replacePasses, usePassStore} from '../store/passStore';
import {invalidateRoutes} from './useApi';
import {useSocketFrame} from './useSocket';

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

/** Copies the server's passes to the store. A failed request leaves the store as it is. */
export function usePassSync(): void {
  const {api} = useServerClient();
  const queryClient = useQueryClient();
  const {data: passes, dataUpdatedAt} = useQuery({
    queryKey: PASSES_QUERY_KEY,
    queryFn: () => fetchAllPasses(api),
  });

  useEffect(() => {
    if (passes) {
      replacePasses(passes);
    }
  }, [passes, dataUpdatedAt]);

  function refreshPasses(): void {
    invalidateRoutes(queryClient, ['listMyPasses']);
  }
  useSocketFrame('authenticated', refreshPasses);
  useSocketFrame('alert', refreshPasses);
}
