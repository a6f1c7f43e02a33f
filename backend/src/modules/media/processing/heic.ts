import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaFailureCode } from '@afterglow/contract/media';
import sharp, { type Sharp } from 'sharp';
import { MINUTE_MS } from '../../../clock';
import { forkEntryPoint } from '../../../entryPoints';
import { MediaRejection, type Conversion, type Size } from './types';

const DECODE_TIMEOUT_MS = 2 * MINUTE_MS;

export interface HeicRequest {
  inputPath: string;
  /** Receives the RGBA pixels. */
  outputPath: string;
}

export type HeicReply = Size | { errorCode: MediaFailureCode };

/** The decoder applies the container's rotation, so the EXIF orientation must not be applied too. */
export async function openHeic({ inputPath, workDirectory, signal }: Conversion): Promise<Sharp> {
  const outputPath = join(workDirectory, 'pixels');
  const decoder = forkEntryPoint('modules/media/processing/heic', {
    signal,
    timeout: DECODE_TIMEOUT_MS,
    killSignal: 'SIGKILL',
    stdio: 'ignore',
  });
  let reply: HeicReply | undefined;
  decoder.once('message', message => (reply = message as HeicReply));
  decoder.send({ inputPath, outputPath } satisfies HeicRequest);
  const [exitCode] = await once(decoder, 'close');

  if (!reply) throw new Error(`The HEIC decoder exited with code ${exitCode} and no reply.`);
  if ('errorCode' in reply) throw new MediaRejection(reply.errorCode);
  return sharp(await readFile(outputPath), { raw: { ...reply, channels: 4 } });
}
