import underPressure from '@fastify/under-pressure';
import {ApiError} from '@finalka/domain/api/errors';
import type {FastifyInstance} from 'fastify';
import {getHeapStatistics} from 'node:v8';
import type {Config} from '../config';

const MAX_HEAP_SHARE = 0.85;
const RETRY_AFTER_SECONDS = 2;

/** Answers 503 at once while too many requests are in progress or the heap is nearly full. */
export async function registerLoadShedding(
  app: FastifyInstance,
  config: Config,
): Promise<void> {
  await app.register(underPressure, {
    maxHeapUsedBytes: getHeapStatistics().heap_size_limit * MAX_HEAP_SHARE,
    retryAfter: RETRY_AFTER_SECONDS,
  });

  let pendingRequestCount = 0;
  function releaseRequest(): void {
    pendingRequestCount -= 1;
  }

  // Counting starts after the body has arrived, so slow uploads cannot use up the allowance.
  app.addHook('preHandler', (request, reply, done) => {
    if (request.ws || reply.raw.destroyed) {
      return done();
    }
    if (pendingRequestCount >= config.MAX_PENDING_REQUESTS) {
      reply.header('retry-after', RETRY_AFTER_SECONDS);
      return done(new ApiError('service_unavailable'));
    }
    pendingRequestCount += 1;
    reply.raw.once('close', releaseRequest);
    done();
  });
}
