import {
  drawCircle,
  drawGlow,
  drawRectangle,
  fillGradient,
  mixColors,
  pickItem,
  transformShape,
  repeatShape,
  SCENE_HEIGHT,
  strokePath,
  type Artwork,
  type Canvas,
} from './drawing';
import { drawLightSource, drawSky, type Palette } from './sky';

const WINDOW_COLORS = ['#ffd98a', '#ffd98a', '#ffb469', '#fff3d1', '#8fe3ff'];
const ARCH_WIDTH = 190;

function drawSkyline({ layerWidth, random }: Canvas, palette: Palette, proximity: number): string {
  const color = mixColors(palette.far, palette.near, proximity);
  const cellSize = 8 + proximity * 11;
  const shapes: string[] = [];
  for (let x = -20; x < layerWidth;) {
    const columnCount = Math.floor(random(3, 7));
    const width = (columnCount + 1) * cellSize;
    const topY = 470 + proximity * 290 + random(-110, 90);
    shapes.push(
      fillGradient(`M${x} ${topY}h${width}V${SCENE_HEIGHT}H${x}Z`, [
        color,
        mixColors(color, palette.horizon, 0.55 - proximity * 0.4),
      ]),
      drawRectangle(
        x + width * 0.2,
        topY - cellSize,
        width * random(0.3, 0.6),
        cellSize + 1,
        color,
      ),
    );
    if (random(0, 1) < 0.25) {
      shapes.push(
        strokePath(`M${x + width * 0.4} ${topY}v-55`, color, 3),
        drawCircle(x + width * 0.4, topY - 56, 2.6, '#ff7b7b'),
      );
    }
    for (let y = topY + cellSize; y < SCENE_HEIGHT; y += cellSize * 1.4) {
      shapes.push(
        repeatShape(columnCount, column => {
          if (random(0, 1) > 0.38) return '';
          const windowColor = mixColors(
            color,
            pickItem(random, WINDOW_COLORS),
            0.45 + proximity * 0.6,
          );
          return drawRectangle(
            x + (column + 0.75) * cellSize,
            y,
            cellSize * 0.5,
            cellSize * 0.7,
            windowColor,
          );
        }),
      );
    }
    x += width + random(0, 10 + proximity * 36);
  }
  return shapes.join('');
}

function drawBridge({ layerWidth }: Canvas, color: string): string {
  const arch =
    `<path d="M-1 0H${ARCH_WIDTH + 1}V90H172Q95-20 18 90H-1Z" fill="${color}"/>` +
    strokePath(
      `M0-20H${ARCH_WIDTH}${repeatShape(10, index => `M${index * 19} 0v-20`)}M95 0V-92`,
      color,
      4,
    ) +
    drawGlow(95, -98, 62, '#ffcf87') +
    drawCircle(95, -98, 8, '#fff3d1');
  return repeatShape(layerWidth / ARCH_WIDTH, index =>
    transformShape(arch, index * ARCH_WIDTH, 915),
  );
}

export function createCity(palette: Palette): Artwork {
  return canvas => ({
    backdrop: [
      drawSky(canvas, palette, 680),
      drawLightSource(palette, canvas.width * canvas.random(0.3, 0.75), 540),
    ],
    layers: [
      ...[0.05, 0.42, 0.8].map(proximity => drawSkyline(canvas, palette, proximity)),
      drawBridge(canvas, palette.near),
    ],
  });
}
