import type {Coordinates} from './schemas';

const EARTH_MEAN_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

function computeHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    computeHaversine(to.lat - from.lat) +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      computeHaversine(to.lng - from.lng);
  // Rounding can push the value above 1 for antipodal points.
  return (
    2 * EARTH_MEAN_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)))
  );
}
