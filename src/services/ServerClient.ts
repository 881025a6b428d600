import {createRequiredContext} from '../utils/createRequiredContext';
import type {ApiClient} from './ApiClient';
import type {PushGateway} from './PushGateway';
import type {SocketClient} from './SocketClient';

/** Every way in which the app talks to the server. Each entry point supplies one. */
export interface ServerClient {
  serverUrl: string;
  api: ApiClient;
  socket: SocketClient;
  push: PushGateway;
}

export const [ServerClientProvider, useServerClient] =
  createRequiredContext<ServerClient>('ServerClientProvider');
