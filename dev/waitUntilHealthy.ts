import assert from 'node:assert/strict';
import pRetry from 'p-retry';

const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 120_000;

export function waitUntilHealthy(
  serverUrl: string,
  signal?: AbortSignal,
): Promise<void> {
  return pRetry(
    async () => {
      const response = await fetch(`${serverUrl}/health`).catch(() => null);
      assert.ok(
        response?.ok,
        `${serverUrl}/health was not ready within ${STARTUP_TIMEOUT_MS} ms`,
      );
    },
    {
      retries: STARTUP_TIMEOUT_MS / POLL_INTERVAL_MS,
      minTimeout: POLL_INTERVAL_MS,
      factor: 1,
      signal,
    },
  );
}
