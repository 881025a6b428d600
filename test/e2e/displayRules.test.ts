import {
  CITY_IDS,
  createClub,
  createTournament,
  createUser,
} from '../support/factories';
import {expect, test} from './fixtures';

test('a start is shown in club time, with the zone only where the device differs', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server, {cityId: CITY_IDS.vladivostok});
  const startAt = '2099-03-01T19:00:00+10:00';
  const {id} = await createTournament(server, club, {
    startAt,
    lateRegEndAt: startAt,
  });
  const player = await createUser(server);

  for (const [timezoneId, isZoneNamed] of [
    ['Europe/Moscow', true],
    ['Asia/Vladivostok', false],
  ]) {
    const page = await openApp(player, `/tournaments/${id}`, {timezoneId});
    const findText = text =>
      page.getByText(text).filter({visible: true}).first();
    await expect(findText('19:00')).toBeVisible();
    await expect(findText('MSK+7')).toBeVisible({visible: isZoneNamed});
  }
});

test('in Russian the buy-in is «Оргвзнос», paid at the club', async ({
  server,
  openApp,
}) => {
  const {id} = await createTournament(server, await createClub(server));
  const page = await openApp(await createUser(server), `/tournaments/${id}`, {
    locale: 'ru-RU',
  });

  await expect(
    page.getByText(/Оргвзнос.*в\sклубе/).filter({visible: true}),
  ).toBeVisible();
});

test('without location the map centres on the home city', async ({
  server,
  openApp,
}) => {
  await createClub(server, {name: 'Kicker'});
  await createClub(server, {
    name: 'River',
    cityId: CITY_IDS.vladivostok,
    lat: 43.11,
    lng: 131.88,
  });
  const player = await createUser(server, {cityId: CITY_IDS.vladivostok});
  const page = await openApp(player, '/clubs', {permissions: []});
  await page.getByRole('tab', {name: 'Map'}).click();

  await expect(
    page.getByRole('button', {name: 'River', exact: true}),
  ).toBeInViewport();
  await expect(
    page.getByRole('button', {name: 'Kicker', exact: true}),
  ).not.toBeInViewport();
});

test('Profile copies the user id', async ({server, openApp}) => {
  const player = await createUser(server);
  const page = await openApp(player, '/profile', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.getByText(player.id).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(player.id);
});
