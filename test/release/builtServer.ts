import {startMailbox} from '../../dev/mailbox';
import {BUILT_SERVER_PATH, startServerProcess} from '../../dev/serverProcess';
import {FakeClock} from '../support/FakeClock';
import {createTestClient} from '../support/testClient';
import {startTestServer} from '../support/testServer';

/** Runs the output of `npm run build` on a new database. The result works with the factories of test/support. */
export async function startBuiltServer({
  nodeOptions = [],
  environment = {},
} = {}) {
  const fixtureServer = await startTestServer({clock: new FakeClock(Date.now)});
  const mailbox = await startMailbox();
  const serverProcess = await startServerProcess(
    [...nodeOptions, BUILT_SERVER_PATH],
    {
      DATABASE_URL: fixtureServer.databaseUrl,
      SMTP_URL: mailbox.url,
      ...environment,
    },
  );
  return {
    ...fixtureServer,
    ...serverProcess,
    mailer: mailbox,
    anonymous: createTestClient(serverProcess.url, () => null),
    async close() {
      await serverProcess.stop();
      mailbox.stop();
      await fixtureServer.close();
    },
  };
}
