import {MIN_ZOOM, wrapLongitude} from '../../../device/shared/mapViewport';
import type {Coordinates, MapCamera} from '../../../device/types/map';

export const CITY_ZOOM = 11;
export const DISTRICT_ZOOM = 13;
export const RUSSIA_CAMERA: MapCamera = {
  center: {lat: 60, lng: 80},
  zoom: MIN_ZOOM,
};

const RADIANS_PER_DEGREE = Math.PI / 180;

function getRange(values: number[]): {middle: number; span: number} {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {middle: (min + max) / 2, span: max - min};
}

/** Fits `points`, which must not be empty, into one tile of 256 points: the smallest phone shows that much. */
export function fitCamera(points: readonly Coordinates[]): MapCamera {
  const latitudes = getRange(points.map(({lat}) => lat));
  // Counted from 0 to 360, so that Chukotka's western longitudes lie next to the rest of Russia.
  const longitudes = getRange(
    points.map(({lng}) => (lng < 0 ? lng + 360 : lng)),
  );
  const mercatorLatitudeSpan =
    latitudes.span / Math.cos(latitudes.middle * RADIANS_PER_DEGREE);
  const zoom = Math.floor(
    Math.log2(360 / Math.max(longitudes.span, mercatorLatitudeSpan)),
  );
  return {
    center: {lat: latitudes.middle, lng: wrapLongitude(longitudes.middle)},
    zoom: Math.min(Math.max(zoom, MIN_ZOOM), DISTRICT_ZOOM),
  };
}
