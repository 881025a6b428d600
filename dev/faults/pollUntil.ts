import {MINUTE_MS} from '@finalka/domain/common/duration';
import {setTimeout} from 'node:timers/promises';

const FIRST_DELAY_MS = 200;
const MAX_DELAY_MS = 8000;
const DELAY_GROWTH_FACTOR = 1.6;
const POLL_TIMEOUT_MS = 5 * MINUTE_MS;

/** Repeats `attempt` with growing delays until it returns a truthy value, and returns that value. */
export async function pollUntil<Result>(
  description: string,
  attempt: () => Promise<Result | false | null>,
): Promise<Result> {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
  let delayMs = FIRST_DELAY_MS;
  while (Date.now() < deadlineMs) {
    const result = await attempt();
    if (result) {
      return result;
    }
    await setTimeout(delayMs);
    delayMs = Math.min(delayMs * DELAY_GROWTH_FACTOR, MAX_DELAY_MS);
  }
  throw new Error(
    `Timed out after ${POLL_TIMEOUT_MS} ms waiting for ${description}`,
  );
}
