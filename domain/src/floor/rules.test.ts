import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {drawFinalTable, setFinalTable} from './finalTable';
import {listFinishWarnings} from './finish';
import {eliminatePlayer} from './places';
import {listTables, movePlayer} from './seats';
import {breakTable, getTableAdvice, setTables} from './tables';

const pickFirst = () => 0;

/** Player ids are '1' to `playerCount`. */
function createFloor(playerCount) {
  const players = Array.from({length: playerCount}, (_item, index) => ({
    userId: String(index + 1),
    displayName: `Player ${index + 1}`,
    state: 'checked_in',
    finalTable: false,
    place: null,
    tableNumber: null,
    seatNumber: null,
  }));
  return {tournament: {status: 'running'}, players, seating: null};
}

/** Tables of six with the given numbers of players. */
function createSeatedFloor(...playerCounts) {
  const seats = playerCounts.flatMap((playerCount, tableIndex) =>
    Array.from({length: playerCount}, (_item, seatIndex) => ({
      tableNumber: tableIndex + 1,
      seatNumber: seatIndex + 1,
    })),
  );
  const floor = createFloor(seats.length);
  return {
    ...floor,
    players: floor.players.map((player, index) => ({
      ...player,
      ...seats[index],
    })),
    seating: {
      tableSize: 6,
      openTables: playerCounts.map((_count, index) => index + 1),
    },
  };
}

const countPlayersByTable = floor =>
  listTables(floor).map(table => table.players.length);

/** Player '1' is left standing, and every other player's place is their id. */
function getWarnings(playerCount, finalistPlaces) {
  const floor = setFinalTable(
    createFloor(playerCount),
    finalistPlaces.map(String),
  );
  return listFinishWarnings(
    floor.players
      .slice(1)
      .reduceRight(
        (state, {userId}) => eliminatePlayer(state, {userId}),
        floor,
      ),
  );
}

test('any draw leaves the tables within one player of each other', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 500}),
      fc.integer({min: 6, max: 10}),
      fc.nat(3),
      fc.infiniteStream(fc.nat()),
      (playerCount, tableSize, spareTableCount, numbers) => {
        const tableCount = Math.ceil(playerCount / tableSize) + spareTableCount;
        const counts = countPlayersByTable(
          setTables(
            createFloor(playerCount),
            {tableCount, tableSize},
            count => numbers.next().value % count,
          ),
        );
        assert.equal(
          counts.reduce((sum, count) => sum + count),
          playerCount,
        );
        assert.ok(Math.max(...counts) - Math.min(...counts) <= 1);
      },
    ),
    {seed: 1, numRuns: 40},
  );
});

test('tables that differ by one need no balancing', () => {
  assert.equal(getTableAdvice(createSeatedFloor(6, 5)).balance, null);
});

test('tables that differ by two are named', () => {
  const {from, to} = getTableAdvice(createSeatedFloor(4, 5, 6)).balance;
  assert.deepEqual([from.tableNumber, to.tableNumber], [3, 1]);
});

test('a break is offered as soon as the other tables can hold its players', () => {
  assert.equal(getTableAdvice(createSeatedFloor(5, 4, 4)).tableToBreak, null);
  assert.equal(
    getTableAdvice(createSeatedFloor(4, 4, 4)).tableToBreak.tableNumber,
    3,
  );
});

test('a break fills the emptiest tables first', () => {
  assert.deepEqual(
    countPlayersByTable(breakTable(createSeatedFloor(5, 2, 3), 3, pickFirst)),
    [5, 5],
  );
});

test('a break is rejected when the players do not fit', () => {
  assert.throws(() => breakTable(createSeatedFloor(4, 3), 2, pickFirst), {
    code: 'seats_insufficient',
  });
});

test('the final-table draw marks everyone in play and seats them at one table', () => {
  const floor = drawFinalTable(
    eliminatePlayer(createSeatedFloor(4, 3), {userId: '7'}),
    pickFirst,
  );
  assert.deepEqual(countPlayersByTable(floor), [6]);
  assert.deepEqual(
    floor.players
      .filter(player => !player.finalTable)
      .map(player => player.userId),
    ['7'],
  );
});

test('the final-table draw keeps the mark of a finalist who is already out', () => {
  const floor = eliminatePlayer(setFinalTable(createSeatedFloor(2, 1), ['3']), {
    userId: '3',
  });
  assert.ok(
    drawFinalTable(floor, pickFirst).players.every(player => player.finalTable),
  );
});

test('a move to a taken seat is rejected with the name of its occupant', () => {
  assert.throws(
    () =>
      movePlayer(
        createSeatedFloor(2, 2),
        {userId: '1', tableNumber: 2, seatNumber: 1},
        pickFirst,
      ),
    {message: 'This seat is taken by Player 3'},
  );
});

test('two players can swap seats at full tables', () => {
  const floor = movePlayer(
    createSeatedFloor(6, 6),
    {userId: '1', tableNumber: 2, seatNumber: 1, swapWithUserId: '7'},
    pickFirst,
  );
  assert.deepEqual(
    listTables(floor).map(table => table.players[0].userId),
    ['7', '1'],
  );
});

for (const [description, playerCount, finalistPlaces, expected] of [
  ['nothing when the finalists hold the top places', 6, [1, 2, 3], []],
  ['nothing when only the winner is unmarked', 6, [2, 3], []],
  ['nothing with 10 finalists', 12, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10], []],
  ['fewer than 6 players', 5, [1], ['unrated']],
  ['an unmarked final table', 6, [], ['noFinalists']],
  [
    '11 finalists',
    12,
    [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
    ['tooManyFinalists'],
  ],
  ['a finalist below an unmarked player', 6, [1, 3], ['finalistsNotOnTop']],
]) {
  test(`Finish warns of ${description}`, () => {
    assert.deepEqual(getWarnings(playerCount, finalistPlaces), expected);
  });
}
