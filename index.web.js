import {App} from './App';
import {createBrowserDevice} from './src/device/browser/createBrowserDevice';
import {mountInPage} from './src/device/browser/mountInPage';
import {createServerClient} from './src/services/createServerClient';

mountInPage(
  <App
    serverClient={createServerClient(window.location.origin)}
    device={createBrowserDevice()}
  />,
);
