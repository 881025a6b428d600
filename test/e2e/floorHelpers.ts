import {addDays} from '@finalka/domain/common/clubTime';
import {getModerator} from '../support/factories';
import {pressButton} from '../support/page';
import {expect} from './fixtures';

export async function createCurrentSeason(server) {
  const today = server.clock.now().toISOString().slice(0, 10);
  const moderator = await getModerator(server);
  return moderator.call('createSeason', {
    body: {
      name: 'Winter',
      startDate: addDays(today, -7),
      endDate: addDays(today, 7),
    },
  });
}

export function openLiveControl(
  openApp,
  {club, tournament},
  contextOptions = {},
) {
  return openApp(
    club.admin,
    `/tournaments/${tournament.id}/control`,
    contextOptions,
  );
}

export async function eliminatePlayers(page, players) {
  for (const player of players) {
    await pressButton(page, `Out: ${player.displayName}`);
  }
}

export async function openFinishPreview(page) {
  await pressButton(page, 'Finish the tournament');
  return page.getByRole('dialog', {name: 'Finish the tournament'});
}

export async function confirmFinish(page) {
  await pressButton(page, 'Finish and publish');
  await expect(page.getByText('The tournament is finished.')).toBeVisible();
}

export function getPlayerRow(page, player) {
  return page
    .getByRole('button')
    .filter({has: page.getByText(player.displayName, {exact: true})});
}
