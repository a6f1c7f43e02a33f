import { z } from 'zod';
import { httpUrlSetting } from './settingTypes';

export const mediaSettingsShape = {
  MEDIA_DIRECTORY: z.string().default('.data/media'),
  S3_ENDPOINT: httpUrlSetting.optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
};
