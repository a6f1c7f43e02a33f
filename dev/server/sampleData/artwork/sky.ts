import {
  drawCircle,
  drawGlow,
  drawRectangle,
  fillGradient,
  transformShape,
  repeatShape,
  strokePath,
  SCENE_HEIGHT,
  type Canvas,
} from './drawing';

export interface Palette {
  zenith: string;
  sky: string;
  horizon: string;
  light: string;
  /** The colors of the farthest and the nearest layer. */
  far: string;
  near: string;
  isNight?: boolean;
}

export const PALETTES = {
  dawn: {
    zenith: '#5a67b0',
    sky: '#f0a3ae',
    horizon: '#ffe2b0',
    light: '#fff8e0',
    far: '#b583b5',
    near: '#1c1a47',
  },
  sunset: {
    zenith: '#33206b',
    sky: '#e2527a',
    horizon: '#ffc069',
    light: '#fff1c2',
    far: '#b8467f',
    near: '#1b0f3a',
  },
  mist: {
    zenith: '#78b7bd',
    sky: '#c6e2d5',
    horizon: '#fbf2d2',
    light: '#fffdf0',
    far: '#6fb0a6',
    near: '#0a2e36',
  },
  desert: {
    zenith: '#2f8197',
    sky: '#a5cdc4',
    horizon: '#ffdfae',
    light: '#fffae6',
    far: '#f7b267',
    near: '#b5432a',
  },
  lagoon: {
    zenith: '#2b8bd0',
    sky: '#8fd3ec',
    horizon: '#fdf3d9',
    light: '#fffef2',
    far: '#48c6cc',
    near: '#07497a',
  },
  night: {
    zenith: '#070a2b',
    sky: '#232a70',
    horizon: '#8a68b8',
    light: '#f6eedb',
    far: '#47449a',
    near: '#080a24',
    isNight: true,
  },
  neon: {
    zenith: '#120a38',
    sky: '#65217f',
    horizon: '#ff7d86',
    light: '#ffe0c4',
    far: '#8a3590',
    near: '#0e0828',
    isNight: true,
  },
  polar: {
    zenith: '#040a22',
    sky: '#0b2c4d',
    horizon: '#2a8a8c',
    light: '#e2fff4',
    far: '#245d7d',
    near: '#030c1c',
    isNight: true,
  },
} satisfies Record<string, Palette>;

export function drawStars({ width, random }: Canvas, bottomY: number): string {
  return repeatShape(170, () =>
    drawCircle(random(0, width), random(0, bottomY), random(0.5, 1.7), '#fff', random(0.2, 0.9)),
  );
}

function drawClouds({ width, random }: Canvas, color: string): string {
  const cloud =
    drawRectangle(-110, 0, 220, 20, color, 10) +
    drawRectangle(-60, -16, 120, 26, color, 13) +
    drawRectangle(-10, 14, 170, 16, color, 8);
  const clouds = repeatShape(4, index =>
    transformShape(
      cloud,
      width * ((index % 2) * 0.66 + random(0.02, 0.3)),
      120 + index * 72,
      0,
      random(0.6, 1.15),
    ),
  );
  return `<g opacity=".3">${clouds}</g>`;
}

function drawBirds({ width, random }: Canvas, color: string): string {
  const bird = strokePath('M-13-3Q-6-9 0 0Q6-9 13-3', color, 2.2, 0.7);
  return repeatShape(5, index =>
    transformShape(
      bird,
      width * 0.18 + index * 30,
      270 - index * 12 + random(-24, 24),
      random(-20, 10),
      random(0.6, 1.1),
    ),
  );
}

export function drawSky(canvas: Canvas, palette: Palette, horizonY: number): string {
  return (
    drawRectangle(0, 0, canvas.width, SCENE_HEIGHT, palette.horizon) +
    fillGradient(`M0 0H${canvas.width}V${horizonY}H0Z`, [
      palette.zenith,
      palette.sky,
      palette.horizon,
    ]) +
    (palette.isNight
      ? drawStars(canvas, horizonY * 0.8)
      : drawClouds(canvas, palette.light) + drawBirds(canvas, palette.near))
  );
}

/** Draws a low sun, or a high moon for a night palette. */
export function drawLightSource(palette: Palette, x: number, horizonY: number): string {
  const { light, far, isNight } = palette;
  if (!isNight)
    return transformShape(
      drawGlow(0, 0, 400, light) + drawCircle(0, 0, 70, light),
      x,
      horizonY - 150,
    );
  const craters =
    drawCircle(-16, -14, 12, far, 0.13) +
    drawCircle(18, 10, 16, far, 0.11) +
    drawCircle(-12, 26, 7, far, 0.13);
  return transformShape(drawGlow(0, 0, 220, light) + drawCircle(0, 0, 54, light) + craters, x, 220);
}

export function drawAurora({ width, random }: Canvas): string {
  const curtains = ['#9d7bff', '#3fe0d0', '#72ffb0'].map((color, curtainIndex) => {
    const phase = random(0, 6);
    return repeatShape(width / 4, index => {
      const x = index * 4;
      const bottomY = 330 + curtainIndex * 95 + Math.sin(x / 120 + phase) * 55 - x * 0.16;
      const height = 220 + Math.sin(x / 37 + phase) * 35 + random(0, 45);
      return fillGradient(
        `M${x} ${bottomY}h7v${-height}h-7Z`,
        ['00', '08', '14', '24', '3c', '5c', '88', '00'].map(alpha => color + alpha),
      );
    });
  });
  return `<filter id="aurora"><feGaussianBlur stdDeviation="3"/></filter><g filter="url(#aurora)">${curtains.join('')}</g>`;
}

export function drawReflection({ random }: Canvas, color: string, x: number, topY: number): string {
  return repeatShape(30, index => {
    const length = random(25, 90) + index * 3;
    return strokePath(
      `M${x - length / 2 + random(-22, 22)} ${topY + 5 + index * 8}h${length}`,
      color,
      2.6,
      0.85 - index / 38,
    );
  });
}
