import type {ClockCommand, LiveState} from '@finalka/domain/live/schemas';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useServerClient} from '../services/ServerClient';
import {invalidateRoutes, showErrorToast} from './useApi';
import {CLOCK_ROUTES} from './useClock';
import {useCommandSender} from './useCommandSender';

function selectClock({clock}: LiveState): LiveState['clock'] {
  return clock;
}

export function useClockCommand(
  tournamentId: string,
): UseMutationResult<void, Error, ClockCommand> {
  const {api} = useServerClient();
  const queryClient = useQueryClient();
  const sendOnce = useCommandSender('getLiveState', tournamentId, selectClock);
  return useMutation({
    mutationFn: (command: ClockCommand) =>
      sendOnce(command, actionId =>
        api.call('controlClock', {
          params: {id: tournamentId},
          body: {command, actionId},
        }),
      ),
    onError: showErrorToast,
    onSettled: () => invalidateRoutes(queryClient, CLOCK_ROUTES),
  });
}
