import { execFile, type ExecFileException } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';
import { MINUTE_MS, SECOND_MS } from '../../../clock';
import { MediaRejection, type InputFile } from './types';

// Playlists, concat scripts and image sequences are absent: they make ffmpeg open other files.
const ALLOWED_FORMATS = 'mov,matroska,avi,mpegts,ogg,mp3,aac,wav,flac,caf,amr';
const BASE_TIMEOUT_MS = 2 * MINUTE_MS;
const TIMEOUT_MS_PER_OUTPUT_SECOND = 6 * SECOND_MS;
// Decoder threads wait for each other's reference frames, so one a core leaves cores idle.
const DECODER_THREAD_COUNT = Math.min(16, availableParallelism() * 2);
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
// ffmpeg could not load, or was interrupted. Its codes for bad input differ between versions.
const HOST_FAILURE_EXIT_CODES = [123, 126, 127, 255];
const HOST_FAILURE_PATTERN =
  /No space left|Cannot allocate memory|Resource temporarily unavailable/;

interface ProgramOutput {
  stdout: Buffer;
  stderr: Buffer;
}

export interface TimeRange {
  startSec: number;
  durationSec: number;
}

async function runProgram(
  program: 'ffmpeg' | 'ffprobe',
  programArguments: string[],
  options: { signal: AbortSignal; timeout: number },
): Promise<ProgramOutput> {
  try {
    return await promisify(execFile)(program, ['-loglevel', 'error', ...programArguments], {
      ...options,
      encoding: 'buffer',
      killSignal: 'SIGKILL',
      maxBuffer: MAX_OUTPUT_BYTES,
    });
  } catch (error) {
    const { code: exitCode, message } = error as ExecFileException;
    const isInputError =
      typeof exitCode === 'number' &&
      !HOST_FAILURE_EXIT_CODES.includes(exitCode) &&
      !HOST_FAILURE_PATTERN.test(message);
    throw isInputError ? new MediaRejection('media_damaged', { cause: error }) : error;
  }
}

function buildInputArguments(inputPath: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', ALLOWED_FORMATS, '-i', inputPath];
}

/** Converts `{ crf: 23 }` to `['-crf', '23']`. */
export function toArguments(options: Record<string, string | number>): string[] {
  return Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
}

export const MP4_OUTPUT_ARGUMENTS = toArguments({
  map_metadata: -1,
  map_chapters: -1,
  movflags: '+faststart',
  f: 'mp4',
});

export async function runFfprobe(
  { inputPath, signal }: InputFile,
  probeArguments: string[],
): Promise<string> {
  const { stdout } = await runProgram(
    'ffprobe',
    [...buildInputArguments(inputPath), ...probeArguments],
    { signal, timeout: BASE_TIMEOUT_MS },
  );
  return stdout.toString();
}

/** Runs ffmpeg on `range` of one local file, under a time limit that grows with the range. */
export function runFfmpeg(
  { inputPath, signal }: InputFile,
  range: TimeRange,
  outputArguments: string[],
): Promise<ProgramOutput> {
  const seekArguments = range.startSec > 0 ? ['-ss', range.startSec.toFixed(6)] : [];
  return runProgram(
    'ffmpeg',
    [
      '-nostdin',
      ...toArguments({ threads: DECODER_THREAD_COUNT }),
      ...seekArguments,
      ...buildInputArguments(inputPath),
      '-t',
      range.durationSec.toFixed(6),
      ...outputArguments,
    ],
    {
      signal,
      timeout: BASE_TIMEOUT_MS + Math.ceil(range.durationSec) * TIMEOUT_MS_PER_OUTPUT_SECOND,
    },
  );
}
