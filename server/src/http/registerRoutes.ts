import {
  API_PREFIX,
  type RouteDefinition,
} from '@finalka/domain/api/definitions';
import {ApiError} from '@finalka/domain/api/errors';
import {routes, type RouteName, type Routes} from '@finalka/domain/api/routes';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import * as z from 'zod';
import type {Caller} from '../auth/accessTokens';
import type {ServerContext} from '../context';
import {hasAccess, loadActor} from './access';
import {encodeJson} from './encodeJson';
import type {RouteHandlers} from './handlers';
import {getRequestLanguage, parseInput} from './input';
import {createTaskScheduler, type TaskKind} from './taskScheduler';
import {createUploadLimit} from './uploadLimit';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Caller | null;
  }
}

type ApiRequest = FastifyRequest<{Params: {id?: string}}>;
type UntypedHandler = (
  context: ServerContext,
  request: object,
) => Promise<unknown>;

const BEARER_PREFIX = /^Bearer /i;

function getTaskKind(method: RouteDefinition['method']): TaskKind {
  return method === 'GET' ? 'read' : 'write';
}

/** A compiled schema gives the same results several times faster. */
function compileSchemas(route: RouteDefinition): RouteDefinition {
  const {params, query, response} = route;
  return {
    ...route,
    params: params && z.compile(params),
    query: query && z.compile(query),
    response: response && z.compile(response),
  };
}

const COMPILED_ROUTES = (Object.keys(routes) as RouteName[]).map(name => ({
  name,
  route: compileSchemas(routes[name]),
}));

/** Serves the route table: access control, input validation, then the handler and its response schema. */
export function registerRoutes(
  app: FastifyInstance,
  context: ServerContext,
  handlers: RouteHandlers<Routes>,
): void {
  // This limit protects one process from one client, so it needs no shared store.
  const writeLimiter = new RateLimiterMemory({
    points: context.config.WRITES_PER_USER_PER_MINUTE,
    duration: 60,
  });

  const scheduleTask = createTaskScheduler(
    context.sql,
    context.config.MAX_PENDING_REQUESTS,
  );

  const limitUpload = createUploadLimit();

  async function authorizeRequest(
    {access = 'signedIn', method}: RouteDefinition,
    request: ApiRequest,
  ): Promise<Caller | null> {
    if (access === 'public') {
      return null;
    }
    const caller = context.accessTokens.verify(
      request.headers.authorization?.replace(BEARER_PREFIX, '') ?? '',
    );
    if (access === 'token') {
      return caller;
    }
    if (method !== 'GET') {
      await writeLimiter.consume(caller.userId).catch(() => {
        throw new ApiError('rate_limited');
      });
    }
    const actor = await scheduleTask(getTaskKind(method), () =>
      loadActor(context, caller),
    );
    if (!(await hasAccess(context, actor, access, request.params.id))) {
      throw new ApiError(
        access === 'player' ? 'profile_required' : 'forbidden',
      );
    }
    return actor;
  }

  function registerRoute(
    route: RouteDefinition,
    handler: UntypedHandler,
  ): void {
    app.route<{Params: {id?: string}}>({
      method: route.method,
      url: API_PREFIX + route.path,
      bodyLimit: route.maxBodyBytes,
      // Runs before the body is read, so an unauthorized upload costs nothing.
      async onRequest(request) {
        request.actor = await authorizeRequest(route, request);
      },
      preParsing: route.maxBodyBytes ? limitUpload : undefined,
      async handler(request, reply) {
        const language = getRequestLanguage(request);
        reply.header('cache-control', 'no-store');
        const handlerRequest = {
          params:
            route.params &&
            parseInput(route.params, request.params, 'path', language),
          query:
            route.query &&
            parseInput(route.query, request.query, 'query', language),
          body:
            route.body &&
            parseInput(route.body, request.body ?? {}, 'body', language),
          actor: request.actor,
          language,
          reply,
        };
        const result = await scheduleTask(getTaskKind(route.method), () =>
          handler(context, handlerRequest),
        );
        if (route.response) {
          reply.type('application/json; charset=utf-8');
          // Parsing drops every field that the response schema does not list.
          return Buffer.isBuffer(result)
            ? result
            : encodeJson(route.response.parse(result));
        }
        return route.fileType
          ? reply.type(route.fileType).send(result)
          : reply.code(204).send();
      },
    });
  }

  app.decorateRequest('actor', null);
  for (const {name, route} of COMPILED_ROUTES) {
    registerRoute(route, handlers[name] as UntypedHandler);
  }
}
