import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createRandom, type Artwork } from '../artwork';
import { getSceneWidth, IMAGE_SIZES, rasterizeShapes } from './images';
import { SAMPLE_RATE, synthesizeTune, type Tune } from './music';

const CLIP_DURATION_SEC = 6;
const FRAME_RATE = 30;
const FRAME_COUNT = CLIP_DURATION_SEC * FRAME_RATE;
const MAX_LAYER_COUNT = 4;
/** Layers are transparent above this height, so cropping them saves compositing time. */
const LAYER_HEIGHT = 900;

interface FfmpegInput {
  options: string;
  data: NodeJS.ArrayBufferView;
}

/** Options are split at spaces. Returns the content of the output file. */
async function runFfmpeg(
  inputs: FfmpegInput[],
  outputOptions: string,
  signal?: AbortSignal,
): Promise<Buffer> {
  const directory = await mkdtemp(join(tmpdir(), 'afterglow-sample-'));
  try {
    await Promise.all(
      inputs.map(({ data }, index) => writeFile(join(directory, `input${index}`), data)),
    );
    const inputOptions = inputs.map(({ options }, index) => `${options} -i input${index}`);
    const commandLine = `-nostdin -v error ${inputOptions.join(' ')} ${outputOptions} output`;
    await promisify(execFile)('ffmpeg', commandLine.split(' '), { cwd: directory, signal });
    return await readFile(join(directory, 'output'));
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}

function createAudioInput(tune: Tune, durationSec: number): FfmpegInput {
  return { options: `-f f32le -ar ${SAMPLE_RATE}`, data: synthesizeTune(tune, durationSec) };
}

/** Returns a WAV file. */
export function renderAudio(
  tune: Tune,
  durationSec: number,
  signal?: AbortSignal,
): Promise<Buffer> {
  return runFfmpeg([createAudioInput(tune, durationSec)], '-bitexact -f wav', signal);
}

// Layer N scrolls N pixels a frame. Whole pixels and unsubsampled chroma keep the motion even.
function buildParallaxFilter(layerCount: number): string {
  const overlays = Array.from(
    { length: layerCount },
    (_, index) =>
      `[stage${index}];[stage${index}][${index + 1}:v]overlay=x=-${index + 1}*round(t*${FRAME_RATE}):y=H-h:format=yuv444`,
  );
  return `[0:v]format=yuv444p,loop=${FRAME_COUNT - 1}:1,setpts=N/${FRAME_RATE}/TB${overlays.join('')},scale=flags=area,format=yuv420p`;
}

/** Returns a vertical MP4 file that the server can serve without encoding it again. */
export async function renderClip(
  artwork: Artwork,
  tune: Tune,
  seed: number,
  signal?: AbortSignal,
): Promise<Buffer> {
  const frameSize = IMAGE_SIZES.fullScreen;
  const layerSize = { ...frameSize, width: frameSize.width + MAX_LAYER_COUNT * FRAME_COUNT };
  const { backdrop, layers = [] } = artwork({
    width: getSceneWidth(frameSize),
    layerWidth: getSceneWidth(layerSize),
    random: createRandom(seed),
  });
  const images = [
    rasterizeShapes(backdrop, frameSize),
    ...layers.map(layer =>
      rasterizeShapes([layer], layerSize).resize(layerSize.width, LAYER_HEIGHT, {
        position: 'bottom',
      }),
    ),
  ];
  const imageInputs = await Promise.all(
    images.map(async image => ({
      options: `-f png_pipe -framerate ${FRAME_RATE}`,
      data: await image.png({ compressionLevel: 1 }).toBuffer(),
    })),
  );
  return runFfmpeg(
    [...imageInputs, createAudioInput(tune, CLIP_DURATION_SEC)],
    `-filter_complex_threads 1 -threads 2 -filter_complex ${buildParallaxFilter(layers.length)} -r ${FRAME_RATE} -c:v libx264 -preset ultrafast -crf 19 -maxrate 4M -bufsize 4M -colorspace smpte170m -c:a aac -f mp4`,
    signal,
  );
}
