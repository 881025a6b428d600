import type {RouteName} from '@finalka/domain/api/routes';
import {MAX_PAGE_SIZE} from '@finalka/domain/common/limits';
import type {StandingsPage} from '@finalka/domain/rating/schemas';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {useServerClient} from '../services/ServerClient';
import {
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './useApi';

const CLUB_LEADER_COUNT = 20;
const MAX_REFETCHED_PAGE_COUNT = 5;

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

interface LeaderboardScope {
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

function isLongScroll(data: InfiniteData<unknown> | undefined): boolean {
  return (data?.pages.length ?? 0) > MAX_REFETCHED_PAGE_COUNT;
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
    // A refetch requests every loaded page in turn, so a long scroll waits for `useRestartStandings`.
    staleTime: query => (isLongScroll(query.state.data) ? 'static' : 0),
  });
}

/** Returns a function that cuts a long scroll back to its first page and reads that page again. */
export function useRestartStandings(): () => void {
  const queryClient = useQueryClient();
  return () => {
    const entries = queryClient.getQueriesData<InfiniteData<StandingsPage>>({
      queryKey: ['listStandings'],
    });
    for (const [queryKey, data] of entries) {
      if (data && isLongScroll(data)) {
        queryClient.setQueryData(queryKey, {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        });
        queryClient.invalidateQueries({queryKey});
      }
    }
  };
}

export function useClubLeaders(
  clubId: string | null,
): ApiQuery<'listClubLeaders'> {
  return useApiQuery(
    'listClubLeaders',
    clubId ? {params: {id: clubId}, query: {limit: CLUB_LEADER_COUNT}} : null,
  );
}
