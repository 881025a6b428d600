import type {ReactElement} from 'react';
import type {Device, NetworkMonitor} from '../../src/device/types/device';
import type {Coordinates} from '../../src/device/types/map';
import type {QrScannerProps} from '../../src/device/types/scanner';
import {usePositionStore} from '../../src/store/positionStore';
import {useDevStore} from './devStore';
import {FakeQrScanner} from './fakes/FakeQrScanner';

const FAKE_POSITIONS = {kazan: {lat: 55.7987, lng: 49.1064}, denied: null};

function createSwitchedNetwork(network: NetworkMonitor): NetworkMonitor {
  return {
    subscribe(listener) {
      let isServerReachable = true;
      const reportState = (): void =>
        listener(isServerReachable && !useDevStore.getState().isOffline);
      const unsubscribeFromSwitch = useDevStore.subscribe(reportState);
      const unsubscribeFromNetwork = network.subscribe(isOnline => {
        isServerReachable = isOnline;
        reportState();
      });
      return () => {
        unsubscribeFromSwitch();
        unsubscribeFromNetwork();
      };
    },
  };
}

/** Puts the network, the location and the camera under the dev panel's control. */
export function createDevDevice(device: Device): Device {
  function QrScanner(props: QrScannerProps): ReactElement {
    const usesRealCamera = useDevStore(state => state.usesRealCamera);
    return usesRealCamera ? (
      <device.QrScanner {...props} />
    ) : (
      <FakeQrScanner {...props} />
    );
  }

  async function getCurrentPosition(): Promise<Coordinates | null> {
    const {location} = useDevStore.getState();
    return location === 'device'
      ? device.getCurrentPosition()
      : FAKE_POSITIONS[location];
  }

  // The Clubs tab reads the position only on mount, so a later switch is applied here.
  useDevStore.subscribe(async (state, previousState) => {
    if (state.location !== previousState.location) {
      usePositionStore.setState({position: await getCurrentPosition()});
    }
  });

  return {
    ...device,
    network: createSwitchedNetwork(device.network),
    getCurrentPosition,
    QrScanner,
  };
}
