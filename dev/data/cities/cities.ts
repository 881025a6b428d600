import {applyCorrections, type CorrectedRecord} from './corrections';
import type {GeoNamesRecord} from './geonames';
import {pickRussianName, romanizeName} from './names';
import regions from './regions.json';

export interface City {
  id: number;
  name: string;
  latinName: string;
  region: string;
  hasNamesake: boolean;
  timeZone: string;
  lat: number;
  lng: number;
  population: number;
}

const MIN_POPULATION = 10_000;
/** GeoNames codes of a city district, a historical settlement and an abandoned one. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLH', 'PPLQ'];

function convertRecord(record: CorrectedRecord): Omit<City, 'hasNamesake'> {
  const {id, lat, lng, population, regionCode} = record;
  const region = regions.find(({code}) => code === regionCode);
  if (region === undefined) {
    throw new Error(
      `Record ${id} has region code "${regionCode}", which regions.json lacks`,
    );
  }
  const name = record.name ?? pickRussianName(record);
  const latinName = record.latinName ?? romanizeName(name);
  return {
    id,
    name,
    latinName,
    region: region.name,
    timeZone: region.timeZone,
    lat,
    lng,
    population,
  };
}

function normalizeName(name: string): string {
  return name.toLowerCase().replaceAll('ё', 'е');
}

/** Returns the corrected settlements of at least MIN_POPULATION people, ordered by region and name. */
export function buildCities(records: GeoNamesRecord[]): City[] {
  const cities = applyCorrections(records)
    .filter(
      ({population, featureCode}) =>
        population >= MIN_POPULATION &&
        !EXCLUDED_FEATURE_CODES.includes(featureCode),
    )
    .map(convertRecord);
  const regionsByName = new Map<string, string[]>();
  for (const {id, name, region} of cities) {
    const knownRegions = regionsByName.get(normalizeName(name)) ?? [];
    if (knownRegions.includes(region)) {
      throw new Error(
        `Record ${id} duplicates ${name}, ${region}: add one to exclusions.json`,
      );
    }
    regionsByName.set(normalizeName(name), [...knownRegions, region]);
  }
  return cities
    .map(city => ({
      ...city,
      hasNamesake: regionsByName.get(normalizeName(city.name))?.length !== 1,
    }))
    .toSorted(
      (left, right) =>
        left.region.localeCompare(right.region, 'ru') ||
        left.name.localeCompare(right.name, 'ru'),
    );
}
