import {
  CITY_IDS,
  createClub,
  createUser,
  getModerator,
} from '../support/factories';
import {getButton} from '../support/page';
import {expect, test} from './fixtures';

const KAZAN_POSITION = {latitude: 55.7777, longitude: 49.1147};
const LOCATED_DEVICE = {
  permissions: ['geolocation'],
  geolocation: KAZAN_POSITION,
};

function getClubCards(page) {
  return page.getByRole('button', {name: /No upcoming tournaments/});
}

/** The list recycles its rows, so their order on screen can differ from their order in the DOM. */
async function expectClubOrder(page, names) {
  const readCards = () =>
    getClubCards(page).evaluateAll(cards =>
      cards
        .sort(
          (first, second) =>
            first.getBoundingClientRect().top -
            second.getBoundingClientRect().top,
        )
        .map(card => card.textContent),
    );
  await expect
    .poll(readCards)
    .toEqual(names.map(name => expect.stringContaining(name)));
}

async function createClubsInThreeCities(server) {
  await createClub(server, {
    name: 'Ante',
    cityId: CITY_IDS.moscow,
    lat: 55.75,
    lng: 37.62,
  });
  await createClub(server, {
    name: 'River',
    cityId: CITY_IDS.vladivostok,
    lat: 43.11,
    lng: 131.88,
  });
  await createClub(server, {name: 'Kicker'});
}

test('acceptance 10: without location the distance filter is hidden and clubs are sorted by city', async ({
  server,
  openApp,
}) => {
  await createClubsInThreeCities(server);
  const page = await openApp(await createUser(server), '/clubs', {
    permissions: [],
  });

  await expectClubOrder(page, ['River', 'Kicker', 'Ante']);
  await expect(getButton(page, 'Distance')).toHaveCount(0);
});

test('clubs are sorted and filtered by distance, offline too, and the position is never sent', async ({
  server,
  openApp,
}) => {
  await createClubsInThreeCities(server);
  const page = await openApp(await createUser(server), '/', LOCATED_DEVICE);
  const requests = [];
  page.on('request', request =>
    requests.push(`${request.url()} ${request.postData()}`),
  );
  await page.getByRole('tab', {name: 'Clubs'}).click();

  await expectClubOrder(page, ['Kicker', 'Ante', 'River']);
  await page.context().setOffline(true);
  await getButton(page, 'Distance').click();
  await page.getByRole('radio', {name: /Within 5\skm/}).click();

  await expect(getClubCards(page)).toHaveText([/Kicker.*1\.4\skm/]);
  expect(requests.join()).toContain('/api/v1/clubs');
  expect(requests.join()).not.toContain('55.77');
});

test('acceptance 11: a second review opens the existing one', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  const text = '<b>Starts on time</b> & 🃏';
  const page = await openApp(await createUser(server), `/clubs/${club.id}`);
  await getButton(page, 'Write review').click();
  await page.getByRole('radio', {name: '4 stars'}).click();
  await page.getByRole('textbox', {name: 'Review'}).fill(text);
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Your review')).toBeVisible();
  await expect(page.getByText(text)).toBeVisible();

  await getButton(page, 'Edit review').click();

  await expect(page.getByRole('textbox', {name: 'Review'})).toHaveValue(text);
  await expect(page.getByRole('radio', {name: '4 stars'})).toBeChecked();
});

test('on a map of 500 clubs, clusters zoom in until a pin opens a card', async ({
  server,
  openApp,
}) => {
  await server.sql`
    insert into clubs (name, city_id, address_text, lat, lng, hours, status, created_at)
    select 'Club ' || id || '-' || index, id, 'ул. Мира, 1', lat + index * 0.01, lng + index * 0.02, '18:00–02:00', 'verified', ${server.clock.now()}
    from (select * from cities order by population desc limit 100) as largest, generate_series(1, 5) as index`;
  const page = await openApp(await createUser(server), '/clubs', {
    permissions: [],
  });
  await page.getByRole('tab', {name: 'Map'}).click();
  const map = page.getByRole('region', {name: 'Map'});
  const homeCityPins = map.getByRole('button', {
    name: `Club ${CITY_IDS.kazan}-`,
  });
  await expect(getButton(page, 'Show all · 500')).toBeVisible();

  await page.getByRole('textbox', {name: 'Find a club'}).fill('Club');
  await expect(
    map.getByRole('button', {name: /^\d{3} clubs$/}).first(),
  ).toBeVisible();
  await getButton(page, 'Clear search').click();
  await map
    .getByRole('button', {name: /^[2-4] clubs$/})
    .first()
    .click();
  await expect(map.getByRole('button', {name: /clubs$/})).toHaveCount(0);
  const clubName = await homeCityPins.first().getAttribute('aria-label');
  await getButton(map, clubName).click();
  await getClubCards(page).click();

  await expect(page.getByRole('heading', {name: clubName})).toBeVisible();
});

test('a request is rejected, corrected and approved, and its author gets the staff screens', async ({
  server,
  openApp,
}) => {
  const player = await openApp(await createUser(server), '/clubs', {
    permissions: [],
  });
  await getButton(player, 'Add a club').click();
  await player.getByRole('textbox', {name: 'Name'}).fill('Button');
  await player.getByRole('textbox', {name: 'Address'}).fill('ул. Баумана');
  await player
    .getByRole('textbox', {name: 'Opening hours'})
    .fill('18:00–02:00');
  await player.getByRole('textbox', {name: 'Coordinates'}).fill('55,79 49,11');
  await getButton(player, 'Send request').click();
  await expect(player.getByText('Under review')).toBeVisible();

  const moderator = await openApp(
    await getModerator(server),
    '/moderation/clubs',
  );
  await moderator.getByRole('button', {name: /Button/}).click();
  await getButton(moderator, 'Reject').click();
  await moderator
    .getByRole('textbox', {name: 'Reason'})
    .fill('Add the building number');
  await getButton(moderator.getByRole('dialog'), 'Reject').click();
  await expect(moderator.getByText('Reason for the rejection')).toBeVisible();

  await player.reload();
  await expect(player.getByText('Add the building number')).toBeVisible();
  await getButton(player, 'Edit').click();
  await player.getByRole('textbox', {name: 'Address'}).fill('ул. Баумана, 12');
  await getButton(player, 'Send request').click();
  await expect(player.getByText('Under review')).toBeVisible();

  await getButton(moderator, 'Approve').click();
  await getButton(moderator, 'Make admin').click();
  await expect(
    moderator.getByRole('button', {name: /^Remove admin/}),
  ).toBeVisible();

  await player.reload();
  await getButton(player, 'My club tournaments').click();
  await expect(
    player.getByRole('heading', {name: 'My club tournaments'}),
  ).toBeVisible();
  expect([
    ...(await server.sql`select address_text, lat, lng from clubs`),
  ]).toEqual([{addressText: 'ул. Баумана, 12', lat: 55.79, lng: 49.11}]);
});
