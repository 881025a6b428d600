import {createBrowserDevice} from '../../src/device/browser/createBrowserDevice';
import {mountInPage} from '../../src/device/browser/mountInPage';
import type {KeyValueStorage} from '../../src/device/types/device';
import {DevShell, SIDE_BY_SIDE_WIDTH} from './DevShell';
import {useDevStore} from './devStore';

// sessionStorage makes each tab a device of its own.
const tabStorage: KeyValueStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
};

useDevStore.setState({isPanelOpen: window.innerWidth >= SIDE_BY_SIDE_WIDTH});
mountInPage(
  <DevShell
    serverUrl={window.location.origin}
    device={{...createBrowserDevice(), storage: tabStorage}}
  />,
);
