import {randomUUID} from 'node:crypto';
import {createUser} from '../support/factories';
import {expect, test} from './fixtures';

const BROKEN_LINKS = [
  ['an unknown path', '/no/such/path', 'No such page'],
  ['a truncated id', '/tournaments/62fa57b7', 'No such page'],
  ['a missing record', `/players/${randomUUID()}`, 'Player not found'],
  ["another role's screen", '/moderation/reports', 'No access'],
];

for (const [description, path, expectedTitle] of BROKEN_LINKS) {
  test(`a link to ${description} says so and leads to the schedule`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp(await createUser(server), path);

    await expect(
      page.getByRole('heading', {name: expectedTitle}),
    ).toBeVisible();
    await page.getByRole('button', {name: 'Go back'}).click();
    await expect(page.getByText('No tournaments match')).toBeVisible();
  });
}
