import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {
  createIdempotentSender,
  type IdempotentSender,
} from '../services/createIdempotentSender';

/** An idempotent sender for a tournament's commands, whose effects the screen reads from `routeName`. */
export function useCommandSender(
  routeName: 'getFloor' | 'getLiveState',
  tournamentId: string,
): IdempotentSender {
  const queryClient = useQueryClient();
  return useMemo(
    () =>
      createIdempotentSender(() =>
        queryClient.getQueryState([routeName, {params: {id: tournamentId}}]),
      ),
    [queryClient, routeName, tournamentId],
  );
}
