import {
  drawGlow,
  fillGradient,
  fillPath,
  mixColors,
  transformShape,
  repeatShape,
  SCENE_HEIGHT,
  strokePath,
  traceArea,
  type Artwork,
  type Canvas,
  type Random,
} from './drawing';
import {
  drawAurora,
  drawLightSource,
  drawReflection,
  drawSky,
  PALETTES,
  type Palette,
} from './sky';

const PINE_PATH =
  'M0-100L9-74H5L15-50H9L21-26H13L27-3H3V14H-3V-3H-27L-13-26H-21L-9-50H-15L-5-74H-9Z';

/** Sums triangle waves of falling wavelength, which gives peaks with rough slopes. */
function createRidge(random: Random, baseY: number, amplitude: number): (x: number) => number {
  const octaves = [1, 2.3, 5.1, 11.7, 24].map(frequency => ({ frequency, phase: random(0, 7) }));
  return x =>
    octaves.reduce(
      (y, { frequency, phase }) =>
        y + (Math.asin(Math.sin((x * frequency) / 95 + phase)) * amplitude) / frequency ** 1.1,
      baseY,
    );
}

function drawForest(
  { layerWidth, random }: Canvas,
  baseY: number,
  treeScale: number,
  color: string,
): string {
  const getY = createRidge(random, baseY, 14);
  const spacing = 34 * treeScale;
  const trees = repeatShape(layerWidth / spacing + 1, index => {
    const x = (index + random(-0.5, 0.5)) * spacing;
    return transformShape(fillPath(PINE_PATH, color), x, getY(x), 0, treeScale * random(0.5, 1.2));
  });
  return (
    fillPath(
      traceArea(layerWidth, x => getY(x) - 10 * treeScale),
      color,
    ) + trees
  );
}

function drawRange(
  canvas: Canvas,
  palette: Palette,
  baseY: number,
  proximity: number,
  bottomY = baseY + 260,
): string {
  const color = mixColors(palette.far, palette.near, proximity);
  const path = traceArea(
    canvas.layerWidth,
    createRidge(canvas.random, baseY, 40 - proximity * 36),
    bottomY,
  );
  return fillGradient(path, [color, mixColors(color, palette.horizon, 0.65 - proximity * 0.4)]);
}

export function createMountains(palette: Palette): Artwork {
  return canvas => ({
    backdrop: [
      drawSky(canvas, palette, 560),
      drawLightSource(palette, canvas.width * canvas.random(0.45, 0.72), 560),
      drawRange(canvas, palette, 530, 0),
    ],
    layers: [
      drawRange(canvas, palette, 625, 0.2),
      drawRange(canvas, palette, 720, 0.42),
      drawForest(canvas, 850, 0.6, mixColors(palette.far, palette.near, 0.72)),
      drawForest(canvas, 970, 1.5, palette.near),
    ],
  });
}

export function createAurora(): Artwork {
  const palette = PALETTES.polar;
  const tent =
    drawGlow(0, -25, 190, '#ffb257') +
    fillPath('M-70 0L-15-78L45-70L92 0Z', '#e9772e') +
    fillPath('M-70 0L-15-78L34 0Z', '#ffc56b') +
    fillPath('M-34 0L-15-56L2 0Z', '#fff3cf');
  return canvas => ({
    backdrop: [drawSky(canvas, palette, 700), drawAurora(canvas)],
    layers: [
      drawRange(canvas, palette, 650, 0),
      drawRange(canvas, palette, 740, 0.45),
      drawForest(canvas, 870, 1.05, palette.near) +
        transformShape(tent, canvas.layerWidth * 0.42, 925),
    ],
  });
}

