import {defineConfig} from '@playwright/test';
import {createLaunchOptions} from './dev/chromium';

const RELEASE_TESTS = /(accessibility|browser|serviceWorker)\.test\.ts/;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  // Tests often wait on the server or an animation, so three keep two cores busy.
  workers: 3,
  globalSetup: './test/support/prepareTemplateDatabase.ts',
  projects: [
    {name: 'flows', testIgnore: RELEASE_TESTS},
    {name: 'release', testMatch: RELEASE_TESTS},
  ],
  timeout: 60_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  use: {launchOptions: createLaunchOptions(), actionTimeout: 15_000},
});
