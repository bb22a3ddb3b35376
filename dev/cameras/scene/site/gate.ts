import { PANORAMA_WIDTH } from '../viewport';
import type { Context, Vector3 } from './drawing';
import { Painter, parseProfile } from './painter';
import { drawPerson, OUTFITS } from './people';
import { drawShrub } from './plants';
import {
  CHARCOAL,
  drawBollard,
  drawLampPost,
  drawWindow,
  LIT_GLASS,
  RED,
  TEAL,
  WHITE,
  YELLOW,
} from './props';

export function drawFence(context: Context): void {
  for (let panoramaX = 0; panoramaX < PANORAMA_WIDTH; panoramaX += 60) {
    const isGateway = panoramaX >= 1740 && panoramaX < 1920;
    if (isGateway) continue;
    const painter = new Painter(context, { panoramaX, distance: 56 });
    painter.fillWall([0, 0, 0], [0.1, 2.3], '#34504c');
    for (let x = 0.2; x < 2.4; x += 0.2) painter.fillWall([x, 0.1, 0], [0.035, 2.05], '#34504c');
    for (const y of [0.35, 1.85]) painter.fillWall([0, y, 0], [2.4, 0.06], '#34504c');
  }
}

function drawDriveway(painter: Painter): void {
  painter.fillGround([-3.6, -32.9], [7.2, 33.8], ['#8d9199', '#707581']);
  for (let x = -3.25; x < 3; x += 1) painter.fillGround([x, -31.5], [0.5, 1.7], WHITE);
  for (let z = -27; z < 12; z += 4) painter.fillGround([-0.06, z], [0.12, 1.8], WHITE);
  for (const x of [-3.4, 3.3]) painter.fillGround([x, -29.4], [0.1, 29], '#e9c04f');
  painter.fillGround([-3.2, -12], [3, 0.5], WHITE);
  const arrow = parseProfile('-.12,0 -.12,2 -.5,2 0,3.8 .5,2 .12,2 .12,0');
  const exitArrow = arrow.map(([x, z]): Vector3 => [x - 1.7, 0, z - 24]);
  const entryArrow = arrow.map(([x, z]): Vector3 => [x + 1.7, 0, -20.2 - z]);
  painter.fillPolygon(exitArrow, WHITE);
  painter.fillPolygon(entryArrow, WHITE);
}

function drawBarrier(painter: Painter): void {
  for (const x of [-4.3, 3.6]) {
    painter.drawBox([x, 0, 0], [0.7, 2.7, 0.7], '#b9694a');
    painter.drawBox([x - 0.08, 2.7, -0.08], [0.86, 0.16, 0.86], WHITE);
  }
  painter.fillGround([-2.8, -9.1], [6.6, 0.25], '#16224630');
  painter.fillWall([-3.3, 0.95, -8.5], [6.8, 0.16], WHITE);
  for (let x = -3.3; x < 3; x += 1.1) painter.fillWall([x, 0.95, -8.5], [0.55, 0.16], RED);
  painter.drawBox([3.3, 0, -8.7], [0.45, 1.25, 0.45], YELLOW);
  painter.fillDisc([0, 1.03, -8.6], 0.44, WHITE);
  painter.fillDisc([0, 1.03, -8.6], 0.39, RED);
  painter.drawText('STOP', [0, 0.94, -8.6], 0.26, WHITE);
  drawBollard(painter, -3.7, -8.5);
}

function drawGatehouse(painter: Painter): void {
  painter.drawShadow([0, 0], [4, 3.2, 3.5]);
  painter.drawBox([0, 0, 0], [4, 2.9, 3.5], '#eadfc8');
  painter.fillWall([0, 0, 0], [4, 1], ['#b9694a', '#96533f']);
  painter.fillEdge([0, 0], [0, 1], [0, 3.5], '#cc805a');
  for (let y = 0.15; y < 1; y += 0.17) painter.fillWall([0, y, 0], [4, 0.02], '#f4f1e850');
  painter.fillEdge([0, 1.2], [0, 2.5], [0.4, 3.1], ['#bfdeea', '#4f7d9f']);
  for (const x of [0.3, 1.45]) drawWindow(painter, [x, 1.2, 0], [1.05, 1.3], LIT_GLASS);
  painter.fillWall([0.55, 1.28, 0], [0.5, 0.34], CHARCOAL);
  painter.fillWall([2.85, 0, 0], [0.9, 2.3], TEAL);
  drawWindow(painter, [3.05, 1.3, 0], [0.5, 0.75]);
  painter.drawBox([-0.45, 2.8, -0.5], [4.9, 0.55, 4.4], TEAL);
  painter.drawText('GATEHOUSE', [2, 2.93, -0.5], 0.42, WHITE);
  drawShrub(painter, [4.7, 0, -0.2], 0.65, '#f3d15a');
}

export function drawGate(context: Context): void {
  const painter = new Painter(context, { panoramaX: 1830, distance: 56, yaw: 0.03 });
  drawDriveway(painter);
  drawBarrier(painter);
  drawLampPost(context, { panoramaX: 1695, distance: 50 }, 7.5);
  drawGatehouse(new Painter(context, { panoramaX: 2012, distance: 45, yaw: 0.42 }));
  const guardPose = { panoramaX: 1992, distance: 42.5, isMirrored: true };
  drawPerson(new Painter(context, guardPose), OUTFITS.staff, 0.2);
}
