import type {RouteResponse} from '@finalka/domain/api/routes';
import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {
  createIdempotentSender,
  type IdempotentSender,
} from '../services/createIdempotentSender';

/**
 * An idempotent sender for a tournament's commands. `selectTarget` picks what a command changes
 * from the response of `routeName`, and must be a stable function.
 */
export function useCommandSender<
  Name extends 'getFloor' | 'getLiveState',
  Command,
>(
  routeName: Name,
  tournamentId: string,
  selectTarget: (data: RouteResponse<Name>, command: Command) => unknown,
): IdempotentSender<Command> {
  const queryClient = useQueryClient();
  return useMemo(
    () =>
      createIdempotentSender(command => {
        const state = queryClient.getQueryState<RouteResponse<Name>>([
          routeName,
          {params: {id: tournamentId}},
        ]);
        return state?.data
          ? {
              value: selectTarget(state.data, command),
              fetchedAtMs: state.dataUpdatedAt,
            }
          : undefined;
      }),
    [queryClient, routeName, tournamentId, selectTarget],
  );
}
