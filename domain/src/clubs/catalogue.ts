import {matchesSearch} from '../common/searchText';
import {getDistanceKm} from './distance';
import type {ClubSummary, Coordinates} from './schemas';

export const DISTANCE_OPTIONS_KM = [5, 10, 25, 50];

export interface ClubFilters {
  searchText: string;
  cityId: number | null;
  maxDistanceKm: number | null;
}

export const NO_CLUB_FILTERS: ClubFilters = {
  searchText: '',
  cityId: null,
  maxDistanceKm: null,
};

export interface CatalogueClub extends ClubSummary {
  /** Null without the device's position. */
  distanceKm: number | null;
}

export interface CatalogueCity {
  id: number;
  name: string;
  clubCount: number;
}

const collator = new Intl.Collator('ru', {numeric: true});

function compareClubs(first: CatalogueClub, second: CatalogueClub): number {
  return (
    (first.distanceKm ?? 0) - (second.distanceKm ?? 0) ||
    collator.compare(first.city, second.city) ||
    first.cityId - second.cityId ||
    collator.compare(first.name, second.name)
  );
}

function matchesFilters(
  club: CatalogueClub,
  {searchText, cityId, maxDistanceKm}: ClubFilters,
): boolean {
  return (
    (cityId === null || club.cityId === cityId) &&
    (maxDistanceKm === null ||
      club.distanceKm === null ||
      club.distanceKm <= maxDistanceKm) &&
    matchesSearch(`${club.name} ${club.city}`, searchText)
  );
}

export function hasActiveFilters({
  searchText,
  cityId,
  maxDistanceKm,
}: ClubFilters): boolean {
  return searchText.trim() !== '' || cityId !== null || maxDistanceKm !== null;
}

/** The matching clubs, nearest first. Without `position` they are sorted by city, then by name. */
export function filterClubs(
  clubs: readonly ClubSummary[],
  filters: ClubFilters,
  position: Coordinates | null,
): CatalogueClub[] {
  return clubs
    .map(club => ({
      ...club,
      distanceKm: position && getDistanceKm(position, club),
    }))
    .filter(club => matchesFilters(club, filters))
    .sort(compareClubs);
}

/** The cities that have clubs, in alphabetical order after the city `homeCityId`. */
export function listCatalogueCities(
  clubs: readonly ClubSummary[],
  homeCityId: number | null,
): CatalogueCity[] {
  const citiesById = new Map<number, CatalogueCity>();
  for (const {cityId, city} of clubs) {
    const clubCount = (citiesById.get(cityId)?.clubCount ?? 0) + 1;
    citiesById.set(cityId, {id: cityId, name: city, clubCount});
  }
  return [...citiesById.values()].sort(
    (first, second) =>
      Number(second.id === homeCityId) - Number(first.id === homeCityId) ||
      collator.compare(first.name, second.name),
  );
}
