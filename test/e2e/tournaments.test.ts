import {DAY_MS, HOUR_MS} from '@finalka/domain/common/duration';
import {
  CITY_IDS,
  createClub,
  createLiveTournament,
  createTournament,
  createUser,
  createUsers,
  registerPlayer,
} from '../support/factories';
import {getButton} from '../support/page';
import {expect, test} from './fixtures';

async function fillTournamentForm(page, {title, capacity, buyIn}) {
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await page.getByRole('textbox', {name: 'Capacity'}).fill(capacity);
  await page.getByRole('textbox', {name: 'Buy-in'}).fill(buyIn);
}

async function createFullTournament(server, capacity = 2) {
  const club = await createClub(server);
  const tournament = await createTournament(server, club, {capacity});
  const players = await createUsers(server, capacity);
  for (const player of players) {
    await registerPlayer(player, tournament);
  }
  return {club, tournament, players};
}

test('acceptance 2: a new tournament appears in the schedule filtered by its city', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  await createTournament(
    server,
    await createClub(server, {cityId: CITY_IDS.moscow}),
    {title: 'Moscow Open'},
  );
  const adminPage = await openApp(club.admin, '/manage');
  await getButton(adminPage, 'Create tournament').click();
  await fillTournamentForm(adminPage, {
    title: 'Heads-up',
    capacity: '2',
    buyIn: '1 500',
  });
  await getButton(adminPage, 'Publish').click();
  await expect(getButton(adminPage, /Heads-up/)).toBeVisible();

  const page = await openApp(await createUser(server));
  await expect(getButton(page, /Moscow Open/)).toBeVisible();
  await getButton(page, 'City').click();
  await page.getByRole('radio', {name: /^Казань/}).click();
  await expect(getButton(page, /Heads-up.*1,500.*0 of 2/)).toBeVisible();
  await expect(getButton(page, /Moscow Open/)).toBeHidden();
});

test('acceptance 3: a third player gets "Tournament full" and the count stays 2', async ({
  server,
  openApp,
}) => {
  const {tournament} = await createFullTournament(server);
  const page = await openApp(
    await createUser(server),
    `/tournaments/${tournament.id}`,
  );
  await getButton(page, 'Register').click();
  await expect(page.getByText('Tournament full')).toBeVisible();
  await expect(page.getByRole('main').getByText('2 of 2')).toBeVisible();
});

test('a player registers in two taps, shows the pass in one, and loses it on cancelling', async ({
  server,
  openApp,
}) => {
  await createTournament(server, await createClub(server));
  const page = await openApp(await createUser(server));
  await getButton(page, /Вечерний дипстек/).click();
  await getButton(page, 'Register').click();
  await expect(getButton(page, 'Show QR')).toBeVisible();

  await page.goBack();
  await getButton(page, /Your tournament/).click();
  await expect(page.getByRole('img', {name: 'QR pass'})).toBeInViewport({
    ratio: 1,
  });

  await getButton(page, 'Tournament details').click();
  await getButton(page, 'Cancel registration').click();
  await getButton(page.getByRole('dialog'), 'Cancel registration').click();
  await expect(getButton(page, 'Register')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Registration open.*0 of 50/)).toBeVisible();
  await expect(getButton(page, /Your tournament/)).toBeHidden();
});

test('a waiting player gets the freed seat and a pass while on another screen', async ({
  server,
  openApp,
}) => {
  const {tournament, players} = await createFullTournament(server);
  const page = await openApp(
    await createUser(server),
    `/tournaments/${tournament.id}`,
  );
  await getButton(page, 'Join the waiting list').click();
  await expect(
    page.getByText('You are number 1 on the waiting list'),
  ).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Waitlisted/)).toBeVisible();

  await players[0].call('cancelRegistration', {params: tournament});
  await expect(getButton(page, /Your tournament/)).toBeVisible();
});

