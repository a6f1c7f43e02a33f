import { join } from 'node:path';
import { computePeaks, WAVEFORM_PEAK_COUNT } from '@afterglow/contract/media';
import { verifyClipDuration, writeClip, type Clip } from './clip';
import { runFfmpeg, toArguments } from './ffmpeg';
import type { ProbedStream } from './probe';
import type { Conversion, ConversionResult, InputFile } from './types';

async function readWaveform(input: InputFile, durationSec: number): Promise<number[]> {
  const { stdout } = await runFfmpeg(input, { startSec: 0, durationSec }, [
    ...toArguments({ ar: 8000, f: 's16le' }),
    'pipe:1',
  ]);
  // The copy aligns the bytes, which a pooled Buffer does not guarantee.
  return computePeaks(new Int16Array(new Uint8Array(stdout).buffer), WAVEFORM_PEAK_COUNT);
}

export async function convertAudio(
  conversion: Conversion,
  clip: Clip,
  stream: ProbedStream,
): Promise<ConversionResult> {
  const outputPath = join(conversion.workDirectory, 'audio');
  const streamArguments = toArguments({
    map: `0:${stream.index}`,
    'c:a': 'aac',
    'b:a': '80k',
    ac: 1,
    ar: 44_100,
  });
  await writeClip(conversion, clip, streamArguments, outputPath);

  const durationSec = await verifyClipDuration(outputPath, clip);
  const waveform = await readWaveform({ ...conversion, inputPath: outputPath }, durationSec);
  return { kind: 'audio', hasAudio: true, durationSec, waveform, renditions: ['audio'] };
}
