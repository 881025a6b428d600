import {test as base, expect} from '@playwright/test';
import {createAppContext} from '../../dev/createAppContext';
import {WEB_DIRECTORY} from '../../dev/paths';
import {FakeClock} from '../support/FakeClock';
import {startTestServer} from '../support/testServer';

export {expect};

/** The real server with the built web app, its job worker and a running clock. */
export function startWebServer(options = {}) {
  return startTestServer({
    clock: new FakeClock(Date.now),
    webDirectory: WEB_DIRECTORY,
    runsJobs: true,
    ...options,
  });
}

export const test = base.extend({
  serverOptions: [{}, {option: true}],

  async server({serverOptions}, provide) {
    const server = await startWebServer(serverOptions);
    await provide(server);
    await server.close();
  },

  /** `openApp(user, path, contextOptions)` opens the app on a new device. An uncaught page error fails the test. */
  async openApp({browser, server}, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(
      async (
        user,
        path = '/',
        {serverUrl = server.url, ...contextOptions} = {},
      ) => {
        const context = await createAppContext(
          browser,
          serverUrl,
          user,
          contextOptions,
        );
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', error => pageErrors.push(error.stack));
        await page.goto(path);
        return page;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
