import {MAX_PAGE_SIZE} from '@finalka/domain/common/limits';
import {
  useApiMutation,
  useApiPagedQuery,
  type ApiMutation,
  type ApiPagedQuery,
} from './useApi';
import {RATING_ROUTES} from './useRating';

export function useResults(tournamentId: string): ApiPagedQuery<'listResults'> {
  return useApiPagedQuery('listResults', {
    params: {id: tournamentId},
    query: {limit: MAX_PAGE_SIZE},
  });
}

export function useCorrectResults(): ApiMutation<'correctResults'> {
  return useApiMutation('correctResults', {invalidates: RATING_ROUTES});
}

export function useVoidResults(): ApiMutation<'voidResults'> {
  return useApiMutation('voidResults', {invalidates: RATING_ROUTES});
}
