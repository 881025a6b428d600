import type {HistoryFilter} from '@finalka/domain/players/schemas';
import {useQueryClient} from '@tanstack/react-query';
import {useUserId} from '../store/sessionStore';
import {ignoreError} from '../utils/ignoreError';
import {
  invalidateRoutes,
  useApiMutation,
  useApiPagedQuery,
  useApiQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './useApi';
import {RATING_ROUTES} from './useRating';
import {useSocketFrame} from './useSocket';

export function usePlayerCard(userId: string): ApiQuery<'getPlayer'> {
  const isOwnCard = useUserId() === userId;
  return useApiQuery(
    'getPlayer',
    {params: {id: userId}},
    {isPersisted: isOwnCard},
  );
}

export function useHistory(
  filter: HistoryFilter,
): ApiPagedQuery<'listMyHistory'> {
  return useApiPagedQuery(
    'listMyHistory',
    {query: {filter}},
    {isPersisted: true},
  );
}

export function useAchievements(): ApiQuery<'listMyAchievements'> {
  return useApiQuery('listMyAchievements', {query: {}}, {isPersisted: true});
}

export function useMarkAchievementCelebrated(): ApiMutation<'markAchievementCelebrated'> {
  return useApiMutation('markAchievementCelebrated', {
    invalidates: ['listMyAchievements'],
    // The user did not ask for this request; a failure only repeats the celebration later.
    onError: ignoreError,
  });
}

/** Reads the rating again when the server reports a change to the user's results or achievements. */
export function useRecordUpdates(): void {
  const queryClient = useQueryClient();
  useSocketFrame('record_changed', () =>
    invalidateRoutes(queryClient, RATING_ROUTES),
  );
}
