import { z } from 'zod';
import { httpUrlSetting } from './settingTypes';

export const pushSettingsShape = {
  PUSH_GATEWAY_URL: httpUrlSetting.optional(),
  PUSH_GATEWAY_TOKEN: z.string().optional(),
};
