import { availableParallelism } from 'node:os';
import type { ProbedStream } from './probe';
import type { Size } from './types';

export interface VideoProfile {
  shortSide: number;
  longSide: number;
  maxFrameRate: number;
  crf: number;
  maxBitRate: number;
  audioBitRate: number;
}

const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const DEFAULT_FRAME_RATE = 30;
const MIN_HD_SHORT_SIDE = 720;
const FULL_HD_PIXEL_COUNT = 1920 * 1080;
const CORES_PER_SCALING_THREAD = 4;

export function isHdr(stream: ProbedStream): boolean {
  return HDR_TRANSFERS.includes(stream.color_transfer);
}

export function getRotation(stream: ProbedStream): number {
  return stream.side_data_list.find(sideData => sideData.rotation !== 0)?.rotation ?? 0;
}

/** The upright size in square pixels that fits `profile`. 4:2:0 video needs even dimensions. */
export function getOutputSize(stream: ProbedStream, profile: VideoProfile): Size {
  const displayWidth = stream.width * (stream.sample_aspect_ratio || 1);
  const isTransposed = Math.abs(getRotation(stream)) % 180 === 90;
  const width = isTransposed ? stream.height : displayWidth;
  const height = isTransposed ? displayWidth : stream.height;
  const scale = Math.min(
    1,
    profile.shortSide / Math.min(width, height),
    profile.longSide / Math.max(width, height),
  );
  const scaleToEven = (length: number): number => Math.max(2, Math.round((length * scale) / 2) * 2);
  return { width: scaleToEven(width), height: scaleToEven(height) };
}

export function getOutputFrameRate(stream: ProbedStream, profile: VideoProfile): number {
  const { avg_frame_rate: averageRate, r_frame_rate: nominalRate } = stream;
  const isConstant = Math.abs(averageRate - nominalRate) < nominalRate * 0.02;
  // A screen recording's still periods lower its average, so that rate would drop moving frames.
  const frameRate = isConstant
    ? nominalRate
    : Math.max(DEFAULT_FRAME_RATE, Math.round(averageRate));
  return Math.min(frameRate, profile.maxFrameRate);
}

/** Builds the filters that produce 8-bit BT.709 frames of `size`. */
function buildPictureFilters(stream: ProbedStream, { width, height }: Size): string {
  if (isHdr(stream)) {
    return [
      // Scaling comes first, on integer samples, because the floating-point steps are expensive.
      `zscale=w=${width}:h=${height}:f=bicubic:min=2020_ncl:m=2020_ncl:pin=2020:p=2020`,
      'zscale=min=2020_ncl:pin=2020:t=linear:npl=100:p=bt709',
      'format=gbrpf32le',
      'tonemap=hable:desat=0',
      'zscale=t=bt709:m=bt709:r=tv',
      'format=yuv420p,setsar=1',
    ].join(',');
  }
  // zscale is faster than scale, but it refuses untagged colours and odd dimensions.
  const isPlainBt709 =
    stream.color_space === 'bt709' &&
    stream.color_range === 'tv' &&
    stream.width % 2 === 0 &&
    stream.height % 2 === 0;
  if (isPlainBt709) return `zscale=w=${width}:h=${height}:f=bicubic,format=yuv420p,setsar=1`;

  // Players read untagged HD video as BT.709, whereas ffmpeg assumes BT.601.
  const isUntaggedHd =
    !stream.color_space && Math.min(stream.width, stream.height) >= MIN_HD_SHORT_SIDE;
  const inputMatrix = isUntaggedHd ? 'bt709' : 'auto';
  return `scale=${width}:${height}:in_color_matrix=${inputMatrix}:out_color_matrix=bt709:out_range=tv,format=yuv420p,setsar=1`;
}

/** Scaling 1080p is a tenth of an encode, and surplus threads only wait for each other. */
export function getFilterThreadCount(stream: ProbedStream): number {
  const coreCount = availableParallelism();
  const isExpensive = isHdr(stream) || stream.width * stream.height > FULL_HD_PIXEL_COUNT;
  return isExpensive ? coreCount : Math.ceil(coreCount / CORES_PER_SCALING_THREAD);
}

export function buildVideoFilters(stream: ProbedStream, profile: VideoProfile): string {
  const pictureFilters = buildPictureFilters(stream, getOutputSize(stream, profile));
  // Without the fps filter, a variable-rate source comes out shorter than it is.
  return `fps=${getOutputFrameRate(stream, profile)},${pictureFilters}`;
}
