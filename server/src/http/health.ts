import {ApiError} from '@finalka/domain/api/errors';
import type {FastifyInstance} from 'fastify';
import {setTimeout} from 'node:timers/promises';
import type {ServerContext} from '../context';

const DATABASE_PROBE_TIMEOUT_MS = 2000;

export function registerHealthRoutes(
  app: FastifyInstance,
  {sql}: ServerContext,
): void {
  app.get('/health', async (_request, reply) => {
    const isDatabaseReady = await Promise.race([
      sql`select`.then(
        () => true,
        () => false,
      ),
      setTimeout(DATABASE_PROBE_TIMEOUT_MS, false, {ref: false}),
    ]);
    if (!isDatabaseReady) {
      throw new ApiError('service_unavailable');
    }
    return reply.header('cache-control', 'no-store').send({status: 'ready'});
  });

  // The app's reachability probe.
  app.get('/ping', (_request, reply) =>
    reply.header('cache-control', 'no-store').code(204).send(),
  );
}
