import {defineConfig} from '@playwright/test';
import {createLaunchOptions} from './dev/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  use: {launchOptions: createLaunchOptions(), actionTimeout: 15_000},
});
