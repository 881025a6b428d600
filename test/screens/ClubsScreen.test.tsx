import {NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {fireEvent, render, screen} from '@testing-library/react-native';
import i18next from 'i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {DeviceProvider} from '../../src/device/DeviceContext';
import {UnavailableMapView} from '../../src/device/phone/map/UnavailableMapView';
import {ClubsScreen} from '../../src/screens/clubs/ClubsScreen';
import {createQueryClient} from '../../src/services/queryCache';
import {ServerClientProvider} from '../../src/services/ServerClient';
import english from '../../translations/en';
import {createFakeSocketClient} from '../fakes/createFakeSocketClient';

const INSETS = {top: 0, right: 0, bottom: 0, left: 0};
const CLUB = {
  id: 'club',
  name: 'Kicker',
  cityId: 1,
  city: 'Казань',
  timeZone: 'Europe/Moscow',
  addressText: 'ул. Баумана, 12',
  lat: 55.79,
  lng: 49.11,
  reviewCount: 0,
  nextTournament: null,
};
const RESPONSES = {listClubs: {items: [CLUB], nextCursor: null}};

test('a phone without a maps key offers the list in place of the map', async () => {
  jest.useFakeTimers();
  i18next.addResourceBundle('en', 'translation', english);
  await i18next.changeLanguage('en');
  const api = {call: async name => RESPONSES[name] ?? null};
  render(
    <DeviceProvider
      value={{
        MapView: UnavailableMapView,
        getCurrentPosition: async () => null,
      }}>
      <ServerClientProvider
        value={{serverUrl: '', api, socket: createFakeSocketClient()}}>
        <QueryClientProvider client={createQueryClient()}>
          <SafeAreaInsetsContext value={INSETS}>
            <NavigationContainer>
              <ClubsScreen />
            </NavigationContainer>
          </SafeAreaInsetsContext>
        </QueryClientProvider>
      </ServerClientProvider>
    </DeviceProvider>,
  );
  await screen.findByText('Kicker');

  fireEvent.press(screen.getByRole('tab', {name: 'Map'}));
  expect(screen.getByText('The map is unavailable')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', {name: 'Show the list'}));

  expect(await screen.findByText('Kicker')).toBeOnTheScreen();
});
