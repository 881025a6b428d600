import {
  focusManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {DeviceProvider} from '../../device/DeviceContext';
import {replacePasses} from '../../store/passStore';
import {setLanguage} from '../../utils/i18n';
import {useForegroundService} from './useForegroundService';

function setPass(fields) {
  act(() =>
    replacePasses([
      {
        place: null,
        tournament: {id: 'evening', title: 'Deepstack', status: 'running'},
        ...fields,
      },
    ]),
  );
}

function renderService() {
  const service = {
    isRunning: false,
    start: async () => (service.isRunning = true),
    stop: async () => (service.isRunning = false),
  };
  const queryClient = new QueryClient();
  renderHook(useForegroundService, {
    wrapper: ({children}) => (
      <DeviceProvider value={{notifications: {foregroundService: service}}}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </DeviceProvider>
    ),
  });
  return service;
}

beforeEach(async () => {
  await setLanguage('en');
  focusManager.setFocused(true);
  setPass({state: 'registered'});
});

test('the service starts at check-in', () => {
  const service = renderService();
  expect(service.isRunning).toBe(false);
  setPass({state: 'checked_in'});
  expect(service.isRunning).toBe(true);
});

test('the service stops at elimination', () => {
  const service = renderService();
  setPass({state: 'checked_in'});
  setPass({state: 'checked_in', place: 12});
  expect(service.isRunning).toBe(false);
});

test('the service keeps running in the background', () => {
  const service = renderService();
  setPass({state: 'checked_in'});
  act(() => focusManager.setFocused(false));
  expect(service.isRunning).toBe(true);
});

test('a check-in in the background starts the service on return to the app', () => {
  focusManager.setFocused(false);
  const service = renderService();
  setPass({state: 'checked_in'});
  expect(service.isRunning).toBe(false);
  act(() => focusManager.setFocused(true));
  expect(service.isRunning).toBe(true);
});
