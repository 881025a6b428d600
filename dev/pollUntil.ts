import pRetry from 'p-retry';

/** The delays add up to about 5 minutes. */
const BACKOFF = {retries: 44, minTimeout: 200, maxTimeout: 8000, factor: 1.6};

/** Repeats `attempt` until it returns a truthy value, and returns that value. An error of `attempt` ends the polling. */
export function pollUntil<Result>(
  description: string,
  attempt: () => Promise<Result | false | null>,
): Promise<Result> {
  const timeoutError = new Error(`Timed out waiting for ${description}`);
  return pRetry(async () => (await attempt()) || Promise.reject(timeoutError), {
    ...BACKOFF,
    shouldRetry: error => error === timeoutError,
  });
}
