import type {ApiClient} from './ApiClient';
import type {PushGateway} from './PushGateway';
import type {SocketClient} from './SocketClient';

export function createPushGateway(
  _api: ApiClient,
  _socket: SocketClient,
): PushGateway {
  return {};
}
