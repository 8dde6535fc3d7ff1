import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { listenForAlarms } from './src/notebook/listenForAlarms';
import { services } from './src/phone';

// A notification's event is lost unless its listener is there as the bundle loads.
listenForAlarms(services);

AppRegistry.registerComponent(
  name,
  () => () => createElement(App, { services }),
);
