import { z } from 'zod';
import { listSetting } from './settingTypes';

export const storeSettingsShape = {
  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
  APP_STORE_ROOT_CERTIFICATE_PATHS: listSetting.optional(),
  GOOGLE_PLAY_PACKAGE_NAME: z.string().optional(),
  GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: z.string().optional(),
  STORE_SANDBOX_EMAILS: z.string().toLowerCase().pipe(listSetting).default([]),
};
