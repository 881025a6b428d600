import {MINUTE_MS} from '@finalka/domain/common/duration';
import {createRequestId} from '../utils/createRequestId';
import {RequestError} from './ApiClient';

const RETRY_WINDOW_MS = 2 * MINUTE_MS;

/** `request` identifies what is being asked; `send` receives the idempotency key to send with it. */
export type IdempotentSender = <Result>(
  request: unknown,
  send: (idempotencyKey: string) => Promise<Result>,
) => Promise<Result>;

/** A request that is repeated after a lost response reuses its key, so the server applies it once. */
export function createIdempotentSender(): IdempotentSender {
  const pendingKeys = new Map<string, {key: string; expiresAtMs: number}>();

  return async (request, send) => {
    const fingerprint = JSON.stringify(request);
    const previous = pendingKeys.get(fingerprint);
    pendingKeys.delete(fingerprint);
    const key =
      previous && Date.now() < previous.expiresAtMs
        ? previous.key
        : createRequestId();
    try {
      return await send(key);
    } catch (error) {
      if (error instanceof RequestError && error.isRetryable) {
        pendingKeys.set(fingerprint, {
          key,
          expiresAtMs: Date.now() + RETRY_WINDOW_MS,
        });
      }
      throw error;
    }
  };
}
