import { z } from 'zod';
import { httpUrlSetting, listSetting } from './settingTypes';

export const appLinkSettingsShape = {
  /** `<team id>.<bundle id>`. */
  IOS_APP_ID: z.string().optional(),
  IOS_STORE_URL: httpUrlSetting.optional(),
  ANDROID_APP_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSetting.optional(),
  ANDROID_STORE_URL: httpUrlSetting.optional(),
};
