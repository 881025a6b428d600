import {
  API_PREFIX,
  type RouteDefinition,
} from '@finalka/domain/api/definitions';
import {routes} from '@finalka/domain/api/routes';
import type {FastifyInstance} from 'fastify';
import * as z from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';

const errorBodySchema = z
  .object({
    code: z.string(),
    reason: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({id: 'Error'});

function describeSuccess({
  response,
  fileType,
}: RouteDefinition): ZodOpenApiResponsesObject {
  if (response) {
    return {
      200: {
        description: 'OK',
        content: {'application/json': {schema: response}},
      },
    };
  }
  return fileType
    ? {200: {description: 'A file', content: {[fileType]: {}}}}
    : {204: {description: 'Done'}};
}

function describeOperation(
  name: string,
  route: RouteDefinition,
): ZodOpenApiOperationObject {
  const {access = 'signedIn'} = route;
  return {
    operationId: name,
    summary: route.summary,
    description: `Access: ${access}`,
    security: access === 'public' ? [] : [{accessToken: []}],
    requestParams: {
      ...(route.params && {path: route.params}),
      ...(route.query && {query: route.query as z.ZodObject}),
    },
    requestBody: route.body && {
      content: {'application/json': {schema: route.body}},
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'An error; `reason` follows Accept-Language',
        content: {'application/json': {schema: errorBodySchema}},
      },
    },
  };
}

function createOpenApiDocument(): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [route.method.toLowerCase()]: describeOperation(name, route),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: {title: 'Finalka', version: '1'},
    servers: [{url: API_PREFIX}],
    components: {
      securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}},
    },
    paths,
  });
}

export function registerOpenApi(app: FastifyInstance): void {
  let serializedDocument: string | undefined;
  app.get(`${API_PREFIX}/openapi.json`, (_request, reply) => {
    serializedDocument ??= JSON.stringify(createOpenApiDocument());
    return reply.type('application/json').send(serializedDocument);
  });
}
