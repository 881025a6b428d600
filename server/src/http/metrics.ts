import Fastify, {type FastifyInstance} from 'fastify';
import {collectDefaultMetrics, Gauge, Histogram, Registry} from 'prom-client';
import {SECOND_MS} from '@finalka/domain/common/duration';
import type {ServerContext} from '../context';

/** Serves Prometheus metrics on a port of their own, so that the public proxy never reaches them. */
export async function registerMetrics(
  app: FastifyInstance,
  {config, sql}: ServerContext,
): Promise<void> {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({register: registry});

  const requestDuration = new Histogram({
    name: 'finalka_http_request_duration_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  app.addHook('onResponse', (request, reply, done) => {
    requestDuration.observe(
      {
        method: request.method,
        route: request.routeOptions.url ?? 'other',
        status: reply.statusCode,
      },
      reply.elapsedTime / SECOND_MS,
    );
    done();
  });

  function addGauge(name: string, help: string, readValue: () => number): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers,
      collect: () => gauge.set(readValue()),
    });
  }
  addGauge(
    'finalka_open_sockets',
    'Open WebSocket connections',
    () => app.websocketServer.clients.size,
  );
  addGauge(
    'finalka_database_waiting_queries',
    'Queries that wait for a database connection',
    () => sql.stats.waiting,
  );

  const metricsApp = Fastify();
  metricsApp.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  await metricsApp.listen({
    host: config.METRICS_HOST,
    port: config.METRICS_PORT,
  });
  app.addHook('onClose', () => metricsApp.close());
}
