import { exceedsDurationLimit } from '@afterglow/contract/media';
import { MP4_OUTPUT_ARGUMENTS, runFfmpeg, type TimeRange } from './ffmpeg';
import { readMp4DurationSec } from './mp4Duration';
import type { Probe } from './probe';
import { MediaRejection, type InputFile, type UploadConversion } from './types';

const MIN_TRIMMED_DURATION_SEC = 0.1;
const TRUNCATION_PATTERN = /partial file|File ended prematurely/;
// An interrupted download can leave a file of full size that ends in zeros. A few such frames are a glitch.
const ZEROED_FRAME_PATTERN = /Invalid NAL unit size \(0 /g;
const MAX_ZEROED_FRAME_ERROR_COUNT = 10;

/** The part of a probed file that is kept. */
export interface Clip extends TimeRange {
  source: Probe;
  isTrimmed: boolean;
}

export function selectClip(
  { purpose, trimStartSec, trimEndSec }: UploadConversion,
  source: Probe,
): Clip {
  if (source.durationSec <= 0) throw new MediaRejection('media_damaged');
  const startSec = trimStartSec ?? 0;
  const durationSec = Math.min(trimEndSec ?? Infinity, source.durationSec) - startSec;
  const isTrimmed = durationSec < source.durationSec;

  if (isTrimmed && durationSec < MIN_TRIMMED_DURATION_SEC)
    throw new MediaRejection('media_invalid_trim');
  if (exceedsDurationLimit(durationSec, purpose)) {
    throw new MediaRejection('media_too_long');
  }
  return { source, startSec, durationSec, isTrimmed };
}

/** Writes `clip` as a fast-start MP4 without metadata. */
export async function writeClip(
  input: InputFile,
  clip: Clip,
  streamArguments: string[],
  outputPath: string,
): Promise<void> {
  const { stderr } = await runFfmpeg(input, clip, [
    ...streamArguments,
    ...MP4_OUTPUT_ARGUMENTS,
    outputPath,
  ]);
  // ffmpeg exits with 0 on a truncated file, after converting the part that exists.
  const errorLog = stderr.toString();
  const isTruncated = clip.source.hasDeclaredDuration && TRUNCATION_PATTERN.test(errorLog);
  const zeroedFrameErrorCount = errorLog.match(ZEROED_FRAME_PATTERN)?.length ?? 0;
  if (isTruncated || zeroedFrameErrorCount > MAX_ZEROED_FRAME_ERROR_COUNT) {
    throw new MediaRejection('media_damaged');
  }
}

/** Returns the duration of a written clip, and rejects it if most of its content is missing. */
export async function verifyClipDuration(outputPath: string, clip: Clip): Promise<number> {
  const durationSec = await readMp4DurationSec(outputPath);
  if (durationSec < clip.durationSec / 2) throw new MediaRejection('media_damaged');
  return durationSec;
}
