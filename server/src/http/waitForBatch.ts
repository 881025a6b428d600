import {setImmediate} from 'node:timers/promises';

let pendingBatch: Promise<void> | null = null;

/**
 * Resolves for all callers together, once the event loop has read every request that has arrived.
 * Their queries then share writes to PostgreSQL, which are the largest cost of a short request.
 */
export function waitForBatch(): Promise<void> {
  pendingBatch ??= setImmediate().then(() => {
    pendingBatch = null;
  });
  return pendingBatch;
}
