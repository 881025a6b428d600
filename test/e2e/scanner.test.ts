import {chromium} from '@playwright/test';
import sharp from 'sharp';
import {createLaunchOptions} from '../../dev/chromium';
import {createAppContext} from '../../dev/createAppContext';
import {createClub, createUser, registerPlayer} from '../support/factories';
import {createTestFloor} from '../support/testFloor';
import {test as base, expect} from './fixtures';

const test = base.extend({
  /** `startCamera(picture)` starts a browser whose camera shows the picture, and returns `openScanner(admin)`. */
  async startCamera({server}, provide, testInfo) {
    let browser;
    await provide(async picture => {
      const videoPath = testInfo.outputPath('camera.mjpeg');
      await sharp(picture)
        .resize(720, 720, {fit: 'contain'})
        .jpeg()
        .toFile(videoPath);
      browser = await chromium.launch(
        createLaunchOptions([
          '--use-fake-device-for-media-stream',
          '--use-fake-ui-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
        ]),
      );
      return async (admin, preparePage = async _page => {}) => {
        const page = await (
          await createAppContext(browser, server.url, admin)
        ).newPage();
        await preparePage(page);
        await page.goto('/scanner');
        return {page, result: page.getByRole('status', {name: 'Scan result'})};
      };
    });
    await browser?.close();
  },
});

async function screenshotPass(openApp, player, tournament) {
  const page = await openApp(player, `/tournaments/${tournament.id}/pass`);
  await expect(page.getByRole('img', {name: 'QR pass'})).toBeVisible();
  return page.screenshot();
}

test('acceptance 4 and 5: a pass scanned an hour before the start checks in once', async ({
  server,
  openApp,
  startCamera,
}) => {
  const {club, tournament, absentPlayers, runAction, getPlayers} =
    await createTestFloor(server, {absentCount: 1});
  const [player] = absentPlayers;
  await runAction('setTables', {tableCount: 1, tableSize: 9});
  const openScanner = await startCamera(
    await screenshotPass(openApp, player, tournament),
  );
  const {page, result} = await openScanner(club.admin);

  await expect(result.getByText('Checked in', {exact: true})).toBeVisible();
  const [{state, seatNumber}] = await getPlayers([player]);
  expect(state).toBe('checked_in');
  await expect(result).toContainText(player.displayName);
  await expect(result).toContainText(tournament.title);
  await expect(result).toContainText(`Table 1 · seat ${seatNumber}`);

  await page.getByRole('button', {name: 'Scan next'}).click();
  await expect(result).toContainText('Already checked in');
  await expect(result).toContainText(/The first check-in was at \d\d:\d\d/);
  await expect(result).toContainText(player.displayName);
});

test("acceptance 6: another club's admin gets no name, and offline no verdict", async ({
  server,
  openApp,
  startCamera,
}) => {
  const {tournament, absentPlayers} = await createTestFloor(server, {
    absentCount: 1,
  });
  const [player] = absentPlayers;
  const openScanner = await startCamera(
    await screenshotPass(openApp, player, tournament),
  );
  const {page, result} = await openScanner((await createClub(server)).admin);

  await expect(result).toContainText('Wrong club');
  await expect(result).not.toContainText(player.displayName);

  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Scan next'}).click();
  await expect(result).toContainText('Cannot verify offline');
});

test('a walk-in code scanned from Profile survives a lost response, and Undo frees its seat', async ({
  server,
  openApp,
  startCamera,
}) => {
  const {club, listLog} = await createTestFloor(server);
  const guest = await createUser(server);
  const guestPage = await openApp(guest, '/profile');
  await guestPage.getByRole('button', {name: 'Walk-in code'}).click();
  const code = guestPage.getByRole('img', {name: 'Walk-in code'});
  await expect(code).toBeInViewport({ratio: 1});
  const openScanner = await startCamera(await code.screenshot());

  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  const {page, result} = await openScanner(club.admin, scannerPage =>
    scannerPage.route('**/walk-ins', dropResponse, {times: 1}),
  );
  await expect(result).toContainText('Cannot verify offline');
  await page.getByRole('button', {name: 'Try again'}).click();

  await expect(result.getByText('Checked in', {exact: true})).toBeVisible();
  expect(await listLog()).toMatchObject([
    {kind: 'walk_in', playerName: guest.displayName},
  ]);

  await page.getByRole('button', {name: 'Undo'}).click();
  await expect(page.getByText('0 of 0 here')).toBeVisible();
});

test('without a camera, staff check a player in by name', async ({
  server,
  openApp,
}) => {
  const {club, tournament} = await createTestFloor(server, {absentCount: 1});
  await registerPlayer(
    await createUser(server, {displayName: 'Пётр'}),
    tournament,
  );
  const page = await openApp(club.admin, '/scanner');

  await expect(page.getByText(/check players in by name/)).toBeVisible();
  await page.getByRole('button', {name: 'By name'}).click();
  await page.getByLabel('Find a player').fill('петр');
  await page.getByRole('button', {name: /^Check in/}).click();

  await expect(page.getByRole('status', {name: 'Scan result'})).toContainText(
    /^Checked in.*Пётр/,
  );
});
