import {
  drawCircle,
  drawGlow,
  drawRectangle,
  drawRing,
  fillGradient,
  fillPath,
  mixColors,
  pickItem,
  transformShape,
  repeatAroundOrigin,
  repeatShape,
  SCENE_HEIGHT,
  strokePath,
  traceArea,
  type Artwork,
  type Random,
} from './drawing';
import { drawStars, type Palette } from './sky';

interface Inks {
  paper: string;
  tint: string;
  accent: string;
  bright: string;
  dark: string;
}

export const INKS = {
  terracotta: {
    paper: '#f6ead8',
    tint: '#ecc5a4',
    accent: '#c85a38',
    bright: '#e8a63c',
    dark: '#2f5545',
  },
  cobalt: {
    paper: '#f5efe2',
    tint: '#f4bfb8',
    accent: '#2349b5',
    bright: '#f6b52e',
    dark: '#172a4d',
  },
  forest: {
    paper: '#143a36',
    tint: '#20544a',
    accent: '#f09f88',
    bright: '#f6d37c',
    dark: '#9ccba4',
  },
  primary: {
    paper: '#f3ead7',
    tint: '#2a7f8e',
    accent: '#e0452f',
    bright: '#f4b223',
    dark: '#1b2442',
  },
} satisfies Record<string, Inks>;

function drawBranch(random: Random, inks: Inks): string {
  const drawLeaf = () =>
    fillPath(
      'M0 0C-27-28-21-70 0-100C21-70 27-28 0 0',
      mixColors(inks.dark, inks.tint, random(0, 0.4)),
    ) + strokePath('M0-6V-76', inks.paper, 1.4, 0.5);
  const leaves = repeatShape(9, index =>
    transformShape(
      drawLeaf(),
      0,
      -150 - index * 30,
      (index % 2 ? 1 : -1) * random(40, 58),
      1 - index * 0.04,
    ),
  );
  return (
    strokePath('M0 0V-410', inks.dark, 4) + leaves + transformShape(drawLeaf(), 0, -405, 0, 0.7)
  );
}

function drawFlower(random: Random, inks: Inks): string {
  const petal = fillPath(
    'M0 0C-26-35-20-76 0-78C20-76 26-35 0 0',
    pickItem(random, [inks.accent, inks.bright, '#fffaf0']),
  );
  const head =
    repeatAroundOrigin(10, petal) +
    drawCircle(0, 0, 21, '#5a3420') +
    repeatAroundOrigin(9, drawCircle(0, 13, 2.2, inks.bright));
  const height = random(330, 460);
  return (
    strokePath(`M0 0Q-24-200 0 ${-height}`, inks.dark, 5) +
    transformShape(head, 0, -height, random(0, 36), random(0.8, 1.1))
  );
}

export function createBotanicalPoster(inks: Inks, plant: 'branches' | 'flowers'): Artwork {
  const vase =
    fillPath(
      'M-44 0H44C30 60 122 80 118 165C116 220 80 250 58 250H-58C-80 250-116 220-118 165C-122 80-30 60-44 0',
      inks.accent,
    ) +
    repeatShape(3, index =>
      strokePath(
        `M-96 ${140 + index * 22}q16-14 32 0t32 0t32 0t32 0t32 0t32 0`,
        inks.paper,
        4,
        0.85,
      ),
    );
  return ({ width, random }) => {
    const drawStems = (angles: number[], drawStem: typeof drawBranch, scale: number) =>
      angles.map(degrees =>
        transformShape(drawStem(random, inks), width / 2, 670, degrees, scale * random(0.92, 1.08)),
      );
    return {
      backdrop: [
        drawRectangle(0, 0, width, SCENE_HEIGHT, inks.paper),
        transformShape(fillPath('M-270 0V-480a270 270 0 0 1 540 0V0Z', inks.tint), width / 2, 840),
        drawCircle(width / 2 + 205, 190, 84, inks.bright),
        drawRectangle(0, 840, width, 160, mixColors(inks.tint, inks.accent, 0.25)),
        ...(plant === 'branches'
          ? drawStems([-29, -2, 27], drawBranch, 1.08)
          : [
              ...drawStems([-42, 42, 2], drawBranch, 0.72),
              ...drawStems([-27, 26, -9, 10], drawFlower, 1),
            ]),
        transformShape(vase, width / 2, 650),
      ],
    };
  };
}

