import type {RouteInput, RouteName} from '@finalka/domain/api/routes';
import type {Page} from '@finalka/domain/common/schemas';
import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {useQueryClient, type InfiniteData} from '@tanstack/react-query';
import type {RequestError} from '../services/ApiClient';
import {
  useApiMutation,
  useApiPagedQuery,
  useApiQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './useApi';
import {usePass} from './usePasses';

export const TOURNAMENT_ROUTES: RouteName[] = [
  'getTournament',
  'listTournaments',
  'listPastClubTournaments',
  'listParticipants',
  'listMyPasses',
  'listMyWaitlists',
];

export function useSchedule(
  query: RouteInput<'listTournaments'>['query'] | null,
): ApiPagedQuery<'listTournaments'> {
  return useApiPagedQuery('listTournaments', query && {query}, {
    isPersisted: true,
  });
}

export function usePastClubTournaments(
  clubId: string | null,
): ApiPagedQuery<'listPastClubTournaments'> {
  return useApiPagedQuery(
    'listPastClubTournaments',
    clubId ? {params: {id: clubId}, query: {}} : null,
  );
}

export function useTournament(
  tournamentId: string | undefined,
): ApiQuery<'getTournament'> {
  return useApiQuery(
    'getTournament',
    tournamentId ? {params: {id: tournamentId}} : null,
    {isPersisted: true},
  );
}

/** A tournament's cached summary, from a saved pass or any cached schedule. */
export function useCachedTournamentSummary(
  tournamentId: string,
): TournamentSummary | undefined {
  const queryClient = useQueryClient();
  return (
    usePass(tournamentId)?.tournament ??
    queryClient
      .getQueriesData<InfiniteData<Page<TournamentSummary>>>({
        queryKey: ['listTournaments', {}, 'paged'],
      })
      .flatMap(([, data]) => data?.pages ?? [])
      .flatMap(page => page.items)
      .find(({id}) => id === tournamentId)
  );
}

export function useTournamentMutation<
  Name extends 'createTournament' | 'updateTournament' | 'cancelTournament',
>(name: Name, onError?: (error: RequestError) => void): ApiMutation<Name> {
  return useApiMutation(name, {invalidates: TOURNAMENT_ROUTES, onError});
}
