import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, Dimensions, Linking} from 'react-native';
import {StyleSheet} from 'react-native-css-interop';
// Under Jest, NativeWind leaves it to the test to register the core components.
import 'react-native-css-interop/dist/runtime/components';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {App} from '../../../App';
import {createPushGateway} from '../../../src/services/createPushGateway';
import {setStoreStorage} from '../../../src/store/createPersistedStore';
import {resetUserStores} from '../../../src/store/persistedStores';
import {usePreferenceStore} from '../../../src/store/preferenceStore';
import {setSession} from '../../../src/store/sessionStore';
import {createFakeApiClient} from '../../fakes/createFakeApiClient';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {createFakeSocketClient} from '../../fakes/createFakeSocketClient';
import {NOW, USER} from '../../fakes/records';
import {compileNativeStyles} from './compileNativeStyles';

export const SERVER_URL = 'https://finalka.example';
export const SESSION = {
  userId: USER.id,
  hasProfile: true,
  accessToken: 'access',
  refreshToken: 'refresh',
};
const WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
const INSETS = {top: 47, right: 0, bottom: 34, left: 0};
// The test renderer gives the sheet library no native scroll view.
const RENDERER_WARNING = /Couldn't find the scrollable node handle/;

let consoleMessages: unknown[][];

StyleSheet.registerCompiled(compileNativeStyles());

beforeEach(() => {
  jest.useFakeTimers({now: new Date(NOW)});
  jest.clearAllMocks();
  consoleMessages = [];
  // NativeWind reports a class that remounts its component with console.log.
  for (const method of ['error', 'warn', 'log'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...message) => consoleMessages.push(message));
  }
});

afterEach(() => {
  expect(takeConsoleMessages()).toEqual([]);
});

/** A console message that the test does not take fails it. */
export function takeConsoleMessages() {
  return consoleMessages
    .splice(0)
    .map(message => message.join(' '))
    .filter(message => !RENDERER_WARNING.test(message));
}

/** React commits only between `act` calls, and each commit can start the next request. */
export async function advanceTime(durationMs = 400) {
  const stepCount = 8;
  for (let index = 0; index < stepCount; index++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime();
}

/** Cold-starts the app from the link `finalka://path`. */
export async function renderApp(
  path = '',
  {
    session = SESSION,
    responses = {},
    device: deviceOverrides = {},
    theme = 'light',
  } = {},
) {
  const api = createFakeApiClient(responses);
  const socket = createFakeSocketClient();
  const push = createPushGateway(api, socket);
  const device = createFakeDevice(deviceOverrides);

  AppState.currentState = 'active';
  Dimensions.set({window: WINDOW});
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`finalka://${path}`);
  setStoreStorage(device.storage);
  resetUserStores();
  usePreferenceStore.setState({theme});
  setSession(session);

  render(
    <SafeAreaInsetsContext value={INSETS}>
      <App
        serverClient={{serverUrl: SERVER_URL, api, socket, push}}
        device={device}
      />
    </SafeAreaInsetsContext>,
  );
  await advanceTime();
  return {socket};
}
