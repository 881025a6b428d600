import {MINUTE_MS} from '@finalka/domain/common/duration';
import {MAX_PAGE_SIZE} from '@finalka/domain/common/limits';
import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {useAlertPermission} from './useAlertPermission';
import {useApiMutation, useApiQuery, type ApiMutation} from './useApi';
import {TOURNAMENT_ROUTES} from './useTournaments';

export function useWaitlistedTournaments(): TournamentSummary[] {
  // Every schedule row shares this query, and a row that mounts must not refetch it.
  const {data} = useApiQuery(
    'listMyWaitlists',
    {query: {limit: MAX_PAGE_SIZE}},
    {isPersisted: true, staleTime: MINUTE_MS},
  );
  return data?.items ?? [];
}

export function useIsWaitlisted(tournamentId: string): boolean {
  return useWaitlistedTournaments().some(({id}) => id === tournamentId);
}

export function useJoinWaitlist(): ApiMutation<'joinWaitlist'> {
  return useApiMutation('joinWaitlist', {
    invalidates: TOURNAMENT_ROUTES,
    onSuccess: useAlertPermission(),
  });
}

export function useLeaveWaitlist(): ApiMutation<'leaveWaitlist'> {
  return useApiMutation('leaveWaitlist', {
    invalidates: ['getTournament', 'listMyWaitlists'],
  });
}
