import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';
import {getLocales} from 'react-native-localize';
import {buildRouteUrl} from '../shared/routeUrl';
import type {Device} from '../types/device';
import {createPhoneNetworkMonitor} from './createPhoneNetworkMonitor';
import {getCurrentPosition} from './getCurrentPosition';
import {interceptBackPress} from './interceptBackPress';
import {KeepAwake} from './KeepAwake';
import {GoogleMapView} from './map/GoogleMapView';
import {UnavailableMapView} from './map/UnavailableMapView';
import {notifications} from './notifications/notifications';
import {AndroidDateTimePicker} from './pickers/AndroidDateTimePicker';
import {IosDateTimePicker} from './pickers/IosDateTimePicker';
import {pickPhoto} from './pickPhoto';
import {QrScanner} from './scanner/QrScanner';
import {sharing} from './sharing';
import {vibrate} from './vibrate';

interface PhoneDeviceConfig {
  serverUrl: string;
  hasGoogleMapsKey: boolean;
}

export function createPhoneDevice({
  serverUrl,
  hasGoogleMapsKey,
}: PhoneDeviceConfig): Device {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    platform,
    storage: createAsyncStorage('finalka'),
    network: createPhoneNetworkMonitor(serverUrl),
    notifications,
    sharing,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getCurrentPosition,
    pickPhoto,
    openRoute: destination =>
      Linking.openURL(buildRouteUrl(platform, destination)),
    vibrate,
    openSettings: () => Linking.openSettings(),
    interceptBackPress,
    DateTimePicker:
      platform === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    KeepAwake,
    // The Google Maps SDK crashes the app when it is mounted without a key.
    MapView: hasGoogleMapsKey ? GoogleMapView : UnavailableMapView,
    QrScanner,
    SheetTextInput: BottomSheetTextInput,
  };
}
