import {buildNamesakeLabels} from './namesakes';

test('only people who share a name get an id label', () => {
  const labels = buildNamesakeLabels([
    {userId: 'aaaa1111', displayName: 'Пётр'},
    {userId: 'bbbb2222', displayName: 'петр'},
    {userId: 'cccc3333', displayName: 'Вера'},
  ]);
  expect(Object.fromEntries(labels)).toEqual({
    aaaa1111: 'ID aaaa',
    bbbb2222: 'ID bbbb',
  });
});

test('a person who is listed twice is not a namesake', () => {
  const person = {userId: 'aaaa1111', displayName: 'Пётр'};
  expect(buildNamesakeLabels([person, person]).size).toBe(0);
});
