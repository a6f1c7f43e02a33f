import 'react-native-get-random-values';
import { App } from '../../src/core/App';
import { createNativeDevice, registerApp } from '../../src/native';
import { addStandIns } from '../device';
import { getDevServerUrl } from './devServerUrl';

registerApp(App, addStandIns(createNativeDevice(getDevServerUrl())));