export function createLake(palette: Palette): Artwork {
  const shoreY = 620;
  const canoe =
    fillPath(
      'M-70-12Q0 2 70-12Q58 12 0 12Q-58 12-70-12M-10-3L-7-34Q0-40 7-34L11-3M0-56a8 8 0 1 0 .1 0',
      palette.near,
    ) +
    strokePath('M-14-36L32 20', palette.near, 3) +
    strokePath('M-90 20H60M-50 30H95', palette.light, 2, 0.4);
  return canvas => {
    const { width } = canvas;
    const ranges =
      drawRange(canvas, palette, 450, 0.05, shoreY) +
      drawRange(canvas, palette, 520, 0.35, shoreY) +
      drawRange(canvas, palette, 585, 0.8, shoreY);
    return {
      backdrop: [
        drawSky(canvas, palette, 500),
        drawLightSource(palette, width * 0.62, 490),
        fillGradient(`M0 ${shoreY}H${width}V${SCENE_HEIGHT}H0Z`, [
          palette.horizon,
          palette.sky,
          palette.zenith,
        ]),
        ranges,
        `<g opacity=".5" transform="translate(0 ${shoreY * 2}) scale(1 -1)">${ranges}</g>`,
        drawReflection(canvas, palette.light, width * 0.62, shoreY),
        transformShape(canoe, width * 0.32, 870),
      ],
    };
  };
}

export function createSea(palette: Palette): Artwork {
  const horizonY = 540;
  const boat =
    fillPath('M-48 0H52L36 17H-36Z', palette.near) +
    fillPath('M-2-6V-128Q-18-60-50-6Z', '#fffaf0') +
    fillPath('M4-6V-108Q38-60 46-6Z', '#f2644b');
  return canvas => {
    const { width, layerWidth, random } = canvas;
    return {
      backdrop: [
        drawSky(canvas, palette, horizonY),
        drawLightSource(palette, width * 0.62, horizonY + 60),
        fillGradient(`M0 ${horizonY}H${width}V800H0Z`, [
          mixColors(palette.far, palette.horizon, 0.4),
          palette.far,
        ]),
        drawReflection(canvas, palette.light, width * 0.62, horizonY),
        transformShape(boat, width * 0.28, 610, -3),
      ],
      layers: [0.2, 0.45, 0.7, 0.95].map(proximity => {
        const phase = random(0, 7);
        const getY = (x: number) =>
          630 +
          proximity * 310 +
          Math.sin(x / (35 + proximity * 50) + phase) * (5 + proximity * 20) +
          Math.sin(x / 150 + phase * 2) * 12;
        const color = mixColors(palette.far, palette.near, proximity);
        const foam = traceArea(layerWidth, x => getY(x) - 5 - Math.sin(x / 43 + phase) * 5);
        return (
          fillPath(foam, palette.light, 0.7) +
          fillGradient(traceArea(layerWidth, getY), [color, palette.near])
        );
      }),
    };
  };
}

export function createDunes(palette: Palette): Artwork {
  return canvas => ({
    backdrop: [drawSky(canvas, palette, 580), drawLightSource(palette, canvas.width * 0.66, 560)],
    layers: [0, 0.3, 0.6, 0.9].map(proximity => {
      const color = mixColors(palette.far, palette.near, proximity);
      const dune =
        fillGradient('M-420 190C-220 150-110 30 0 0C130 20 230 150 440 190V420H-420Z', [
          mixColors(color, palette.horizon, 0.4),
          color,
          color,
        ]) +
        fillGradient(
          'M0 0C-110 30-220 150-420 190V420H60C190 250-130 190-30 100C20 55 30 25 0 0Z',
          [
            mixColors(color, '#3a1140', 0.42),
            `${mixColors(color, '#3a1140', 0.2)}cc`,
            `${color}00`,
          ],
        );
      const scale = 0.55 + proximity * 0.8;
      const spacing = 520 * scale;
      const startX = canvas.layerWidth + canvas.random(0.1, 0.9) * spacing;
      return repeatShape(startX / spacing + 1, index =>
        transformShape(
          dune,
          startX - index * spacing,
          500 + proximity * 330 + canvas.random(-20, 20),
          0,
          scale,
        ),
      );
    }),
  });
}
