import {ApiError, type ErrorCode} from '@finalka/domain/api/errors';

/** Returns the first row, or throws `errorCode`. Omit the code where a row is certain. */
export function requireRow<Row>(
  rows: readonly Row[],
  errorCode?: ErrorCode,
): Row {
  const [row] = rows;
  if (row === undefined) {
    throw errorCode
      ? new ApiError(errorCode)
      : new Error('Expected the query to return 1 row, got 0');
  }
  return row;
}
