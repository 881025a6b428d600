import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
} from '@playwright/test';

const PHONE_VIEWPORT = {width: 390, height: 844};

export interface SignedInUser {
  id: string;
  displayName: string | null;
  refreshToken: string;
  getAccessToken(): string;
}

function createStorageState(
  serverUrl: string,
  user: SignedInUser,
): BrowserContextOptions['storageState'] {
  const session = {
    userId: user.id,
    hasProfile: user.displayName !== null,
    accessToken: user.getAccessToken(),
    refreshToken: user.refreshToken,
  };
  const entry = {
    name: 'finalka.session',
    value: JSON.stringify({state: {session}, version: 1}),
  };
  return {cookies: [], origins: [{origin: serverUrl, localStorage: [entry]}]};
}

/** A new device, signed in as `user` unless it is null. `contextOptions` go to Playwright. */
export function createAppContext(
  browser: Browser,
  serverUrl: string,
  user: SignedInUser | null,
  contextOptions: BrowserContextOptions = {},
): Promise<BrowserContext> {
  return browser.newContext({
    baseURL: serverUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Moscow',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    storageState: user ? createStorageState(serverUrl, user) : undefined,
    ...contextOptions,
  });
}
