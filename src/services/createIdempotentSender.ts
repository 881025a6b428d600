import {MINUTE_MS} from '@finalka/domain/common/duration';
import type {QueryState} from '@tanstack/react-query';
import {createRequestId} from '../utils/createRequestId';
import {RequestError} from './ApiClient';

export const RETRY_WINDOW_MS = 2 * MINUTE_MS;

/** `request` identifies what is being asked; `send` receives the idempotency key to send with it. */
export type IdempotentSender = <Result>(
  request: unknown,
  send: (idempotencyKey: string) => Promise<Result>,
) => Promise<Result>;

interface UnansweredRequest {
  key: string;
  failedAtMs: number;
  dataAtSend: unknown;
}

/**
 * A request that is repeated after a lost response reuses its key, so the server applies it once.
 * `getQueryState` reads the query that displays the requests' effects. Once it has been fetched
 * after the failure and shows a change, the user knows the outcome, and a repeat is a new request.
 */
export function createIdempotentSender(
  getQueryState?: () => QueryState | undefined,
): IdempotentSender {
  const unansweredRequests = new Map<string, UnansweredRequest>();

  function isRetryOf({failedAtMs, dataAtSend}: UnansweredRequest): boolean {
    const state = getQueryState?.();
    // The query cache keeps the same reference for a response that is deeply equal.
    const isOutcomeDisplayed =
      state !== undefined &&
      state.dataUpdatedAt > failedAtMs &&
      state.data !== dataAtSend;
    return !isOutcomeDisplayed && Date.now() < failedAtMs + RETRY_WINDOW_MS;
  }

  return async (request, send) => {
    const fingerprint = JSON.stringify(request);
    const previous = unansweredRequests.get(fingerprint);
    unansweredRequests.delete(fingerprint);
    const {key, dataAtSend} =
      previous && isRetryOf(previous)
        ? previous
        : {key: createRequestId(), dataAtSend: getQueryState?.()?.data};
    try {
      return await send(key);
    } catch (error) {
      if (error instanceof RequestError && error.isRetryable) {
        unansweredRequests.set(fingerprint, {
          key,
          dataAtSend,
          failedAtMs: Date.now(),
        });
      }
      throw error;
    }
  };
}
