import type { Context } from './drawing';
import { Painter, parseProfile } from './painter';
import { drawPerson, OUTFITS } from './people';
import {
  CHARCOAL,
  drawBollard,
  drawCone,
  drawPallet,
  drawWindow,
  TEAL,
  WHITE,
  YELLOW,
} from './props';
import { drawLorry } from './vehicles';

function drawShell(painter: Painter): void {
  painter.drawShadow([-14, 0], [27, 7, 14]);
  painter.drawPrism(parseProfile('-14,0 -14,8 -0.5,10.2 13,8 13,0'), [0, 14], '#d5dbda');
  painter.fillProfile(parseProfile('-14,6.2 -14,8 -0.5,10.2 13,8 13,6.2'), 0, ['#2f8791', TEAL]);
  for (let x = -13.8; x < 13; x += 0.4) {
    painter.fillWall([x, 1, 0], [0.08, 9.2 - Math.abs(x + 0.5) * 0.163], '#1622461a');
  }
  painter.fillWall([-14, 0, 0], [27, 1.1], ['#aaa69e', '#85858a']);
  for (const eavesX of [-14.3, 13.3]) {
    painter.strokeLine([eavesX * 0.98, 7.8, 0], [-0.5, 10, 0], 0.3, '#16224640');
    painter.strokeLine([eavesX, 8, -0.2], [-0.5, 10.25, -0.2], 0.24, WHITE);
  }
  painter.fillDisc([-0.5, 8.6, 0], 0.65, WHITE);
  painter.fillDisc([-0.5, 8.6, 0], 0.54, CHARCOAL);
  for (let y = 8.25; y < 9; y += 0.16) painter.fillWall([-0.9, y, 0], [0.8, 0.05], '#8b95a4');
  for (const x of [-13.7, 12.7]) painter.strokeLine([x, 0.1, 0], [x, 7.8, 0], 0.13, '#667384');
  painter.drawText('GOODS IN', [-6.5, 6.75, 0], 1, WHITE);
  painter.drawText('DEPOT 4', [8.4, 6.7, 0], 1.35, WHITE);
  for (let x = 2.6; x < 11; x += 1.9) drawWindow(painter, [x, 4.7, 0], [1.6, 0.9]);
}

function drawDockDoor(painter: Painter, x: number, label: string, openHeight: number): void {
  painter.fillWall([x - 0.25, 1.1, 0], [3.7, 3.65], CHARCOAL);
  painter.fillWall([x, 1.1, 0], [3.2, 3.4], ['#1d2130', '#4a3d36', '#a67f4c']);
  drawPallet(painter, [x + 0.3, 1.1, 0.1], 3);
  drawPallet(painter, [x + 1.7, 1.1, 0.1], 2);
  painter.fillWall([x, 1.1 + openHeight, 0], [3.2, 3.4 - openHeight], ['#c9682c', '#f0913c']);
  for (let y = 1.1 + openHeight; y < 4.5; y += 0.28) {
    painter.fillWall([x, y, 0], [3.2, 0.04], '#16224630');
  }
  painter.drawText(label, [x + 1.6, 3.75, 0], 0.7, WHITE);
  painter.fillDisc([x + 3.7, 3, 0], 0.11, openHeight > 0 ? '#3ecf78' : '#e5483a');
  for (const edgeX of [x - 0.2, x + 3.1]) {
    painter.drawBox([edgeX, 0.3, -1.75], [0.3, 0.55, 0.15], CHARCOAL);
    painter.fillGround([edgeX, -10], [0.14, 8], '#f2c64ed0');
  }
}

function drawLoadingDock(painter: Painter): void {
  painter.drawShadow([-13.2, -1.6], [14, 1.4, 1.6]);
  painter.drawBox([-13.2, 0, -1.6], [14, 1.1, 1.6], '#b0aca4');
  painter.fillWall([-13.2, 0.9, -1.6], [14, 0.2], YELLOW);
  for (let x = -13.2; x < 0.6; x += 0.6) painter.fillWall([x, 0.9, -1.6], [0.3, 0.2], CHARCOAL);
  drawDockDoor(painter, -12.4, '01', 0);
  drawDockDoor(painter, -7.9, '02', 2.4);
  drawDockDoor(painter, -3.4, '03', 0);
  painter.fillWall([-13.2, 3.8, 0], [14.4, 1.4], ['#16224680', '#16224600']);
  painter.drawBox([-13.4, 5.1, -2], [14.4, 0.25, 2], '#8b95a4');
  for (let x = -13; x < 1; x += 4.5)
    painter.strokeLine([x, 5.35, -1.8], [x, 6.2, 0], 0.05, CHARCOAL);
  for (const x of [1.6, 12, 13.2]) drawBollard(painter, x, -1.5);
}

export function drawWarehouse(context: Context): void {
  const painter = new Painter(context, { panoramaX: 1200, distance: 47, yaw: 0.08 });
  drawShell(painter);
  drawLoadingDock(painter);
  [3, 2, 1].forEach((layerCount, index) => {
    const pose = { panoramaX: 715 + index * 44, distance: 39 - index * 2, yaw: -0.45 };
    const palletPainter = new Painter(context, pose);
    palletPainter.drawShadow([0, 0], [1.2, layerCount * 0.6, 1]);
    drawPallet(palletPainter, [0, 0, 0], layerCount);
  });
  drawLorry(new Painter(context, { panoramaX: 1300, distance: 40.5, yaw: -0.5 }));
  drawPerson(new Painter(context, { panoramaX: 1280, distance: 36 }), OUTFITS.worker, 0.25);
  drawCone(context, { panoramaX: 1622, distance: 32 });
  drawCone(context, { panoramaX: 1668, distance: 33.5 });
}
