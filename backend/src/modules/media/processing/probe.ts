import { z } from 'zod';
import { runFfprobe, toArguments } from './ffmpeg';
import type { InputFile } from './types';

/** Parses `30000/1001` or `4:3`. An unknown ratio, which ffprobe prints as `0/0`, becomes 0. */
const ratioSchema = z
  .string()
  .transform(text => {
    const [numerator = 0, denominator = 0] = text.split(/[/:]/).map(Number);
    return denominator > 0 ? numerator / denominator : 0;
  })
  .default(0);
const numberSchema = z.coerce.number().catch(0);

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  profile: z.string().default(''),
  duration: numberSchema,
  nb_frames: numberSchema,
  bit_rate: numberSchema,
  channels: numberSchema,
  width: numberSchema,
  height: numberSchema,
  pix_fmt: z.string().optional(),
  field_order: z.string().default('progressive'),
  color_space: z.string().optional(),
  color_range: z.string().optional(),
  color_transfer: z.string().default(''),
  sample_aspect_ratio: ratioSchema,
  avg_frame_rate: ratioSchema,
  r_frame_rate: ratioSchema,
  disposition: z.object({ attached_pic: z.number() }),
  side_data_list: z.array(z.object({ rotation: numberSchema })).default([]),
});
export type ProbedStream = z.output<typeof streamSchema>;

const probeSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ format_name: z.string(), start_time: numberSchema, duration: numberSchema }),
});

export interface Probe {
  video?: ProbedStream;
  audio?: ProbedStream;
  durationSec: number;
  isMp4: boolean;
  hasDeclaredDuration: boolean;
}

async function findLastPacketEndSec(input: InputFile): Promise<number> {
  const packetLines = await runFfprobe(
    input,
    toArguments({ show_entries: 'packet=pts_time,duration_time', of: 'csv=p=0' }),
  );
  return packetLines.split('\n').reduce((endSec, line) => {
    const [startSec, durationSec] = line.split(',').map(Number);
    return Math.max(endSec, (startSec || 0) + (durationSec || 0));
  }, 0);
}

export async function probeFile(input: InputFile): Promise<Probe> {
  const json = await runFfprobe(input, ['-show_streams', '-show_format', '-of', 'json']);
  const { streams, format } = probeSchema.parse(JSON.parse(json));
  // An iPhone's spatial audio track has no codec name, and cover art is listed as a video stream.
  const playableStreams = streams.filter(
    stream => stream.codec_name && !stream.disposition.attached_pic,
  );
  // A browser's WebM declares no duration, and for raw audio formats ffprobe only estimates one.
  const hasDeclaredDuration = /^(mov|matroska)/.test(format.format_name) && format.duration > 0;
  return {
    video: playableStreams.find(stream => stream.codec_type === 'video'),
    audio: playableStreams.find(stream => stream.codec_type === 'audio'),
    durationSec: hasDeclaredDuration
      ? format.duration
      : (await findLastPacketEndSec(input)) - format.start_time,
    isMp4: format.format_name.startsWith('mov'),
    hasDeclaredDuration,
  };
}
