import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createNetworkMonitor} from '../shared/createNetworkMonitor';
import type {NetworkMonitor} from '../types/device';

function subscribeToConnection(
  listener: (isConnected: boolean) => void,
): () => void {
  let isConnected = true;
  const unsubscribeFromNetInfo = NetInfo.addEventListener(state => {
    // Null means not yet known.
    isConnected = state.isConnected !== false;
    listener(isConnected);
  });
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener(isConnected);
    }
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

export function createPhoneNetworkMonitor(serverUrl: string): NetworkMonitor {
  // NetInfo's own probe is off. On Android it overwrites that probe's result with the system's,
  // which comes from Google's servers, even with `useNativeReachability: false`.
  NetInfo.configure({
    reachabilityShouldRun: () => false,
    useNativeReachability: false,
  });
  return createNetworkMonitor(serverUrl, subscribeToConnection);
}
