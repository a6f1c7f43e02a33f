import { runFfmpeg } from './mediaFiles';

const FULL_BOX_HEADER = Buffer.alloc(4);
const ITEM_ID = 1;

function encodeIntegers(byteCount: number, ...values: number[]): Buffer {
  const bytes = Buffer.alloc(byteCount * values.length);
  values.forEach((value, index) => bytes.writeUIntBE(value, index * byteCount, byteCount));
  return bytes;
}

function buildBox(type: string, ...parts: (Buffer | string)[]): Buffer {
  const content = Buffer.concat([type, ...parts].map(part => Buffer.from(part)));
  return Buffer.concat([encodeIntegers(4, content.length + 4), content]);
}

function findBox(file: Buffer, type: string): Buffer {
  const offset = file.indexOf(type) - 4;
  return file.subarray(offset, offset + file.readUInt32BE(offset));
}

/** ffmpeg cannot write HEIC, so this wraps one HEVC frame of `photo` in the HEIF boxes. */
export async function createHeic(
  photo: Buffer,
  { width, height, anticlockwiseQuarterTurns = 0, colorProfile = null },
): Promise<Buffer> {
  const video = await runFfmpeg(
    `-i input -s ${width}x${height} -c:v libx265 -x265-params log-level=none:info=0 -tag:v hvc1 -pix_fmt yuv420p -f mp4`,
    photo,
  );
  const frameBox = findBox(video, 'mdat');
  const fileTypeBox = buildBox('ftyp', 'heic', encodeIntegers(4, 0), 'mif1heic');
  const properties = [
    findBox(video, 'hvcC'),
    buildBox('ispe', FULL_BOX_HEADER, encodeIntegers(4, width, height)),
    ...(colorProfile ? [buildBox('colr', 'prof', colorProfile)] : []),
    buildBox('irot', encodeIntegers(1, anticlockwiseQuarterTurns)),
  ];
  const essentialPropertyIndexes = properties.map((_property, index) => 0x80 | (index + 1));

  const buildMetaBox = (frameOffset: number) =>
    buildBox(
      'meta',
      FULL_BOX_HEADER,
      buildBox('hdlr', FULL_BOX_HEADER, encodeIntegers(4, 0), 'pict', Buffer.alloc(13)),
      buildBox('pitm', FULL_BOX_HEADER, encodeIntegers(2, ITEM_ID)),
      // 4-byte offsets and lengths, and one item with one extent in this file.
      buildBox(
        'iloc',
        FULL_BOX_HEADER,
        encodeIntegers(2, 0x4400, 1, ITEM_ID, 0, 1),
        encodeIntegers(4, frameOffset, frameBox.length - 8),
      ),
      buildBox(
        'iinf',
        FULL_BOX_HEADER,
        encodeIntegers(2, 1),
        buildBox('infe', encodeIntegers(1, 2, 0, 0, 0), encodeIntegers(2, ITEM_ID, 0), 'hvc1\0'),
      ),
      buildBox(
        'iprp',
        buildBox('ipco', ...properties),
        buildBox(
          'ipma',
          FULL_BOX_HEADER,
          encodeIntegers(4, 1),
          encodeIntegers(2, ITEM_ID),
          encodeIntegers(1, properties.length, ...essentialPropertyIndexes),
        ),
      ),
    );
  const frameOffset = fileTypeBox.length + buildMetaBox(0).length + 8;
  return Buffer.concat([fileTypeBox, buildMetaBox(frameOffset), frameBox]);
}
