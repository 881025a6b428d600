import type {ClubStatus} from '@finalka/domain/clubs/schemas';
import {
  useApiMutation,
  useApiPagedQuery,
  useApiQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './useApi';
import {CLUB_ROUTES, CLUB_TOURNAMENT_ROUTES} from './useClubs';

export function useModeratedClubs(
  status: ClubStatus,
  searchText = '',
): ApiPagedQuery<'listModeratedClubs'> {
  return useApiPagedQuery(
    'listModeratedClubs',
    {query: {status, q: searchText}},
    {keepsPreviousData: searchText !== ''},
  );
}

export function useModeratedClub(clubId: string): ApiQuery<'getModeratedClub'> {
  return useApiQuery('getModeratedClub', {params: {id: clubId}});
}

export function useClubStatusMutation<
  Name extends 'approveClub' | 'rejectClub' | 'suspendClub' | 'restoreClub',
>(name: Name, onError?: (error: Error) => void): ApiMutation<Name> {
  return useApiMutation(name, {
    invalidates: [
      ...CLUB_ROUTES,
      ...CLUB_TOURNAMENT_ROUTES,
      'listModerationLog',
    ],
    onError,
  });
}

export function useClubAdminMutation<
  Name extends 'assignClubAdmin' | 'removeClubAdmin',
>(name: Name, onError?: (error: Error) => void): ApiMutation<Name> {
  return useApiMutation(name, {
    invalidates: [
      'getModeratedClub',
      'getMe',
      'searchUsers',
      'listModerationLog',
    ],
    onError,
  });
}
