import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test as base, expect, startWebServer} from './fixtures';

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
  pattern: string,
  replacement: string,
) {
  await writeFile(
    filePath,
    (await readFile(filePath, 'utf8')).replace(pattern, replacement),
  );
}

async function openControlledPage(openApp, serverUrl = undefined) {
  const page = await openApp(null, '/', {serverUrl, serviceWorkers: 'allow'});
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  // Chromium postpones a new worker's activation while the old one handles requests.
  await page.waitForLoadState('networkidle');
  return page;
}

/** Publishes a release without the map's chunk, and waits until it controls `page`. Returns the chunk's path. */
async function publishRelease(page, webDirectory) {
  const workerPath = path.join(webDirectory, 'service-worker.js');
  const [chunkEntry, chunkPath] = (await readFile(workerPath, 'utf8')).match(
    /\{'revision':null,'url':'(\/assets\/map\.\w+\.js)'\},/,
  );
  await rm(path.join(webDirectory, chunkPath));
  await replaceInFile(workerPath, chunkEntry, '');
  await replaceInFile(workerPath, "','url':'/index.html", 'next$&');
  await replaceInFile(
    path.join(webDirectory, 'index.html'),
    '<title>',
    '<meta name="next">$&',
  );
  await page.evaluate(
    () =>
      new Promise(resolve => {
        navigator.serviceWorker.oncontrollerchange = () => resolve(null);
        navigator.serviceWorker.ready.then(registration =>
          registration.update(),
        );
      }),
  );
  return chunkPath;
}

function fetchStatus(page, filePath) {
  return page.evaluate(
    async url => (await fetch(url, {cache: 'no-store'})).status,
    filePath,
  );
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

test('a new tab gets a new release while an old tab is open', async ({
  serverOptions: {webDirectory},
  openApp,
}) => {
  const oldPage = await openControlledPage(openApp);
  await publishRelease(oldPage, webDirectory);

  const newPage = await oldPage.context().newPage();
  await newPage.goto('/');

  await expect(newPage.locator('meta[name=next]')).toHaveCount(1);
});

test("an old release's files stay until its tabs close", async ({
  serverOptions: {webDirectory},
  openApp,
}) => {
  const oldPage = await openControlledPage(openApp);
  const chunkPath = await publishRelease(oldPage, webDirectory);
  const newPage = await oldPage.context().newPage();
  await newPage.goto('/');
  expect(await fetchStatus(oldPage, chunkPath)).toBe(200);

  await Promise.all([oldPage.close(), newPage.close()]);
  const lastPage = await oldPage.context().newPage();
  await lastPage.goto('/');
  await expect.poll(() => fetchStatus(lastPage, chunkPath)).toBe(404);
});

test('a changed MAP_TILE_URL reaches the cached page without a release', async ({
  openApp,
}) => {
  const firstServer = await startWebServer();
  const page = await openControlledPage(openApp, firstServer.url);
  await firstServer.close();
  const restartedServer = await startWebServer({
    environment: {
      PORT: new URL(firstServer.url).port,
      MAP_TILE_URL: 'https://tiles.finalka.test/{z}/{x}/{y}.png',
    },
  });

  try {
    await expect
      .poll(
        async () => (await page.reload()).headers()['content-security-policy'],
      )
      .toContain('https://tiles.finalka.test');
  } finally {
    await restartedServer.close();
  }
});
