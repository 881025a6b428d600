import type {MapCamera, MapViewport} from '../types/map';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
const TILE_SIZE = 256;

interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Takes bounds whose longitudes grow eastwards without wrapping. */
export function createViewport(
  [west, south, east, north]: MapViewport['bounds'],
  zoom: number,
): MapViewport {
  const isWholeWorld = east - west >= 360;
  return {
    bounds: [
      isWholeWorld ? -180 : wrapLongitude(west),
      Math.max(south, -90),
      isWholeWorld ? 180 : wrapLongitude(east),
      Math.min(north, 90),
    ],
    zoom: Math.round(zoom),
  };
}

/** Moves a latitude north by a distance on the Mercator plane, given in degrees of longitude. */
function offsetLatitude(lat: number, offset: number): number {
  const radiansPerDegree = Math.PI / 180;
  const mercatorY = Math.asinh(Math.tan(lat * radiansPerDegree));
  return (
    Math.atan(Math.sinh(mercatorY + offset * radiansPerDegree)) /
    radiansPerDegree
  );
}

/** The camera is centred in the area above `bottomInset`; the viewport covers the whole `size`. */
export function convertCameraToViewport(
  {center, zoom}: MapCamera,
  size: {width: number; height: number},
  bottomInset: number,
): MapViewport {
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  const halfWidth = (size.width / 2) * degreesPerPoint;
  const northOffset = ((size.height - bottomInset) / 2) * degreesPerPoint;
  const southOffset = ((size.height + bottomInset) / 2) * degreesPerPoint;
  return createViewport(
    [
      center.lng - halfWidth,
      offsetLatitude(center.lat, -southOffset),
      center.lng + halfWidth,
      offsetLatitude(center.lat, northOffset),
    ],
    zoom,
  );
}

export function convertRegionToViewport(
  {latitude, longitude, latitudeDelta, longitudeDelta}: Region,
  width: number,
): MapViewport {
  // Android reports east minus west, which is negative across the 180th meridian.
  const span = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return createViewport(
    [
      longitude - span / 2,
      latitude - latitudeDelta / 2,
      longitude + span / 2,
      latitude + latitudeDelta / 2,
    ],
    Math.log2((360 * width) / (span * TILE_SIZE)),
  );
}
