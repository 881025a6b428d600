import {createApiClient} from './createApiClient';
import {createPushGateway} from './createPushGateway';
import {createRequestSender} from './createRequestSender';
import {createSessionRefresher} from './createSessionRefresher';
import {createSocketClient} from './createSocketClient';
import type {ServerClient} from './ServerClient';

export function createServerClient(serverUrl: string): ServerClient {
  const sendRequest = createRequestSender(serverUrl);
  const refreshSession = createSessionRefresher(sendRequest);
  const api = createApiClient(sendRequest, refreshSession);
  const socket = createSocketClient(serverUrl, refreshSession);
  return {serverUrl, api, socket, push: createPushGateway(api, socket)};
}
