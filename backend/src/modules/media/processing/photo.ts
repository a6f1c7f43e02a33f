import { readFile } from 'node:fs/promises';
import { MAX_PHOTO_PIXELS } from '@afterglow/contract/media';
import sharp, { type Sharp } from 'sharp';
import { openHeic } from './heic';
import { writeImageRenditions } from './imageRenditions';
import { MediaRejection, type Conversion, type ConversionResult } from './types';

async function openImage({ inputPath }: Conversion): Promise<Sharp> {
  // Phones write JPEGs with harmless warnings, which sharp's default `failOn` level refuses.
  const image = sharp(await readFile(inputPath), {
    autoOrient: true,
    failOn: 'truncated',
    limitInputPixels: false,
  });
  const { width, height } = await image.metadata().catch((cause: unknown) => {
    throw new MediaRejection('media_damaged', { cause });
  });
  if (width * height > MAX_PHOTO_PIXELS) throw new MediaRejection('media_too_many_pixels');
  return image;
}

export async function convertPhoto(
  conversion: Conversion,
  fileType: 'image' | 'heic',
): Promise<ConversionResult> {
  const image = await (fileType === 'heic' ? openHeic(conversion) : openImage(conversion));
  const properties = await writeImageRenditions(image, conversion.workDirectory);
  return { ...properties, kind: 'photo', hasAudio: false, renditions: ['image', 'thumbnail'] };
}
