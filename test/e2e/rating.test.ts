import {
  CITY_IDS,
  createClub,
  createLiveTournament,
  createUser,
  getModerator,
  signIn,
} from '../support/factories';
import {getButton} from '../support/page';
import {
  createSeason,
  insertPlayers,
  insertResult,
} from '../support/ratingFactories';
import {expect, test} from './fixtures';

test.beforeEach(({server}) => server.clock.set('2030-03-01T09:00:00Z'));

const getPlayerRow = (page, number) =>
  getButton(page, new RegExp(`Rival ${number}\\b`));

/** 400 ranked players in the order of their numbers; the even ones live in Moscow. */
async function openLeaderboard(server, openApp) {
  await createSeason(server, '2030-01-01', '2030-12-31');
  const players = await insertPlayers(server, 400, [
    CITY_IDS.kazan,
    CITY_IDS.moscow,
  ]);
  await insertResult(server, await createClub(server), players);
  await server.sql`update user_achievements set is_celebrated = true`;
  const page = await openApp(await signIn(server, players[299]), '/rating');
  await expect(getPlayerRow(page, 1)).toContainText('130');
  return page;
}

test('the leaderboard loads further pages and renders only the rows near the screen', async ({
  server,
  openApp,
}) => {
  const page = await openLeaderboard(server, openApp);
  await getPlayerRow(page, 4).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2500);
    await expect(getPlayerRow(page, '1[1-9]\\d').first()).toBeVisible({
      timeout: 200,
    });
  }).toPass({intervals: [0]});
  expect(await getPlayerRow(page, '\\d+').count()).toBeLessThan(50);
});

test('a player jumps to their own row, reads upward and returns to the top', async ({
  server,
  openApp,
}) => {
  const page = await openLeaderboard(server, openApp);
  await getButton(page, 'Find me').click();
  await expect(getPlayerRow(page, 300)).toBeInViewport();

  await getButton(page, 'Show higher ranks').click();
  await expect(getPlayerRow(page, 250)).toBeInViewport();

  await getButton(page, 'To the top').click();
  await expect(getPlayerRow(page, 4)).toBeInViewport();
});

test('the city filter shows both ranks', async ({server, openApp}) => {
  const page = await openLeaderboard(server, openApp);
  await getButton(page, 'All of Russia').click();
  await page.getByRole('radio', {name: 'Москва', exact: true}).click();
  await expect(getPlayerRow(page, 8)).toHaveAccessibleName(
    /^4 Rival 8 No\.\s8 in\sRussia/,
  );
  await expect(getPlayerRow(page, 1)).toBeHidden();
});

test('a moderator creates a season, which adopts a finished tournament', async ({
  server,
  openApp,
}) => {
  await insertResult(
    server,
    await createClub(server),
    await insertPlayers(server, 6),
  );
  const page = await openApp(await getModerator(server), '/seasons');
  await getButton(page, 'New season').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Spring 2030');
  await getButton(page, /^End date/).click();
  await getButton(page, /March 31|31 March/).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Create season').click();
  await expect(getButton(page, /Spring 2030/)).toContainText('Active');

  await page.goto('/rating');
  await expect(getPlayerRow(page, 1)).toContainText('130');
});

test("a club corrects a result, and a player's open screen shows it with the reason", async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  const players = await insertPlayers(server, 8);
  const {id} = await insertResult(server, club, players);
  const playerPage = await openApp(
    await signIn(server, players[4]),
    `/tournaments/${id}/results`,
  );
  await expect(getPlayerRow(playerPage, 1)).toContainText('130');

  const page = await openApp(club.admin, `/tournaments/${id}/correction`);
  await getPlayerRow(page, 3).click();
  await page.getByRole('textbox', {name: 'Place'}).fill('1');
  await getButton(page, 'Swap places').click();
  await getButton(page, 'Save').click();
  await page.getByRole('textbox', {name: 'Reason'}).fill('Names were mixed up');
  await getButton(page, 'Save correction').click();
  await expect(page).not.toHaveURL(/correction/);

  await expect(getPlayerRow(playerPage, 3)).toContainText(
    '100 for place + 20 win + 10 final table',
  );
  await expect(
    playerPage.getByText('Reason: Names were mixed up'),
  ).toBeVisible();
});

test('an achievement is celebrated as it is earned, and only once', async ({
  server,
  openApp,
}) => {
  const player = await createUser(server);
  const page = await openApp(player, '/achievements');
  await expect(page.getByText('0 of 6')).toBeVisible();
  await insertResult(server, await createClub(server), [
    player,
    await createUser(server),
  ]);

  const celebration = page
    .getByRole('status')
    .filter({hasText: 'New achievement'});
  for (const title of ['First check-in', 'First win']) {
    await expect(celebration).toContainText(title);
    await Promise.all([
      page.waitForResponse(/celebration$/),
      getButton(page, 'Dismiss the achievement').click(),
    ]);
  }
  await page.reload({waitUntil: 'networkidle'});
  await expect(page.getByText('2 of 6')).toBeVisible();
  await expect(celebration).toBeHidden();
});

test('a celebration waits until the pass is closed', async ({
  server,
  openApp,
}) => {
  const player = await createUser(server);
  const {id} = await createLiveTournament(server, await createClub(server), [
    player,
  ]);
  const page = await openApp(player, `/tournaments/${id}/pass`);
  await page.waitForLoadState('networkidle');
  expect(await page.getByText('New achievement').count()).toBe(0);
  await getButton(page, 'Back').click();
  await expect(page.getByText('New achievement')).toBeVisible();
});
