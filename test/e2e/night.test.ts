import {MINUTE_MS} from '@finalka/domain/common/duration';
import {shiftInstant} from '@finalka/domain/tournaments/times';
import {createUser} from '../support/factories';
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

// The roster is virtualised, so the test taps only players whose names sort near the top.
const STAFF_VIEWPORT = {width: 1100, height: 800};
const TV_VIEWPORT = {width: 960, height: 540};

test('a 30-player night, watched by a player and the TV board', async ({
  server,
  openApp,
}) => {
  test.slow();
  await createCurrentSeason(server);
  const floor = await createTestFloor(server, {
    capacity: 30,
    playerCount: 28,
    absentCount: 2,
    allowsReentry: true,
  });
  const {club, tournament, params, players, absentPlayers} = floor;
  const watcher = await createUser(server, {displayName: 'Anna'});
  const guest = await createUser(server, {displayName: 'Boris'});
  const {token} = await club.admin.call('createBoardLink', {params});
  const staff = await openLiveControl(openApp, floor, {
    viewport: STAFF_VIEWPORT,
  });
  const phone = await openApp(watcher, `/tournaments/${tournament.id}`);
  const board = await openApp(null, `/tv/${token}`, {viewport: TV_VIEWPORT});
  const sheet = staff.getByRole('dialog');
  const boardTables = board.getByRole('group', {name: /^Table \d/});

  async function expectPlayersLeft(playerCount) {
    await expect(
      board.getByRole('group', {name: 'Players left'}),
    ).toContainText(`${playerCount} of 30`);
    await expect(phone.getByText('Players left').locator('..')).toContainText(
      `${playerCount} of 30`,
    );
  }

  async function expectWatcherSeat() {
    const [{tableNumber, seatNumber}] = await floor.getPlayers([watcher]);
    await expect(
      phone.getByText('Your seat', {exact: true}).locator('..'),
    ).toContainText(`Table ${tableNumber}, seat ${seatNumber}`);
  }

  async function releaseSeat(player, expectedHint) {
    await getPlayerRow(staff, player).click();
    await expect(sheet).toContainText(expectedHint);
    await pressButton(sheet, /^Release the seat/);
    await expect(
      staff.getByText(`${player.displayName}: seat released`),
    ).toBeVisible();
  }

  await test.step('staff open three tables of ten and run the clock', async () => {
    await pressButton(staff, 'Set up tables');
    await pressButton(sheet, 'Seats at a table: increase');
    await pressButton(sheet, 'Tables: decrease');
    await pressButton(sheet, 'Open the tables');
    await expect(boardTables).toHaveCount(3);
    await pressButton(staff, /Set up the clock/);
    await sheet.getByText('Standard').click();
    await pressButton(staff, 'Start the clock');
    await pressButton(staff, /^Pause/);
    await expect(board.getByText('Paused')).toBeVisible();
  });

  await test.step('a released seat goes to the waiting list', async () => {
    await pressButton(phone, 'Join the waiting list');
    await expect(
      phone.getByText('You are number 1 on the waiting list'),
    ).toBeVisible();
    await pressButton(staff, 'Absent 2');
    await expect(staff.getByText('On the waiting list: 1')).toBeVisible();
    await releaseSeat(
      absentPlayers[0],
      `The seat goes at once to ${watcher.displayName}`,
    );
    await expect(phone.getByRole('button', {name: 'Show QR'})).toBeVisible();
    await pressButton(staff, `Check in: ${watcher.displayName}`);
    await expect(staff.getByText('In play 29')).toBeVisible();
    await expectWatcherSeat();
  });

  await test.step('a walk-in takes the last seat', async () => {
    await releaseSeat(absentPlayers[1], 'Cancels the registration');
    await pressButton(staff, /^Add a player.+/);
    await pressButton(sheet, 'By code');
    await sheet
      .getByLabel('Player’s code')
      .fill((await guest.call('createWalkInCode')).code);
    await expectPlayersLeft(30);
  });

  await test.step('the first player out re-enters', async () => {
    await pressButton(staff, 'In play 30');
    await eliminatePlayers(staff, [players[0]]);
    await expectPlayersLeft(29);
    await pressButton(staff, 'Eliminated 1');
    await pressButton(staff, `Re-entry: ${players[0].displayName}`);
    await expectPlayersLeft(30);
  });

  await test.step('a wrong elimination is undone', async () => {
    await pressButton(staff, 'In play 30');
    await eliminatePlayers(staff, [watcher]);
    await expect(phone.getByText('30th place')).toBeVisible();
    await pressButton(staff, 'Undo');
    await expectPlayersLeft(30);
    await expectWatcherSeat();
  });

  await test.step('late registration is extended in one tap', async () => {
    await pressButton(staff, '+15 min');
    await expect
      .poll(async () => (await floor.getFloor()).tournament.lateRegEndAt)
      .toBe(shiftInstant(tournament.lateRegEndAt, 15 * MINUTE_MS));
  });

  await test.step('a chosen player moves to a freed seat in two taps', async () => {
    const [eliminated, ...others] = await floor.getPlayers(players);
    const moved = others.find(
      player => player.tableNumber !== eliminated.tableNumber,
    );
    await floor.eliminatePlayers([players[0]]);
    await getPlayerRow(staff, moved).first().click();
    await pressButton(sheet, `To table ${eliminated.tableNumber}`);
    await expect(getPlayerRow(staff, moved).first()).toContainText(
      `Table ${eliminated.tableNumber} · seat ${eliminated.seatNumber}`,
    );
  });

  await test.step('a table breaks at 20 players', async () => {
    await floor.eliminatePlayers(players.slice(2, 10));
    await eliminatePlayers(staff, [players[1]]);
    await staff
      .getByRole('button', {name: /^Break table/})
      .last()
      .click();
    await pressButton(sheet, /^Break table/);
    await pressButton(sheet, 'Done');
    await expect(boardTables).toHaveCount(2);
    await expectWatcherSeat();
  });

  await test.step('the final table is drawn at 10', async () => {
    await floor.eliminatePlayers(players.slice(10, 20));
    await pressButton(staff, 'Draw the final table');
    await pressButton(sheet, 'Draw the final table');
    await pressButton(sheet, 'Done');
    await expect(boardTables).toHaveCount(1);
    await expectWatcherSeat();
  });

  const winnerOnBoard = board.getByRole('group', {name: '1st place'});
  await test.step('Finish puts the last player standing on the podium', async () => {
    await floor.eliminatePlayers(players.slice(20));
    await eliminatePlayers(staff, [watcher]);
    await openFinishPreview(staff);
    await confirmFinish(staff);
    await expect(winnerOnBoard).toContainText(guest.displayName);
    await expect(getPlayerRow(phone, watcher)).toContainText('107');
  });

  await test.step('a correction swaps the top two', async () => {
    await pressButton(staff, 'Correct results');
    await getPlayerRow(staff, watcher).click();
    await sheet.getByRole('textbox', {name: 'Place'}).fill('1');
    await pressButton(sheet, 'Swap places');
    await pressButton(staff, /^Save/);
    await sheet
      .getByRole('textbox', {name: 'Reason'})
      .fill('The heads-up result was entered backwards');
    await pressButton(sheet, 'Save correction');
    await expect(winnerOnBoard).toContainText(watcher.displayName);
    await expect(
      phone.getByText(/The heads-up result was entered backwards/),
    ).toBeVisible();
    await expect(getPlayerRow(phone, watcher)).toContainText('130');
  });
});
