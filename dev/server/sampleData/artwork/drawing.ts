/** Every scene is drawn this many units high, whatever its size in pixels. */
export const SCENE_HEIGHT = 1000;

export type Random = (min: number, max: number) => number;

export interface Canvas {
  /** The visible width. */
  width: number;
  /** The width that layers fill. In a clip it exceeds `width`, so that they can scroll. */
  layerWidth: number;
  random: Random;
}

/** SVG fragments: a fixed backdrop, and parallax layers from far to near. */
export interface Scene {
  backdrop: string[];
  layers?: string[];
}

export type Artwork = (canvas: Canvas) => Scene;

/** A linear congruential generator, so that a seed always gives the same picture. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 2654435761);
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random(0, items.length))] as Item;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: Math.ceil(count) }, (_, index) => drawShape(index)).join('');
}

export function repeatAroundOrigin(count: number, shape: string): string {
  return repeatShape(count, index => transformShape(shape, 0, 0, (360 * index) / count));
}

export function transformShape(
  shape: string,
  x: number,
  y: number,
  degrees = 0,
  scale = 1,
): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${shape}</g>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
  opacity = 1,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  cornerRadius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function fillPath(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawRing(
  x: number,
  y: number,
  radius: number,
  color: string,
  width: number,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

/** `colors` are spaced evenly from the top of `path` to its bottom. */
export function fillGradient(path: string, colors: string[]): string {
  const id = `gradient${colors.join('').replaceAll('#', '-')}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>${fillPath(path, `url(#${id})`)}`;
}

export function drawGlow(x: number, y: number, radius: number, color: string): string {
  const id = `glow-${color.slice(1)}`;
  const stops = repeatShape(
    7,
    index =>
      `<stop offset="${index / 6}" stop-color="${color}" stop-opacity="${0.75 * (1 - index / 6) ** 2.5}"/>`,
  );
  return `<radialGradient id="${id}">${stops}</radialGradient>${drawCircle(x, y, radius, `url(#${id})`)}`;
}

/** Interpolates between two #rrggbb colors. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map(offset => {
    const readChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(readChannel(from) * (1 - fraction) + readChannel(to) * fraction);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** Returns the path of the area between the curve `getY` and `bottomY`. */
export function traceArea(
  width: number,
  getY: (x: number) => number,
  bottomY = SCENE_HEIGHT,
): string {
  const points = repeatShape(width / 3 + 2, index => `L${index * 3} ${getY(index * 3).toFixed(1)}`);
  return `M0 ${bottomY}${points}V${bottomY}Z`;
}
