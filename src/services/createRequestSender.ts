import {
  buildRoutePath,
  type RouteDefinition,
} from '@finalka/domain/api/definitions';
import type {ErrorBody} from '@finalka/domain/api/errors';
import {
  routes,
  type RouteName,
  type RouteResponse,
} from '@finalka/domain/api/routes';
import {onlineManager} from '@tanstack/react-query';
import axios, {isAxiosError} from 'axios';
import i18next from 'i18next';
import {createNoConnectionError, RequestError} from './ApiClient';

const REQUEST_TIMEOUT_MS = 15_000;

export type RequestSender = <Name extends RouteName>(
  name: Name,
  input: {params?: Record<string, unknown>; query?: unknown; body?: unknown},
  accessToken?: string,
) => Promise<RouteResponse<Name>>;

// A response without our error body comes from a proxy or a captive portal, not from the server.
function toRequestError(error: unknown): RequestError {
  const response = isAxiosError<ErrorBody | undefined>(error)
    ? error.response
    : undefined;
  return response?.data?.reason
    ? new RequestError({...response.data, status: response.status})
    : createNoConnectionError();
}

export function createRequestSender(serverUrl: string): RequestSender {
  const http = axios.create({baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS});
  http.interceptors.response.use(undefined, error =>
    Promise.reject(toRequestError(error)),
  );

  return async (name, {params, query, body}, accessToken) => {
    const route: RouteDefinition = routes[name];
    if (route.method !== 'GET' && !onlineManager.isOnline()) {
      throw createNoConnectionError();
    }
    const response = await http.request({
      method: route.method,
      url: buildRoutePath(route, params),
      params: query,
      data: body,
      headers: {
        'Accept-Language': i18next.language,
        'Content-Type': 'application/json',
        Authorization: accessToken && `Bearer ${accessToken}`,
      },
    });
    // No route returns HTML, but a captive portal does, with status 200.
    if (String(response.headers['content-type']).startsWith('text/html')) {
      throw createNoConnectionError();
    }
    return response.status === 204 ? undefined : response.data;
  };
}
