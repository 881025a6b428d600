import {createNoConnectionError} from './ApiClient';
import type {RequestSender} from './createRequestSender';

/** Loads axios and the route table at the first request, so that saved data is drawn without them. */
export function createLazyRequestSender(serverUrl: string): RequestSender {
  let sendRequest: RequestSender | undefined;

  return async (name, input, accessToken) => {
    // After a failed download, the next request tries again.
    const {createRequestSender} = await import(
      /* webpackChunkName: "api" */ './createRequestSender'
    ).catch(() => Promise.reject(createNoConnectionError()));
    sendRequest ??= createRequestSender(serverUrl);
    return sendRequest(name, input, accessToken);
  };
}
