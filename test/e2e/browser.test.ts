import {DAY_MS} from '@finalka/domain/common/duration';
import {createClub, createTournament, createUser} from '../support/factories';
import {expect, test} from './fixtures';

const MAX_TAB_COUNT = 40;

async function tabTo(page, locator) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await locator.evaluate(element => element.matches(':focus'))) {
      break;
    }
    await page.keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
}

/** Resolves to a function that returns how many different inline styles the element has had. */
async function recordStyles(locator) {
  const styles = await locator.evaluateHandle(element => {
    const values = new Set([element.style.cssText]);
    new MutationObserver(() => values.add(element.style.cssText)).observe(
      element,
      {attributeFilter: ['style']},
    );
    return values;
  });
  return () => styles.evaluate(values => values.size);
}

test('a player registers by keyboard alone', async ({server, openApp}) => {
  const {title} = await createTournament(server, await createClub(server));
  const page = await openApp(await createUser(server));
  await tabTo(page, page.getByRole('button', {name: title}));
  await page.keyboard.press('Enter');
  await tabTo(page, page.getByRole('button', {name: 'Register', exact: true}));
  await page.keyboard.press('Space');
  await expect(page.getByRole('button', {name: 'Show QR'})).toBeVisible();
});

test('Escape closes a sheet and returns focus to its button', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server));
  const button = page.getByRole('button', {name: 'Dates'});
  await button.press('Enter');
  await tabTo(
    page,
    page.getByRole('dialog').getByRole('button', {name: 'Tomorrow'}),
  );
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button).toBeFocused();
});

test('Space ticks a checkbox', async ({server, openApp}) => {
  const page = await openApp(
    await createUser(server, {displayName: null, cityId: null}),
  );
  const checkbox = page.getByRole('checkbox', {name: '18 or older'});
  await checkbox.press('Space');
  await expect(checkbox).toBeChecked();
});

test('Space operates a switch and a radio button', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), '/profile');
  const startSwitch = page.getByRole('switch', {name: 'Tournament start'});
  await startSwitch.press('Space');
  await expect(startSwitch).not.toBeChecked();
  await page.getByRole('button', {name: /^Settings/}).press('Space');
  await page.getByRole('button', {name: /^Theme/}).press('Space');
  await page.getByRole('radio', {name: 'Dark'}).press('Space');
  await expect(page.locator('html')).toHaveClass(/dark/);
});

test('Enter follows a link', async ({openApp}) => {
  const page = await openApp(null);
  const openedPage = page.context().waitForEvent('page');
  await page.getByRole('link', {name: 'Rules'}).press('Enter');
  await expect(await openedPage).toHaveURL(/legal\/rules/);
});

test("the browser's Back returns to the same scroll position", async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  for (let day = 1; day <= 12; day += 1) {
    await createTournament(server, club, {
      title: `Day ${day}`,
      startsInMs: day * DAY_MS,
    });
  }
  const page = await openApp(await createUser(server));
  const lastRow = page.getByRole('button', {name: 'Day 12'});
  await page.getByText('Day 2', {exact: true}).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(lastRow).toBeInViewport({timeout: 1000});
  }).toPass();
  await lastRow.click();
  await expect(
    page.getByRole('heading', {name: 'Day 12', exact: true}),
  ).toBeVisible();
  await page.goBack();
  await expect(lastRow).toBeInViewport();
});

test("a reload keeps a club's open tab", async ({server, openApp}) => {
  const club = await createClub(server);
  const page = await openApp(await createUser(server), `/clubs/${club.id}`);
  await page.getByRole('tab', {name: 'Reviews'}).click();
  await expect(page).toHaveURL(/tab=reviews/);
  await page.reload();
  await expect(
    page.getByRole('tab', {name: 'Reviews', selected: true}),
  ).toBeVisible();
});

test('a reload keeps the map of clubs open', async ({server, openApp}) => {
  await createClub(server);
  const page = await openApp(await createUser(server), '/clubs');
  await page.getByRole('tab', {name: 'Map'}).click();
  await expect(page).toHaveURL(/view=map/);
  await page.reload();
  await expect(page.getByRole('region', {name: 'Map'})).toBeVisible();
});

test('with reduced motion the active tab grows in one step', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), '/', {
    reducedMotion: 'reduce',
  });
  const tab = page.getByRole('tab', {name: 'Rating'});
  const capsule = tab.locator('..');
  const countStyles = await recordStyles(capsule);
  await tab.click();
  await expect(capsule).toHaveCSS('flex-grow', '2.3');
  expect(await countStyles()).toBe(2);
});

test('skeletons stop pulsing with reduced motion', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), '/health', {
    reducedMotion: 'no-preference',
  });
  const countAnimations = () =>
    page.evaluate(() => document.getAnimations().length);
  await page.route('**/api/**', () => undefined);
  await page.goto('/');
  await expect(page.getByRole('heading', {name: 'Tournaments'})).toBeVisible();
  await expect.poll(countAnimations).toBeGreaterThan(0);
  await page.emulateMedia({reducedMotion: 'reduce'});
  await expect.poll(countAnimations).toBe(0);
});
