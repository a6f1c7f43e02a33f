import { readFileHeader } from './fileHeader';

/** `image` is a format that sharp decodes. `container` is MP4, QuickTime or Matroska. */
export type FileType = 'image' | 'heic' | 'container' | 'unknown';

const HEADER_BYTES = 64;

// Matched in order. sharp also reads SVG and TIFF, which must not reach it.
const SIGNATURES: [RegExp, FileType][] = [
  [/^(\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF.{4}WEBP)/s, 'image'],
  [/^.{4}ftyp(.{4}){0,6}avi[fs]/s, 'image'],
  [/^.{4}ftyp(hei[cx]|hev[cx]|mif1|msf1)/s, 'heic'],
  [/^(.{4}ftyp|.E\xdf\xa3)/s, 'container'],
];

export async function detectFileType(path: string): Promise<FileType> {
  const header = (await readFileHeader(path, HEADER_BYTES)).toString('latin1');
  return SIGNATURES.find(([pattern]) => pattern.test(header))?.[1] ?? 'unknown';
}
