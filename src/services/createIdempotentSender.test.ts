import {createNoConnectionError, RequestError} from './ApiClient';
import {
  createIdempotentSender,
  RETRY_WINDOW_MS,
} from './createIdempotentSender';

const ADD_MINUTE = {type: 'adjust', seconds: 60};

let displayedClock;
let sendOnce;

function displayClock(remainingMinutes) {
  jest.advanceTimersByTime(1);
  displayedClock = {value: {remainingMinutes}, fetchedAtMs: Date.now()};
}

/** Resolves to the idempotency key that the command was sent with. */
async function sendCommand(respond = async () => {}) {
  const send = jest.fn(respond);
  await Promise.allSettled([sendOnce(ADD_MINUTE, send)]);
  return send.mock.calls[0][0];
}

function loseResponse() {
  return Promise.reject(createNoConnectionError());
}

beforeEach(() => {
  jest.useFakeTimers();
  sendOnce = createIdempotentSender(() => displayedClock);
  displayClock(10);
});

test('a repeat after a lost response reuses the key', async () => {
  const key = await sendCommand(loseResponse);
  expect(await sendCommand()).toBe(key);
});

test('a repeat reuses the key when a refetch shows no change', async () => {
  const key = await sendCommand(loseResponse);
  displayClock(10);
  expect(await sendCommand()).toBe(key);
});

test('a repeat reuses the key when the only change was fetched before the failure', async () => {
  const key = await sendCommand(() => {
    displayClock(9);
    return loseResponse();
  });
  expect(await sendCommand()).toBe(key);
});

test('a repeat gets a new key once a refetch shows the effect', async () => {
  const key = await sendCommand(loseResponse);
  displayClock(11);
  expect(await sendCommand()).not.toBe(key);
});

test('a repeat gets a new key after the retry window', async () => {
  const key = await sendCommand(loseResponse);
  jest.advanceTimersByTime(RETRY_WINDOW_MS);
  expect(await sendCommand()).not.toBe(key);
});

test('a repeat gets a new key after a 4xx response', async () => {
  const key = await sendCommand(() =>
    Promise.reject(
      new RequestError({code: 'forbidden', reason: 'Forbidden', status: 403}),
    ),
  );
  expect(await sendCommand()).not.toBe(key);
});
