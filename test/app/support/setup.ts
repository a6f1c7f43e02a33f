import { NativeModules, Platform } from 'react-native';
import { WebSocket } from 'ws';
import { resetAppState } from './fakeAppState';
import { nativeModules } from './nativeModules';

Object.assign(NativeModules, nativeModules);
if (Platform.OS === 'android') delete NativeModules.RNAppleAuthModule;

// Node 20 has no global WebSocket.
globalThis.WebSocket = WebSocket;

beforeEach(resetAppState);

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: jest.requireActual('./fakeAppState').fakeAppState,
}));
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: jest.requireActual('./FakeModal').FakeModal,
}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: name => jest.requireActual('./nativeModules').nativeModules[name],
  },
}));

// react-native-webrtc logs every call.
jest.mock('react-native-webrtc/lib/commonjs/Logger');

// The libraries' own mocks.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => ({
  ...jest.requireActual('react-native-localize/mock'),
  // The mock returns en-US, whereas the library returns one of `languageTags`.
  findBestLanguageTag: languageTags => ({ languageTag: languageTags[0], isRTL: false }),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
