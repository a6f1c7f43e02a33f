import sharp from 'sharp';
import { runFfmpeg, toArguments, type TimeRange } from './ffmpeg';
import { writeImageRenditions } from './imageRenditions';
import { MediaRejection, type Conversion, type Size } from './types';

// The first frame is preferred, because playback then starts without a visible jump.
const CANDIDATE_POSITIONS = [0, 0.1, 0.3, 0.5, 0.7, 0.9];
const MIN_MEAN_BRIGHTNESS = 24;
// Not a multiple of 3, so that the samples cover all RGB channels.
const BRIGHTNESS_SAMPLE_STRIDE = 31;

function measureBrightness(pixels: Buffer): number {
  let sum = 0;
  for (let offset = 0; offset < pixels.length; offset += BRIGHTNESS_SAMPLE_STRIDE) {
    sum += pixels.readUInt8(offset);
  }
  return (sum * BRIGHTNESS_SAMPLE_STRIDE) / pixels.length;
}

/** Returns the RGB pixels of the first frame in `range`, or no bytes if it has no frame. */
async function readFrame(conversion: Conversion, range: TimeRange): Promise<Buffer> {
  const frameArguments = toArguments({ 'frames:v': 1, pix_fmt: 'rgb24', f: 'rawvideo' });
  return (await runFfmpeg(conversion, range, [...frameArguments, 'pipe:1'])).stdout;
}

/** Returns the first candidate frame that is not dark, or else the brightest one. */
async function choosePosterFrame(conversion: Conversion, durationSec: number): Promise<Buffer> {
  let brightest: { pixels: Buffer; brightness: number } | undefined;
  for (const position of CANDIDATE_POSITIONS) {
    const pixels = await readFrame(conversion, {
      startSec: durationSec * position,
      durationSec: 10,
    });
    if (pixels.length === 0) continue;
    const brightness = measureBrightness(pixels);
    if (brightness >= MIN_MEAN_BRIGHTNESS) return pixels;
    if (!brightest || brightness > brightest.brightness) brightest = { pixels, brightness };
  }
  if (!brightest) throw new MediaRejection('media_damaged');
  return brightest.pixels;
}

/** Writes the image renditions of a converted video. */
export async function writePoster(
  conversion: Conversion,
  { width, height }: Size,
  durationSec: number,
): ReturnType<typeof writeImageRenditions> {
  const pixels = await choosePosterFrame(conversion, durationSec);
  return writeImageRenditions(
    sharp(pixels, { raw: { width, height, channels: 3 } }),
    conversion.workDirectory,
  );
}
