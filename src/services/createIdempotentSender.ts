import {MINUTE_MS} from '@finalka/domain/common/duration';
import {hashKey} from '@tanstack/react-query';
import {createRequestId} from '../utils/createRequestId';
import {RequestError} from './ApiClient';

export const RETRY_WINDOW_MS = 2 * MINUTE_MS;

/** `request` identifies what is being asked; `send` receives the idempotency key to send with it. */
export type IdempotentSender<Request> = <Result>(
  request: Request,
  send: (idempotencyKey: string) => Promise<Result>,
) => Promise<Result>;

/** The part of the screen's data that a request changes, and when it was fetched. */
interface DisplayedTarget {
  value: unknown;
  fetchedAtMs: number;
}

interface UnansweredRequest {
  key: string;
  failedAtMs: number;
  valueAtSend: unknown;
}

/**
 * A request that is repeated after a lost response reuses its key, so the server applies it once.
 * Once its target has been fetched after the failure and has changed, the user knows the outcome,
 * and a repeat is a new request.
 */
export function createIdempotentSender<Request>(
  readTarget?: (request: Request) => DisplayedTarget | undefined,
): IdempotentSender<Request> {
  const unansweredRequests = new Map<string, UnansweredRequest>();

  function isRetry(
    request: Request,
    {failedAtMs, valueAtSend}: UnansweredRequest,
  ): boolean {
    const target = readTarget?.(request);
    const isOutcomeDisplayed =
      target !== undefined &&
      target.fetchedAtMs > failedAtMs &&
      hashKey([target.value]) !== hashKey([valueAtSend]);
    return !isOutcomeDisplayed && Date.now() < failedAtMs + RETRY_WINDOW_MS;
  }

  return async (request, send) => {
    const fingerprint = JSON.stringify(request);
    const previous = unansweredRequests.get(fingerprint);
    unansweredRequests.delete(fingerprint);
    const {key, valueAtSend} =
      previous && isRetry(request, previous)
        ? previous
        : {key: createRequestId(), valueAtSend: readTarget?.(request)?.value};
    try {
      return await send(key);
    } catch (error) {
      if (error instanceof RequestError && error.isRetryable) {
        unansweredRequests.set(fingerprint, {
          key,
          valueAtSend,
          failedAtMs: Date.now(),
        });
      }
      throw error;
    }
  };
}
