import {
  drawCircle,
  drawRectangle,
  drawRing,
  fillPath,
  mixColors,
  transformShape,
  repeatAroundOrigin,
  SCENE_HEIGHT,
  strokePath,
  type Artwork,
} from './drawing';

const INK_COLOR = '#2a1a1f';
const PARTED_FRINGE = 'M-21 0C-27-34 27-34 21 0C16-6 8-11 4-17C-2-9-14-6-21 0';
const SHORT_FRINGE = 'M-20 0C-27-20-16-31-2-30C14-35 27-20 20 0L16-13Q0-10-14-16Z';

/** Each style returns the shapes behind the head and in front of it. */
const HAIRSTYLES = {
  long: (color: string) => [
    drawRectangle(-26, -29, 52, 78, color, 25),
    fillPath(PARTED_FRINGE, color),
  ],
  bob: (color: string) => [
    fillPath('M-27 20C-36-46 36-46 27 20Q0 27-27 20', color),
    fillPath('M-21-8C-22-32 22-32 21-8Z', color),
  ],
  bun: (color: string) => [drawCircle(0, -31, 10, color), fillPath(PARTED_FRINGE, color)],
  curls: (color: string) => [
    transformShape(repeatAroundOrigin(12, drawCircle(0, 23, 10, color)), 0, -7),
    fillPath('M-21-6C-22-32 22-32 21-6Q0-24-21-6', color),
  ],
  short: (color: string) => ['', fillPath(SHORT_FRINGE, color)],
};

export interface Portrait {
  hairstyle: keyof typeof HAIRSTYLES;
  hair: string;
  skin: string;
  shirt: string;
  background: string;
  accessory?: 'glasses' | 'beard' | 'earrings' | 'headphones';
}

export function createPortrait({
  hairstyle,
  hair,
  skin,
  shirt,
  background,
  accessory,
}: Portrait): Artwork {
  const [backHair, frontHair] = HAIRSTYLES[hairstyle](hair);
  const mirrorShape = (shape: string) => `${shape}<g transform="scale(-1 1)">${shape}</g>`;
  const accessories = {
    glasses:
      mirrorShape(drawRing(8.5, 1, 6.3, INK_COLOR, 1.2)) + strokePath('M-2 0H2', INK_COLOR, 1.2),
    beard:
      fillPath('M-20 3C-20 36 20 36 20 3Q16 13 8 10Q0 7-8 10Q-16 13-20 3', hair) +
      fillPath('M-5.5 13Q0 20 5.5 13Z', '#fff'),
    earrings: mirrorShape(drawRing(21, 11, 4, '#ffd166', 1.4)),
    headphones:
      strokePath('M-23 0C-29-42 29-42 23 0', '#f7f3ea', 3) +
      mirrorShape(drawRectangle(18, -6, 8, 17, '#f7f3ea', 4)),
  };
  const figure = [
    backHair,
    fillPath('M-40 60C-40 22 40 22 40 60Z', shirt),
    drawRectangle(-7.5, 14, 15, 24, mixColors(skin, INK_COLOR, 0.14), 7.5),
    mirrorShape(drawCircle(19.5, 3, 4, skin)),
    drawRectangle(-19.5, -23, 39, 47, skin, 19.5),
    frontHair,
    mirrorShape(drawCircle(8, 1, 1.9, INK_COLOR) + drawCircle(12.5, 9, 3.6, '#f2645f', 0.28)),
    strokePath('M0 4Q2.4 8-.6 8.4', mixColors(skin, INK_COLOR, 0.3), 1.1),
    strokePath('M-5 13.5Q0 18 5 13.5', INK_COLOR, 1.4),
    accessory && accessories[accessory],
  ];
  return ({ width }) => ({
    backdrop: [
      drawRectangle(0, 0, width, SCENE_HEIGHT, background),
      transformShape(figure.join(''), width / 2, 490, 0, 10.5),
    ],
  });
}
