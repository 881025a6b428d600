import {buildRouteUrl, detectRoutePlatform} from '../shared/routeUrl';
import type {RouteDestination} from '../types/map';

export async function openRoute(destination: RouteDestination): Promise<void> {
  const platform = detectRoutePlatform(navigator);
  // A geo URI launches an app and would leave a new tab blank.
  const target = platform === 'android' ? '_self' : '_blank';
  window.open(buildRouteUrl(platform, destination), target, 'noreferrer');
}