/** Each tile is 100 units square and centered on the origin. */
const TILE_SHAPES: ((color: string) => string)[] = [
  color => fillPath('M-50-50H50A100 100 0 0 1-50 50Z', color),
  color => fillPath('M-50 0a50 50 0 0 1 100 0ZM-50 50a50 50 0 0 1 100 0Z', color),
  color => fillPath('M-50 50A100 100 0 0 1 50-50A100 100 0 0 1-50 50', color),
  color => drawRing(0, 0, 32, color, 14) + drawCircle(0, 0, 11, color),
  color => fillPath('M-50-50L50 50H-50Z', color),
  color => repeatShape(3, index => drawRectangle(-50, -50 + index * 33.3, 100, 16.6, color)),
  color => drawCircle(0, 0, 50, color),
];

export function createTilePoster(inks: Inks, columnCount: number): Artwork {
  const colors = Object.values(inks);
  return ({ width, random }) => {
    const tileSize = width / columnCount;
    const tiles = repeatShape(columnCount * Math.ceil(SCENE_HEIGHT / tileSize), index => {
      const background = pickItem(random, colors);
      const foreground = pickItem(
        random,
        colors.filter(color => color !== background),
      );
      const tile =
        drawRectangle(-50, -50, 100.4, 100.4, background) +
        pickItem(random, TILE_SHAPES)(foreground);
      return transformShape(
        tile,
        ((index % columnCount) + 0.5) * tileSize,
        (Math.floor(index / columnCount) + 0.5) * tileSize,
        pickItem(random, [0, 90, 180, 270]),
        tileSize / 100,
      );
    });
    return { backdrop: [drawRectangle(0, 0, width, SCENE_HEIGHT, inks.paper), tiles] };
  };
}

export function createRecordPoster(inks: Inks): Artwork {
  const record =
    drawCircle(0, 0, 250, '#15151f') +
    repeatShape(14, index => drawRing(0, 0, 105 + index * 10, '#30303f', 1.5)) +
    repeatAroundOrigin(2, fillPath('M0 0L120-214A245 245 0 0 1 205-134Z', '#fff', 0.1)) +
    drawCircle(0, 0, 86, inks.accent) +
    fillPath('M-62 0a62 62 0 0 1 124 0Z', inks.bright) +
    drawCircle(0, 0, 8, inks.paper);
  const toneArm =
    drawCircle(250, -290, 42, inks.dark) +
    strokePath('M256-340L232 10L160 110', '#e8e6e0', 12) +
    strokePath('M168 98L138 140', inks.bright, 28);
  const halos = [inks.tint, inks.accent, inks.bright, inks.paper].map((color, index) =>
    drawCircle(0, 0, 570 - index * 88, color),
  );
  return ({ width }) => ({
    backdrop: [
      drawRectangle(0, 0, width, SCENE_HEIGHT, inks.dark),
      transformShape(halos.join('') + record + toneArm, width / 2, 500, 0, width / 800),
    ],
  });
}

export function createPlanetPoster(palette: Palette): Artwork {
  const drawRingHalf = (sweepFlag: number) =>
    strokePath(`M-290 0A290 62 0 0 ${sweepFlag} 290 0`, palette.light, 13) +
    strokePath(`M-325 0A325 82 0 0 ${sweepFlag} 325 0`, palette.horizon, 5);
  const planet =
    drawGlow(0, 0, 520, palette.horizon) +
    drawRingHalf(1) +
    fillGradient('M-175 0a175 175 0 0 1 350 0a175 175 0 0 1-350 0', [
      palette.light,
      palette.horizon,
      palette.far,
      palette.zenith,
    ]) +
    drawRingHalf(0);
  const robot =
    drawGlow(0, -104, 80, '#ffd98a') +
    strokePath('M0-70V-100M-14-14V6M14-14V6', '#dfe3f5', 6) +
    drawRectangle(-32, -72, 64, 60, '#f4f1ff', 18) +
    drawRectangle(-22, -60, 44, 24, palette.near, 11) +
    drawCircle(-8, -48, 4, '#8fe3ff') +
    drawCircle(10, -48, 4, '#8fe3ff') +
    drawCircle(0, -104, 8, '#ffd98a');
  return canvas => {
    const { width } = canvas;
    const hills = [0.2, 0.6, 1].map(proximity =>
      fillPath(
        traceArea(
          width,
          x => 690 + proximity * 200 + Math.sin(x / 130 + proximity * 9) * (46 - proximity * 38),
        ),
        mixColors(palette.far, palette.near, proximity),
      ),
    );
    return {
      backdrop: [
        fillGradient(`M0 0H${width}V${SCENE_HEIGHT}H0Z`, [
          palette.zenith,
          palette.sky,
          palette.horizon,
        ]),
        drawStars(canvas, 750),
        transformShape(planet, width * 0.54, 370, -18, width / 800),
        ...hills,
        transformShape(robot, width * 0.3, 890),
      ],
    };
  };
}
