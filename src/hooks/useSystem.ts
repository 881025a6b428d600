import {HOUR_MS, MINUTE_MS} from '@finalka/domain/common/duration';
import {
  useApiPagedQuery,
  useApiQuery,
  type ApiPagedQuery,
  type ApiQuery,
} from './useApi';

export function useClientConfig(): ApiQuery<'getClientConfig'> {
  return useApiQuery(
    'getClientConfig',
    {},
    {isPersisted: true, staleTime: MINUTE_MS},
  );
}

export function useCitySearch(
  searchText: string | null,
): ApiPagedQuery<'listCities'> {
  return useApiPagedQuery(
    'listCities',
    searchText === null ? null : {query: {q: searchText}},
    {keepsPreviousData: true, staleTime: HOUR_MS},
  );
}

export function useCity(
  cityId: number | null | undefined,
): ApiQuery<'getCity'> {
  return useApiQuery('getCity', cityId ? {params: {id: cityId}} : null, {
    isPersisted: true,
    staleTime: HOUR_MS,
  });
}
