import {test as base, expect} from '@playwright/test';
import {createLaunchOptions} from '../../dev/chromium';
import {auditScene} from '../../dev/screens/auditScene';
import {BROWSER_ARGUMENTS, openScene} from '../../dev/screens/openScene';
import {SCREENS} from '../../dev/screens/scenes/screens';
import {SHEETS} from '../../dev/screens/scenes/sheets';
import {startSceneServer} from '../../dev/screens/startSceneServer';

// A scene costs about two seconds of CPU. `npm run screens` audits these, and every sheet and state.
const REPEATED_SCREENS = [
  'tournamentOpen',
  'tournamentFull',
  'tournamentWaiting',
  'tournamentFinished',
  'tournamentCancelled',
  'tournamentForStaff',
  'passCheckedIn',
  'club',
  'clubLeaders',
  'liveControlBeforeStart',
  'liveControlFinished',
  'boardBeforeStart',
  'boardFinished',
  'moderatorProfile',
  'clubRequestModeration',
];
const {citySheet, cancelRegistrationSheet} = SHEETS;
const SCENES = Object.entries({
  ...SCREENS,
  citySheet,
  cancelRegistrationSheet,
}).filter(([name]) => !REPEATED_SCREENS.includes(name));

const test = base.extend({
  launchOptions: [createLaunchOptions(BROWSER_ARGUMENTS), {scope: 'worker'}],
  sceneServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
    async ({}, provide) => {
      const server = await startSceneServer('demo');
      await provide(server);
      await server.close();
    },
    {scope: 'worker', timeout: 120_000},
  ],
});

for (const [name, scene] of SCENES) {
  test(`${name} has no axe violation, console error or request to another host`, async ({
    browser,
    sceneServer,
  }) => {
    const openedScene = await openScene(browser, sceneServer, scene, 'ru');
    const problems = await auditScene(openedScene);
    await openedScene.close();
    expect(problems).toEqual([]);
  });
}

test('the audit reports a control without a name', async ({
  browser,
  sceneServer,
}) => {
  const openedScene = await openScene(
    browser,
    sceneServer,
    SCREENS.signIn,
    'ru',
  );
  await openedScene.page.evaluate(() =>
    document.body.prepend(document.createElement('button')),
  );
  const problems = await auditScene(openedScene);
  await openedScene.close();
  expect(problems).toContainEqual(expect.stringContaining('button-name'));
});
