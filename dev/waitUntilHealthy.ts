import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 120_000;

export async function waitUntilHealthy(
  serverUrl: string,
  signal?: AbortSignal,
): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    signal?.throwIfAborted();
    const response = await fetch(`${serverUrl}/health`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(
    `${serverUrl}/health was not ready within ${STARTUP_TIMEOUT_MS} ms`,
  );
}
