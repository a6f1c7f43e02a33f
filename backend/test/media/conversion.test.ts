import { crc32 } from 'node:zlib';
import { MAX_FILE_BYTES, mediaRoutes } from '@afterglow/contract/media';
import sharp from 'sharp';
import { setUpTestServer } from '../../../test/support';
import { createHeic } from '../../../test/support/heicFile';
import {
  createAudio,
  createPhoto,
  createTwoColorImage,
  createVideo,
  downloadFile,
  probeMedia,
  readCornerColor,
  runFfmpeg,
  uploadMedia,
} from '../../../test/support/media';

const server = setUpTestServer();
let author;
beforeAll(async () => {
  author = await server.createUser();
});

async function convertFile(source, metadata = {}) {
  const media = await uploadMedia(author, source, { purpose: 'post', ...metadata });
  return { media, output: await downloadFile(media.url) };
}

/** One second of each colour, with a single keyframe. */
function createColorSequence(colors) {
  const inputs = colors.map(color => `-f lavfi -i color=${color}:size=64x64:rate=10:duration=1`);
  return runFfmpeg(
    `${inputs.join(' ')} -filter_complex concat=${colors.length} -preset ultrafast -f mp4`,
  );
}

/** Lists the distinct colours of all stored frames, including those that an edit list hides. */
async function listFrameColors(video) {
  const pixels = await runFfmpeg(
    '-ignore_editlist 1 -i input -s 1x1 -pix_fmt rgb24 -f rawvideo',
    video,
  );
  return [
    ...new Set(
      [...pixels].flatMap((value, index) =>
        value > 128 ? ['red', 'lime', 'blue'][index % 3] : [],
      ),
    ),
  ];
}

/** Writes the track header's matrix directly, since ffmpeg's option for it differs by version. */
async function createOrientedVideo([xToX, xToY, yToX, yToY]) {
  const video = await createVideo({ outputOptions: '-vf geq=lum=30+60*X/W+120*Y/H:cb=128' });
  const matrixOffset = video.indexOf('tkhd') + 44;
  [xToX, xToY, 0, yToX, yToY].forEach((value, index) =>
    video.writeInt32BE(value << 16, matrixOffset + index * 4),
  );
  return video;
}

/** Orders the quadrants of the first frame, after ffmpeg has applied any display matrix. */
async function listQuadrantsByBrightness(video) {
  const pixels = await runFfmpeg('-i input -frames:v 1 -s 2x2 -pix_fmt gray -f rawvideo', video);
  return [0, 1, 2, 3].sort((first, second) => pixels[first] - pixels[second]);
}

function truncateFile(file) {
  return file.subarray(0, Math.floor(file.length * 0.8));
}

describe('photos', () => {
  test.each(['jpeg', 'png', 'webp', 'gif', 'avif'])('accepts %s', async format => {
    const { media } = await convertFile(
      await sharp(await createPhoto())
        .toFormat(format)
        .toBuffer(),
    );
    expect(media).toMatchObject({ kind: 'photo', width: 96, height: 64 });
  });

  test.each([
    { orientation: 2, width: 128, cornerColor: 'blue' },
    { orientation: 5, width: 64, cornerColor: 'red' },
    { orientation: 8, width: 64, cornerColor: 'blue' },
  ])('applies EXIF orientation $orientation', async ({ orientation, ...expected }) => {
    const { media, output } = await convertFile(
      await sharp(await createTwoColorImage())
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer(),
    );
    expect({ width: media.width, cornerColor: await readCornerColor(output) }).toEqual(expected);
  });

  test('decodes a rotated HEIC upright', async () => {
    const { media, output } = await convertFile(
      await createHeic(await createTwoColorImage(), {
        width: 128,
        height: 64,
        anticlockwiseQuarterTurns: 1,
      }),
    );
    expect([media.width, media.height, await readCornerColor(output)]).toEqual([64, 128, 'blue']);
  });

  test('converts a Display P3 HEIC to sRGB', async () => {
    // sRGB red is (234, 51, 35) in Display P3.
    const photo = await sharp(await createPhoto({ color: 'red' }))
      .withIccProfile('p3')
      .png()
      .toBuffer();
    const { icc: colorProfile } = await sharp(photo).metadata();
    const { output } = await convertFile(
      await createHeic(photo, { width: 96, height: 64, colorProfile }),
    );
    const [, green] = await sharp(output).raw().toBuffer();
    expect(green).toBeLessThan(20);
  });

  test('removes EXIF from every rendition', async () => {
    const source = await sharp(await createPhoto())
      .withExif({ IFD3: { GPSLatitude: '48/1 51/1 0/1' } })
      .toBuffer();
    const { media } = await convertFile(source);
    expect(await sharp(source).metadata()).toHaveProperty('exif');
    for (const url of [media.url, media.thumbnailUrl]) {
      expect(await sharp(await downloadFile(url)).metadata()).not.toHaveProperty('exif');
    }
  });

  test('scales a 48-megapixel photo to feed, thumbnail and placeholder sizes', async () => {
    const { media, output } = await convertFile(await createPhoto({ width: 8000, height: 6000 }));
    const renditions = [
      output,
      await downloadFile(media.thumbnailUrl),
      await downloadFile(media.placeholder),
    ];
    const sizes = await Promise.all(renditions.map(rendition => sharp(rendition).metadata()));
    expect(sizes.map(size => size.width)).toEqual([1440, 640, 16]);
  });
});

