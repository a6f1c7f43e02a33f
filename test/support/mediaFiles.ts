import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';

/** Runs a command line, split at whitespace, in a directory that holds `input` as the file "input". */
async function runOnFile(commandLine: string, input: Buffer = Buffer.alloc(0)): Promise<Buffer> {
  const directory = await mkdtemp(join(tmpdir(), 'afterglow-fixture-'));
  try {
    await writeFile(join(directory, 'input'), input);
    const [program, ...programArguments] = commandLine.trim().split(/\s+/);
    await promisify(execFile)(program, programArguments, { cwd: directory });
    return await readFile(join(directory, 'output'));
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns the output file. `options` names its format, and reads `input` with `-i input`. */
export function runFfmpeg(options: string, input?: Buffer): Promise<Buffer> {
  return runOnFile(`ffmpeg -v error ${options} output`, input);
}

export async function probeMedia(file: Buffer) {
  const json = await runOnFile(
    'ffprobe -v error -show_streams -show_format -of json -o output input',
    file,
  );
  const { streams, format } = JSON.parse(json.toString());
  return {
    streams,
    video: streams.find(stream => stream.codec_type === 'video'),
    audio: streams.find(stream => stream.codec_type === 'audio'),
    durationSec: Number(format.duration),
  };
}

export function createPhoto({ width = 96, height = 64, color = '#e0783c' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

/** An H.264 MP4. `outputOptions` override the defaults. */
export function createVideo({
  durationSec = 1,
  width = 90,
  height = 160,
  frameRate = 10,
  hasAudio = true,
  outputOptions = '',
} = {}): Promise<Buffer> {
  return runFfmpeg(`
    -f lavfi -i testsrc2=size=${width}x${height}:rate=${frameRate}
    ${hasAudio ? '-f lavfi -i sine=sample_rate=16000' : ''}
    -t ${durationSec} -c:v libx264 -preset ultrafast -pix_fmt yuv420p -movflags +faststart
    -f mp4 ${outputOptions}`);
}

/** An AAC tone that fades in over its first half and out over its second. */
export function createAudio({ durationSec = 2, outputOptions = '' } = {}): Promise<Buffer> {
  return runFfmpeg(`
    -f lavfi -i sine=sample_rate=16000 -t ${durationSec}
    -af afade=in:d=${durationSec / 2},afade=out:st=${durationSec / 2}:d=${durationSec / 2}
    -f mp4 ${outputOptions}`);
}

/** A 128×64 PNG whose left half is red and whose right half is blue. */
export async function createTwoColorImage(): Promise<Buffer> {
  const redHalf = await createPhoto({ width: 64, height: 64, color: 'red' });
  return sharp(redHalf).extend({ right: 64, background: 'blue' }).png().toBuffer();
}

/** Names the strongest channel of the top left pixel. */
export async function readCornerColor(image: Buffer): Promise<string> {
  const channels = [...(await sharp(image).raw().toBuffer()).subarray(0, 3)];
  const strongest = Math.max(...channels);
  return strongest < 32 ? 'black' : ['red', 'green', 'blue'][channels.indexOf(strongest)];
}
