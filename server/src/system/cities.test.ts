import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createUser} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/testServer';

const server = await startTestServer();
after(() => server.close());
const player = await createUser(server);

const searchCities = async q =>
  (await player.call('listCities', {query: {q}})).items;

for (const [query, expectedName] of [
  ['москва', 'Москва'],
  ['  ОРЕЛ ', 'Орёл'],
  ['королев', 'Королёв'],
  ['ростов на дону', 'Ростов-на-Дону'],
  ['петербург', 'Санкт-Петербург'],
  ['омск', 'Омск'],
  ['kazan', 'Казань'],
]) {
  test(`"${query}" finds ${expectedName} first`, async () => {
    const [city] = await searchCities(query);
    assert.equal(city.name, expectedName);
  });
}

test('namesakes are told apart by region', async () => {
  const cities = (await searchCities('Железногорск')).filter(
    city => city.name === 'Железногорск',
  );
  assert.deepEqual(cities.map(city => [city.region, city.hasNamesake]).sort(), [
    ['Красноярский край', true],
    ['Курская область', true],
  ]);
});

test('a city has its IANA time zone', async () => {
  const [city] = await searchCities('Владивосток');
  assert.equal(city.timeZone, 'Asia/Vladivostok');
});

test('paging returns every city once', async () => {
  const ids = [];
  let cursor;
  do {
    const page = await player.call('listCities', {query: {cursor, limit: 100}});
    ids.push(...page.items.map(city => city.id));
    cursor = page.nextCursor;
  } while (cursor);
  const [{count}] = await server.sql`select count(*) from cities`;
  assert.equal(ids.length, count);
  assert.equal(new Set(ids).size, count);
});

test('a forged cursor is rejected', async () => {
  await assert.rejects(player.call('listCities', {query: {cursor: 'e30'}}), {
    status: 400,
    code: 'invalid_cursor',
  });
});
