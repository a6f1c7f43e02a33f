import 'react-native-get-random-values';
import { serverUrl } from './app.json';
import { App } from './src/core/App';
import { createNativeDevice, registerApp } from './src/native';

registerApp(App, createNativeDevice(serverUrl));
