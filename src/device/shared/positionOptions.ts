/** Distance filters start at 5 km, so a coarse position from a few minutes ago is enough. */
export const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 10_000,
  maximumAge: 5 * 60_000,
};
