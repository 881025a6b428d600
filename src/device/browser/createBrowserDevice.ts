import AsyncStorage from '@react-native-async-storage/async-storage';
import {TextInput} from 'react-native';
import {createNetworkMonitor} from '../shared/createNetworkMonitor';
import type {Device} from '../types/device';
import {createLazyComponent} from './createLazyComponent';
import {enableKeyboardActivation} from './enableKeyboardActivation';
import {getCurrentPosition} from './getCurrentPosition';
import {KeepAwake} from './KeepAwake';
import {notifications} from './notifications';
import {openRoute} from './openRoute';
import {pickPhoto} from './pickPhoto';
import {presentation} from './presentation';
import {sharing} from './sharing';
import {subscribeToConnection} from './subscribeToConnection';
import {vibrate} from './vibrate';

export function createBrowserDevice(): Device {
  enableKeyboardActivation();
  return {
    platform: 'web',
    // The default instance uses localStorage, whose synchronous writes survive a closing tab.
    storage: AsyncStorage,
    network: createNetworkMonitor(location.origin, subscribeToConnection),
    notifications,
    sharing,
    getLanguageTags: () => [...navigator.languages],
    getCurrentPosition,
    pickPhoto,
    openRoute,
    vibrate,
    presentation,
    DateTimePicker: createLazyComponent(
      async () =>
        (
          await import(
            /* webpackChunkName: "picker" */ './pickers/DateTimePicker'
          )
        ).DateTimePicker,
      props => props.onDismiss(),
    ),
    KeepAwake,
    MapView: createLazyComponent(
      async () =>
        (await import(/* webpackChunkName: "map" */ './map/LeafletMapView'))
          .LeafletMapView,
      props => props.onUnavailable(),
    ),
    QrScanner: createLazyComponent(
      async () =>
        (await import(/* webpackChunkName: "camera" */ './scanner/QrScanner'))
          .QrScanner,
      props => props.onStateChange({status: 'missing'}),
    ),
    // BottomSheetTextInput throws on blur under react-native-web.
    SheetTextInput: TextInput,
  };
}
