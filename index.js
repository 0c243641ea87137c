// Provides crypto.getRandomValues, which uuid needs while later modules load.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import configuration from './app.json';
import { App } from './src/App';
import { createDeviceServices } from './src/platform/device/deviceServices';
import { purgeCache } from './src/platform/device/privatePaths';
import { followThemeSetting } from './src/platform/device/systemAppearance';

const services = createDeviceServices(configuration);
followThemeSetting();

function DeviceApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(configuration.name, () => DeviceApp);

// A failed purge costs only disk space, and the next launch tries again.
purgeCache().catch(error => console.warn('purgeCache failed', error));
