import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import {ApiError} from '@finalka/domain/api/errors';
import type {FastifyInstance} from 'fastify';
import path from 'node:path';
import type {Config} from '../config';

const NOT_A_SCREEN_PATH =
  /^\/(api|assets|metrics|\.well-known)\b|^[^?]*\.\w+(\?|$)/;

function createContentPolicy({
  PUBLIC_URL,
  MAP_TILE_URL,
}: Config): Record<string, string[]> {
  const tileOrigins = MAP_TILE_URL
    ? [new URL(MAP_TILE_URL).origin.replace('{s}', '*')]
    : [];
  return {
    'default-src': ["'self'"],
    // Safari does not count the page's own WebSocket origin as 'self'.
    'connect-src': ["'self'", PUBLIC_URL.replace(/^http/, 'ws')],
    'img-src': ["'self'", 'data:', 'blob:', ...tileOrigins],
    // react-native-web creates its style sheet at run time.
    'style-src': ["'self'", "'unsafe-inline'"],
    'base-uri': ["'none'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'none'"],
    'object-src': ["'none'"],
  };
}

export async function registerSecurityHeaders(
  app: FastifyInstance,
  config: Config,
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: createContentPolicy(config),
    },
    referrerPolicy: {policy: 'strict-origin'},
  });
}

/** Serves the built web app. Any path that can name a screen gets index.html. */
export async function registerWebApp(
  app: FastifyInstance,
  webDirectory: string,
): Promise<void> {
  const hashedAssetDirectory = path.join(webDirectory, 'assets');
  await app.register(staticFiles, {
    root: webDirectory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, filePath) {
      const isHashed = filePath.startsWith(hashedAssetDirectory);
      reply.header(
        'cache-control',
        isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    if (!isRead || NOT_A_SCREEN_PATH.test(request.url)) {
      throw new ApiError('not_found');
    }
    // Fastify would await a returned reply, which takes the response near Node's limit of 'close' listeners.
    reply.sendFile('index.html');
  });
}
