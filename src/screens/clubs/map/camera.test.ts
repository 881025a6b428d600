import {DISTRICT_ZOOM, fitCamera} from './camera';

test('centres on a single point at the district zoom', () => {
  const point = {lat: 55.79, lng: 49.11};
  expect(fitCamera([point])).toEqual({center: point, zoom: DISTRICT_ZOOM});
});

test('takes the short way across the 180th meridian', () => {
  expect(
    fitCamera([
      {lat: 64, lng: 178},
      {lat: 64, lng: -174},
    ]),
  ).toEqual({center: {lat: 64, lng: -178}, zoom: 5});
});
