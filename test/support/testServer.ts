import {randomUUID} from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/database/admin';
import {LOCAL_ENVIRONMENT} from '../../dev/environment';
import {FakeSender} from '../../dev/fakes/FakeSender';
import {createRandom} from '../../dev/random';
import {parseConfig} from '../../server/src/config';
import {createServer} from '../../server/src/createServer';
import {createTestClient} from './testClient';
import {FakeClock} from './FakeClock';

export async function createTestDatabase(templateName = undefined) {
  const name = `finalka_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(name, templateName);
  return {name, url: getDatabaseUrl(name), drop: () => dropDatabase(name)};
}

/** Starts the real server on a free port. Without `databaseUrl` it creates a database and drops it on close. */
export async function startTestServer({
  databaseUrl = undefined,
  environment = {},
  clock = new FakeClock(),
  pickRandomIndex = createRandom(1).drawInteger,
  mailer = new FakeSender(),
  smsSender = new FakeSender(),
  webDirectory = undefined,
  runsJobs = false,
} = {}) {
  const ownDatabase = databaseUrl
    ? null
    : await createTestDatabase(process.env.TEST_DATABASE_TEMPLATE);
  const config = parseConfig({
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: databaseUrl ?? ownDatabase.url,
    DATABASE_POOL_SIZE: '6',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const server = await createServer(
    {config, clock, pickRandomIndex, mailer, smsSender},
    {webDirectory, runsJobs},
  );
  const url = await server.listen();

  return {
    url,
    databaseUrl: config.DATABASE_URL,
    context: server.context,
    sql: server.context.sql,
    clock,
    mailer,
    smsSender,
    anonymous: createTestClient(url, () => null),
    async close() {
      await server.close();
      await ownDatabase?.drop();
    },
  };
}
