import {createNetworkMonitor} from './createNetworkMonitor';

let fetchStub;
let statuses;
let emitConnection;
let unsubscribe;

beforeEach(async () => {
  jest.useFakeTimers();
  fetchStub = jest.spyOn(globalThis, 'fetch').mockResolvedValue({status: 204});
  statuses = [];
  const monitor = createNetworkMonitor('https://finalka.test/', listener => {
    emitConnection = listener;
    return () => {};
  });
  unsubscribe = monitor.subscribe(isOnline => statuses.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  unsubscribe();
  fetchStub.mockRestore();
  jest.useRealTimers();
});

test('probes only the Finalka server', () => {
  expect(fetchStub.mock.calls).toEqual([
    ['https://finalka.test/ping', expect.objectContaining({method: 'HEAD'})],
  ]);
});

test('stays online after a single failed probe', async () => {
  fetchStub.mockRejectedValueOnce(new TypeError('Network request failed'));
  await jest.advanceTimersByTimeAsync(31_000);
  expect(fetchStub).toHaveBeenCalledTimes(3);
  expect(statuses).toEqual([true]);
});

test('reports a captive portal as offline', async () => {
  fetchStub.mockResolvedValue({status: 200});
  await jest.advanceTimersByTimeAsync(31_000);
  expect(statuses).toEqual([true, false]);
});

test('reports a server that never responds as offline', async () => {
  fetchStub.mockImplementation(
    (_url, {signal}) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );
  await jest.advanceTimersByTimeAsync(47_000);
  expect(statuses).toEqual([true, false]);
});

test('reports a lost connection without waiting for a probe', () => {
  emitConnection(false);
  expect(statuses).toEqual([true, false]);
});

test('recovers within four seconds after a long outage', async () => {
  fetchStub.mockResolvedValue({status: 502});
  await jest.advanceTimersByTimeAsync(120_000);
  fetchStub.mockResolvedValue({status: 204});
  await jest.advanceTimersByTimeAsync(4_000);
  expect(statuses).toEqual([true, false, true]);
});

test('stops probing after unsubscribing', async () => {
  unsubscribe();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(fetchStub).toHaveBeenCalledTimes(1);
});
