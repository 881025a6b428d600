import {HOUR_MS, MINUTE_MS} from '@finalka/domain/common/duration';
import {BUILT_IN_PRESETS} from '@finalka/domain/live/presets';
import {readClock} from '@finalka/domain/live/readClock';
import {readFile} from 'node:fs/promises';
import {
  createClub,
  createFinishedTournament,
  createLiveTournament,
  createUser,
  createUsers,
} from '../support/factories';
import {insertPlayers, insertResult} from '../support/ratingFactories';
import {expect, test} from './fixtures';

const TV_WINDOW = {viewport: {width: 1920, height: 1080}};

async function setUpTournament(server, players = []) {
  const club = await createClub(server);
  const {id} = await createLiveTournament(server, club, players);
  const params = {id};
  await club.admin.call('setClockStructure', {
    params,
    body: {structure: BUILT_IN_PRESETS.turbo},
  });
  return {admin: club.admin, params};
}

async function openBoard(openApp, admin, params) {
  const {token} = await admin.call('createBoardLink', {params});
  return openApp(null, `/tv/${token}`, TV_WINDOW);
}

async function expectServerTime(page, server, clock) {
  async function getErrorSeconds() {
    const [minutes, seconds] = (await page.getByRole('timer').textContent())
      .split(':')
      .map(Number);
    const {remainingMs} = readClock(clock, server.clock.now());
    return Math.abs(minutes * 60 + seconds - Math.ceil(remainingMs / 1000));
  }
  await expect.poll(getErrorSeconds, {intervals: [130]}).toBe(0);
}

test('staff, player and TV show one clock, also with a wrong device clock and offline', async ({
  server,
  openApp,
}) => {
  const [player] = await createUsers(server, 1);
  const {admin, params} = await setUpTournament(server, [player]);
  const staffPage = await openApp(admin, `/tournaments/${params.id}/control`);
  const boardPage = await openBoard(openApp, admin, params);
  const playerPage = await openApp(player, 'about:blank');
  await playerPage.clock.setSystemTime(Date.now() - 7 * HOUR_MS);
  await playerPage.goto(`/tournaments/${params.id}`);

  await staffPage.getByRole('button', {name: 'Clock controls'}).click();
  const sheet = staffPage.getByRole('dialog');
  await sheet.getByRole('button', {name: 'Next level'}).click();
  await expect(boardPage.getByText('200 / 400', {exact: true})).toBeVisible();
  await sheet.getByRole('button', {name: '+1 min'}).click();
  await expect(playerPage.getByRole('timer')).toHaveText('11:00');
  await staffPage.keyboard.press('Escape');
  await expect(sheet).toBeHidden();

  await staffPage.getByRole('button', {name: 'Start the clock'}).click();
  await expect(boardPage.getByText('Paused')).toBeHidden();
  await boardPage.context().setOffline(true);
  await expect(boardPage.getByText('No connection')).toBeVisible();

  const {clock} = await admin.call('getLiveState', {params});
  for (const page of [staffPage, playerPage, boardPage]) {
    await expect(page.getByRole('timer')).toHaveText(/^10:/);
    await expectServerTime(page, server, clock);
  }
});

test('the board chimes when a level runs out, and ends on the podium', async ({
  server,
  openApp,
}) => {
  const [winner] = await createUsers(server, 1);
  const {admin, params} = await setUpTournament(server, [winner]);
  await admin.call('controlClock', {params, body: {command: {type: 'start'}}});
  const page = await openBoard(openApp, admin, params);
  await expect(page.getByText('Level 1')).toBeVisible();
  await page.getByRole('button', {name: 'Turn the sound on'}).click();
  await page.evaluate(() => {
    const {start} = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function (startTime) {
      window.hasChimed = true;
      start.call(this, startTime);
    };
  });

  await admin.call('controlClock', {
    params,
    body: {command: {type: 'adjust', seconds: -600}},
  });
  await expect(page.getByText('Level 2')).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.hasChimed)).toBe(true);

  await admin.call('finishTournament', {params});
  await expect(page.getByRole('group', {name: '1st place'})).toContainText(
    winner.displayName,
  );
});

