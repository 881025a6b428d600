import {afterEach, beforeEach, expect, jest, test} from '@jest/globals';
import {QueryClient, QueryObserver} from '@tanstack/react-query';
import {
  BURST_REFETCH_COUNT,
  SUSTAINED_REFETCH_INTERVAL_MS,
} from './createRefetchScheduler';
import {scheduleRouteRefetch} from './scheduleRouteRefetch';

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

/** A mounted query whose response is the fake server's version at the time of the request. */
function observeQuery(latencyMs) {
  const queryClient = new QueryClient();
  let version = 0;
  const queryFn = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, latencyMs, version)),
  );
  const observer = new QueryObserver(queryClient, {
    queryKey: ['getLiveState'],
    queryFn,
  });
  observer.subscribe(() => undefined);

  function publishChange(isUrgent = false) {
    version += 1;
    scheduleRouteRefetch(queryClient, 'getLiveState', isUrgent);
  }

  async function publishBurst(changeCount, intervalMs) {
    for (let index = 0; index < changeCount; index += 1) {
      publishChange();
      await jest.advanceTimersByTimeAsync(intervalMs);
    }
  }

  return {
    queryFn,
    publishChange,
    publishBurst,
    getShownVersion: () => observer.getCurrentResult().data,
  };
}

test('simultaneous notifications cause one request', async () => {
  const {queryFn, publishChange} = observeQuery(10);
  await jest.advanceTimersByTimeAsync(100);
  queryFn.mockClear();
  publishChange();
  publishChange();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a sustained burst is rate limited and ends on the last change', async () => {
  const {queryFn, publishBurst, getShownVersion} = observeQuery(10);
  await publishBurst(600, 100);
  await jest.advanceTimersByTimeAsync(SUSTAINED_REFETCH_INTERVAL_MS);

  expect(queryFn.mock.calls.length).toBeLessThanOrEqual(
    1 + BURST_REFETCH_COUNT + 60_000 / SUSTAINED_REFETCH_INTERVAL_MS,
  );
  expect(getShownVersion()).toBe(600);
});

test('responses slower than the changes still reach the screen', async () => {
  const {publishBurst, getShownVersion} = observeQuery(3000);
  await publishBurst(30, 1000);

  expect(getShownVersion()).toBeGreaterThanOrEqual(24);
});

test('a change during the first load is not lost', async () => {
  const {publishChange, getShownVersion} = observeQuery(500);
  await jest.advanceTimersByTimeAsync(100);
  publishChange();
  await jest.advanceTimersByTimeAsync(2000);

  expect(getShownVersion()).toBe(1);
});

test('an urgent change skips the rate limit', async () => {
  const {publishBurst, publishChange, getShownVersion} = observeQuery(10);
  await publishBurst(10, 100);
  publishChange(true);
  await jest.advanceTimersByTimeAsync(20);

  expect(getShownVersion()).toBe(11);
});
