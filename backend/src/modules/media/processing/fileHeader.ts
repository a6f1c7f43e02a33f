import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

/** Returns fewer than `byteCount` bytes if the file is shorter. */
export function readFileHeader(path: string, byteCount: number): Promise<Buffer> {
  return buffer(createReadStream(path, { end: byteCount - 1 }));
}
