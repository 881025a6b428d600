import {DEFAULT_PAGE_SIZE} from '@finalka/domain/common/limits';
import {
  CITY_IDS,
  createClub,
  createUsers,
  getModerator,
} from '../support/factories';
import {expect, test} from './fixtures';

test("a moderator's Profile counts the pending club requests", async ({
  server,
  openApp,
}) => {
  await createClub(server);
  await createClub(server, {status: 'pending'});
  const page = await openApp(await getModerator(server), '/profile');

  await expect(page.getByRole('button', {name: 'Clubs queue 1'})).toBeVisible();
});

test('the clubs queue finds a club of any status by name and city', async ({
  server,
  openApp,
}) => {
  await createClub(server, {name: 'Тёрн', cityId: CITY_IDS.moscow});
  await createClub(server, {name: 'Тёрн', cityId: CITY_IDS.kazan});
  const page = await openApp(await getModerator(server), '/moderation/clubs');

  await page.getByLabel('Name or city').fill('терн МОСК');

  await expect(page.getByRole('button', {name: 'Тёрн'})).toHaveText([
    /Москва.*Approved/,
  ]);
});

test('older reviews load as the list is scrolled', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  const authors = await createUsers(server, DEFAULT_PAGE_SIZE + 1);
  for (const [index, author] of authors.entries()) {
    server.clock.advance(1000);
    await author.call('saveReview', {
      params: {id: club.id},
      body: {stars: 5, text: `Review number ${index}`},
    });
  }
  const page = await openApp(club.admin, `/clubs/${club.id}?tab=reviews`);
  await page.getByRole('tab', {name: 'Reviews'}).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Review number 0')).toBeInViewport({
      timeout: 200,
    });
  }).toPass({intervals: [0]});

  await expect
    .poll(() => page.getByText('Review number').count())
    .toBeLessThan(authors.length);
});
