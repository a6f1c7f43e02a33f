import { Platform } from 'react-native';
import { getDevServerUrl } from '../../../dev/phone/devServerUrl';
import { createNativeDevice } from '../../../src/native';
import { fakeKeychainItems, nativeModules } from '../support/nativeModules';

const device = createNativeDevice('https://afterglow.test/');

test('describes the phone and its server', () => {
  expect(device).toMatchObject({
    serverUrl: 'https://afterglow.test',
    platform: Platform.OS,
    name: Platform.select({ ios: 'iPhone', android: 'Pixel 9' }),
  });
});

test('the keychain keeps each key apart', async () => {
  await device.keychain.setSecret('first', '1');
  await device.keychain.setSecret('second', '2');
  await device.keychain.removeSecret('first');
  expect(await device.keychain.getSecret('first')).toBeNull();
  expect(await device.keychain.getSecret('second')).toBe('2');
});

test('a secret is never restored to another device', async () => {
  await device.keychain.setSecret('token', 'secret');
  expect(fakeKeychainItems.get('token').accessible).toMatch(/ThisDeviceOnly$/);
});

test('cancelling the share sheet is not an error', async () => {
  nativeModules.RNShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
  const sharing = device.shareSheet.shareLink({ url: 'https://afterglow.test/p/1' });
  await expect(sharing).resolves.toBeUndefined();
});

test.each([
  ['http://10.0.2.2:8081/dev/phone/index.bundle?platform=android', 'http://10.0.2.2:4000'],
  ['http://192.168.1.20:8081/dev/phone/index.bundle?platform=ios', 'http://192.168.1.20:4000'],
])('a debug bundle loaded from %s uses the dev server at %s', (scriptURL, expectedUrl) => {
  nativeModules.SourceCode.getConstants.mockReturnValueOnce({ scriptURL });
  expect(getDevServerUrl()).toBe(expectedUrl);
});
