import {DeviceEventEmitter, NativeModules} from 'react-native';
import {setSession} from '../store/sessionStore';

const nativeSocket = NativeModules.WebSocketModule;

// A phone's globals: React Native's own WebSocket and events over the stubbed native module, and no MessageEvent.
Object.assign(globalThis, {
  navigator: {product: 'ReactNative'},
  Event: jest.requireActual('react-native/src/private/webapis/dom/events/Event')
    .default,
  EventTarget: jest.requireActual(
    'react-native/src/private/webapis/dom/events/EventTarget',
  ).default,
  WebSocket: jest.requireActual('react-native/Libraries/WebSocket/WebSocket')
    .default,
});
delete globalThis.MessageEvent;
Object.assign(NativeModules.BlobModule, {
  addWebSocketHandler: jest.fn(),
  removeWebSocketHandler: jest.fn(),
});
const {createSocketClient} = jest.requireActual('./createSocketClient');

let client;

const getSentFrames = () =>
  nativeSocket.send.mock.calls.map(([text]) => JSON.parse(text));

async function emitNativeEvent(name, fields = {}) {
  const socketId = nativeSocket.connect.mock.lastCall[3];
  DeviceEventEmitter.emit(name, {id: socketId, ...fields});
  await jest.advanceTimersByTimeAsync(0);
}

const receiveFrame = frame =>
  emitNativeEvent('websocketMessage', {
    type: 'text',
    data: JSON.stringify(frame),
  });

async function completeHandshake() {
  await emitNativeEvent('websocketOpen');
  await receiveFrame({type: 'pong', serverTime: new Date().toISOString()});
  await receiveFrame({type: 'authenticated'});
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setSession({accessToken: 'first'});
  client = createSocketClient('https://finalka.test', async () =>
    setSession({accessToken: 'refreshed'}),
  );
  client.connect();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => client.disconnect());

test('delivers frames once authenticated', async () => {
  const listener = jest.fn();
  client.onFrame(listener);
  await completeHandshake();
  await receiveFrame({type: 'joined', channelId: 'channel'});
  expect(client.getStatus()).toBe('open');
  expect(listener.mock.calls).toEqual([
    [{type: 'joined', channelId: 'channel'}],
  ]);
});

test('handles a frame without an error, although React Native has no MessageEvent', async () => {
  const logError = jest.spyOn(console, 'error');
  await completeHandshake();
  expect(logError).not.toHaveBeenCalled();
});

test('refreshes an expired token and authenticates again', async () => {
  await emitNativeEvent('websocketOpen');
  await receiveFrame({type: 'error', code: 'unauthorized'});
  expect(getSentFrames().at(-1)).toMatchObject({
    type: 'auth',
    accessToken: 'refreshed',
  });
});

test('retries with growing delays', async () => {
  const delaysMs = [];
  while (delaysMs.length < 3) {
    await emitNativeEvent('websocketFailed');
    const failedAtMs = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - failedAtMs);
  }
  expect(nativeSocket.connect).toHaveBeenCalledTimes(4);
  expect(delaysMs[1]).toBeGreaterThan(delaysMs[0]);
  expect(delaysMs[2]).toBeGreaterThan(delaysMs[1]);
});

test('checkConnection skips the remaining delay', async () => {
  await emitNativeEvent('websocketFailed');
  client.checkConnection();
  await jest.advanceTimersByTimeAsync(0);
  expect(nativeSocket.connect).toHaveBeenCalledTimes(2);
});

test('replaces a connection that stops answering heartbeats', async () => {
  await completeHandshake();
  await jest.advanceTimersByTimeAsync(29_000);
  expect(client.getStatus()).toBe('reconnecting');
  expect(nativeSocket.connect).toHaveBeenCalledTimes(2);
});
