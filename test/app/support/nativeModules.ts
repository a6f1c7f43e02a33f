// Fakes of the compiled half of each library. The libraries' own JavaScript runs on top of them.
import { fakeBlobUtil } from './fakeBlobUtil';
import { fakeWebRtc } from './fakeWebRtc';

const EVENT_EMITTER = { addListener() {}, removeListeners() {} };

export const fakeKeychainItems = new Map();

export const nativeModules = {
  PlatformConstants: {
    getConstants: () => ({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      osVersion: '26.0',
      interfaceIdiom: 'phone',
      Version: 36,
      Model: 'Pixel 9',
    }),
  },
  SourceCode: { getConstants: jest.fn(() => ({ scriptURL: null })) },
  IntentAndroid: { getInitialURL: async () => null },
  PermissionsAndroid: { requestPermission: async () => 'granted' },

  CreateThumbnail: { create: jest.fn() },
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  InCallManager: { start: jest.fn(), stop: jest.fn(), setKeepScreenOn: jest.fn() },
  NotifeeApiModule: {
    ...EVENT_EMITTER,
    ANDROID_API_LEVEL: 36,
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    cancelDisplayedNotifications: jest.fn(async () => {}),
    stopForegroundService: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
  },
  ReactNativeBlobUtil: { ...EVENT_EMITTER, ...fakeBlobUtil },
  RNAppleAuthModule: { ...EVENT_EMITTER, isSupported: true, performRequest: jest.fn() },
  RNGoogleSignin: {
    getConstants: () => ({ SIGN_IN_CANCELLED: '12501' }),
    configure: jest.fn(async () => {}),
    playServicesAvailable: async () => true,
    signIn: jest.fn(),
    signOut: jest.fn(async () => null),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    async setGenericPasswordForOptions(options, username, password) {
      fakeKeychainItems.set(options.service, { ...options, username, password });
      return { service: options.service };
    },
    getGenericPasswordForOptions: async ({ service }) => fakeKeychainItems.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => fakeKeychainItems.delete(service),
  },
  RNPermissions: {
    check: jest.fn(async () => 'granted'),
    request: jest.fn(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true, message: 'OK' })),
  },
  Sound: {
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    startRecorder: jest.fn(async path => `file://${path}`),
    pauseRecorder: jest.fn(async () => ''),
    resumeRecorder: jest.fn(async () => ''),
    stopRecorder: jest.fn(async () => ''),
  },
  VideoManager: { seekCmd: jest.fn() },
  WebRTCModule: { ...EVENT_EMITTER, ...fakeWebRtc },
};
