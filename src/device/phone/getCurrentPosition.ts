import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {POSITION_OPTIONS} from '../shared/positionOptions';
import type {Coordinates} from '../types/map';

async function requestLocationPermission(): Promise<boolean> {
  const result =
    Platform.OS === 'ios'
      ? await Geolocation.requestAuthorization('whenInUse')
      : await PermissionsAndroid.request(
          'android.permission.ACCESS_COARSE_LOCATION',
        );
  return result === 'granted';
}

export async function getCurrentPosition(): Promise<Coordinates | null> {
  if (!(await requestLocationPermission())) {
    return null;
  }
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      // A user who switched location off is not asked to switch it on at every visit.
      {...POSITION_OPTIONS, showLocationDialog: false},
    );
  });
}
