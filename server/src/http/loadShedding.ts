import underPressure from '@fastify/under-pressure';
import {ApiError} from '@finalka/domain/api/errors';
import type {FastifyInstance} from 'fastify';
import {getHeapStatistics} from 'node:v8';

const MAX_HEAP_SHARE = 0.85;

/** Answers 503 at once while the heap is nearly full. */
export async function registerHeapLimit(app: FastifyInstance): Promise<void> {
  await app.register(underPressure, {
    maxHeapUsedBytes: getHeapStatistics().heap_size_limit * MAX_HEAP_SHARE,
  });
}

/** Returns a function that runs a task, or rejects with 503 while `maxPendingCount` tasks are unfinished. */
export function createConcurrencyLimit(
  maxPendingCount: number,
  waitForBatch: () => Promise<void>,
): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let pendingCount = 0;
  return async task => {
    if (pendingCount >= maxPendingCount) {
      throw new ApiError('service_unavailable');
    }
    pendingCount += 1;
    try {
      await waitForBatch();
      return await task();
    } finally {
      pendingCount -= 1;
    }
  };
}
