import fc from 'fast-check';
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {filterClubs, listCatalogueCities, NO_CLUB_FILTERS} from './catalogue';
import {formatCoordinates, parseCoordinates} from './coordinates';
import {getDistanceKm} from './distance';

const SEED = {seed: 1};
const pointArbitrary = fc.record({
  lat: fc.integer({min: -9_000_000, max: 9_000_000}).map(value => value / 1e5),
  lng: fc
    .integer({min: -18_000_000, max: 18_000_000})
    .map(value => value / 1e5),
});

function assertClose(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `Expected ${expected} ± ${tolerance}, got ${actual}`,
  );
}

describe('getDistanceKm', () => {
  const LYON = {lat: 45.7597, lng: 4.8422};
  // From pypi.org/project/haversine/2.2.0 and rosettacode.org/wiki/Haversine_formula.
  const PUBLISHED_DISTANCES = [
    ['Lyon to Paris', LYON, {lat: 48.8567, lng: 2.3508}, 392.217],
    ['Lyon to New York', LYON, {lat: 40.7033962, lng: -74.2351462}, 6163.436],
    [
      'Nashville to Los Angeles',
      {lat: 36.12, lng: -86.67},
      {lat: 33.94, lng: -118.4},
      2886.444,
    ],
  ];

  for (const [name, from, to, expectedKm] of PUBLISHED_DISTANCES) {
    test(`${name} is within 10 m of the published distance`, () => {
      assertClose(getDistanceKm(from, to), expectedKm, 0.01);
    });
  }

  test('a degree across the 180th meridian is as long as one across the prime meridian', () => {
    assertClose(
      getDistanceKm({lat: 65, lng: 179.5}, {lat: 65, lng: -179.5}),
      getDistanceKm({lat: 65, lng: -0.5}, {lat: 65, lng: 0.5}),
      1e-6,
    );
  });

  test('antipodes are half the circumference apart', () => {
    fc.assert(
      fc.property(pointArbitrary, ({lat, lng}) =>
        assertClose(
          getDistanceKm({lat, lng}, {lat: -lat, lng: lng - 180}),
          20015.114,
          0.01,
        ),
      ),
      SEED,
    );
  });

  test('satisfies the triangle inequality', () => {
    fc.assert(
      fc.property(
        pointArbitrary,
        pointArbitrary,
        pointArbitrary,
        (from, via, to) =>
          getDistanceKm(from, to) <=
          getDistanceKm(from, via) + getDistanceKm(via, to) + 0.001,
      ),
      SEED,
    );
  });
});

describe('parseCoordinates', () => {
  for (const text of [
    '55,79 49,11',
    '55.79, 49.11',
    '55.79,49.11',
    '55,79, 49,11',
    '55,79,49,11',
    '55,79;49,11',
    ' (55.79\u00a0 49.11)\n',
    '55.79° N, 49.11° E',
    '55,79° с. ш. 49,11° в. д.',
  ]) {
    test(`reads ${JSON.stringify(text)}`, () => {
      assert.deepEqual(parseCoordinates(text), {lat: 55.79, lng: 49.11});
    });
  }

  test('reads minutes, seconds and a western hemisphere', () => {
    assert.equal(
      formatCoordinates(parseCoordinates(`64°25'30.0"N 173°13'30.0"W`)),
      '64.425, -173.225',
    );
  });

  for (const text of [
    '',
    '55,79',
    '55.79',
    '55,79,49',
    '91 49',
    '55 181',
    '55 49 12',
    'Казань',
  ]) {
    test(`rejects ${JSON.stringify(text)}`, () => {
      assert.equal(parseCoordinates(text), null);
    });
  }

  test('inverts formatCoordinates', () => {
    fc.assert(
      fc.property(pointArbitrary, point =>
        assert.deepEqual(parseCoordinates(formatCoordinates(point)), {
          ...point,
        }),
      ),
      SEED,
    );
  });
});

describe('the catalogue', () => {
  const MOSCOW_POSITION = {lat: 55.75, lng: 37.62};
  const CLUBS = [
    {name: 'Ривер', cityId: 1, city: 'Москва', lat: 55.76, lng: 37.62},
    {name: 'Анте', cityId: 1, city: 'Москва', lat: 55.85, lng: 37.62},
    {
      name: '«Четвёртая улица»',
      cityId: 2,
      city: 'Казань',
      lat: 55.79,
      lng: 49.11,
    },
  ];

  function listNames(filters, position) {
    return filterClubs(CLUBS, {...NO_CLUB_FILTERS, ...filters}, position).map(
      club => club.name,
    );
  }

  test('is sorted by distance with a position', () => {
    assert.deepEqual(listNames({}, MOSCOW_POSITION), [
      'Ривер',
      'Анте',
      '«Четвёртая улица»',
    ]);
  });

  test('is sorted by city and name without a position', () => {
    assert.deepEqual(listNames({}, null), [
      '«Четвёртая улица»',
      'Анте',
      'Ривер',
    ]);
  });

  test('is filtered by distance', () => {
    assert.deepEqual(listNames({maxDistanceKm: 10}, MOSCOW_POSITION), [
      'Ривер',
    ]);
  });

  test('ignores the distance filter without a position', () => {
    assert.equal(listNames({maxDistanceKm: 5}, null).length, 3);
  });

  test('is searched regardless of letter case, ё and quotes', () => {
    assert.deepEqual(listNames({searchText: ' "ЧЕТВЕРТАЯ  улица"'}, null), [
      '«Четвёртая улица»',
    ]);
  });

  test('lists its cities with the home city first', () => {
    assert.deepEqual(listCatalogueCities(CLUBS, 1), [
      {id: 1, name: 'Москва', clubCount: 2},
      {id: 2, name: 'Казань', clubCount: 1},
    ]);
  });
});
