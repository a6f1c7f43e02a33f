// A process of its own: the decoder blocks its thread, and never returns its memory to the system.
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { MAX_PHOTO_PIXELS } from '@afterglow/contract/media';
import decodeHeic from 'heic-decode';
import type { HeicReply, HeicRequest } from './heic';

async function decodeToFile({ inputPath, outputPath }: HeicRequest): Promise<HeicReply> {
  const buffer = await readFile(inputPath);
  const [image] = await decodeHeic.all({ buffer }).catch(() => []);
  if (image && image.width * image.height > MAX_PHOTO_PIXELS)
    return { errorCode: 'media_too_many_pixels' };

  const decoded = await image?.decode().catch(() => undefined);
  if (!decoded) return { errorCode: 'media_damaged' };
  await writeFile(outputPath, decoded.data);
  return { width: decoded.width, height: decoded.height };
}

const [request] = (await once(process, 'message')) as [HeicRequest];
process.send?.(await decodeToFile(request), () => process.disconnect());
