import {buildRoutePath} from '@finalka/domain/api/definitions';
import {routes} from '@finalka/domain/api/routes';

async function readBody(response: Response) {
  if (response.status === 204) {
    return undefined;
  }
  const isJson = response.headers.get('content-type')?.includes('json');
  return isJson ? response.json() : Buffer.from(await response.arrayBuffer());
}

/** Calls routes by name over HTTP. Reasons come in English unless `language` says otherwise. */
export function createTestClient(serverUrl: string, getAccessToken) {
  async function request(
    routeName,
    {params, query, body, language = 'en', headers} = {},
  ) {
    const route = routes[routeName];
    const url = new URL(buildRoutePath(route, params), serverUrl);
    for (const [name, value] of Object.entries(query ?? {})) {
      if (value !== undefined && value !== null) {
        url.searchParams.set(name, String(value));
      }
    }
    const accessToken = getAccessToken();
    const response = await fetch(url, {
      method: route.method,
      headers: {
        'accept-language': language,
        'content-type': 'application/json',
        ...(accessToken && {authorization: `Bearer ${accessToken}`}),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await readBody(response),
    };
  }

  /** Returns the body, or throws an error that has `status`, `code`, `reason` and `details`. */
  async function call(routeName, input = {}) {
    const {status, body} = await request(routeName, input);
    if (status >= 400) {
      throw Object.assign(
        new Error(`${routeName} responded ${status}: ${body.reason}`),
        {status},
        body,
      );
    }
    return body;
  }

  return {request, call};
}
