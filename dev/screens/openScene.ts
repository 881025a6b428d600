import type {Language} from '@finalka/domain/common/language';
import {expect, type Browser, type Page, type Request} from '@playwright/test';
import {createAppContext} from '../createAppContext';
import {loadTranslator} from './loadTranslator';
import type {SceneServer} from './startSceneServer';
import type {Scene} from './types';

/** Gives the scanner a camera, and spaces letters as a phone does. */
export const BROWSER_ARGUMENTS = [
  '--use-fake-device-for-media-stream=fps=1',
  '--font-render-hinting=none',
];

const LOCALES = {ru: 'ru-RU', en: 'en-GB'};
const KAZAN_CENTRE = {latitude: 55.7887, longitude: 49.1321};
const TIMEOUT_MS = 40_000;
const IDLE_INTERVAL_MS = 250;
/** Chromium's own reports of what this module simulates. The server itself never responds with 502. */
const SIMULATED_FAULT =
  /status of 502|ERR_INTERNET_DISCONNECTED|Service Worker registration blocked by Playwright/;

export interface OpenedScene {
  page: Page;
  /** Console warnings and errors, uncaught errors, and requests to another host. */
  problems: string[];
  /** Resolves when no request is pending and the page has stopped changing. */
  waitUntilIdle(): Promise<void>;
  close(): Promise<void>;
}

function collectProblems(
  page: Page,
  serverUrl: string,
  {expectedConsoleMessage}: Scene,
): string[] {
  const problems: string[] = [];

  function checkHost(url: string): void {
    const {host} = new URL(url);
    if (host !== '' && host !== new URL(serverUrl).host) {
      problems.push(`Request to another host: ${url}`);
    }
  }

  page.on('request', request => checkHost(request.url()));
  page.on('websocket', socket => checkHost(socket.url()));
  page.on('pageerror', error => problems.push(`Uncaught ${error.stack}`));
  page.on('console', message => {
    if (
      ['warning', 'error'].includes(message.type()) &&
      !SIMULATED_FAULT.test(message.text()) &&
      !expectedConsoleMessage?.test(message.text())
    ) {
      problems.push(`Console: ${message.text()} (${message.location().url})`);
    }
  });
  return problems;
}

function createIdleWaiter(page: Page, scene: Scene): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  page.on('request', request => {
    if (scene.apiFault !== 'pending' || !request.url().includes('/api/')) {
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));

  return async () => {
    let previousHtml = '';
    async function isIdle(): Promise<boolean> {
      // Digits are ignored, because clocks and countdowns never stop.
      const html = (await page.content()).replace(/[\d.]+/g, '');
      const hasChanged = html !== previousHtml;
      previousHtml = pendingRequests.size === 0 ? html : '';
      return !hasChanged && pendingRequests.size === 0;
    }
    await expect
      .poll(isIdle, {
        message: 'The page did not become idle',
        intervals: [IDLE_INTERVAL_MS],
        timeout: TIMEOUT_MS,
      })
      .toBe(true);
  };
}

export async function openScene(
  browser: Browser,
  server: SceneServer,
  scene: Scene,
  language: Language,
): Promise<OpenedScene> {
  const t = await loadTranslator(language);
  const user = scene.user && (await server.signIn(scene.user));
  const context = await createAppContext(browser, server.url, user, {
    locale: LOCALES[language],
    permissions: ['camera', 'geolocation', 'notifications'],
    geolocation: KAZAN_CENTRE,
    ...scene.contextOptions,
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  const page = await context.newPage();
  const problems = collectProblems(page, server.url, scene);
  const waitUntilIdle = createIdleWaiter(page, scene);

  if (scene.apiFault === 'pending') {
    await page.route('**/api/**', () => undefined);
  } else if (scene.apiFault === 'failing') {
    await page.route('**/api/**', route => route.fulfill({status: 502}));
  }

  try {
    await page.goto(
      typeof scene.path === 'string' ? scene.path : scene.path(server.ids),
    );
    await page
      .locator('h1, h2, button')
      .filter({visible: true})
      .first()
      .waitFor();
    if (scene.apiFault === 'failing') {
      await page
        .getByRole('button', {name: t('kit.retry')})
        .first()
        .waitFor();
    }
    await waitUntilIdle();
    for (const step of scene.steps ?? []) {
      await step(page, t);
      await waitUntilIdle();
    }
  } catch (error) {
    await context.close();
    throw error;
  }
  return {page, problems, waitUntilIdle, close: () => context.close()};
}
