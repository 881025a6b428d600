import {createRequiredContext} from '../utils/createRequiredContext';
import type {ApiClient} from './ApiClient';
import type {PushGateway} from './PushGateway';
import type {SocketClient} from './SocketClient';

/** All of the app's interfaces to the server. Each entry point supplies one. */
export interface ServerClient {
  serverUrl: string;
  api: ApiClient;
  socket: SocketClient;
  push: PushGateway;
}

export const [ServerClientProvider, useServerClient] =
  createRequiredContext<ServerClient>('ServerClientProvider');
