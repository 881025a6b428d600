import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {readBuildConfig} from '../../src/constants/buildConfig';
import {createPhoneDevice} from '../../src/device/phone/createPhoneDevice';
import {registerNotificationHandlers} from '../../src/device/phone/registerNotificationHandlers';
import {DevShell} from './DevShell';

const buildConfig = readBuildConfig();
const device = createPhoneDevice(buildConfig);

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => () => (
  <DevShell serverUrl={buildConfig.serverUrl} device={device} />
));
