import { createRandom, fillEllipse, type Context } from './drawing';
import { Painter } from './painter';
import { drawShrub, drawTree } from './plants';
import { CHARCOAL, drawWindow, GLASS, LIT_GLASS, TEAL, WHITE } from './props';

function drawFacade(painter: Painter): void {
  const getRandom = createRandom(21);
  painter.drawBox([-9, 0, 0], [18, 9.6, 9], '#bf7050');
  for (let y = 0.2; y < 9.5; y += 0.2) {
    painter.strokeLine([-9, y, 0], [9, y, 0], 0.015, '#f4e1c838');
    for (let index = 0; index < 10; index++) {
      const color = index % 2 === 0 ? '#5a241c22' : '#ffd9a822';
      painter.fillWall([getRandom(-9, 8.5), y, 0], [0.45, 0.19], color);
    }
  }
  for (const y of [1, 4.3, 7.1]) {
    for (const z of [1, 3.7, 6.4]) painter.fillEdge([-9, y], [-9, y + 1.7], [z, z + 1.7], GLASS);
    for (let x = -8.3; x < 8; x += 2.46) {
      const blindHeight = getRandom(0.1, 0.8);
      drawWindow(painter, [x, y, 0], [1.8, 1.7], getRandom(0, 1) < 0.25 ? LIT_GLASS : GLASS);
      painter.fillWall([x, y + 1.7 - blindHeight, 0], [1.8, blindHeight], '#f4f1e880');
      painter.fillWall([x + 1.1, y, 0], [0.05, 1.7], CHARCOAL);
      painter.fillWall([x - 0.15, y - 0.18, 0], [2.1, 0.12], '#eadfc8');
    }
  }
  painter.fillEdge([-9.1, 9.4], [-9.1, 9.85], [-0.1, 9.1], '#fff4dc');
  painter.fillWall([-9.1, 9.4, -0.1], [18.2, 0.45], ['#f4ead4', '#d5c9b2']);
}

function drawEntrance(painter: Painter): void {
  painter.fillWall([-3.9, 0, 0], [7.8, 3.2], LIT_GLASS);
  painter.fillWall([-3.9, 0, 0], [7.8, 0.4], '#bd8a58');
  // Interior: receptionist, desk, sofa, picture and pendant lamps.
  painter.strokeLine([-2.1, 1, 0], [-2.1, 1.3, 0], 0.4, '#2f62a8');
  painter.fillDisc([-2.1, 1.63, 0], 0.13, '#8a5a3c');
  painter.fillWall([-3.5, 0.25, 0], [1.9, 0.85], [WHITE, '#d5c9b2']);
  painter.fillWall([-3.3, 1.13, 0], [0.48, 0.32], CHARCOAL);
  painter.strokeLine([2, 0.7, 0], [3.2, 0.7, 0], 0.6, '#2f8791');
  painter.strokeLine([1.75, 0.45, 0], [3.45, 0.45, 0], 0.3, TEAL);
  painter.fillWall([1.9, 1.4, 0], [1.4, 0.7], ['#f0913c', '#c23b4e']);
  for (const x of [-3.2, -1.9, 1.9, 3.2]) {
    painter.strokeLine([x, 3.1, 0], [x, 2.5, 0], 0.02, CHARCOAL);
    painter.fillDisc([x, 2.42, 0], 0.14, '#ffffff');
  }
  for (let x = -3.9; x < 4; x += 1.3) painter.fillWall([x - 0.04, 0, 0], [0.08, 3.2], CHARCOAL);
  for (const x of [-1.22, 0.06])
    drawWindow(painter, [x, 0.08, 0], [1.16, 2.3], ['#d9e6dc', '#8aa9ae']);
  for (const x of [-0.18, 0.18]) painter.strokeLine([x, 0.8, 0], [x, 1.5, 0], 0.05, WHITE);
  painter.drawShadow([-4, -1.4], [8.2, 1.5, 1.4]);
  painter.fillGround([-1.2, -1.6], [2.4, 1.4], CHARCOAL);
  for (const x of [-4.2, 4.2]) painter.strokeLine([x, 0, -1.9], [x, 3.3, -1.9], 0.14, WHITE);
  painter.drawBox([-4.5, 3.2, -2.1], [9, 0.65, 2.1], CHARCOAL);
  painter.drawText('RECEPTION', [0, 3.35, -2.1], 0.5, WHITE);
}

export function drawOffice(context: Context): void {
  const painter = new Painter(context, { panoramaX: 2540, distance: 44, yaw: 0.42 });
  painter.fillGround([-10, -9], [20, 18], ['#e2d6c0', '#d5c8b2']);
  for (let x = -10; x <= 10; x++) painter.strokeLine([x, 0, -9], [x, 0, 0], 0.02, '#1622461e');
  for (let z = -9; z < 0; z++) painter.strokeLine([-10, 0, z], [10, 0, z], 0.02, '#1622461e');
  painter.drawShadow([-9, 0], [18, 6, 9]);
  drawFacade(painter);
  for (const x of [8.4, 7.3, 6.2, 5.2, -5.2, -6.2, -7.3, -8.4])
    drawShrub(painter, [x, 0, -0.8], 0.62);
  drawEntrance(painter);
  for (const x of [2.6, -6.2]) {
    painter.drawShadow([x, -7], [3.6, 1, 1]);
    painter.drawBox([x, 0, -7], [3.6, 0.5, 1], '#667384');
    for (const offset of [3.1, 2.25, 1.4, 0.5]) {
      drawShrub(painter, [x + offset, 0.5, -6.5], 0.45, '#ee7f9d');
    }
  }
  fillEllipse(context, [2235, 703], [58, 13], ['#efe8d8', '#c4bba8']);
  fillEllipse(context, [2235, 701.5], [53, 10], ['#7fab52', '#679a48']);
  drawTree(context, { panoramaX: 2235, distance: 36 }, 5.2, '#74a03e');
}