describe('videos', () => {
  test('encodes 1080p as fast-start 720p H.264 with AAC', async () => {
    const { output } = await convertFile(
      await createVideo({
        width: 1920,
        height: 1080,
        durationSec: 0.3,
        outputOptions: '-colorspace bt709 -color_range tv -f matroska',
      }),
    );
    expect(await probeMedia(output)).toMatchObject({
      video: { codec_name: 'h264', pix_fmt: 'yuv420p', width: 1280, height: 720 },
      audio: { codec_name: 'aac' },
    });
    expect(output.indexOf('moov')).toBeLessThan(output.indexOf('mdat'));
  });

  test('adds a 360p rendition after the video is ready', async () => {
    const { media } = await convertFile(await createVideo({ width: 480, height: 640 }));
    await server.waitForJobs();
    const { lowUrl } = await author.call(mediaRoutes.getMedia, { params: { id: media.id } });
    expect((await probeMedia(await downloadFile(lowUrl))).video).toMatchObject({
      width: 360,
      height: 480,
    });
  });

  test('copies the frames of a source that already fits', async () => {
    const source = await createVideo();
    const { output } = await convertFile(source);
    const hashFrames = video => runFfmpeg('-i input -an -f md5', video);
    expect(await hashFrames(output)).toEqual(await hashFrames(source));
  });

  test.each([
    ['copied', {}],
    ['encoded', { trimStart: 0.2 }],
  ])('removes the location from a %s video', async (_name, metadata) => {
    const source = await createVideo({
      outputOptions: '-metadata location=+48.8577+002.2950/ -f mov',
    });
    const { output } = await convertFile(source, metadata);
    expect(source.toString('latin1')).toContain('48.8577');
    expect(output.toString('latin1')).not.toMatch(/48\.8577|loci/);
  });

  test('reports the upright size of a rotated video', async () => {
    const { media } = await convertFile(await createOrientedVideo([0, 1, -1, 0]));
    expect(media).toMatchObject({ width: 160, height: 90 });
  });

  test.each([
    ['a rotation by 90°', [0, 1, -1, 0]],
    ['a rotation by 180°', [-1, 0, 0, -1]],
    ['a rotation by 270°', [0, -1, 1, 0]],
    ['a horizontal flip', [-1, 0, 0, 1]],
    ['a vertical flip', [1, 0, 0, -1]],
    ['a transposition', [0, 1, 1, 0]],
    ['an anti-transposition', [0, -1, -1, 0]],
  ])('keeps the orientation given by %s', async (_name, matrix) => {
    const source = await createOrientedVideo(matrix);
    const { output } = await convertFile(source);
    expect(await listQuadrantsByBrightness(output)).toEqual(
      await listQuadrantsByBrightness(source),
    );
  });

  test('tone-maps 10-bit HDR to 8-bit BT.709 without fading its colours', async () => {
    const source = await runFfmpeg(`
      -f lavfi -i color=red:size=64x64:duration=0.2
      -vf zscale=tin=709:pin=709:min=170m:t=arib-std-b67:p=2020:m=2020_ncl,format=yuv420p10le
      -color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc -f mp4`);
    const { media, output } = await convertFile(source);
    const [red, green] = await sharp(await downloadFile(media.posterUrl))
      .raw()
      .toBuffer();
    expect((await probeMedia(output)).video).toMatchObject({
      pix_fmt: 'yuv420p',
      color_transfer: 'bt709',
    });
    expect(green / red).toBeLessThan(0.2);
  });

  test('keeps every frame of HDR video that tags only its transfer function', async () => {
    const source = await createVideo({
      outputOptions: '-pix_fmt yuv420p10le -color_trc smpte2084',
    });
    const { output } = await convertFile(source);
    expect((await probeMedia(output)).video.nb_frames).toBe('10');
  });

  test('keeps the duration of a variable-rate video', async () => {
    const source = await createVideo({
      durationSec: 4,
      outputOptions: "-vf select='lt(t,1)+gt(t,3.4)' -fps_mode vfr -an",
    });
    expect((await convertFile(source, { trimStart: 0.5 })).media.durationSec).toBeCloseTo(3.5, 0);
  });

  test('measures a WebM that declares no duration', async () => {
    const source = await createVideo({
      durationSec: 2,
      outputOptions: '-c:v libvpx -live 1 -f webm',
    });
    expect((await probeMedia(source)).durationSec).toBeNaN();
    expect((await convertFile(source)).media.durationSec).toBeCloseTo(2, 0);
  });

  test('keeps one audio stream of a file that starts with two', async () => {
    const { output } = await convertFile(
      await createVideo({ outputOptions: '-map 1 -map 1 -map 0' }),
    );
    expect((await probeMedia(output)).streams.map(stream => stream.codec_type)).toEqual([
      'video',
      'audio',
    ]);
  });

  test('removes the sound of a muted upload', async () => {
    const { output } = await convertFile(await createVideo(), { muted: true });
    expect((await probeMedia(output)).audio).toBeUndefined();
  });

  test('stores no trimmed frame in the video or its poster', async () => {
    const { media, output } = await convertFile(
      await createColorSequence(['red', 'blue', 'lime']),
      { trimStart: 1, trimEnd: 2 },
    );
    expect(await listFrameColors(output)).toEqual(['blue']);
    expect(await readCornerColor(await downloadFile(media.posterUrl))).toBe('blue');
  });

  test('stores no frame that the source hides behind an edit list', async () => {
    const source = await runFfmpeg(
      '-ss 1 -i input -c copy -f mp4',
      await createColorSequence(['red', 'blue']),
    );
    expect(await listFrameColors(source)).toEqual(['red', 'blue']);
    expect(await listFrameColors((await convertFile(source)).output)).toEqual(['blue']);
  });

  test('takes the poster from after a black opening', async () => {
    const { media } = await convertFile(await createColorSequence(['black', 'red']));
    expect(await readCornerColor(await downloadFile(media.posterUrl))).toBe('red');
  });
});

