import {
  buildRoutePath,
  type RouteDefinition,
} from '@finalka/domain/api/definitions';
import {
  routes,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from '@finalka/domain/api/routes';
import {once} from 'node:events';
import http from 'node:http';

export interface HttpRequest {
  method: RouteDefinition['method'];
  path: string;
  headers: Record<string, string>;
  body?: string;
}

export interface HttpResponse {
  status: number;
  body: string;
  durationMs: number;
}

/** Calls a route, and throws unless the response is a success that matches the route's schema. */
export type CallRoute = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
) => Promise<RouteResponse<Name>>;

interface UntypedInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

const agent = new http.Agent({keepAlive: true, maxFreeSockets: Infinity});

export function buildRequest<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  accessToken: string,
): HttpRequest {
  const {params, query = {}, body} = input as UntypedInput;
  const search = new URLSearchParams();
  for (const [key, value] of Object.entries(query)) {
    if (value !== undefined) {
      search.set(key, String(value));
    }
  }
  const path = buildRoutePath(routes[name], params);
  return {
    method: routes[name].method,
    path: search.size > 0 ? `${path}?${search}` : path,
    headers: {
      authorization: `Bearer ${accessToken}`,
      'accept-language': 'ru',
      ...(body !== undefined && {'content-type': 'application/json'}),
    },
    body: JSON.stringify(body),
  };
}

export async function sendRequest(
  serverUrl: string,
  {body, ...options}: HttpRequest,
): Promise<HttpResponse> {
  const request = http.request(serverUrl, {...options, agent});
  const startMs = performance.now();
  const [response] = await once(request.end(body), 'response');
  const chunks: Buffer[] = [];
  await once(
    response.on('data', (chunk: Buffer) => chunks.push(chunk)),
    'end',
  );
  const durationMs = performance.now() - startMs;
  return {
    status: response.statusCode,
    body: Buffer.concat(chunks).toString(),
    durationMs,
  };
}

export function parseResponse<Name extends RouteName>(
  name: Name,
  {status, body}: Pick<HttpResponse, 'status' | 'body'>,
): RouteResponse<Name> {
  if (status >= 300) {
    throw new Error(`${name} responded ${status}: ${body}`);
  }
  const {response: schema}: RouteDefinition = routes[name];
  return (
    schema ? schema.parse(JSON.parse(body)) : body
  ) as RouteResponse<Name>;
}

export function createClient(
  serverUrl: string,
  accessToken: string,
  onResponse?: (name: RouteName, durationMs: number) => void,
): CallRoute {
  return async (name, input) => {
    const response = await sendRequest(
      serverUrl,
      buildRequest(name, input, accessToken),
    );
    onResponse?.(name, response.durationMs);
    return parseResponse(name, response);
  };
}
