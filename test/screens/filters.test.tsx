import {screen} from '@testing-library/react-native';
import {CLUB, createId} from '../fakes/records';
import {createPage} from '../fakes/responses';
import {pressButton, renderApp} from './support/renderApp';

test('without a position, My city filters the clubs to the home city', async () => {
  const remoteClub = {
    ...CLUB,
    id: createId(30),
    name: 'Cutoff',
    cityId: 2,
    city: 'Абакан',
  };
  await renderApp('clubs', {
    responses: {listClubs: createPage(remoteClub, CLUB)},
  });
  expect(screen.getByText(remoteClub.name)).toBeOnTheScreen();

  await pressButton('My city');

  expect(screen.getByText(CLUB.name)).toBeOnTheScreen();
  expect(screen.queryByText(remoteClub.name)).toBeNull();
});

test('a date range within one month names the month once', async () => {
  await renderApp();

  await pressButton('Dates');
  await pressButton('Weekend');

  expect(screen.getByText('2–3 Mar')).toBeOnTheScreen();
});
