import {App} from './App';
import {createBrowserDevice} from './src/device/browser/createBrowserDevice';
import {mountInPage} from './src/device/browser/mountInPage';
import {registerServiceWorker} from './src/device/browser/registerServiceWorker';
import {createServerClient} from './src/services/createServerClient';

registerServiceWorker();
mountInPage(
  <App
    serverClient={createServerClient(window.location.origin)}
    device={createBrowserDevice()}
  />,
);
