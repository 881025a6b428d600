import {
  createNoConnectionError,
  type ApiClient,
} from '../../src/services/ApiClient';
import {createServerClient} from '../../src/services/createServerClient';
import type {PushGateway} from '../../src/services/PushGateway';
import type {ServerClient} from '../../src/services/ServerClient';
import type {SocketClient} from '../../src/services/SocketClient';
import {createCodeTrackingApi} from './createCodeTrackingApi';
import {useDevStore} from './devStore';
import {createTimerPushGateway} from './fakes/createTimerPushGateway';

function isOffline(): boolean {
  return useDevStore.getState().isOffline;
}

function createSwitchedApi(api: ApiClient): ApiClient {
  return {
    call: (name, input) =>
      isOffline()
        ? Promise.reject(createNoConnectionError())
        : api.call(name, input),
  };
}

function createSwitchedSocket(socket: SocketClient): SocketClient {
  const applySwitch = (): void =>
    isOffline() ? socket.disconnect() : socket.connect();
  useDevStore.subscribe((state, previousState) => {
    if (state.isOffline !== previousState.isOffline) {
      applySwitch();
    }
  });
  return {
    ...socket,
    connect: applySwitch,
    checkConnection: () => isOffline() || socket.checkConnection(),
  };
}

function createSwitchedPush(
  realPush: PushGateway,
  timerPush: PushGateway,
): PushGateway {
  const selectGateway = (): PushGateway =>
    useDevStore.getState().usesTimerPush ? timerPush : realPush;
  return {
    register: (token, platform) => selectGateway().register(token, platform),
    unregister: () => selectGateway().unregister(),
    onMessage(handler) {
      let unsubscribeFromGateway = selectGateway().onMessage(handler);
      const unsubscribeFromSwitch = useDevStore.subscribe(
        (state, previousState) => {
          if (state.usesTimerPush !== previousState.usesTimerPush) {
            unsubscribeFromGateway();
            unsubscribeFromGateway = selectGateway().onMessage(handler);
          }
        },
      );
      return () => {
        unsubscribeFromSwitch();
        unsubscribeFromGateway();
      };
    },
  };
}

/** The real server client behind the dev panel's Offline and Timer alerts switches. */
export function createDevServerClient(serverUrl: string): ServerClient {
  const {api, socket, push} = createServerClient(serverUrl);
  return {
    serverUrl,
    api: createSwitchedApi(createCodeTrackingApi(api, serverUrl)),
    socket: createSwitchedSocket(socket),
    push: createSwitchedPush(push, createTimerPushGateway(api)),
  };
}
