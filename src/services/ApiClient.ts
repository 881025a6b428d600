import type {ErrorCode, ErrorDetails} from '@finalka/domain/api/errors';
import type {
  RouteInput,
  RouteName,
  RouteResponse,
} from '@finalka/domain/api/routes';
import {t} from 'i18next';

export interface ApiClient {
  /** Rejects with a `RequestError`. */
  call<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
  ): Promise<RouteResponse<Name>>;
}

interface RequestFailure {
  code: ErrorCode | 'no_connection';
  reason: string;
  status?: number;
  details?: ErrorDetails;
}

/** `message` is in the user's language and is shown as is. */
export class RequestError extends Error {
  readonly code: RequestFailure['code'];
  readonly status: number | undefined;
  readonly details: ErrorDetails;

  constructor({code, reason, status, details = {}}: RequestFailure) {
    super(reason);
    this.code = code;
    this.status = status;
    this.details = details;
  }

  /** The server did not decide on the request, so sending it again may succeed. */
  get isRetryable(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}

export function createNoConnectionError(): RequestError {
  return new RequestError({
    code: 'no_connection',
    reason: t('common.noConnection'),
  });
}
