import {POSITION_OPTIONS} from '../shared/positionOptions';
import type {Coordinates} from '../types/map';

/** The API's own timeout starts only after the permission prompt is answered. */
const OVERALL_TIMEOUT_MS = 15_000;

export function getCurrentPosition(): Promise<Coordinates | null> {
  return new Promise(resolve => {
    setTimeout(() => resolve(null), OVERALL_TIMEOUT_MS);
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      POSITION_OPTIONS,
    );
  });
}
