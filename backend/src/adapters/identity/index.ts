import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { readSettingGroup, type Settings } from '../../config';
import { APPLE_ISSUER, createAppleIdentity, type AppleIdentity } from './apple';
import { createGoogleIdentity, type GoogleIdentity } from './google';

const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';

export interface IdentityProviders {
  apple: AppleIdentity | null;
  google: GoogleIdentity | null;
}

export function createIdentityProviders(settings: Settings): IdentityProviders {
  const apple = readSettingGroup(settings, [
    'APPLE_CLIENT_ID',
    'APPLE_TEAM_ID',
    'APPLE_KEY_ID',
    'APPLE_PRIVATE_KEY_PATH',
  ]);
  const google = readSettingGroup(settings, ['GOOGLE_CLIENT_IDS']);
  return {
    apple:
      apple &&
      createAppleIdentity({
        baseUrl: APPLE_ISSUER,
        clientId: apple.APPLE_CLIENT_ID,
        teamId: apple.APPLE_TEAM_ID,
        keyId: apple.APPLE_KEY_ID,
        privateKey: createPrivateKey(readFileSync(apple.APPLE_PRIVATE_KEY_PATH)),
      }),
    google:
      google &&
      createGoogleIdentity({ clientIds: google.GOOGLE_CLIENT_IDS, keySetUrl: GOOGLE_KEY_SET_URL }),
  };
}
