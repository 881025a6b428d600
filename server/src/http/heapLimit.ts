import underPressure from '@fastify/under-pressure';
import type {FastifyInstance} from 'fastify';
import {getHeapStatistics} from 'node:v8';

const MAX_HEAP_SHARE = 0.85;

/** Answers 503 at once while the heap is nearly full. */
export async function registerHeapLimit(app: FastifyInstance): Promise<void> {
  await app.register(underPressure, {
    maxHeapUsedBytes: getHeapStatistics().heap_size_limit * MAX_HEAP_SHARE,
  });
}
