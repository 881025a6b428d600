import type {RouteName} from '@finalka/domain/api/routes';
import {
  useApiMutation,
  useApiPagedQuery,
  type ApiMutation,
  type ApiPagedQuery,
} from './useApi';

const REVIEW_ROUTES: RouteName[] = ['listReviews', 'getClub', 'listClubs'];

export function useReviews(clubId: string): ApiPagedQuery<'listReviews'> {
  return useApiPagedQuery('listReviews', {params: {id: clubId}, query: {}});
}

export function useSaveReview(): ApiMutation<'saveReview'> {
  return useApiMutation('saveReview', {invalidates: REVIEW_ROUTES});
}

export function useDeleteReview(): ApiMutation<'deleteReview'> {
  return useApiMutation('deleteReview', {invalidates: REVIEW_ROUTES});
}
