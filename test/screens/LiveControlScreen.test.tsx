import {MINUTE_MS} from '@finalka/domain/common/duration';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {createId, NOW, SEATED_PLAYER, TOURNAMENT} from '../fakes/records';
import {advanceTime, pressButton, renderApp} from './support/renderApp';

const PATH = `tournaments/${TOURNAMENT.id}/control`;
const OPPONENT = {
  ...SEATED_PLAYER,
  userId: createId(30),
  displayName: 'Gleb',
  tableNumber: 2,
  seatNumber: 1,
};
const FLOOR = {
  tournament: TOURNAMENT,
  players: [SEATED_PLAYER, OPPONENT],
  seating: {tableSize: 4, openTables: [1, 2]},
};
const ACTION_RESULT = {entry: null, player: null};

describe('the move sheet', () => {
  async function chooseSeat(name) {
    const movePlayer = jest.fn(() => ACTION_RESULT);
    await renderApp(PATH, {responses: {getFloor: FLOOR, movePlayer}});
    await pressButton('Anna');
    await pressButton(/Move to another seat/);
    // The sheet is rendered after the roster, which has the same names. Table 2 is last.
    fireEvent.press(screen.getAllByRole('button', {name}).at(-1));
    await advanceTime();
    return movePlayer.mock.lastCall[0].body;
  }

  test('moves a player to a free seat at any table', async () => {
    expect(await chooseSeat('3')).toMatchObject({
      userId: SEATED_PLAYER.userId,
      tableNumber: 2,
      seatNumber: 3,
    });
  });

  test("swaps a player with a seat's occupant", async () => {
    expect(await chooseSeat('Gleb')).toMatchObject({
      userId: SEATED_PLAYER.userId,
      swapWithUserId: OPPONENT.userId,
    });
  });
});

test('closing late registration shows without waiting for the next clock tick', async () => {
  let tournament = TOURNAMENT;
  function setLateRegistration() {
    const now = new Date().toISOString();
    tournament = {...tournament, lateRegEndAt: now, updatedAt: now};
    return ACTION_RESULT;
  }
  const getFloor = () => ({
    ...FLOOR,
    tournament: {...tournament, startAt: NOW},
  });
  await renderApp(PATH, {responses: {getFloor, setLateRegistration}});
  await pressButton('More actions');
  await pressButton('Close now');
  expect(screen.getByText(/^Check-in closed at/)).toBeOnTheScreen();
});

test('a manual start is not offered before check-in opens', async () => {
  const tournament = {
    ...TOURNAMENT,
    status: 'scheduled',
    startAt: '2030-03-01T17:31:00.000Z',
  };
  await renderApp(PATH, {
    responses: {getFloor: {tournament, players: [], seating: null}},
  });
  expect(screen.queryByText('Start tournament')).toBeNull();
  await advanceTime(2 * MINUTE_MS);
  expect(screen.getByText('Start tournament')).toBeOnTheScreen();
});

test('Tables opens their set-up while seating is off', async () => {
  await renderApp(PATH, {responses: {getFloor: {...FLOOR, seating: null}}});
  await pressButton('Tables');
  expect(screen.getByText('Open the tables')).toBeOnTheScreen();
});

test('the top places can be marked as the final table after the last hand', async () => {
  const players = [null, 4, 2, 3].map((place, index) => ({
    ...SEATED_PLAYER,
    userId: createId(40 + index),
    place,
  }));
  const getFloor = {
    ...FLOOR,
    players,
    seating: {tableSize: 2, openTables: [1]},
  };
  const setFinalTable = jest.fn(() => ACTION_RESULT);
  await renderApp(PATH, {responses: {getFloor, setFinalTable}});
  await pressButton('Finish the tournament');
  await pressButton('Mark the final table');
  await pressButton('Top 2');
  await pressButton('Save');
  expect(setFinalTable.mock.lastCall[0].body.userIds).toEqual([
    players[0].userId,
    players[2].userId,
  ]);
});

test('a slow command does not close a sheet that was opened since', async () => {
  let resolveCommand;
  const setFinalTable = () =>
    new Promise(resolve => (resolveCommand = resolve));
  await renderApp(PATH, {responses: {getFloor: FLOOR, setFinalTable}});
  await pressButton('More actions');
  await pressButton(/^Final table/);
  await pressButton('Save');
  await pressButton('Close');
  await pressButton('More actions');

  resolveCommand(ACTION_RESULT);
  await advanceTime();

  expect(screen.getByText('Late registration')).toBeOnTheScreen();
});

test('a sheet under a share dialog stays mounted when another admin finishes', async () => {
  let status = 'running';
  const getFloor = () => ({...FLOOR, tournament: {...TOURNAMENT, status}});
  const {socket} = await renderApp(PATH, {
    responses: {getFloor, getBoardLink: {token: 'a'.repeat(16)}},
  });
  await pressButton('TV board');
  await pressButton('Share the link');

  status = 'finished';
  act(() =>
    socket.emitFrame({
      type: 'tournament_changed',
      tournamentId: TOURNAMENT.id,
      isUrgent: true,
    }),
  );
  await advanceTime();

  expect(screen.getByText('The tournament is finished.')).toBeOnTheScreen();
  expect(screen.getByText('Open the board')).toBeOnTheScreen();
});