test('an admin publishes a series and cancels its later half', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  const page = await openApp(club.admin, '/manage/tournament');
  const listStarts = async () =>
    (await club.admin.call('listTournaments')).items.map(({startAt}) =>
      Date.parse(startAt),
    );
  await fillTournamentForm(page, {
    title: 'Weekly turbo',
    capacity: '27',
    buyIn: '0',
  });
  await page.getByRole('switch', {name: 'Repeat weekly'}).click();
  await expect(page.getByText(/^4 tournaments/)).toBeVisible();
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Series published')).toBeVisible();
  const starts = await listStarts();
  expect(starts.map(start => (start - starts[0]) / DAY_MS)).toEqual([
    0, 7, 14, 21,
  ]);

  await getButton(page, 'More actions').nth(2).click();
  await getButton(page, 'Cancel tournament').click();
  await page.getByRole('switch', {name: 'Also cancel all that follow'}).click();
  await getButton(page, 'Cancel tournaments').click();
  await expect(getButton(page, /Weekly turbo/)).toHaveCount(2);
  expect(await listStarts()).toEqual(starts.slice(0, 2));
});

test('a rejected edit keeps what was typed', async ({server, openApp}) => {
  const {club, tournament} = await createFullTournament(server, 3);
  const page = await openApp(club.admin, `/tournaments/${tournament.id}`);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit').click();
  await fillTournamentForm(page, {
    title: 'Renamed',
    capacity: '2',
    buyIn: '700',
  });
  await getButton(page, 'Save').click();
  const capacityField = page.getByRole('textbox', {name: 'Capacity'});
  await expect(capacityField).toHaveAccessibleDescription(
    /registered players \(3\)/,
  );
  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue(
    'Renamed',
  );

  await capacityField.fill('4');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', {name: 'Renamed'})).toBeVisible();
  await expect(page.getByRole('main').getByText('3 of 4')).toBeVisible();
});

test('a filter sheet opens at the bottom of the screen, and Reset clears its filter', async ({
  server,
  openApp,
}) => {
  await createTournament(server, await createClub(server));
  const page = await openApp(await createUser(server));
  await getButton(page, 'Buy-in').click();
  const applyButton = getButton(page.getByRole('dialog'), 'Apply');
  await expect(applyButton).toBeInViewport({ratio: 1});
  expect((await applyButton.boundingBox()).y).toBeGreaterThan(
    page.viewportSize().height - 120,
  );

  await page.getByRole('textbox', {name: 'From, ₽'}).fill('2 000');
  await applyButton.click();
  await expect(page.getByText('No tournaments match')).toBeVisible();
  await getButton(page.getByRole('main'), 'Reset').click();
  await expect(getButton(page, /Вечерний дипстек/)).toBeVisible();
});

test('moving the start of a duplicate moves its late registration, past midnight too', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server, {cityId: CITY_IDS.vladivostok});
  const source = await createTournament(server, club, {
    startAt: '2090-03-01T19:00:00+10:00',
    lateRegEndAt: '2090-03-01T21:00:00+10:00',
  });
  const page = await openApp(
    club.admin,
    `/manage/tournament?copyOfId=${source.id}`,
  );
  await getButton(page, 'Start: 19:00').click();
  await getButton(page.getByRole('group', {name: 'Hours'}), '23').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Late reg. ends: 01:00')).toBeVisible();
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Tournament published')).toBeVisible();

  expect((await club.admin.call('listTournaments')).items[1]).toMatchObject({
    title: source.title,
    startAt: '2090-03-08T13:00:00.000Z',
    lateRegEndAt: '2090-03-08T15:00:00.000Z',
  });
});

test('a player still in play after late registration opens the live tournament in one tap', async ({
  server,
  openApp,
}) => {
  const players = await createUsers(server, 2);
  const tournament = await createLiveTournament(
    server,
    await createClub(server),
    players,
  );
  server.clock.advance(5 * HOUR_MS);
  const page = await openApp(players[0]);
  await expect(page.getByText('Your tournament · started')).toBeVisible();

  await page.getByRole('button', {name: 'Your tournament'}).click();

  await expect(page).toHaveURL(`/tournaments/${tournament.id}`);
});

test('Profile lists a tournament whose waiting list the player is on', async ({
  server,
  openApp,
}) => {
  const {tournament} = await createFullTournament(server);
  const player = await createUser(server);
  await player.call('joinWaitlist', {params: {id: tournament.id}});
  const page = await openApp(player, '/profile');

  await expect(
    page.getByRole('button', {name: tournament.title}),
  ).toContainText('Waitlisted');
});
