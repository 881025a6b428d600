import type {Standing, StandingsPage} from '@finalka/domain/rating/schemas';
import type {FlashListRef, ViewToken} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {ApiPagedQuery} from '../../../hooks/useApi';
import {useUserId} from '../../../store/sessionStore';
import {useRestartStandings, useStandings} from '../../../hooks/useRating';

const PODIUM_SIZE = 3;

interface LeaderboardRows {
  podium: Standing[];
  rows: Standing[];
}

interface LeaderboardState extends LeaderboardRows {
  query: ApiPagedQuery<'listStandings'>;
  listRef: RefObject<FlashListRef<Standing> | null>;
  isAtTop: boolean;
  trackVisibleRows: (change: {viewableItems: ViewToken<Standing>[]}) => void;
  showOwnRow: () => void;
  showHigherRows: () => void;
  showTop: () => void;
}

function splitPodium(pages: StandingsPage[] = []): LeaderboardRows {
  // A player whose rank dropped between two requests can be on both pages.
  const standingsByUserId = new Map(
    pages
      .flatMap(page => page.items)
      .map(standing => [standing.userId, standing]),
  );
  const standings = [...standingsByUserId.values()];
  const hasPodium =
    pages[0]?.previousCursor === null && standings.length >= PODIUM_SIZE;
  const podiumSize = hasPodium ? PODIUM_SIZE : 0;
  return {
    podium: standings.slice(0, podiumSize),
    rows: standings.slice(podiumSize),
  };
}

/** The loaded part of a leaderboard, which starts either at the top or around the user's own row. */
export function useLeaderboard(
  seasonId: string,
  cityId: number | undefined,
): LeaderboardState {
  const ownUserId = useUserId();
  const [aroundUserId, setAroundUserId] = useState<string>();
  const query = useStandings({seasonId, cityId, aroundUserId});
  const restartStandings = useRestartStandings();
  const {podium, rows} = useMemo(
    () => splitPodium(query.data?.pages),
    [query.data],
  );
  const [isPastFirstRow, setIsPastFirstRow] = useState(false);
  const listRef = useRef<FlashListRef<Standing>>(null);
  // The player to scroll to once the rows that were asked for arrive.
  const pendingUserId = useRef<string>(undefined);

  const scrollToPlayer = useCallback(
    (userId: string | undefined): boolean => {
      const index = rows.findIndex(row => row.userId === userId);
      if (index >= 0) {
        listRef.current?.scrollToIndex({index, viewPosition: 0.4});
      }
      return index >= 0;
    },
    [rows],
  );

  useEffect(() => {
    if (scrollToPlayer(pendingUserId.current)) {
      pendingUserId.current = undefined;
    }
  }, [scrollToPlayer]);

  return {
    query,
    podium,
    rows,
    listRef,
    isAtTop: !isPastFirstRow && aroundUserId === undefined,
    trackVisibleRows({viewableItems}) {
      const firstIndex = viewableItems[0]?.index;
      // No row counts as viewable during a fast scroll.
      if (typeof firstIndex !== 'number') {
        return;
      }
      setIsPastFirstRow(firstIndex > 0);
      if (firstIndex === 0 && !query.hasPreviousPage) {
        restartStandings();
      }
    },
    showOwnRow() {
      if (!scrollToPlayer(ownUserId)) {
        pendingUserId.current = ownUserId;
        setAroundUserId(ownUserId);
      }
    },
    showHigherRows() {
      pendingUserId.current = rows[0]?.userId;
      query.fetchPreviousPage();
    },
    showTop() {
      pendingUserId.current = undefined;
      setAroundUserId(undefined);
      setIsPastFirstRow(false);
      listRef.current?.scrollToOffset({offset: 0});
    },
  };
}
