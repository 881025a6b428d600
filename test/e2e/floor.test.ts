import {pressButton} from '../support/page';
import {createTestFloor} from '../support/testFloor';
import {expect, test} from './fixtures';
import {
  confirmFinish,
  createCurrentSeason,
  getPlayerRow,
  openFinishPreview,
  openLiveControl,
  eliminatePlayers,
} from './floorHelpers';

async function typePlace(page, place) {
  await page.getByRole('textbox', {name: 'Enter a place'}).fill(place);
  await pressButton(page, 'Save');
}

test('acceptance 8: the winner of 8 gets 130 points, the top rank and "First win"', async ({
  server,
  openApp,
}) => {
  await createCurrentSeason(server);
  const floor = await createTestFloor(server, {playerCount: 8});
  const [winner, runnerUp, ...others] = floor.players;
  const page = await openLiveControl(openApp, floor);

  await pressButton(page, 'More actions');
  await pressButton(page, /^Final table/);
  await pressButton(page, 'Everyone in play');
  await pressButton(page, 'Save');
  await eliminatePlayers(page, others.toReversed());
  await getPlayerRow(page, runnerUp).click();
  await typePlace(page, '3');
  await expect(
    page.getByText(`Place 3 is taken by ${others[0].displayName}`),
  ).toBeVisible();
  await typePlace(page, '2');

  await expect((await openFinishPreview(page)).getByText(/^\+\d+$/)).toHaveText(
    ['+130', '+98', '+85', '+73', '+60', '+48', '+35', '+23'],
  );
  await confirmFinish(page);

  const winnerPage = await openApp(winner, '/rating');

  const leader = getPlayerRow(winnerPage, winner);
  await expect(leader.getByText('1', {exact: true})).toBeVisible();
  await expect(leader.getByText('130', {exact: true})).toBeVisible();
  const {items} = await winner.call('listMyAchievements');
  expect(items).toContainEqual(
    expect.objectContaining({title: 'First win', earnedAt: expect.any(String)}),
  );
});

test('acceptance 9: a tournament of 4 awards no points, and says so first', async ({
  server,
  openApp,
}) => {
  await createCurrentSeason(server);
  const floor = await createTestFloor(server, {playerCount: 4});
  const page = await openApp(floor.club.admin);

  await pressButton(page, 'Live control');
  await eliminatePlayers(page, floor.players);
  await expect(await openFinishPreview(page)).toContainText(
    'Fewer than 6 players: no points are awarded',
  );
  await confirmFinish(page);

  const {items} = await floor.club.admin.call('listResults', {
    params: floor.params,
  });
  expect(items.map(result => result.points)).toEqual([0, 0, 0, 0]);
});

test('no row moves when an elimination shows early, is withdrawn on failure, or the network drops', async ({
  server,
  openApp,
}) => {
  const floor = await createTestFloor(server, {playerCount: 3});
  const [first, second, third] = floor.players;
  const page = await openLiveControl(openApp, floor);
  const lastButton = page.getByRole('button', {
    name: `Out: ${third.displayName}`,
  });
  await expect(page.getByText('Set up the clock')).toBeVisible();
  const initialBox = await lastButton.boundingBox();
  const heldRoute = new Promise(
    resolve => void page.route('**/eliminations', resolve),
  );

  await floor.eliminatePlayers([first]);
  await expect(getPlayerRow(page, first)).toContainText('3rd place');
  await eliminatePlayers(page, [second]);
  await expect(getPlayerRow(page, second)).toContainText('2nd place');
  expect(await lastButton.boundingBox()).toEqual(initialBox);

  await (await heldRoute).abort();
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(
    page.getByRole('button', {name: `Out: ${second.displayName}`}),
  ).toBeEnabled();

  await page.context().setOffline(true);
  await expect(page.getByText(/The list may be out of date/)).toBeVisible();
  expect(await lastButton.boundingBox()).toEqual(initialBox);
});
