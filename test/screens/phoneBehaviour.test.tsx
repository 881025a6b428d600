import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Keyboard, TextInput} from 'react-native';
import {CLUB, createId, TOURNAMENT, USER} from '../fakes/records';
import {createPage} from '../fakes/responses';
import {advanceTime, pressButton, renderApp} from './support/renderApp';

test('Russian counts take their plural forms from the polyfill', async () => {
  const clubs = [1, 3, 11, 21].map(reviewCount => ({
    ...CLUB,
    id: createId(reviewCount),
    reviewCount,
  }));
  await renderApp('clubs', {
    responses: {
      listClubs: createPage(...clubs),
      getMe: {...USER, language: 'ru'},
    },
    device: {getLanguageTags: () => ['ru-RU']},
  });
  for (const text of [/ 1 отзыв$/, /3 отзыва$/, /11 отзывов$/, /21 отзыв$/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a phone without a maps key offers the list in place of the map', async () => {
  await renderApp('clubs');
  fireEvent.press(screen.getByRole('tab', {name: 'Map'}));
  expect(screen.getByText('The map is unavailable')).toBeOnTheScreen();
  await pressButton('Show the list');
  expect(screen.getByText(CLUB.name)).toBeOnTheScreen();
});

test("a screen reader speaks a field's error", async () => {
  await renderApp('', {session: null});
  await pressButton('Get code');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    screen.getByRole('alert').props.children,
  );
});

test('the player search is cleared when staff switch to a walk-in code', async () => {
  await renderApp(`scanner?tournamentId=${TOURNAMENT.id}`);
  await pressButton('By name');
  fireEvent.changeText(screen.getByPlaceholderText('Find a player'), 'Ivan');
  await advanceTime();

  const [, sheetButton] = screen.getAllByRole('button', {name: 'By code'});
  fireEvent.press(sheetButton);
  await advanceTime();
  await pressButton('Close');
  await pressButton('By name');

  expect(screen.getByPlaceholderText('Find a player')).toHaveProp('value', '');
});

describe('a sheet', () => {
  test('closes the keyboard as it opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderApp('clubs');
    await pressButton('All of Russia');
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('takes a walk-in code with the input that lifts it above the keyboard', async () => {
    const SheetTextInput = props => (
      <TextInput testID="sheet-input" {...props} />
    );
    await renderApp(`scanner?tournamentId=${TOURNAMENT.id}`, {
      device: {SheetTextInput},
    });
    await pressButton('By code');
    expect(screen.getByTestId('sheet-input')).toHaveAccessibleName(
      'Player’s code',
    );
  });

  test("takes the dark theme's colours through its modal", async () => {
    await renderApp('settings', {theme: 'dark'});
    await pressButton(/^Language/);
    expect(screen.getByRole('heading', {name: 'Language'})).toHaveStyle({
      color: 'rgba(255, 255, 255, 1)',
    });
  });
});
