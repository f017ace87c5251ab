import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native';
import { startServices } from './src/services';

const platform = createNativePlatform(process.env.WIRD_SERVER_URL);

// Background events start the process without mounting a component.
startServices(platform);

AppRegistry.registerComponent(
  'main',
  () => () => createElement(App, { platform }),
);
