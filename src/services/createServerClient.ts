import {createApiClient} from './createApiClient';
import {createLazyRequestSender} from './createLazyRequestSender';
import {createPushGateway} from './createPushGateway';
import {createSessionRefresher} from './createSessionRefresher';
import {createSocketClient} from './createSocketClient';
import type {ServerClient} from './ServerClient';

export function createServerClient(serverUrl: string): ServerClient {
  const sendRequest = createLazyRequestSender(serverUrl);
  const refreshSession = createSessionRefresher(sendRequest);
  const api = createApiClient(sendRequest, refreshSession);
  const socket = createSocketClient(serverUrl, refreshSession);
  return {serverUrl, api, socket, push: createPushGateway(api, socket)};
}
