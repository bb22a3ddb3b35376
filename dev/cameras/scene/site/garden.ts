import { Path2D } from '@napi-rs/canvas';
import { createRandom, fillEllipse, setFill, type Context, type Vector2 } from './drawing';
import { Painter } from './painter';
import { drawShrub, drawTree } from './plants';
import { CHARCOAL, drawLampPost, WHITE, YELLOW } from './props';

const FOOTPATH =
  'M250 802C270 730 450 715 385 668S370 620 420 606H442C400 625 400 640 440 664C520 720 385 745 385 802Z';

function drawBench(painter: Painter): void {
  painter.drawShadow([0, 0], [2, 0.8, 0.5]);
  for (const x of [0.15, 1.85]) {
    painter.strokeLine([x, 0, 0.5], [x, 0.95, 0.55], 0.06, CHARCOAL);
    painter.strokeLine([x, 0, 0], [x, 0.42, 0], 0.06, CHARCOAL);
  }
  painter.drawBox([0, 0.42, 0], [2, 0.06, 0.5], '#b57a45');
  for (const y of [0.57, 0.72, 0.87]) painter.drawBox([0, y, 0.5], [2, 0.11, 0.04], '#b57a45');
}

function drawPond(context: Context): void {
  const getRandom = createRandom(4);
  fillEllipse(context, [170, 735], [105, 26], ['#3f7488', '#7fb8d6', '#b5dbe8']);
  for (let angle = 0; angle < 2 * Math.PI; angle += 0.12) {
    const center: Vector2 = [170 + 106 * Math.cos(angle), 735 + 27 * Math.sin(angle)];
    fillEllipse(context, center, [getRandom(5, 9), getRandom(3, 5)], ['#e2dccb', '#85858a']);
  }
  for (let index = 0; index < 8; index++) {
    fillEllipse(context, [getRandom(95, 160), getRandom(724, 748)], [7, 2.2], '#5c9a4c');
  }
  // Duck: ripple, body, bill and head.
  fillEllipse(context, [205, 739], [15, 3], '#ffffff50');
  fillEllipse(context, [205, 735], [9, 4.5], [WHITE, '#c9ced2']);
  fillEllipse(context, [216, 729], [2.6, 1], YELLOW);
  fillEllipse(context, [211.5, 728.5], [3, 3.4], WHITE);
}

export function drawGarden(context: Context): void {
  const getRandom = createRandom(14);
  for (let index = 0; index < 900; index++) {
    const center: Vector2 = [getRandom(0, 655), getRandom(615, 797)];
    if (index % 6 === 0) fillEllipse(context, center, [1.3, 1], WHITE);
    else fillEllipse(context, center, [0.5, 2.2], '#3f7a3c70');
  }
  setFill(context, ['#e9dcbc', '#d9c49c'], 606, 802);
  context.fill(new Path2D(FOOTPATH));
  const flowerColors = ['#ee7f9d', undefined, '#b79be6', '#f3d15a'];
  [20, 75, 130, 190, 250, 310, 490, 545, 600, 655, 710].forEach((panoramaX, index) => {
    const painter = new Painter(context, { panoramaX, distance: getRandom(49, 54) });
    drawShrub(painter, [0, 0, 0], getRandom(0.9, 1.3), flowerColors[index % flowerColors.length]);
  });
  drawTree(context, { panoramaX: 90, distance: 43 }, 8);
  drawTree(context, { panoramaX: 590, distance: 41 }, 6.2, '#e796ae');
  drawLampPost(context, { panoramaX: 350, distance: 39 }, 3.6);
  drawBench(new Painter(context, { panoramaX: 245, distance: 37.5, yaw: 0.35 }));
  drawPond(context);
  drawBench(new Painter(context, { panoramaX: 490, distance: 34, yaw: -0.45 }));
  [455, 500, 545, 590, 635].forEach((panoramaX, index) => {
    const painter = new Painter(context, { panoramaX, distance: getRandom(27.5, 28.5) });
    drawShrub(painter, [0, 0, 0], getRandom(0.4, 0.52), index % 2 === 0 ? '#b79be6' : '#f3d15a');
  });
}
