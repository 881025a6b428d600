import {Platform, TextInput} from 'react-native';
import {interceptBackPress} from '../../src/device/phone/interceptBackPress';
import {UnavailableMapView} from '../../src/device/phone/map/UnavailableMapView';
import type {Device} from '../../src/device/types/device';
import {createFakeNotifications} from './createFakeNotifications';

const EmptyComponent = () => null;

/** An English phone that is online, has no maps key and denies its position. */
export function createFakeDevice(overrides: Partial<Device> = {}): Device {
  const storedValues = new Map<string, string>();
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    storage: {
      getItem: async key => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
      removeItem: async key => void storedValues.delete(key),
    },
    network: {subscribe: () => () => undefined},
    notifications: createFakeNotifications(),
    sharing: {
      copyText: async () => undefined,
      shareLink: async () => 'shared',
      saveFile: async () => undefined,
    },
    getLanguageTags: () => ['en-GB'],
    getCurrentPosition: async () => null,
    pickPhoto: async () => null,
    openRoute: async () => undefined,
    vibrate: () => undefined,
    interceptBackPress,
    DateTimePicker: EmptyComponent,
    KeepAwake: EmptyComponent,
    MapView: UnavailableMapView,
    QrScanner: EmptyComponent,
    SheetTextInput: TextInput,
    ...overrides,
  };
}
