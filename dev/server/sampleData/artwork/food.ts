import {
  drawCircle,
  drawRectangle,
  drawRing,
  fillPath,
  mixColors,
  pickItem,
  transformShape,
  repeatAroundOrigin,
  repeatShape,
  SCENE_HEIGHT,
  strokePath,
  type Artwork,
  type Random,
} from './drawing';

const LEAF =
  fillPath('M0 0C-26-20-20-58 0-78C20-58 26-20 0 0', '#3f8a4f') +
  strokePath('M0-4V-60', '#a5d69a', 2);
const BLUEBERRY =
  drawCircle(0, 0, 17, '#343d7c') +
  drawCircle(-4, -5, 9, '#6c79bd', 0.55) +
  drawCircle(2, 2, 4, '#1b1f47');
const RASPBERRY =
  drawCircle(0, 0, 24, '#a3173d') +
  repeatAroundOrigin(9, drawCircle(0, 19, 8, '#dc3259')) +
  repeatAroundOrigin(5, drawCircle(0, 8, 6, '#f25f7f'));

function drawPlate(radius: number, color: string): string {
  return (
    drawCircle(radius * 0.05, radius * 0.08, radius * 1.01, '#1a1020', 0.2) +
    drawCircle(0, 0, radius, color) +
    drawRing(0, 0, radius * 0.92, mixColors(color, '#8a7a6a', 0.25), 2)
  );
}

function drawNapkin(color: string): string {
  const stripes = repeatShape(
    8,
    index =>
      drawRectangle(index * 52 + 12, 0, 26, 416, `${color}66`) +
      drawRectangle(0, index * 52 + 12, 416, 26, `${color}66`),
  );
  return drawRectangle(0, 0, 416, 416, '#fbf5e9') + stripes;
}

/** `drawDishes` draws around the origin, within 800 units of width. */
function createFlatLay(tableColor: string, drawDishes: (random: Random) => string[]): Artwork {
  return ({ width, random }) => ({
    backdrop: [
      drawRectangle(0, 0, width, SCENE_HEIGHT, tableColor),
      repeatShape(400, () =>
        drawCircle(random(0, width), random(0, SCENE_HEIGHT), random(0.6, 2.2), '#fff', 0.16),
      ),
      transformShape(drawDishes(random).join(''), width / 2, SCENE_HEIGHT / 2, 0, width / 800),
    ],
  });
}

export function createBerryTart(): Artwork {
  return createFlatLay('#9db9ac', random => [
    transformShape(drawNapkin('#d8574f'), -470, 110, -16),
    drawPlate(325, '#fdfaf3'),
    repeatAroundOrigin(30, drawCircle(0, 246, 28, '#d3934a')),
    drawCircle(0, 0, 250, '#e5ae66'),
    drawCircle(0, 0, 228, '#fff0c8'),
    repeatAroundOrigin(21, transformShape(RASPBERRY, 0, 195)),
    repeatAroundOrigin(25, transformShape(BLUEBERRY, 0, 146)),
    repeatAroundOrigin(11, transformShape(RASPBERRY, 0, 98)),
    repeatAroundOrigin(8, transformShape(BLUEBERRY, 0, 50)),
    repeatAroundOrigin(3, transformShape(LEAF, 0, 0, 20, 0.8)),
    repeatShape(260, () =>
      drawCircle(random(-165, 165), random(-165, 165), random(0.6, 1.6), '#fff', 0.8),
    ),
    repeatShape(11, index =>
      transformShape(
        pickItem(random, [BLUEBERRY, RASPBERRY, LEAF]),
        -40 + index * 38,
        (index % 2 ? 1 : -1) * random(370, 450),
        random(0, 360),
      ),
    ),
  ]);
}

