import {
  convertCameraToViewport,
  convertRegionToViewport,
  createViewport,
} from './mapViewport';

const PHONE = {width: 390, height: 600};

test('one tile at zoom 0 covers the whole Mercator world', () => {
  const {bounds} = convertCameraToViewport(
    {center: {lat: 0, lng: 0}, zoom: 0},
    {width: 256, height: 256},
    0,
  );
  expect(bounds).toEqual([
    -180,
    expect.closeTo(-85.0511, 3),
    180,
    expect.closeTo(85.0511, 3),
  ]);
});

test('a bottom inset extends the viewport southwards', () => {
  const [, south, , north] = convertCameraToViewport(
    {center: {lat: 0, lng: 0}, zoom: 10},
    PHONE,
    200,
  ).bounds;
  expect(south / north).toBeCloseTo(-2);
});

test.each([
  ['Kazan', {lat: 55.79, lng: 49.12}, 12],
  ['Anadyr, across the 180th meridian', {lat: 64.73, lng: 177.5}, 4],
])(
  'the region around %s converts back to its viewport',
  (_name, center, zoom) => {
    const {bounds} = convertCameraToViewport({center, zoom}, PHONE, 0);
    const [west, south, east, north] = bounds;
    const region = {
      latitude: (south + north) / 2,
      longitude: center.lng,
      latitudeDelta: north - south,
      longitudeDelta: east - west,
    };
    expect(convertRegionToViewport(region, PHONE.width)).toEqual({
      bounds: bounds.map(edge => expect.closeTo(edge, 6)),
      zoom,
    });
  },
);

test('bounds past the 180th meridian wrap to western longitudes', () => {
  expect(createViewport([170, 60, 195, 70], 4).bounds).toEqual([
    170, 60, -165, 70,
  ]);
});

test('a zoom just below an integer rounds to it, so that a cluster expands', () => {
  expect(createViewport([30, 50, 40, 60], 10.9999).zoom).toBe(11);
});
