import {buildRouteUrl, detectRoutePlatform} from './routeUrl';

const club = {lat: 55.79, lng: 49.12, name: 'River'};

test.each([
  ['android', 'geo:55.790000,49.120000?q=55.790000,49.120000(River)'],
  ['ios', 'https://maps.apple.com/?ll=55.790000,49.120000&q=River'],
  [
    'desktop',
    'https://www.openstreetmap.org/directions?to=55.790000,49.120000',
  ],
])('builds the %s link', (platform, expected) => {
  expect(buildRouteUrl(platform, club)).toBe(expected);
});

test('a club name stays a single query parameter', () => {
  const name = '«Туз» & Ко #1?ll=0,0';
  const url = new URL(buildRouteUrl('ios', {...club, name}));
  expect(url.searchParams.get('q')).toBe(name);
});

test('parentheses in a club name do not end the geo label', () => {
  expect(buildRouteUrl('android', {...club, name: 'A (B)'})).toContain(
    '(A%20%28B%29)',
  );
});

test.each([
  ['Mozilla/5.0 (Linux; Android 10; K)', 5, 'android'],
  ['Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)', 5, 'ios'],
  ['Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)', 5, 'ios'],
  ['Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)', 0, 'desktop'],
  ['Mozilla/5.0 (Windows NT 10.0; Win64; x64)', 10, 'desktop'],
])('%s with %i touch points is %s', (userAgent, maxTouchPoints, expected) => {
  expect(detectRoutePlatform({userAgent, maxTouchPoints})).toBe(expected);
});
