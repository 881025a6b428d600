import {DAY_MS, HOUR_MS} from '@finalka/domain/common/duration';
import {createRegisteredPlayer} from '../support/alerts';
import {createClub, createTournament, createUser} from '../support/factories';
import {getButton, readStorage} from '../support/page';
import {expect, test} from './fixtures';

const getBanner = page => page.getByRole('status').filter({hasText: 'Offline'});

test('acceptance 12: the pass opens after a cold start with no network, 30 days later', async ({
  server,
  openApp,
}) => {
  const player = await createUser(server);
  const tournament = await createTournament(server, await createClub(server), {
    startsInMs: 30 * DAY_MS + HOUR_MS,
  });
  const onlinePage = await openApp(player, '/', {serviceWorkers: 'allow'});
  const context = onlinePage.context();
  await onlinePage.getByText(tournament.title).click();
  await getButton(onlinePage, 'Register').click();
  await expect(getButton(onlinePage, 'Show QR')).toBeVisible();
  await onlinePage.waitForFunction(() => navigator.serviceWorker.controller);
  await expect.poll(() => readStorage(onlinePage)).toContain('listTournaments');
  await onlinePage.close();

  await context.setOffline(true);
  await context.clock.setSystemTime(Date.now() + 30 * DAY_MS);
  const page = await context.newPage();
  const response = await page.goto('/');

  expect(response.fromServiceWorker()).toBe(true);
  await expect(getBanner(page)).toHaveText(/data as of \d+\s\w+, \d\d:\d\d/);
  await expect(page.getByText(/\d of 50/)).toBeVisible();
  await page.getByRole('button', {name: 'Show QR'}).click();
  await expect(page.getByRole('img', {name: 'QR pass'})).toBeVisible();
  await page.goto('/profile');
  await expect(page.getByText(player.displayName)).toBeVisible();
});

test('a write that fails offline is never sent later', async ({
  server,
  openApp,
}) => {
  const tournament = await createTournament(server, await createClub(server));
  const page = await openApp(
    await createUser(server),
    `/tournaments/${tournament.id}`,
  );
  await expect(getButton(page, 'Register')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getBanner(page)).toBeVisible();

  await getButton(page, 'Register').click();
  await expect(page.getByRole('alert')).toHaveText('No connection');
  const refetch = page.waitForResponse(
    `**/api/v1/tournaments/${tournament.id}`,
  );
  await page.context().setOffline(false);
  await refetch;
  await page.reload();

  await expect(getButton(page, 'Register')).toBeVisible();
  expect(await server.sql`select from registrations`).toHaveLength(0);
});

test('a second person sees nothing of the first, in either tab', async ({
  server,
  openApp,
}) => {
  const {player, tournament, token} = await createRegisteredPlayer(server, {
    user: {displayName: 'First Person'},
  });
  const secondPlayer = await createUser(server, {displayName: 'Second Person'});
  const page = await openApp(player, '/profile');
  const otherTab = await page.context().newPage();
  await otherTab.goto(`/tournaments/${tournament.id}/pass`);
  await expect(otherTab.getByRole('img', {name: 'QR pass'})).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain(player.contact);

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(otherTab, 'Get code')).toBeVisible();
  await page
    .getByRole('textbox', {name: 'Phone or e-mail'})
    .fill(secondPlayer.contact);
  await getButton(page, 'Get code').click();
  const codeField = page.getByRole('textbox', {name: 'Code'});
  await codeField.waitFor();
  await codeField.fill(server.mailer.getLastCode(secondPlayer.contact));

  await expect(otherTab.getByText('No pass for this tournament')).toBeVisible();
  await expect
    .poll(() => readStorage(page))
    .toContain(secondPlayer.displayName);
  expect(await readStorage(page)).not.toMatch(
    new RegExp(
      [player.id, player.contact, player.displayName, token].join('|'),
    ),
  );
});

test('Profile is readable offline although it was never opened', async ({
  server,
  openApp,
}) => {
  const player = await createUser(server);
  const club = await createClub(server);
  await player.call('addFavourite', {params: {id: club.id}});
  const page = await openApp(player);
  await expect.poll(() => readStorage(page)).toContain('listFavouriteClubs');
  await expect.poll(() => readStorage(page)).toContain('getPlayer');

  await page.route('**/api/**', route => route.abort());
  await page.goto('/profile');

  await expect(page.getByText('Average place')).toBeVisible();
  await expect(page.getByText(club.name)).toBeVisible();
});