export function createRamen(): Artwork {
  const egg =
    fillPath('M0-68C52-66 66 62 0 62C-66 62-52-66 0-68', '#fff8ea') +
    drawCircle(0, 10, 29, '#f9a81b') +
    drawCircle(2, 12, 18, '#ee8212');
  const mushroom =
    drawCircle(0, 0, 42, '#5f3a26') + repeatAroundOrigin(3, strokePath('M-21 0H21', '#ecd5b0', 6));
  const noodles = repeatShape(6, index => {
    const radius = 22 + index * 12;
    const arc = `M${-radius} 0a${radius} ${radius} 0 0 1 ${radius * 2} 0`;
    return strokePath(arc, '#d39c44', 13) + strokePath(arc, '#fbe09a', 9);
  });
  return createFlatLay('#1f3550', random => [
    transformShape(drawNapkin('#3d6796'), 60, -600, 20),
    drawPlate(325, '#c9402f'),
    drawCircle(0, 0, 292, '#f8eedb'),
    drawCircle(0, 0, 268, '#cf8236'),
    repeatShape(60, () =>
      transformShape(
        drawCircle(0, random(170, 254), random(3, 9), '#f6c05c', 0.7),
        0,
        0,
        random(0, 360),
      ),
    ),
    repeatShape(2, index =>
      transformShape(
        drawRectangle(-60, -310, 120, 190, index ? '#27402e' : '#1b3023', 5),
        0,
        0,
        -42 + index * 20,
      ),
    ),
    repeatShape(14, () =>
      transformShape(noodles, random(-115, 90), random(-110, 100), random(0, 360)),
    ),
    transformShape(egg, 150, -85, 35) + transformShape(egg, 180, 40, 80),
    repeatShape(3, index =>
      transformShape(mushroom, -195 + index * 48, 55 + index * 58, index * 25),
    ),
    repeatShape(36, () =>
      drawCircle(random(20, 115), random(135, 215), 9, pickItem(random, ['#ffd23e', '#f5b921'])),
    ),
    repeatShape(28, () =>
      drawRing(
        random(-70, 50),
        random(-60, 60),
        random(6, 10),
        pickItem(random, ['#4d9a3f', '#97cc62']),
        5,
      ),
    ),
    strokePath('M-300 440L330 345M-294 468L336 392', '#e2b981', 13),
  ]);
}

export function createCitrus(): Artwork {
  const drawSlice = (color: string) =>
    drawPlate(100, color) +
    drawCircle(0, 0, 92, '#fff6df') +
    repeatAroundOrigin(
      10,
      fillPath('M0-8L-22-78Q0-90 22-78Z', color) +
        strokePath('M-4-46L-7-68M5-54L7-72', '#fff', 2, 0.4),
    );
  return createFlatLay('#f7c9bd', random => [
    repeatShape(26, () =>
      transformShape(LEAF, random(-390, 390), random(-480, 480), random(0, 360), 1.3),
    ),
    repeatShape(20, index => {
      const row = Math.floor(index / 4);
      const slice = drawSlice(
        pickItem(random, ['#fb8f1d', '#f9cd2f', '#f0564a', '#b3203c', '#9cc53d']),
      );
      return transformShape(
        slice,
        ((index % 4) - 1.75 + (row % 2) / 2) * 245 + random(-14, 14),
        (row - 2) * 218 + random(-14, 14),
        random(0, 36),
        random(0.78, 1.16),
      );
    }),
  ]);
}

export function createCoffee(): Artwork {
  const foam = repeatShape(4, index =>
    transformShape(
      fillPath('M0 70C-120 0-70-95 0-45C70-95 120 0 0 70', index % 2 ? '#c58a50' : '#fff5e2'),
      0,
      0,
      0,
      1.15 - index * 0.25,
    ),
  );
  const cup =
    drawPlate(235, '#27666b') +
    drawRectangle(140, -24, 115, 48, '#f3ecdf', 24) +
    drawPlate(168, '#fdfaf3') +
    drawCircle(0, 0, 146, '#7d4522') +
    drawCircle(0, 0, 134, '#b4733a') +
    foam;
  const spiral = `M0 0${repeatShape(7, index => `a1 1 0 0 1 ${(index % 2 ? -1 : 1) * (index + 1) * 25} 0`)}`;
  const bun =
    drawPlate(165, '#fdfaf3') + drawPlate(118, '#dfa35a') + strokePath(spiral, '#8a4a22', 10);
  const bean =
    drawRectangle(-11, -16, 22, 32, '#4d2a17', 11) + strokePath('M0-13Q-5 0 1 13', '#a9713f', 2);
  return createFlatLay('#e8b45f', random => [
    transformShape(drawNapkin('#27666b'), -420, 60, 10),
    transformShape(cup, 80, -160, 20),
    transformShape(
      bun + repeatShape(36, () => drawCircle(random(-75, 75), random(-75, 75), 3.5, '#fff')),
      -165,
      250,
    ),
    repeatShape(12, () => transformShape(bean, random(110, 340), random(190, 430), random(0, 180))),
  ]);
}
