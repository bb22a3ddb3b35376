import type { Context } from './drawing';
import { Painter } from './painter';
import { drawShrub, drawTree } from './plants';
import { drawLampPost, RED, TEAL, WHITE, YELLOW } from './props';
import { drawCar } from './vehicles';

/** A null entry of `carColors` is an empty bay. */
function drawRow(context: Context, distance: number, carColors: (string | null)[]): void {
  const baySpacing = 5200 / distance;
  const bays = carColors.map((color, index) => ({
    color,
    painter: new Painter(context, { panoramaX: 2850 + index * baySpacing, distance, yaw: -0.8 }),
  }));
  for (const { painter } of bays) painter.fillGround([-0.6, -0.5], [5.4, 0.1], WHITE);
  for (const { painter, color } of bays.toReversed()) {
    if (color) drawCar(painter, color);
  }
}

export function drawCarPark(context: Context): void {
  for (let panoramaX = 2800; panoramaX < 3620; panoramaX += 34) {
    const painter = new Painter(context, { panoramaX, distance: 54 });
    drawShrub(painter, [0, 0, 0], 0.9 + 0.15 * Math.sin(panoramaX));
  }
  drawTree(context, { panoramaX: 2900, distance: 52 }, 8);
  drawTree(context, { panoramaX: 3460, distance: 52 }, 8.5, '#cf8a36');
  drawLampPost(context, { panoramaX: 3270, distance: 50 }, 6.5);
  const signPainter = new Painter(context, { panoramaX: 3070, distance: 49 });
  signPainter.strokeLine([0, 0, 0], [0, 3, 0], 0.09, '#4b5666');
  signPainter.fillWall([-0.62, 2.6, 0], [1.24, 1.24], WHITE);
  signPainter.fillWall([-0.55, 2.67, 0], [1.1, 1.1], '#2f62a8');
  signPainter.drawText('P', [0, 2.86, 0], 1, WHITE);
  drawRow(context, 45, ['#8b95a4', YELLOW, '#39445a', null, WHITE, '#7a3b52']);
  drawRow(context, 33.5, [RED, WHITE, null, TEAL, '#2f62a8']);
}
