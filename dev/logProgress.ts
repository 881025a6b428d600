import {SECOND_MS} from '@finalka/domain/common/duration';

/** Progress goes to stderr, so that stdout holds only the results. */
export function logProgress(message: string): void {
  const elapsedSeconds = (performance.now() / SECOND_MS).toFixed(0);
  console.error(`${elapsedSeconds.padStart(4)} s  ${message}`);
}