describe('voice notes', () => {
  test('computes the waveform from the signal', async () => {
    const { waveform } = (await convertFile(await createAudio(), { purpose: 'voice' })).media;
    expect([0, 15, 31, 48, 63].map(index => waveform[index])).toEqual(
      [0, 0.5, 1, 0.5, 0].map(peak => expect.closeTo(peak, 0.7)),
    );
  });

  test.each(['-live 1 -f webm', '-f mp3', '-f wav', '-f ogg'])(
    'accepts %s',
    async outputOptions => {
      const { media } = await convertFile(await createAudio({ outputOptions }), {
        purpose: 'chat',
      });
      expect(media).toMatchObject({ kind: 'audio', durationSec: expect.closeTo(2, 0) });
    },
  );
});

describe('duration limits', () => {
  const createLongVideo = durationSec =>
    createVideo({ durationSec, frameRate: 1, width: 32, height: 32, hasAudio: false });

  test.each([
    ['reel', 181],
    ['story', 181],
    ['post', 601],
  ])('refuses a %s of %i s', async (purpose, durationSec) => {
    await expect(
      convertFile(await createLongVideo(durationSec), { purpose }),
    ).rejects.toMatchObject({ code: 'media_too_long' });
  });

  test('refuses a voice note of 301 s', async () => {
    const source = await createAudio({ durationSec: 301, outputOptions: '-f flac' });
    await expect(convertFile(source, { purpose: 'voice' })).rejects.toMatchObject({
      code: 'media_too_long',
    });
  });

  test('accepts a longer reel that is trimmed to the limit', async () => {
    const { media } = await convertFile(await createLongVideo(200), {
      purpose: 'reel',
      trimStart: 20,
    });
    expect(media.durationSec).toBe(180);
  });

  test('refuses a trim that starts after the end', async () => {
    await expect(convertFile(await createVideo(), { trimStart: 5 })).rejects.toMatchObject({
      code: 'media_invalid_trim',
    });
  });
});

