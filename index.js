// Hermes has no Intl.PluralRules, and i18next needs it.
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {readBuildConfig} from './src/constants/buildConfig';
import {createPhoneDevice} from './src/device/phone/createPhoneDevice';
import {registerNotificationHandlers} from './src/device/phone/registerNotificationHandlers';
import {createServerClient} from './src/services/createServerClient';

const buildConfig = readBuildConfig();
const serverClient = createServerClient(buildConfig.serverUrl);
const device = createPhoneDevice(buildConfig);

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => () => (
  <App serverClient={serverClient} device={device} />
));
