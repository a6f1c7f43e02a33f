import { readSettingGroup, type Settings } from '../../config';
import { createDirectoryStore } from './directoryStore';
import type { MediaStore } from './mediaStore';

export type { ByteRange, MediaStore } from './mediaStore';

export async function createMediaStore(settings: Settings): Promise<MediaStore> {
  const s3Settings = readSettingGroup(settings, [
    'S3_ENDPOINT',
    'S3_BUCKET',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
  ]);
  if (!s3Settings) return createDirectoryStore(settings.MEDIA_DIRECTORY);

  // Imported on demand, because the AWS SDK is slow to load.
  const { createS3Store } = await import('./s3Store');
  return createS3Store({
    endpoint: s3Settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    bucket: s3Settings.S3_BUCKET,
    credentials: {
      accessKeyId: s3Settings.S3_ACCESS_KEY_ID,
      secretAccessKey: s3Settings.S3_SECRET_ACCESS_KEY,
    },
  });
}
