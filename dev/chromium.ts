import type {LaunchOptions} from '@playwright/test';
import which from 'which';

// Chromium reads only the last --disable-features argument, so Playwright's own list is repeated.
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

const DISABLED_FEATURES = [
  ...PLAYWRIGHT_DISABLED_FEATURES,
  // Preloading the address bar's popups costs over a second of CPU for each browser context.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

/** Uses the installed Chromium: the one at CHROMIUM_PATH, or `chromium` on PATH. */
export function createLaunchOptions(
  extraArguments: string[] = [],
): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH || which.sync('chromium'),
    args: [
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      ...extraArguments,
    ],
  };
}
