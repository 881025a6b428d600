import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  createClub,
  createUser,
  registerPlayer,
} from '../../../test/support/factories';
import {insertResult} from '../../../test/support/ratingFactories';
import {createTestFloor} from '../../../test/support/testFloor';
import {startTestServer} from '../../../test/support/testServer';

const server = await startTestServer();
after(() => server.close());

/** A tournament at a club where one player per item of `displayNames` has a result. */
async function createFloorWithRegulars(displayNames, floorOptions = {}) {
  const {club, params, tournament} = await createTestFloor(
    server,
    floorOptions,
  );
  const regulars = await Promise.all(
    displayNames.map(displayName => createUser(server, {displayName})),
  );
  await insertResult(server, club, regulars);
  const readPage = query =>
    club.admin.call('listWalkInCandidates', {params, query});
  const listNames = async (query = {}) =>
    (await readPage(query)).items.map(item => item.displayName);
  return {params, tournament, regulars, readPage, listNames};
}

test('matches the beginnings of words in any case, order and spelling of ё', async () => {
  const {listNames} = await createFloorWithRegulars(['Пётр Ёлкин', 'Анна']);
  for (const q of [' ПЕТР', 'елк', 'ёлкин  пёт']) {
    assert.deepEqual(await listNames({q}), ['Пётр Ёлкин'], q);
  }
});

test('matches an apostrophe, a dash and й as any keyboard types them', async () => {
  const {listNames} = await createFloorWithRegulars(["Д'Артаньян—Май"]);
  for (const q of ['Д’Арт', 'артаньян-май', 'май'.normalize('NFD')]) {
    assert.deepEqual(await listNames({q}), ["Д'Артаньян—Май"], q);
  }
});

test("omits another club's players", async () => {
  const {listNames} = await createFloorWithRegulars(['Анна']);
  await insertResult(server, await createClub(server), [
    await createUser(server),
  ]);
  assert.deepEqual(await listNames(), ['Анна']);
});

test('omits a player who is already registered', async () => {
  const {listNames, regulars, tournament} = await createFloorWithRegulars([
    'Анна',
    'Борис',
  ]);
  await registerPlayer(regulars[0], tournament);
  assert.deepEqual(await listNames(), ['Борис']);
});

test('omits a deleted account', async () => {
  const {listNames, regulars} = await createFloorWithRegulars([
    'Анна',
    'Борис',
  ]);
  await regulars[0].call('deleteMe');
  assert.deepEqual(await listNames(), ['Борис']);
});

test('finds a renamed player by the new name', async () => {
  const {listNames, regulars} = await createFloorWithRegulars(['Анна']);
  await regulars[0].call('updateMe', {body: {displayName: 'Лиса'}});
  assert.deepEqual(await listNames({q: 'лис'}), ['Лиса']);
});

test('lists the waiting list first, and each player once', async () => {
  const {listNames, regulars, params} = await createFloorWithRegulars(
    ['Анна', 'Борис', 'Вера'],
    {capacity: 2, absentCount: 2},
  );
  await regulars[2].call('joinWaitlist', {params});
  assert.deepEqual(await listNames(), ['Вера', 'Анна', 'Борис']);
});

test('the next page continues in name order', async () => {
  const {listNames, readPage} = await createFloorWithRegulars([
    'Вера',
    'Анна',
    'Глеб',
    'Борис',
  ]);
  const {nextCursor} = await readPage({limit: 2});
  assert.deepEqual(await listNames({cursor: nextCursor}), ['Вера', 'Глеб']);
});
