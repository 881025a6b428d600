import type {RouteName} from '@finalka/domain/api/routes';
import type {ClubSummary} from '@finalka/domain/clubs/schemas';
import {DAY_MS} from '@finalka/domain/common/duration';
import {MAX_PAGE_SIZE} from '@finalka/domain/common/limits';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {ApiClient, RequestError} from '../services/ApiClient';
import {fetchAllPages} from '../services/fetchAllPages';
import {PERSISTED_QUERY_OPTIONS} from '../services/queryCache';
import {useServerClient} from '../services/ServerClient';
import {
  useApiMutation,
  useApiPagedQuery,
  useApiQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './useApi';

/** The routes whose results show a club's details or status. */
export const CLUB_ROUTES: RouteName[] = [
  'getClub',
  'listClubs',
  'listFavouriteClubs',
  'listClubRequests',
  'listModeratedClubs',
  'getModeratedClub',
];
export const CLUB_TOURNAMENT_ROUTES: RouteName[] = [
  'listTournaments',
  'getTournament',
  'listMyPasses',
];
const FAVOURITE_ROUTES: RouteName[] = [
  'getClub',
  'listFavouriteClubs',
  'getClubChat',
  'listUnreadChats',
];

export type CatalogueQuery = UseQueryResult<ClubSummary[], RequestError>;

async function fetchAllClubs(api: ApiClient): Promise<ClubSummary[]> {
  const clubs = await fetchAllPages(query => api.call('listClubs', {query}));
  // A club that is renamed between two pages can appear in both.
  const clubsById = new Map(clubs.map(club => [club.id, club]));
  return [...clubsById.values()];
}

/** Every verified club. The app filters them itself, so that the position stays on the device. */
export function useClubCatalogue(): CatalogueQuery {
  const {api} = useServerClient();
  return useQuery({
    queryKey: ['listClubs' satisfies RouteName, 'all'],
    queryFn: () => fetchAllClubs(api),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useClub(
  clubId: string | null | undefined,
): ApiQuery<'getClub'> {
  return useApiQuery('getClub', clubId ? {params: {id: clubId}} : null, {
    isPersisted: true,
  });
}

export function useUpdateClub(): ApiMutation<'updateClub'> {
  return useApiMutation('updateClub', {
    invalidates: [...CLUB_ROUTES, ...CLUB_TOURNAMENT_ROUTES],
  });
}

export function useFavouriteClubs(): ApiPagedQuery<'listFavouriteClubs'> {
  return useApiPagedQuery(
    'listFavouriteClubs',
    {query: {}},
    {isPersisted: true},
  );
}

export function useAddFavourite(): ApiMutation<'addFavourite'> {
  return useApiMutation('addFavourite', {invalidates: FAVOURITE_ROUTES});
}

export function useRemoveFavourite(): ApiMutation<'removeFavourite'> {
  return useApiMutation('removeFavourite', {invalidates: FAVOURITE_ROUTES});
}

export function useClubRequests(): ApiPagedQuery<'listClubRequests'> {
  return useApiPagedQuery('listClubRequests', {query: {}});
}

export function useClubRequestMutation<
  Name extends 'requestClub' | 'resubmitClubRequest' | 'withdrawClubRequest',
>(name: Name): ApiMutation<Name> {
  return useApiMutation(name, {
    invalidates: ['listClubRequests', 'listModeratedClubs', 'getClub'],
  });
}

export function useLargestCities(): ApiQuery<'listCities'> {
  return useApiQuery(
    'listCities',
    {query: {limit: MAX_PAGE_SIZE}},
    {isPersisted: true, staleTime: DAY_MS},
  );
}
