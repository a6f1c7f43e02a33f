import { Platform } from 'react-native';
import { permissions } from '../../../src/native/permissions';
import { nativeModules } from '../support/nativeModules';

const { RNPermissions, NotifeeApiModule } = nativeModules;

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('check converts the result %p to %p', async (result, expectedStatus) => {
  RNPermissions.check.mockResolvedValueOnce(result);
  expect(await permissions.check('camera')).toBe(expectedStatus);
});

test("request uses the platform's name for the permission", async () => {
  await permissions.request('microphone');
  expect(RNPermissions.request).toHaveBeenCalledWith(
    Platform.select({
      ios: 'ios.permission.MICROPHONE',
      android: 'android.permission.RECORD_AUDIO',
    }),
  );
});

test('photos are granted without a prompt', async () => {
  expect(await permissions.request('photos')).toBe('granted');
  expect(RNPermissions.request).not.toHaveBeenCalled();
});

test('tracking prompts on iOS only', async () => {
  await permissions.request('tracking');
  expect(RNPermissions.request.mock.calls).toEqual(
    Platform.select({ ios: [['ios.permission.APP_TRACKING_TRANSPARENCY']], android: [] }),
  );
});

test('a refused notification prompt is denied', async () => {
  NotifeeApiModule.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });
  expect(await permissions.request('notifications')).toBe('denied');
});

test('notifications are undetermined before the first prompt', async () => {
  const authorizationStatus = Platform.select({ ios: -1, android: 0 });
  NotifeeApiModule.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });
  expect(await permissions.check('notifications')).toBe('undetermined');
});
