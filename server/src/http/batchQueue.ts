import type {Database} from '../database/connect';

const BATCH_SIZE = 64;
const BATCH_SIZE_DURING_TRANSACTION = 4;

/**
 * Returns a function that resumes its callers in order, one batch per turn of the event loop.
 * A batch's queries share their writes to PostgreSQL, the largest cost of a short request.
 * An open transaction holds locks and needs a turn per statement, so the batches shrink for it.
 */
export function createBatchQueue(
  sql: Pick<Database, 'stats'>,
): () => Promise<void> {
  const waitingCallers: (() => void)[] = [];

  function releaseBatch(): void {
    const batchSize =
      sql.stats.leased > 0 ? BATCH_SIZE_DURING_TRANSACTION : BATCH_SIZE;
    waitingCallers.splice(0, batchSize).forEach(resume => resume());
    if (waitingCallers.length > 0) {
      setImmediate(releaseBatch);
    }
  }

  return () => {
    if (waitingCallers.length === 0) {
      setImmediate(releaseBatch);
    }
    return new Promise(resume => waitingCallers.push(resume));
  };
}
