import {ApiError, type ErrorCode} from '@finalka/domain/api/errors';

/** Throws the error code that a domain rule returned, if any. */
export function assertNoError(errorCode: ErrorCode | null): void {
  if (errorCode) {
    throw new ApiError(errorCode);
  }
}
