import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test as base, expect} from './fixtures';

const BUILD_URL = new URL('../../dist/web', import.meta.url);

// The server gets a copy of the build, which a test can turn into a new release.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter
  async serverOptions({}, provide) {
    const webDirectory = await mkdtemp(path.join(tmpdir(), 'finalka-web-'));
    await cp(BUILD_URL, webDirectory, {
      recursive: true,
      filter: file => !/\.(br|gz)$/.test(file),
    });
    await provide({webDirectory});
    await rm(webDirectory, {recursive: true});
  },
});

async function replaceInFile(
  filePath: string,
  pattern: RegExp,
  replacement: string,
) {
  await writeFile(
    filePath,
    (await readFile(filePath, 'utf8')).replace(pattern, replacement),
  );
}

async function openControlledPage(openApp) {
  const page = await openApp(null, '/', {serviceWorkers: 'allow'});
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return page;
}

test("the service worker leaves the server's own pages alone", async ({
  openApp,
}) => {
  const page = await openControlledPage(openApp);
  for (const pagePath of ['/legal/rules', '/health', '/api/v1/cities']) {
    const response = await page.goto(pagePath);
    expect(response.fromServiceWorker(), pagePath).toBe(false);
  }
});

test('a new release takes over only after the open tab closes', async ({
  serverOptions: {webDirectory},
  openApp,
}) => {
  const page = await openControlledPage(openApp);
  const context = page.context();
  await replaceInFile(
    path.join(webDirectory, 'index.html'),
    /<title>/,
    '<meta name="next">$&',
  );
  await replaceInFile(
    path.join(webDirectory, 'service-worker.js'),
    /index\.html",revision:"/,
    '$&next',
  );
  const [nextWorker] = await Promise.all([
    context.waitForEvent('serviceworker'),
    page.evaluate(async () => (await navigator.serviceWorker.ready).update()),
  ]);
  const getNextWorkerState = () =>
    nextWorker.evaluate(() => self.serviceWorker.state);
  await expect.poll(getNextWorkerState).toBe('installed');

  await page.reload();
  await expect(page.locator('meta[name=next]')).toHaveCount(0);

  await page.close();
  await expect.poll(getNextWorkerState).toBe('activated');
  const nextPage = await context.newPage();
  await nextPage.goto('/');
  await expect(nextPage.locator('meta[name=next]')).toHaveCount(1);
});
