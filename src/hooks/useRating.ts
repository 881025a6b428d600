import type {RouteName} from '@finalka/domain/api/routes';
import {MAX_PAGE_SIZE} from '@finalka/domain/common/schemas';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useServerClient} from '../services/ServerClient';
import {
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './useApi';

const CLUB_LEADER_COUNT = 20;

/** Every route whose response follows from results. */
export const RATING_ROUTES: readonly RouteName[] = [
  'listStandings',
  'getSeasonSummary',
  'listClubLeaders',
  'listResults',
  'getPlayer',
  'listMyHistory',
  'listMyAchievements',
];
const SEASON_ROUTES: readonly RouteName[] = [
  'listSeasons',
  'getSeason',
  'getTournament',
  ...RATING_ROUTES,
];

export interface LeaderboardScope {
  seasonId: string;
  cityId: number | undefined;
  aroundUserId: string | undefined;
}

export function useSeasons(): ApiQuery<'listSeasons'> {
  return useApiQuery(
    'listSeasons',
    {query: {limit: MAX_PAGE_SIZE}},
    {isPersisted: true},
  );
}

export function useCreateSeason(): ApiMutation<'createSeason'> {
  return useApiMutation('createSeason', {invalidates: SEASON_ROUTES});
}

export function useUpdateSeason(): ApiMutation<'updateSeason'> {
  return useApiMutation('updateSeason', {invalidates: SEASON_ROUTES});
}

export function useSeasonSummary(
  seasonId: string,
): ApiQuery<'getSeasonSummary'> {
  return useApiQuery(
    'getSeasonSummary',
    {params: {id: seasonId}},
    {isPersisted: true},
  );
}

/** Pages in both directions, since the first page can be in the middle of the leaderboard. */
export function useStandings({
  seasonId,
  ...filters
}: LeaderboardScope): ApiPagedQuery<'listStandings'> {
  const {api} = useServerClient();
  return useInfiniteQuery({
    queryKey: ['listStandings', seasonId, filters],
    queryFn: ({pageParam}) =>
      api.call('listStandings', {
        params: {id: seasonId},
        query: {
          ...filters,
          limit: MAX_PAGE_SIZE,
          cursor: pageParam ?? undefined,
        },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    getPreviousPageParam: page => page.previousCursor,
    // Returning to a scope starts from one fresh page instead of refetching a long scroll.
    gcTime: 0,
  });
}

export function useClubLeaders(clubId: string): ApiQuery<'listClubLeaders'> {
  return useApiQuery('listClubLeaders', {
    params: {id: clubId},
    query: {limit: CLUB_LEADER_COUNT},
  });
}
