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
