import type {RouteName} from '@finalka/domain/api/routes';
import {useIsFocused} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {scheduleRouteRefetch} from '../services/scheduleRouteRefetch';
import {useServerClient} from '../services/ServerClient';
import {useSocketFrame, useSocketStatus} from './useSocket';

// Several components of one screen can watch the same tournament.
const watcherCounts = new Map<string, number>();

function changeWatcherCount(tournamentId: string, change: number): number {
  const watcherCount = (watcherCounts.get(tournamentId) ?? 0) + change;
  watcherCounts.set(tournamentId, watcherCount);
  return watcherCount;
}

/** While the screen is in front, reads `routeNames` again after each change to the tournament and each gap in watching. */
export function useTournamentUpdates(
  tournamentId: string,
  routeNames: readonly RouteName[],
): void {
  const {socket} = useServerClient();
  const queryClient = useQueryClient();
  const isSocketOpen = useSocketStatus() === 'open';
  const isWatching = useIsFocused() && isSocketOpen;

  useEffect(() => {
    if (!isWatching) {
      return;
    }
    changeWatcherCount(tournamentId, 1);
    socket.send({type: 'watch', tournamentId});
    return () => {
      if (changeWatcherCount(tournamentId, -1) === 0) {
        socket.send({type: 'unwatch', tournamentId});
      }
    };
  }, [socket, tournamentId, isWatching]);

  function refreshQueries(frame: {
    tournamentId: string;
    isUrgent?: boolean;
  }): void {
    if (isWatching && frame.tournamentId === tournamentId) {
      routeNames.forEach(routeName =>
        scheduleRouteRefetch(queryClient, routeName, frame.isUrgent),
      );
    }
  }
  useSocketFrame('watching', refreshQueries);
  useSocketFrame('tournament_changed', refreshQueries);
}
