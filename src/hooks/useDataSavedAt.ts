import {MINUTE_MS} from '@finalka/domain/common/duration';
import {notifyManager, useQueryClient, type Query} from '@tanstack/react-query';
import {useCallback, useSyncExternalStore} from 'react';

/** Leaves out reference data, such as a city's name, whose age says nothing about the screen. */
function isDisplayedLiveData({state, observers}: Query): boolean {
  return (
    state.data !== undefined &&
    observers.some(
      ({options}) =>
        options.meta?.isPersisted && Number(options.staleTime ?? 0) < MINUTE_MS,
    )
  );
}

/** When the oldest saved data on the mounted screens was fetched, in epoch milliseconds. */
export function useDataSavedAt(): number | null {
  const cache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (listener: () => void) =>
      cache.subscribe(notifyManager.batchCalls(listener)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () => {
    const fetchTimes = cache
      .findAll({predicate: isDisplayedLiveData})
      .map(({state}) => state.dataUpdatedAt);
    return fetchTimes.length > 0 ? Math.min(...fetchTimes) : null;
  });
}
