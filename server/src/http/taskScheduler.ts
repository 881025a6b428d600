import {ApiError} from '@finalka/domain/api/errors';
import type {Database} from '../database/connect';
import {createBatchQueue} from './batchQueue';

const FULL_BATCH_SIZE = 64;
const REDUCED_BATCH_SIZE = 4;

export type TaskKind = 'read' | 'write';

type ScheduleTask = <Result>(
  kind: TaskKind,
  task: () => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a function that runs a task, or rejects with 503 while `maxPendingCount` tasks are unfinished.
 *
 * Tasks start in batches, whose queries share their socket writes to PostgreSQL. A write needs a turn of the
 * event loop per statement and can hold locks, so it never queues behind reads, and the batches shrink for it.
 */
export function createTaskScheduler(
  sql: Pick<Database, 'stats'>,
  maxPendingCount: number,
): ScheduleTask {
  const pendingCounts = {read: 0, write: 0};
  const hasOpenTransaction = (): boolean => sql.stats.leased > 0;
  const waitForBatch = {
    read: createBatchQueue(() =>
      hasOpenTransaction() || pendingCounts.write > 0
        ? REDUCED_BATCH_SIZE
        : FULL_BATCH_SIZE,
    ),
    write: createBatchQueue(() =>
      hasOpenTransaction() ? REDUCED_BATCH_SIZE : FULL_BATCH_SIZE,
    ),
  };

  return async (kind, task) => {
    if (pendingCounts.read + pendingCounts.write >= maxPendingCount) {
      throw new ApiError('service_unavailable');
    }
    pendingCounts[kind] += 1;
    try {
      await waitForBatch[kind]();
      return await task();
    } finally {
      pendingCounts[kind] -= 1;
    }
  };
}
