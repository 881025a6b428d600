import {pino, type Logger} from 'pino';
import type {Config} from './config';

const CONTACT = /[^\s<>"'\\()]+@[^\s<>"'\\()]+|\+\d{10,15}|\b[78]9\d{9}\b/g;

// Drivers attach rows, parameters and recipients to their errors, so only these fields are logged.
function serializeError({
  name,
  message,
  stack,
  code,
}: Error & {code?: string}): object {
  return {name, code, message, stack};
}

/** Mail servers quote the recipient in their errors, so contacts are masked in every line. */
export function maskContacts(line: string): string {
  return line.replace(CONTACT, match =>
    match.includes('node_modules/') ? match : '[contact]',
  );
}

export function createLogger(level: Config['LOG_LEVEL']): Logger {
  return pino({
    level,
    serializers: {err: serializeError},
    hooks: {streamWrite: maskContacts},
  });
}
