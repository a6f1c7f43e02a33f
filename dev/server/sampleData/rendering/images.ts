import sharp, { type Sharp } from 'sharp';
import { createRandom, SCENE_HEIGHT, type Artwork } from '../artwork';

interface ImageSize {
  width: number;
  height: number;
}

export const IMAGE_SIZES = {
  avatar: { width: 400, height: 400 },
  feed: { width: 960, height: 1200 },
  fullScreen: { width: 720, height: 1280 },
} satisfies Record<string, ImageSize>;

export function getSceneWidth({ width, height }: ImageSize): number {
  return (width * SCENE_HEIGHT) / height;
}

export function rasterizeShapes(shapes: string[], size: ImageSize): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" viewBox="0 0 ${getSceneWidth(size)} ${SCENE_HEIGHT}">${shapes.join('')}</svg>`;
  return sharp(Buffer.from(svg));
}

export function renderPhoto(artwork: Artwork, size: ImageSize, seed = 1): Promise<Buffer> {
  const width = getSceneWidth(size);
  const { backdrop, layers = [] } = artwork({
    width,
    layerWidth: width,
    random: createRandom(seed),
  });
  return rasterizeShapes([...backdrop, ...layers], size)
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
