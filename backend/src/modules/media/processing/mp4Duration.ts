import { readFileHeader } from './fileHeader';

const HEADER_BYTES = 128;
// From the type field of a version 0 `mvhd` box, which ffmpeg writes for any clip under 24 days.
const TIMESCALE_OFFSET = 16;
const DURATION_OFFSET = 20;

/** For a fast-start MP4 that ffmpeg wrote. Starting ffprobe would delay each upload by 0.1 s. */
export async function readMp4DurationSec(path: string): Promise<number> {
  const header = await readFileHeader(path, HEADER_BYTES);
  const typeOffset = header.indexOf('mvhd');
  if (typeOffset === -1) return 0;
  return (
    header.readUInt32BE(typeOffset + DURATION_OFFSET) /
    header.readUInt32BE(typeOffset + TIMESCALE_OFFSET)
  );
}
