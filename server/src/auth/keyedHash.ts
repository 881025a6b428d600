import {createHmac, timingSafeEqual} from 'node:crypto';
import type {Config} from '../config';

/** `parts` starts with a purpose, so that a hash made for one use is invalid for another. */
export function createKeyedHash(
  config: Config,
  parts: (string | number)[],
): string {
  return createHmac('sha256', config.TOKEN_SECRET)
    .update(JSON.stringify(parts))
    .digest('base64url');
}

export function areHashesEqual(expected: string, actual: string): boolean {
  const expectedBytes = Buffer.from(expected);
  const actualBytes = Buffer.from(actual);
  return (
    expectedBytes.length === actualBytes.length &&
    timingSafeEqual(expectedBytes, actualBytes)
  );
}
