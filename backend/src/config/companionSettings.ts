import { AI_REPLY_TIMEOUT_SECONDS } from '@afterglow/contract/companion';
import { z } from 'zod';
import { httpUrlSetting } from './settingTypes';

export const companionSettingsShape = {
  AI_BASE_URL: httpUrlSetting.optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  AI_TIMEOUT_SECONDS: z.coerce.number().positive().max(AI_REPLY_TIMEOUT_SECONDS).default(45),
};