test('revoking the link turns an open board off', async ({server, openApp}) => {
  const {admin, params} = await setUpTournament(server);
  const staffPage = await openApp(admin, `/tournaments/${params.id}/control`);
  await staffPage.getByRole('button', {name: 'TV board'}).click();
  await staffPage.getByRole('button', {name: 'Create a link'}).click();
  const url = new URL(await staffPage.getByText('/tv/').textContent());
  const boardPage = await openApp(null, url.pathname, TV_WINDOW);
  await expect(boardPage.getByRole('timer')).toHaveText('10:00');

  await staffPage.getByRole('button', {name: 'Revoke the link'}).click();
  await staffPage
    .getByRole('dialog', {name: 'Revoke the link?'})
    .getByRole('button', {name: 'Revoke the link'})
    .click();

  await expect(boardPage.getByText('This link no longer works')).toBeVisible();
  await expect(boardPage.getByRole('timer')).toBeHidden();
  await expect(
    staffPage.getByRole('button', {name: 'Create a link'}),
  ).toBeVisible();
});

test('a club edits a preset, keeps it and uses it in another tournament', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  const first = await createLiveTournament(server, club, []);
  const second = await createLiveTournament(server, club, [], {
    startsInMs: 90 * MINUTE_MS,
  });
  const page = await openApp(club.admin, `/tournaments/${first.id}/structure`);
  const sheet = page.getByRole('dialog');

  await page.getByRole('button', {name: 'Turbo'}).click();
  await page.getByLabel('Starting stack').fill('12 000');
  await page.getByRole('button', {name: '100 / 200'}).click();
  await sheet.getByLabel('Big blind').fill('50');
  await sheet.getByLabel('Minutes').fill('8');
  await sheet.getByRole('checkbox').click();
  await sheet.getByRole('button', {name: 'Done'}).click();
  await expect(sheet.getByText('At least the small blind')).toBeVisible();
  await sheet.getByLabel('Big blind').fill('100');
  await sheet.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('button', {name: 'Keep as preset'}).click();
  await sheet.getByRole('button', {name: 'Turbo'}).click();
  await expect(page.getByText('Preset saved')).toBeVisible();
  await page.getByRole('button', {name: 'Apply'}).click();
  await expect(page.getByRole('timer')).toHaveText('08:00');

  await page.goto(`/tournaments/${second.id}/control`);
  await page.getByRole('button', {name: 'Set up the clock'}).click();
  await sheet
    .getByRole('button', {name: 'Turbo Stack 12,000 · 8 min levels'})
    .click();
  await expect(page.getByText('100 / 100')).toBeVisible();
});

test('the downloaded results have one BOM, semicolons, CRLF and names as text', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  const players = await Promise.all(
    ['Лис', '=1+1', '007', '1-2'].map(displayName =>
      createUser(server, {displayName}),
    ),
  );
  const {id} = await createFinishedTournament(server, club, players);
  const page = await openApp(club.admin, `/tournaments/${id}/control`);

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Export results'}).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toMatch(/^finalka-results-[\d-]+\.csv$/);
  expect(await readFile(await download.path())).toEqual(
    Buffer.from(
      '\ufeffPlace;Player;Points;Final table;Re-entries\r\n1;Лис;0;Yes;0\r\n' +
        '2;\'=1+1;0;;0\r\n3;"\t007";0;;0\r\n4;"\t1-2";0;;0\r\n',
    ),
  );
});

test("the club's charts count returning players", async ({server, openApp}) => {
  const club = await createClub(server);
  const players = await insertPlayers(server, 8);
  await insertResult(server, club, players.slice(0, 5), {
    startAt: '2020-01-10T16:00:00Z',
  });
  await insertResult(server, club, players);
  const page = await openApp(club.admin, `/clubs/${club.id}/analytics`);

  await expect(
    page.getByRole('img', {name: /^Attendance.*: 8$/}),
  ).toBeVisible();
  await expect(
    page.getByRole('img', {name: /^Returning players.*: 5$/}),
  ).toBeVisible();
});
