import {MINUTE_MS} from '@finalka/domain/common/duration';
import {MAX_PAGE_SIZE} from '@finalka/domain/common/schemas';
import {
  tournamentSummarySchema,
  type TournamentSummary,
} from '@finalka/domain/tournaments/schemas';
import {useQueryClient} from '@tanstack/react-query';
import {removePass, savePass} from '../store/passStore';
import {useAlertPermission} from './useAlertPermission';
import {
  useApiMutation,
  useApiPagedQuery,
  useApiQuery,
  type ApiMutation,
  type ApiPagedQuery,
} from './useApi';
import {PASSES_QUERY_KEY} from './usePasses';
import {TOURNAMENT_ROUTES} from './useTournaments';

export function useParticipants(
  tournamentId: string,
): ApiPagedQuery<'listParticipants'> {
  return useApiPagedQuery('listParticipants', {
    params: {id: tournamentId},
    query: {},
  });
}

export function useRegister(
  tournament: TournamentSummary,
): ApiMutation<'register'> {
  const queryClient = useQueryClient();
  const requestAlertPermission = useAlertPermission();
  return useApiMutation('register', {
    invalidates: TOURNAMENT_ROUTES,
    onSuccess(registration) {
      // A sync that began before the registration would overwrite the new pass.
      queryClient.cancelQueries({queryKey: PASSES_QUERY_KEY});
      savePass({
        ...registration,
        tournament: tournamentSummarySchema.parse(tournament),
      });
      requestAlertPermission();
    },
  });
}

export function useCancelRegistration(): ApiMutation<'cancelRegistration'> {
  return useApiMutation('cancelRegistration', {
    invalidates: TOURNAMENT_ROUTES,
    onSuccess: ({tournamentId}) => removePass(tournamentId),
  });
}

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
