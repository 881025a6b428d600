import {ApiError, type ErrorCode} from '@finalka/domain/api/errors';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {getRequestLanguage} from './input';

const RETRY_AFTER_SECONDS = 2;

const ERROR_CODE_BY_FASTIFY_CODE: Record<string, ErrorCode> = {
  FST_ERR_CTP_BODY_TOO_LARGE: 'body_too_large',
  FST_ERR_CTP_INVALID_JSON_BODY: 'malformed_json',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'unsupported_media_type',
  FST_UNDER_PRESSURE: 'service_unavailable',
};

// Socket errors, postgres.js's own codes, the idle transaction timeout, and SQLSTATE classes 08, 40, 53 and 57: all worth a retry.
const TRANSIENT_DATABASE_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|CONNECT|QUEUE_TIMEOUT|25P03|08|40|53|57)/;

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const {code = '', statusCode = 500} = error as Partial<FastifyError>;
  const knownCode = ERROR_CODE_BY_FASTIFY_CODE[code];
  if (knownCode) {
    return new ApiError(knownCode);
  }
  if (statusCode < 500) {
    return new ApiError('malformed_request');
  }
  return new ApiError(
    TRANSIENT_DATABASE_CODE.test(code)
      ? 'service_unavailable'
      : 'internal_error',
  );
}

export function sendError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  if (apiError.status >= 500 && apiError !== error) {
    request.log.error(
      {err: error, route: request.routeOptions.url},
      'Request failed',
    );
  }
  if (apiError.status === 503) {
    reply.header('retry-after', RETRY_AFTER_SECONDS);
  }
  reply
    .code(apiError.status)
    .header('cache-control', 'no-store')
    .send(apiError.toBody(getRequestLanguage(request)));
}