describe('refused files', () => {
  const zeroFileTail = mp4 => mp4.fill(0, mp4.indexOf('mdat') + Math.floor(mp4.length / 10));

  /** Rewrites the size in the IHDR chunk, and the chunk's checksum. */
  async function createOversizedPng() {
    const png = await createTwoColorImage();
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(20_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }
  const createDetailedJpeg = () => runFfmpeg('-f lavfi -i testsrc2 -frames:v 1 -f mjpeg');
  const createDetailedHeic = async () =>
    createHeic(await createDetailedJpeg(), { width: 320, height: 240 });

  test.each([
    ['an empty file', 'post', 'media_empty', () => Buffer.alloc(0)],
    ['text', 'post', 'media_unsupported', () => Buffer.from('Not a picture.\n'.repeat(50))],
    ['an SVG', 'post', 'media_unsupported', () => Buffer.from('<svg width="9" height="9"/>')],
    [
      'a concat script',
      'reel',
      'media_unsupported',
      () => Buffer.from('ffconcat version 1.0\nfile other.mp4\n'),
    ],
    ['a truncated JPEG', 'post', 'media_damaged', () => createDetailedJpeg().then(truncateFile)],
    ['a truncated HEIC', 'post', 'media_damaged', () => createDetailedHeic().then(truncateFile)],
    [
      'a truncated fast-start MP4',
      'reel',
      'media_damaged',
      () => createVideo({ durationSec: 3 }).then(truncateFile),
    ],
    [
      'an MP4 without its index',
      'reel',
      'media_damaged',
      () => createVideo({ outputOptions: '-movflags -faststart' }).then(truncateFile),
    ],
    [
      'a truncated Matroska file',
      'reel',
      'media_damaged',
      () => createVideo({ outputOptions: '-f matroska' }).then(truncateFile),
    ],
    [
      'a video that ends in zeros',
      'reel',
      'media_damaged',
      () => createVideo({ durationSec: 3 }).then(zeroFileTail),
    ],
    [
      'a recording that ends in zeros',
      'voice',
      'media_damaged',
      () => createAudio({ outputOptions: '-movflags +faststart' }).then(zeroFileTail),
    ],
    ['400 megapixels', 'post', 'media_too_many_pixels', createOversizedPng],
    [
      'a photo above 50 MB',
      'post',
      'photo_too_large',
      async () => Buffer.concat([await createPhoto()], MAX_FILE_BYTES.photo + 1),
    ],
    ['a recording', 'reel', 'media_no_video', () => createAudio()],
    ['a photo', 'reel', 'media_no_video', () => createPhoto()],
    ['a silent video', 'voice', 'media_no_audio', () => createVideo({ hasAudio: false })],
    ['a video', 'avatar', 'media_not_photo', () => createVideo()],
  ])('%s for a %s fails with %s', async (_name, purpose, code, createSource) => {
    await expect(convertFile(await createSource(), { purpose })).rejects.toMatchObject({ code });
  });
});
