import sharp from 'sharp';
import { runFfmpeg, toArguments, type TimeRange } from './ffmpeg';
import { writeImageRenditions } from './imageRenditions';
import type { ProbedStream } from './probe';
import { MediaRejection, type Conversion } from './types';
import { buildVideoFilters, getOutputSize, type VideoProfile } from './videoFilters';

// The first frame is preferred, because playback then starts without a visible jump.
const CANDIDATE_POSITIONS = [0, 0.1, 0.3, 0.5, 0.7, 0.9];
const MIN_MEAN_BRIGHTNESS = 24;
// Not a multiple of 3, so that the samples cover all RGB channels.
const BRIGHTNESS_SAMPLE_STRIDE = 31;
const BT709_TO_RGB_FILTER = 'scale=in_color_matrix=bt709:in_range=tv,format=rgb24';

function measureBrightness(pixels: Buffer): number {
  let sum = 0;
  for (let offset = 0; offset < pixels.length; offset += BRIGHTNESS_SAMPLE_STRIDE) {
    sum += pixels.readUInt8(offset);
  }
  return (sum * BRIGHTNESS_SAMPLE_STRIDE) / pixels.length;
}

/** Builds the arguments that print the RGB pixels of one frame, or no bytes if there is none. */
function buildFrameArguments(video: ProbedStream, profile: VideoProfile): string[] {
  const frameArguments = toArguments({
    map: `0:${video.index}`,
    vf: `${buildVideoFilters(video, profile)},${BT709_TO_RGB_FILTER}`,
    'frames:v': 1,
    f: 'rawvideo',
  });
  return [...frameArguments, 'pipe:1'];
}

/** Returns the first candidate frame of `clip` that is not dark, or else the brightest one. */
async function choosePosterFrame(
  conversion: Conversion,
  clip: TimeRange,
  frameArguments: string[],
): Promise<Buffer> {
  let brightest: { pixels: Buffer; brightness: number } | undefined;
  for (const position of CANDIDATE_POSITIONS) {
    const offsetSec = clip.durationSec * position;
    const range = {
      startSec: clip.startSec + offsetSec,
      durationSec: clip.durationSec - offsetSec,
    };
    const { stdout: pixels } = await runFfmpeg(conversion, range, frameArguments);
    if (pixels.length === 0) continue;
    const brightness = measureBrightness(pixels);
    if (brightness >= MIN_MEAN_BRIGHTNESS) return pixels;
    if (!brightest || brightness > brightest.brightness) brightest = { pixels, brightness };
  }
  if (!brightest) throw new MediaRejection('media_damaged');
  return brightest.pixels;
}

/** Writes the image renditions of `clip`. It reads the source, so it can run during the encode. */
export async function writePoster(
  conversion: Conversion,
  clip: TimeRange,
  video: ProbedStream,
  profile: VideoProfile,
): ReturnType<typeof writeImageRenditions> {
  const pixels = await choosePosterFrame(conversion, clip, buildFrameArguments(video, profile));
  return writeImageRenditions(
    sharp(pixels, { raw: { ...getOutputSize(video, profile), channels: 3 } }),
    conversion.workDirectory,
  );
}
