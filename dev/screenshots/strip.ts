import sharp from 'sharp';

const GAP = 28;
const BEZEL_WIDTH = 5;
const CORNER_RADIUS = 42;
const BACKGROUND_COLOR = '#070b28';
const BEZEL_COLOR = '#2e3351';

/** Returns a JPEG of equally sized screenshots side by side, each in a rounded bezel. */
export async function composeStrip(screenshots: Buffer[]): Promise<Buffer> {
  const screen = await sharp(screenshots[0]).metadata();
  const getLeft = (index: number) => GAP + index * (screen.width + GAP);
  const width = getLeft(screenshots.length);
  const height = screen.height + 2 * GAP;
  const outlines = screenshots
    .map(
      (_, index) =>
        `<rect x="${getLeft(index)}" y="${GAP}" width="${screen.width}" height="${screen.height}" rx="${CORNER_RADIUS}"/>`,
    )
    .join('');
  const frame = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <mask id="surround"><rect width="100%" height="100%" fill="#fff"/>${outlines}</mask>
    <rect width="100%" height="100%" fill="${BACKGROUND_COLOR}" mask="url(#surround)"/>
    <g fill="none" stroke="${BEZEL_COLOR}" stroke-width="${BEZEL_WIDTH}">${outlines}</g>
  </svg>`;

  return sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
    .composite([
      ...screenshots.map((input, index) => ({ input, left: getLeft(index), top: GAP })),
      { input: Buffer.from(frame) },
    ])
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4', mozjpeg: true })
    .toBuffer();
}
