import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { MediaRejection, type Size } from './types';

const IMAGE_BOUNDS: Size = { width: 1440, height: 2160 };
const THUMBNAIL_BOUNDS: Size = { width: 640, height: 640 };
const PLACEHOLDER_BOUNDS: Size = { width: 16, height: 16 };
const DECODE_TIMEOUT_SEC = 120;

function shrinkToFit(image: Sharp, bounds: Size): Sharp {
  return image.resize({ ...bounds, fit: 'inside', withoutEnlargement: true });
}

/** Writes `image` and `thumbnail`. Both are encoded from raw sRGB pixels, so no metadata remains. */
export async function writeImageRenditions(
  source: Sharp,
  workDirectory: string,
): Promise<Size & { placeholder: string }> {
  const { data: pixels, info } = await shrinkToFit(source, IMAGE_BOUNDS)
    .toColourspace('srgb')
    .timeout({ seconds: DECODE_TIMEOUT_SEC })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch((cause: unknown) => {
      throw new MediaRejection('media_damaged', { cause });
    });
  const { width, height, channels } = info;
  const openPixels = (): Sharp => sharp(pixels, { raw: { width, height, channels } });

  const [placeholder] = await Promise.all([
    shrinkToFit(openPixels(), PLACEHOLDER_BOUNDS).webp({ quality: 50 }).toBuffer(),
    shrinkToFit(openPixels(), THUMBNAIL_BOUNDS)
      .webp({ quality: 76, effort: 2 })
      .toFile(join(workDirectory, 'thumbnail')),
    openPixels().webp({ quality: 84, effort: 2 }).toFile(join(workDirectory, 'image')),
  ]);
  return { width, height, placeholder: `data:image/webp;base64,${placeholder.toString('base64')}` };
}
