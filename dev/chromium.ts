import type {LaunchOptions} from '@playwright/test';
import which from 'which';

/** Uses the installed Chromium: the one at CHROMIUM_PATH, or `chromium` on PATH. */
export function createLaunchOptions(
  extraArguments: string[] = [],
): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH || which.sync('chromium'),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      ...extraArguments,
    ],
  };
}
