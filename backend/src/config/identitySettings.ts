import { z } from 'zod';
import { listSetting } from './settingTypes';

export const identitySettingsShape = {
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY_PATH: z.string().optional(),
  GOOGLE_CLIENT_IDS: listSetting.optional(),
};
