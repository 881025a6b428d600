import {ApiError} from '@finalka/domain/api/errors';
import type {Page, PageQuery} from '@finalka/domain/common/schemas';
import {normalizeSearchText} from '@finalka/domain/common/searchText';
import type {City} from '@finalka/domain/system/schemas';
import * as z from 'zod';
import type {Queryable} from '../database/connect';
import {buildPage, decodeCursor} from '../database/pagination';

export interface CityDirectory {
  /** Throws `city_unknown` for an id that is not in the list. */
  get(cityId: number): City;
  search(query: PageQuery & {q: string}): Page<City>;
}

interface IndexedCity {
  city: City;
  searchNames: string[];
}

const offsetSchema = z.int32().nonnegative();

/** Whole names first, then names that start with the text, then names that contain it. */
function findMatches(index: IndexedCity[], searchText: string): City[] {
  const matches = index.filter(({searchNames}) =>
    searchNames.some(name => name.includes(searchText)),
  );
  const exactMatches = matches.filter(({searchNames}) =>
    searchNames.includes(searchText),
  );
  const prefixMatches = matches.filter(({searchNames}) =>
    searchNames.some(name => name.startsWith(searchText)),
  );
  return Array.from(
    new Set([...exactMatches, ...prefixMatches, ...matches]),
    ({city}) => city,
  );
}

/** Only a migration changes the cities, so each server reads them once. */
export async function loadCityDirectory(
  sql: Queryable,
): Promise<CityDirectory> {
  const cities = await sql<
    (City & {latinName: string})[]
  >`select * from cities order by population desc, id`;
  const citiesById = new Map(cities.map(city => [city.id, city]));
  const index = cities.map(city => ({
    city,
    searchNames: [city.name, city.latinName].map(normalizeSearchText),
  }));

  return {
    get(cityId) {
      const city = citiesById.get(cityId);
      if (!city) {
        throw new ApiError('city_unknown');
      }
      return city;
    },
    search({q, cursor, limit}) {
      const offset = decodeCursor(offsetSchema, cursor) ?? 0;
      const matches =
        q === '' ? cities : findMatches(index, normalizeSearchText(q));
      return buildPage<City>(
        matches.slice(offset, offset + limit + 1),
        limit,
        () => offset + limit,
      );
    },
  };
}
