import {useQuery} from '@tanstack/react-query';
import {useServerClient} from '../services/ServerClient';
import {
  useApiMutation,
  useApiPagedQuery,
  useApiQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './useApi';
import {useTournamentUpdates} from './useTournamentUpdates';

const WALK_IN_CODE_POLL_MS = 10_000;

export const FLOOR_ROUTES = [
  'getFloor',
  'listFloorLog',
  'listWalkInCandidates',
] as const;

export function useFloor(tournamentId: string): ApiQuery<'getFloor'> {
  useTournamentUpdates(tournamentId, FLOOR_ROUTES);
  return useApiQuery('getFloor', {params: {id: tournamentId}});
}

export function useFloorLog(
  tournamentId: string,
): ApiPagedQuery<'listFloorLog'> {
  useTournamentUpdates(tournamentId, ['listFloorLog']);
  return useApiPagedQuery('listFloorLog', {
    params: {id: tournamentId},
    query: {},
  });
}

export function useUndoFloorAction(): ApiMutation<'undoFloorAction'> {
  return useApiMutation('undoFloorAction', {invalidates: FLOOR_ROUTES});
}

export function useCheckOutPlayer(): ApiMutation<'checkOutPlayer'> {
  return useApiMutation('checkOutPlayer', {invalidates: FLOOR_ROUTES});
}

/** A null `searchText` disables the query. */
export function useWalkInCandidates(
  tournamentId: string,
  searchText: string | null,
): ApiPagedQuery<'listWalkInCandidates'> {
  return useApiPagedQuery(
    'listWalkInCandidates',
    searchText === null
      ? null
      : {params: {id: tournamentId}, query: {q: searchText}},
    {keepsPreviousData: true},
  );
}

/** The server returns the same code until it expires or is used, so polling keeps a valid one on screen. */
export function useWalkInCode(): ApiQuery<'createWalkInCode'> {
  const {api} = useServerClient();
  return useQuery({
    queryKey: ['createWalkInCode'],
    queryFn: () => api.call('createWalkInCode', {}),
    refetchInterval: WALK_IN_CODE_POLL_MS,
    gcTime: 0,
  });
}
