import {layoutLabels} from './layoutLabels';

const moscow = {name: 'Москва', x: 100, y: 100};

test('keeps the more important of two overlapping labels', () => {
  expect(layoutLabels([moscow, {name: 'Химки', x: 95, y: 92}], [])).toEqual([
    moscow,
  ]);
});

test('keeps labels that are far apart', () => {
  const kazan = {name: 'Казань', x: 300, y: 100};
  expect(layoutLabels([moscow, kazan], [])).toEqual([moscow, kazan]);
});

test('moves a label below the marker that covers its city', () => {
  const marker = {left: 78, top: 78, right: 122, bottom: 122};
  expect(layoutLabels([moscow], [marker])).toEqual([{...moscow, y: 130}]);
});

test('drops a label that a neighbouring marker would cut', () => {
  const marker = {left: 115, top: 78, right: 159, bottom: 122};
  expect(layoutLabels([moscow], [marker])).toEqual([]);
});
