import { readFileSync } from 'node:fs';
import type { StoreName } from '@afterglow/contract/coins';
import { JWT, type JWTInput } from 'google-auth-library';
import { readSettingGroup, type Settings } from '../../config';
import { createAppStoreVerifier } from './appStore';
import { createGooglePlayVerifier } from './googlePlay';
import type { StoreVerifier } from './storeVerifier';

export type { StoreRefund, StoreVerifier, VerifiedReceipt } from './storeVerifier';

const GOOGLE_PLAY_API_URL = 'https://androidpublisher.googleapis.com';
const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GOOGLE_TIMEOUT_MS = 10_000;

/** null means that the store is not configured. */
export type StoreReceipts = Record<StoreName, StoreVerifier | null>;

function configureAppStore(settings: Settings): StoreVerifier | null {
  const group = readSettingGroup(settings, [
    'APP_STORE_BUNDLE_ID',
    'APP_STORE_APP_ID',
    'APP_STORE_ROOT_CERTIFICATE_PATHS',
  ]);
  if (!group) return null;
  return createAppStoreVerifier({
    bundleId: group.APP_STORE_BUNDLE_ID,
    appAppleId: group.APP_STORE_APP_ID,
    rootCertificates: group.APP_STORE_ROOT_CERTIFICATE_PATHS.map(path => readFileSync(path)),
    enableOnlineChecks: true,
  });
}

function configureGooglePlay(settings: Settings): StoreVerifier | null {
  const group = readSettingGroup(settings, [
    'GOOGLE_PLAY_PACKAGE_NAME',
    'GOOGLE_PLAY_SERVICE_ACCOUNT_PATH',
  ]);
  if (!group) return null;
  // Unlike GoogleAuth, a JWT client never looks for a metadata server.
  const authClient = new JWT({
    scopes: GOOGLE_PLAY_SCOPE,
    transporterOptions: { timeout: GOOGLE_TIMEOUT_MS },
  });
  authClient.fromJSON(
    JSON.parse(readFileSync(group.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH, 'utf8')) as JWTInput,
  );
  return createGooglePlayVerifier({
    baseUrl: GOOGLE_PLAY_API_URL,
    packageName: group.GOOGLE_PLAY_PACKAGE_NAME,
    authClient,
  });
}

export function createStoreReceipts(settings: Settings): StoreReceipts | null {
  const apple = configureAppStore(settings);
  const google = configureGooglePlay(settings);
  return apple || google ? { apple, google } : null;
}
