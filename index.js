import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native';
import { startServices } from './src/services';

const platform = createNativePlatform(process.env.WIRD_SERVER_URL);

// Background events start the process without mounting a component.
startServices(platform);

// In a debug build, `expo` loads with the first sound and registers an error screen as 'main'.
AppRegistry.registerComponent(
  'Wird',
  () => () => createElement(App, { platform }),
);
