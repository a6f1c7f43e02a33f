import { createStoreReceipts } from '../../src/adapters/storeReceipts';

test('purchases are off when no store is configured', () => {
  expect(createStoreReceipts({})).toBeNull();
});

test.each([
  [{ APP_STORE_BUNDLE_ID: 'app.test', APP_STORE_APP_ID: 1 }, 'APP_STORE_ROOT_CERTIFICATE_PATHS'],
  [{ GOOGLE_PLAY_PACKAGE_NAME: 'app.test' }, 'GOOGLE_PLAY_SERVICE_ACCOUNT_PATH'],
])('the incomplete settings %p are refused for lack of %s', (settings, missingName) => {
  expect(() => createStoreReceipts(settings)).toThrow(`${missingName} must be set`);
});
