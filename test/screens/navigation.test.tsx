import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Linking, Platform} from 'react-native';
import {createFakeNotifications} from '../fakes/createFakeNotifications';
import {CLUB, TOURNAMENT, USER} from '../fakes/records';
import {
  advanceTime,
  pressButton,
  renderApp,
  SERVER_URL,
  SESSION,
  takeConsoleMessages,
} from './support/renderApp';

const SIGNED_OUT = {
  session: null,
  responses: {verifyCode: {...SESSION, user: USER}},
};

const getSelectedTab = name => screen.getByRole('tab', {name, selected: true});

async function requestCode() {
  fireEvent.changeText(
    screen.getByLabelText('Phone or e-mail'),
    USER.contacts[0],
  );
  await pressButton('Get code');
}

async function pressSystemBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

test('a share link opens its screen in the running app', async () => {
  await renderApp();
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({url: `${SERVER_URL}/clubs/${CLUB.id}`}));
  await advanceTime();
  expect(screen.getByText(CLUB.hours)).toBeVisible();
});

test('a link that was opened while signed out is followed after sign-in', async () => {
  await renderApp(`clubs/${CLUB.id}`, SIGNED_OUT);
  await requestCode();
  fireEvent.changeText(screen.getByLabelText('Code'), '407193');
  await advanceTime();
  expect(screen.getByText(CLUB.hours)).toBeVisible();
});

test('a notification that cold-starts the app opens its tournament', async () => {
  const notifications = {
    ...createFakeNotifications(),
    onPress(listener) {
      listener(`/tournaments/${TOURNAMENT.id}`);
      return () => undefined;
    },
  };
  await renderApp('', {device: {notifications}});
  expect(screen.getByText(TOURNAMENT.description)).toBeVisible();
});

test('a crashed screen offers a way back', async () => {
  function KeepAwake() {
    throw new Error('Render failure');
  }
  await renderApp(`tournaments/${TOURNAMENT.id}/pass`, {device: {KeepAwake}});
  expect(takeConsoleMessages().join()).toContain('Render failure');
  await pressButton('Go back');
  expect(getSelectedTab('Tournaments')).toBeVisible();
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    test('leads from a linked screen to the tabs', async () => {
      await renderApp('alerts');
      await pressSystemBack();
      expect(getSelectedTab('Tournaments')).toBeVisible();
    });

    test('leads from the code to the contact that was typed', async () => {
      await renderApp('', SIGNED_OUT);
      await requestCode();
      await pressSystemBack();
      expect(screen.getByLabelText('Phone or e-mail')).toHaveDisplayValue(
        USER.contacts[0],
      );
    });

    test('asks before it discards typed text', async () => {
      await renderApp('profile/edit');
      fireEvent.changeText(screen.getByLabelText('Display name'), 'Borya');
      await pressSystemBack();
      expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    });
  });
}
