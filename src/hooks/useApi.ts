import type {
  RouteInput,
  RouteName,
  RouteResponse,
} from '@finalka/domain/api/routes';
import type {Page} from '@finalka/domain/common/schemas';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {RequestError} from '../services/ApiClient';
import {PERSISTED_QUERY_OPTIONS} from '../services/queryCache';
import {useServerClient} from '../services/ServerClient';
import {showToast} from '../services/toasts';

type PagedRouteName = {
  [Name in RouteName]: RouteResponse<Name> extends Page<unknown> ? Name : never;
}[RouteName];

export type ApiQuery<Name extends RouteName> = UseQueryResult<
  RouteResponse<Name>,
  RequestError
>;
export type ApiPagedQuery<Name extends RouteName> = UseInfiniteQueryResult<
  InfiniteData<RouteResponse<Name>>,
  RequestError
>;
export type ApiMutation<Name extends RouteName> = UseMutationResult<
  RouteResponse<Name>,
  RequestError,
  RouteInput<Name>
>;

interface QueryOptions {
  /** Saves the result on the device for reading offline. */
  isPersisted?: boolean;
  /** Shows the previous input's result while the next one loads. */
  keepsPreviousData?: boolean;
  staleTime?: number;
}

interface MutationOptions<Name extends RouteName> {
  /** The routes whose cached results the mutation outdates. */
  invalidates?: readonly RouteName[];
  onSuccess?: (response: RouteResponse<Name>, input: RouteInput<Name>) => void;
  /** Replaces the default error toast. */
  onError?: (error: RequestError, input: RouteInput<Name>) => void;
}

/** A query's key is `[route name, input]`, so a route name addresses all of its cached results. */
export async function invalidateRoutes(
  queryClient: QueryClient,
  names: readonly RouteName[],
): Promise<void> {
  await Promise.all(
    names.map(name => queryClient.invalidateQueries({queryKey: [name]})),
  );
}

function toQueryOptions(
  input: object | null,
  {isPersisted, keepsPreviousData, staleTime}: QueryOptions,
): object {
  return {
    enabled: input !== null,
    staleTime,
    ...(keepsPreviousData && {placeholderData: keepPreviousData}),
    ...(isPersisted && PERSISTED_QUERY_OPTIONS),
  };
}

/** Reads a route. A null `input` disables the query. */
export function useApiQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name> | null,
  options: QueryOptions = {},
): ApiQuery<Name> {
  const {api} = useServerClient();
  return useQuery({
    queryKey: [name, input],
    queryFn: () => api.call(name, input as RouteInput<Name>),
    ...toQueryOptions(input, options),
  });
}

/** Reads a list route page by page. A null `input` disables the query. */
export function useApiPagedQuery<Name extends PagedRouteName>(
  name: Name,
  input: RouteInput<Name> | null,
  options: QueryOptions = {},
): ApiPagedQuery<Name> {
  const {api} = useServerClient();

  function fetchPage(cursor: string | null): Promise<RouteResponse<Name>> {
    const {query} = input as {query?: object};
    return api.call(name, {
      ...input,
      query: {...query, cursor: cursor ?? undefined},
    } as RouteInput<Name>);
  }

  return useInfiniteQuery({
    queryKey: [name, input, 'paged'],
    queryFn: ({pageParam}) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => (page as Page<unknown>).nextCursor,
    ...toQueryOptions(input, options),
  });
}

export function showErrorToast(error: Error): void {
  showToast({tone: 'error', message: error.message});
}

/** Stays pending until the invalidated queries on screen are fresh, so a button never shows the old state. */
export function useApiMutation<Name extends RouteName>(
  name: Name,
  {
    invalidates = [],
    onSuccess,
    onError = showErrorToast,
  }: MutationOptions<Name> = {},
): ApiMutation<Name> {
  const {api} = useServerClient();
  const queryClient = useQueryClient();
  return useMutation<RouteResponse<Name>, RequestError, RouteInput<Name>>({
    mutationFn: input => api.call(name, input),
    async onSuccess(response, input) {
      onSuccess?.(response, input);
      await invalidateRoutes(queryClient, invalidates);
    },
    onError(error, input) {
      onError(error, input);
      // A rejection usually means that the screen shows outdated data.
      if (!error.isRetryable) {
        invalidateRoutes(queryClient, invalidates);
      }
    },
  });
}
