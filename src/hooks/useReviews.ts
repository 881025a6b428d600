import type {RouteName} from '@finalka/domain/api/routes';
import {
  useApiMutation,
  useApiPagedQuery,
  type ApiMutation,
  type ApiPagedQuery,
} from './useApi';

export const REVIEW_ROUTES: RouteName[] = [
  'listReviews',
  'getClub',
  'listClubs',
  'listFavouriteClubs',
];

export function useReviews(
  clubId: string | null,
): ApiPagedQuery<'listReviews'> {
  return useApiPagedQuery(
    'listReviews',
    clubId ? {params: {id: clubId}, query: {}} : null,
  );
}

export function useSaveReview(): ApiMutation<'saveReview'> {
  return useApiMutation('saveReview', {invalidates: REVIEW_ROUTES});
}

export function useDeleteReview(): ApiMutation<'deleteReview'> {
  return useApiMutation('deleteReview', {invalidates: REVIEW_ROUTES});
}
