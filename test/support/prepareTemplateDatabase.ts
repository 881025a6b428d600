import {createTestDatabase, startTestServer} from './testServer';

/**
 * Migrates one database for `startTestServer` to copy, which is quicker than migrating each.
 * Returns the function that drops it, as Playwright's `globalSetup` expects.
 */
export default async function prepareTemplateDatabase() {
  const template = await createTestDatabase();
  const server = await startTestServer({databaseUrl: template.url});
  await server.close();
  process.env.TEST_DATABASE_TEMPLATE = template.name;
  return template.drop;
}
