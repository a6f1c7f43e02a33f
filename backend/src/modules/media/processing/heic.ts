import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaFailureCode } from '@afterglow/contract/media';
import sharp, { type Sharp } from 'sharp';
import { MINUTE_MS } from '../../../clock';
import { forkEntryPoint } from '../../../entryPoints';
import { MediaRejection, type Conversion, type Size } from './types';

const DECODE_TIMEOUT_MS = 2 * MINUTE_MS;
// The capacity of one JPEG segment.
const MAX_PROFILE_BYTES = 65_519;

export interface HeicRequest {
  inputPath: string;
  /** Receives the RGBA pixels. */
  outputPath: string;
}

export type HeicReply = Size | { errorCode: MediaFailureCode };

/** Returns the ICC profile in the file's first `colr` box of type `prof`. */
function findColorProfile(file: Buffer): Buffer | null {
  const boxOffset = file.indexOf('colrprof') - 4;
  if (boxOffset < 0) return null;
  const profile = file.subarray(boxOffset + 12, boxOffset + file.readUInt32BE(boxOffset));
  return profile.length <= MAX_PROFILE_BYTES ? profile : null;
}

/** sharp converts only from an embedded profile, so this embeds it in a JPEG's APP2 segment. */
async function assignColorProfile(pixels: Sharp, profile: Buffer): Promise<Sharp> {
  const jpeg = await pixels
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  const segment = Buffer.concat([
    Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1'),
    profile,
  ]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return sharp(Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]));
}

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
  const pixels = sharp(await readFile(outputPath), { raw: { ...reply, channels: 4 } });
  // The decoder ignores the profile, without which a phone's Display P3 colours look dull.
  const profile = findColorProfile(await readFile(inputPath));
  return profile ? assignColorProfile(pixels, profile) : pixels;
}
