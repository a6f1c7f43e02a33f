// Writes both phones' icons, launch logos and colors from the theme: npx tsx dev/icons/main.ts
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { LOGO_SVG } from '../../src/shared/theme/logo';
import { colors } from '../../src/shared/theme/tokens';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Afterglow/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

interface Artwork {
  sizePoints: number;
  logoFraction: number;
  isOpaque?: boolean;
}

const APP_ICON = { sizePoints: 48, logoFraction: 0.68, isOpaque: true };
const LAUNCH_LOGO = { sizePoints: 96, logoFraction: 1 };
const NOTIFICATION_ICON = { sizePoints: 24, logoFraction: 1 };
// Launchers may mask all but the central 66 points of an adaptive icon.
const ADAPTIVE_FOREGROUND = { sizePoints: 108, logoFraction: 0.46 };

async function writeOutput(filePath: string, content: string | Buffer): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

async function writeArtwork(filePath: string, artwork: Artwork, scale: number): Promise<void> {
  const size = Math.round(artwork.sizePoints * scale);
  const logoSize = size * artwork.logoFraction;
  const inset = (size - logoSize) / 2;
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">` +
    `<svg x="${inset}" y="${inset}" width="${logoSize}" height="${logoSize}">${LOGO_SVG}</svg></svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  if (artwork.isOpaque) image.flatten({ background: colors.background });
  await writeOutput(filePath, await image.png().toBuffer());
}

async function writeAssetContents(assetName: string, contents: object): Promise<void> {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  await writeOutput(`${IOS_ASSETS}/${assetName}/Contents.json`, `${json}\n`);
}

async function writeAndroidResources(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
    await writeArtwork(`${mipmaps}/ic_launcher.png`, APP_ICON, scale);
    await writeArtwork(`${mipmaps}/ic_launcher_foreground.png`, ADAPTIVE_FOREGROUND, scale);
    await writeArtwork(`${drawables}/ic_notification.png`, NOTIFICATION_ICON, scale);
    await writeArtwork(`${drawables}/launch_logo.png`, LAUNCH_LOGO, scale);
  }
  const colorElements = (['background', 'accent'] as const)
    .map(name => `    <color name="${name}">${colors[name]}</color>\n`)
    .join('');
  await writeOutput(
    `${ANDROID_RESOURCES}/values/colors.xml`,
    `<resources>\n${colorElements}</resources>\n`,
  );
}

async function writeIosAssets(): Promise<void> {
  const storeIcon = { ...APP_ICON, sizePoints: 1024 };
  await writeArtwork(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, storeIcon, 1);
  await writeAssetContents('AppIcon.appiconset', {
    images: [{ filename: 'AppIcon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  });

  const images = [];
  for (const scale of IOS_SCALES) {
    const filename = `LaunchLogo@${scale}x.png`;
    await writeArtwork(`${IOS_ASSETS}/LaunchLogo.imageset/${filename}`, LAUNCH_LOGO, scale);
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeAssetContents('LaunchLogo.imageset', { images });

  const [red, green, blue] = [1, 3, 5].map(
    start => `0x${colors.background.slice(start, start + 2).toUpperCase()}`,
  );
  const color = { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
  await writeAssetContents('Background.colorset', { colors: [{ idiom: 'universal', color }] });
}

await writeAndroidResources();
await writeIosAssets();
