import {MINUTE_MS} from '@finalka/domain/common/duration';
import type {Board} from '@finalka/domain/live/schemas';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {RequestError} from '../services/ApiClient';
import {PERSISTED_QUERY_OPTIONS} from '../services/queryCache';
import {scheduleRouteRefetch} from '../services/scheduleRouteRefetch';
import {useServerClient} from '../services/ServerClient';
import {
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
} from './useApi';
import {useSocketFrame, useSocketStatus} from './useSocket';

function toNullIfLinkInvalid(error: unknown): null {
  if (
    error instanceof RequestError &&
    (error.code === 'board_link_unknown' || error.code === 'invalid_input')
  ) {
    return null;
  }
  throw error;
}

/** A revoked link gives null data instead of an error, which also erases the copy saved on the device. */
export function useBoard(token: string): UseQueryResult<Board | null> {
  const {api, socket} = useServerClient();
  const queryClient = useQueryClient();
  const input = {params: {token}};
  const query = useQuery({
    queryKey: ['getBoard', input],
    queryFn: () => api.call('getBoard', input).catch(toNullIfLinkInvalid),
    // Nobody attends a TV, so it must recover by itself from a failed request or an undone revocation.
    refetchInterval: MINUTE_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });
  const isWatching = useSocketStatus() === 'open' && query.data !== null;

  useEffect(() => {
    if (!isWatching) {
      return;
    }
    socket.send({type: 'watch_board', token});
    return () => {
      socket.send({type: 'unwatch_board', token});
    };
  }, [socket, token, isWatching]);
  useSocketFrame('board_changed', ({isUrgent}) =>
    scheduleRouteRefetch(queryClient, 'getBoard', isUrgent),
  );

  return query;
}

export function useBoardLink(tournamentId: string): ApiQuery<'getBoardLink'> {
  return useApiQuery('getBoardLink', {params: {id: tournamentId}});
}

export function useCreateBoardLink(): ApiMutation<'createBoardLink'> {
  return useApiMutation('createBoardLink', {invalidates: ['getBoardLink']});
}

export function useRevokeBoardLink(): ApiMutation<'revokeBoardLink'> {
  return useApiMutation('revokeBoardLink', {invalidates: ['getBoardLink']});
}
