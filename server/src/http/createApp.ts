import {ApiError} from '@finalka/domain/api/errors';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import {randomUUID} from 'node:crypto';
import type {ServerContext} from '../context';
import {registerLegalPages} from '../legal/registerLegalPages';
import {frameHandlers, routeHandlers} from '../modules';
import {registerSocket} from '../socket/registerSocket';
import {registerAppLinks} from './appLinks';
import {sendError} from './errorHandler';
import {registerHealthRoutes} from './health';
import {registerJsonBodyParser} from './jsonBody';
import {registerHeapLimit} from './heapLimit';
import {registerMetrics} from './metrics';
import {registerOpenApi} from './openApi';
import {registerRoutes} from './registerRoutes';
import {registerRequestLog} from './requestLog';
import {registerSecurityHeaders, registerWebApp} from './webApp';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

export async function createApp(
  context: ServerContext,
  webDirectory?: string,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({disableRequestLogging: true}),
    genReqId: () => randomUUID(),
    trustProxy: context.config.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.addHook('onRequest', (request, reply, done) => {
    reply
      .header('x-request-id', request.id)
      .header('x-content-type-options', 'nosniff');
    done();
  });

  registerRequestLog(app);
  await registerHeapLimit(app);
  if (context.config.METRICS_PORT !== undefined) {
    await registerMetrics(app, context);
  }

  registerJsonBodyParser(app);
  registerOpenApi(app);
  registerAppLinks(app, context.config);
  registerHealthRoutes(app, context);
  registerRoutes(app, context, routeHandlers);
  await registerSocket(app, context, frameHandlers);

  // A scope of its own keeps the pages' headers off the API's responses.
  await app.register(async pages => {
    await registerSecurityHeaders(pages, context.config);
    registerLegalPages(pages, context.config);
    if (webDirectory) {
      await registerWebApp(pages, webDirectory);
    } else {
      pages.setNotFoundHandler(() => {
        throw new ApiError('not_found');
      });
    }
  });
  return app;
}
