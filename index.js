// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {App} from './App';
import {name as appName} from './app.json';
import {createNativeAdapters} from './src/adapters/native/createNativeAdapters';

const adapters = createNativeAdapters();

function NativeApp() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
