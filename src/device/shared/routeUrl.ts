import type {RouteDestination} from '../types/map';

type RoutePlatform = 'android' | 'ios' | 'desktop';

/** Parentheses delimit the label in a geo URI, and encodeURIComponent leaves them as they are. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

export function buildRouteUrl(
  platform: RoutePlatform,
  {lat, lng, name}: RouteDestination,
): string {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  switch (platform) {
    case 'android':
      return `geo:${point}?q=${point}(${encodeLabel(name)})`;
    case 'ios':
      return `https://maps.apple.com/?ll=${point}&q=${encodeLabel(name)}`;
    case 'desktop':
      return `https://www.openstreetmap.org/directions?to=${point}`;
  }
}

export function detectRoutePlatform({
  userAgent,
  maxTouchPoints,
}: {
  userAgent: string;
  maxTouchPoints: number;
}): RoutePlatform {
  if (userAgent.includes('Android')) {
    return 'android';
  }
  // Safari on an iPad sends a Mac's user agent.
  const isIpad = userAgent.includes('Macintosh') && maxTouchPoints > 1;
  return isIpad || /iPhone|iPad/.test(userAgent) ? 'ios' : 'desktop';
}
