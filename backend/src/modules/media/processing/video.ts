import { join } from 'node:path';
import type { Media } from '@afterglow/contract/media';
import { verifyClipDuration, writeClip, type Clip } from './clip';
import { toArguments } from './ffmpeg';
import { writePoster } from './poster';
import { probeFile, type ProbedStream } from './probe';
import { MediaRejection, type Conversion, type ConversionResult } from './types';
import {
  buildVideoFilters,
  getFilterThreadCount,
  getOutputFrameRate,
  getOutputSize,
  getRotation,
  isHdr,
  type VideoProfile,
} from './videoFilters';

const MAIN_PROFILE: VideoProfile = {
  shortSide: 720,
  longSide: 1600,
  maxFrameRate: 60,
  crf: 22,
  maxBitRate: 6_000_000,
  audioBitRate: 128_000,
};
const LOW_PROFILE: VideoProfile = {
  shortSide: 360,
  longSide: 800,
  maxFrameRate: 30,
  crf: 25,
  maxBitRate: 600_000,
  audioBitRate: 64_000,
};

const MAX_VIDEO_PIXELS = 8192 * 4320;
const PLAYABLE_H264_PROFILES = ['Constrained Baseline', 'Baseline', 'Main', 'High'];
// SEI units are free-form, and some cameras store their position in them.
const REMOVE_SEI_FILTER = 'filter_units=remove_types=6';
// With macroblock-tree rate control, superfast at CRF 22 has the SSIM of veryfast at CRF 23.
const X264_PARAMETERS = 'mbtree=1:rc-lookahead=10:b-adapt=0';

/** A phone trims without encoding, by an edit list that only hides the frames it cuts. */
function hasHiddenFrames(video: ProbedStream): boolean {
  return video.nb_frames > video.duration * video.avg_frame_rate + 0.5;
}

function canCopyVideo(clip: Clip, video: ProbedStream): boolean {
  const { width, height } = getOutputSize(video, MAIN_PROFILE);
  const isPlayable =
    video.codec_name === 'h264' &&
    PLAYABLE_H264_PROFILES.includes(video.profile) &&
    video.pix_fmt === 'yuv420p' &&
    video.field_order === 'progressive' &&
    !isHdr(video);
  const fitsProfile =
    width === video.width &&
    height === video.height &&
    getRotation(video) === 0 &&
    video.avg_frame_rate <= MAIN_PROFILE.maxFrameRate &&
    video.bit_rate <= MAIN_PROFILE.maxBitRate;
  return (
    clip.source.isMp4 && !clip.isTrimmed && isPlayable && fitsProfile && !hasHiddenFrames(video)
  );
}

function buildVideoEncodeArguments(video: ProbedStream, profile: VideoProfile): string[] {
  return toArguments({
    map: `0:${video.index}`,
    vf: buildVideoFilters(video, profile),
    filter_threads: getFilterThreadCount(video),
    'c:v': 'libx264',
    preset: 'superfast',
    'x264-params': X264_PARAMETERS,
    crf: profile.crf,
    maxrate: profile.maxBitRate,
    bufsize: profile.maxBitRate * 2,
    g: Math.ceil(getOutputFrameRate(video, profile) * 2),
    colorspace: 'bt709',
    color_primaries: 'bt709',
    color_trc: 'bt709',
  });
}

function buildAudioEncodeArguments(
  audio: ProbedStream | undefined,
  profile: VideoProfile,
): string[] {
  if (!audio) return [];
  return toArguments({
    map: `0:${audio.index}`,
    'c:a': 'aac',
    'b:a': profile.audioBitRate,
    ac: Math.min(audio.channels, 2),
  });
}

function buildMainStreamArguments(clip: Clip, video: ProbedStream): string[] {
  const { audio, isMp4 } = clip.source;
  const videoArguments = canCopyVideo(clip, video)
    ? toArguments({ map: `0:${video.index}`, 'c:v': 'copy', 'bsf:v': REMOVE_SEI_FILTER })
    : buildVideoEncodeArguments(video, MAIN_PROFILE);
  const canCopyAudio =
    isMp4 &&
    !clip.isTrimmed &&
    !hasHiddenFrames(video) &&
    audio?.codec_name === 'aac' &&
    audio.channels <= 2;
  const audioArguments = canCopyAudio
    ? toArguments({ map: `0:${audio.index}`, 'c:a': 'copy' })
    : buildAudioEncodeArguments(audio, MAIN_PROFILE);
  return [...videoArguments, ...audioArguments];
}

/** Writes the `video` rendition and returns its duration in seconds. */
async function writeMainVideo(
  conversion: Conversion,
  clip: Clip,
  video: ProbedStream,
): Promise<number> {
  const outputPath = join(conversion.workDirectory, 'video');
  await writeClip(conversion, clip, buildMainStreamArguments(clip, video), outputPath);
  return verifyClipDuration(outputPath, clip);
}

export async function convertVideo(
  conversion: Conversion,
  clip: Clip,
  video: ProbedStream,
): Promise<ConversionResult> {
  if (video.width * video.height > MAX_VIDEO_PIXELS)
    throw new MediaRejection('media_too_many_pixels');

  const videoTask = writeMainVideo(conversion, clip, video);
  const posterTask = writePoster(conversion, clip, video, MAIN_PROFILE);
  // If one task fails, the other must end before the caller deletes `workDirectory`.
  await Promise.allSettled([videoTask, posterTask]);
  const durationSec = await videoTask;
  const picture = await posterTask;
  const hasAudio = clip.source.audio !== undefined;
  return {
    ...picture,
    kind: 'video',
    hasAudio,
    durationSec,
    renditions: ['video', 'image', 'thumbnail'],
  };
}

export function needsLowVideo({
  kind,
  width,
  height,
}: Partial<Pick<Media, 'kind' | 'width' | 'height'>>): boolean {
  return kind === 'video' && Math.min(width ?? 0, height ?? 0) > LOW_PROFILE.shortSide;
}

export async function encodeLowVideo(conversion: Conversion): Promise<void> {
  const source = await probeFile(conversion);
  if (!source.video) throw new Error(`Expected a video stream in ${conversion.inputPath}.`);
  await writeClip(
    conversion,
    { source, startSec: 0, durationSec: source.durationSec, isTrimmed: false },
    [
      ...buildVideoEncodeArguments(source.video, LOW_PROFILE),
      ...buildAudioEncodeArguments(source.audio, LOW_PROFILE),
    ],
    join(conversion.workDirectory, 'lowVideo'),
  );
}
