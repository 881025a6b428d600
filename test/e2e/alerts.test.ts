import {toClubTime} from '@finalka/domain/common/clubTime';
import {HOUR_MS} from '@finalka/domain/common/duration';
import {
  cancelTournament,
  createRegisteredPlayer,
  moveTournament,
} from '../support/alerts';
import {expect, test} from './fixtures';

const getStartTime = ({startAt, timeZone}) =>
  toClubTime(startAt, timeZone).time;

async function listAcknowledgedKinds(server) {
  const alerts =
    await server.sql`select kind from alerts where is_acknowledged`;
  return alerts.map(alert => alert.kind);
}

test('acceptance 7: moving the start alerts the player, and the detail shows the new time', async ({
  server,
  openApp,
}) => {
  const {club, player, tournament} = await createRegisteredPlayer(server);
  const page = await openApp(player);
  await expect(page.getByText(tournament.title).first()).toBeVisible();

  const newTime = getStartTime(await moveTournament(club, tournament, HOUR_MS));

  const toast = page.getByRole('button', {name: 'Start time changed'});
  await expect(toast).toContainText(newTime);
  await toast.click();
  await expect(page).toHaveURL(`/tournaments/${tournament.id}`);
  await expect(
    page.getByRole('main').getByText(newTime, {exact: true}),
  ).toBeVisible();
  await expect
    .poll(() => listAcknowledgedKinds(server))
    .toEqual(['time_change']);
});

test('alerts that came while the app was closed stay unread until the inbox is opened', async ({
  server,
  openApp,
}) => {
  const {club, player, tournament} = await createRegisteredPlayer(server);
  await moveTournament(club, tournament, HOUR_MS);
  await cancelTournament(club, tournament);
  // Stale alerts are not replayed, so no toast covers the bell.
  server.clock.advance(48 * HOUR_MS);
  const page = await openApp(player);

  await page.getByRole('button', {name: 'Alerts, 2 unread'}).click();

  await expect(page.getByRole('button', {name: /^New /})).toHaveText([
    /Tournament cancelled/,
    /Start time changed/,
  ]);
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(
    page.getByRole('button', {name: 'Alerts', exact: true}),
  ).toBeVisible();
});

test('a hidden tab shows a system notification that opens the tournament', async ({
  server,
  openApp,
}) => {
  const {club, player, tournament} = await createRegisteredPlayer(server);
  const page = await openApp(player, '/', {
    serviceWorkers: 'allow',
    permissions: ['notifications'],
  });
  await expect(page.getByText(tournament.title).first()).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  // Headless Chromium never hides a tab.
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });
  const [worker] = page.context().serviceWorkers();
  const listTitles = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map(({title}) => title),
    );

  await cancelTournament(club, tournament);

  await expect.poll(() => listAcknowledgedKinds(server)).toEqual(['cancelled']);
  await expect.poll(listTitles).toEqual(['Tournament cancelled']);
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(
      new self.NotificationEvent('notificationclick', {notification}),
    );
  });
  await expect(page).toHaveURL(`/tournaments/${tournament.id}`);
});
