import type {RouteName} from '@finalka/domain/api/routes';
import type {QueryClient} from '@tanstack/react-query';
import {
  createRefetchScheduler,
  type RefetchScheduler,
} from './createRefetchScheduler';

const schedulersByClient = new WeakMap<
  QueryClient,
  Map<RouteName, RefetchScheduler>
>();

async function refetchRoute(
  queryClient: QueryClient,
  routeName: RouteName,
): Promise<void> {
  const queryKey = [routeName];
  // A request in flight may predate the change. Cancelling it on each change would starve a slow connection.
  await queryClient.refetchQueries(
    {queryKey, fetchStatus: 'fetching'},
    {cancelRefetch: false},
  );
  await queryClient.invalidateQueries({queryKey}, {cancelRefetch: false});
}

/** All callers share one scheduler per route, so several components on a screen cause one request. */
export function scheduleRouteRefetch(
  queryClient: QueryClient,
  routeName: RouteName,
  isUrgent?: boolean,
): void {
  const schedulers =
    schedulersByClient.get(queryClient) ??
    new Map<RouteName, RefetchScheduler>();
  const scheduleRefetch =
    schedulers.get(routeName) ??
    createRefetchScheduler(() => refetchRoute(queryClient, routeName));
  schedulersByClient.set(
    queryClient,
    schedulers.set(routeName, scheduleRefetch),
  );
  scheduleRefetch(isUrgent);
}
