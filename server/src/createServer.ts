import type {FastifyInstance} from 'fastify';
import {createAccessTokens} from './auth/accessTokens';
import type {ServerContext, ServerDependencies} from './context';
import {connectDatabase} from './database/connect';
import {migrateDatabase} from './database/migrate';
import {createApp} from './http/createApp';
import {startWorker} from './jobs/worker';
import {createLogger} from './logger';
import {jobs} from './modules';
import {createStandingsCache} from './rating/standingsCache';
import {loadCityDirectory} from './system/cities';

const DATABASE_CLOSE_TIMEOUT_SECONDS = 5;
/** Past Node's default of 511, a burst of connections waits a second for TCP to retry. */
const CONNECTION_BACKLOG = 4096;
const IDLE_CONNECTION_CLOSE_INTERVAL_MS = 100;

interface ServerOptions {
  /** The built web app. Without it only the API is served. */
  webDirectory?: string;
  runsJobs: boolean;
}

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
  /** Resolves to the server's base URL. */
  listen(): Promise<string>;
  /** Finishes the requests and jobs in progress, then closes the database. */
  close(): Promise<void>;
}

function throwStartupError(
  summary: string,
  cause: NodeJS.ErrnoException,
): never {
  // When every address of a host name fails, Node's error has a code but no message.
  throw new Error(`${summary}: ${cause.message || cause.code}`, {cause});
}

/** Connects to the database and migrates it. */
export async function createContext(
  dependencies: ServerDependencies,
): Promise<ServerContext> {
  const {config, clock} = dependencies;
  const log = createLogger(config.LOG_LEVEL);
  const sql = connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  await sql`select`.catch(error =>
    throwStartupError('Cannot connect to DATABASE_URL', error),
  );
  await migrateDatabase({sql, config, log}).catch(error =>
    throwStartupError('Cannot migrate the database', error),
  );
  return {
    ...dependencies,
    sql,
    log,
    accessTokens: createAccessTokens(config.TOKEN_SECRET, clock),
    cities: await loadCityDirectory(sql),
    readCachedStandings: createStandingsCache(sql),
  };
}

/** Fastify closes only the connections that are already idle, so a busy keep-alive one would outlast its request. */
async function closeApp(app: FastifyInstance): Promise<void> {
  const timer = setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_CONNECTION_CLOSE_INTERVAL_MS,
  );
  await app.close().finally(() => clearInterval(timer));
}

export async function createServer(
  dependencies: ServerDependencies,
  {webDirectory, runsJobs}: ServerOptions,
): Promise<Server> {
  const context = await createContext(dependencies);
  const app = await createApp(context, webDirectory);
  const worker = runsJobs ? await startWorker(context, jobs) : null;

  return {
    app,
    context,
    listen: () =>
      app.listen({
        host: context.config.HOST,
        port: context.config.PORT,
        backlog: CONNECTION_BACKLOG,
      }),
    async close() {
      await Promise.all([closeApp(app), worker?.stop()]);
      await context.sql.end({timeout: DATABASE_CLOSE_TIMEOUT_SECONDS});
    },
  };
}
