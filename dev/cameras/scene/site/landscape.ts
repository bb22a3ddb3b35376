import { Path2D } from '@napi-rs/canvas';
import { PANORAMA_HEIGHT, PANORAMA_WIDTH } from '../viewport';
import { createRandom, fillEllipse, setFill, type Context, type Fill } from './drawing';
import { computeGroundY, HORIZON_Y, Painter } from './painter';
import { drawShrub, drawTree } from './plants';

const APPROACH_ROAD =
  'M1740 606C1752 575 1765 550 1810 528S1850 494 1806 480H1816C1880 492 1890 512 1880 532S1905 580 1920 606Z';

function fillBand(context: Context, top: number, bottom: number, fill: Fill): void {
  setFill(context, fill, top, bottom);
  context.fillRect(0, top, PANORAMA_WIDTH, bottom - top);
}

function fillRing(context: Context, farDistance: number, nearDistance: number, fill: Fill): void {
  fillBand(context, computeGroundY(farDistance), computeGroundY(nearDistance), fill);
}

function drawClouds(context: Context): void {
  const getRandom = createRandom(11);
  const baselines = [310, 130, 345, 215];
  for (let index = 0; index * 130 < PANORAMA_WIDTH; index++) {
    const x = index * 130 + getRandom(0, 50);
    const baseY = (baselines[index % baselines.length] ?? 0) + getRandom(-25, 15);
    const size = (480 - baseY) * getRandom(0.25, 0.4);
    context.beginPath();
    for (let offset = -1; offset <= 1; offset += 0.25) {
      const height = size * (1.2 - Math.abs(offset)) * getRandom(0.3, 0.55);
      context.ellipse(x + offset * size, baseY, size * 0.34, height, 0, Math.PI, 2 * Math.PI);
    }
    setFill(context, ['#fffdf6f0', '#fff3e4d0', '#e4e4f050'], baseY - size * 0.6, baseY);
    context.fill();
  }
}

function drawHills(context: Context, height: number, wavelength: number, fill: Fill): void {
  context.beginPath();
  context.moveTo(0, HORIZON_Y + 110);
  for (let x = 0; x <= PANORAMA_WIDTH; x += 10) {
    const relief = 14 * Math.sin(x / wavelength) + 6 * Math.sin((2.7 * x) / wavelength + height);
    context.lineTo(x, HORIZON_Y - height - relief);
  }
  context.lineTo(PANORAMA_WIDTH, HORIZON_Y + 110);
  setFill(context, fill, HORIZON_Y - height - 20, HORIZON_Y - height + 50);
  context.fill();
}

function drawWindTurbine(context: Context, panoramaX: number, distance: number): void {
  const painter = new Painter(context, { panoramaX, distance });
  painter.strokeLine([0, 0, 0], [0, 60, 0], 1.5, '#fbfbf6');
  for (const bladeIndex of [0, 1, 2]) {
    const angle = panoramaX + (bladeIndex * 2 * Math.PI) / 3;
    painter.strokeLine([0, 60, 0], [19 * Math.cos(angle), 60 + 19 * Math.sin(angle), 0], 1, '#fff');
  }
}

function drawHedgerow(context: Context, baseY: number, size: number, color: string): void {
  const getRandom = createRandom(baseY);
  for (let x = 0; x < PANORAMA_WIDTH; x += size * getRandom(0.5, 1.5)) {
    const radius = size * getRandom(0.5, 1) * (1 + 0.5 * Math.sin(x / 37));
    fillEllipse(context, [x, baseY + 9 * Math.sin(x / 170 + size)], [radius * 1.2, radius], color);
  }
}

export function drawBackdrop(context: Context, isNight: boolean): void {
  fillBand(context, 0, HORIZON_Y, ['#3f83cc', '#67a6dd', '#a5cdea', '#fbe9cf']);
  drawClouds(context);
  drawHills(context, 28, 210, ['#a3bbd0', '#cbd6d6']);
  drawWindTurbine(context, 1741, 800);
  drawWindTurbine(context, 1822, 950);
  drawWindTurbine(context, 1890, 1150);
  drawHills(context, 0, 150, ['#92b3a6', '#bccdab']);
  drawHedgerow(context, 452, 4, '#7ba291');
  drawHills(context, -42, 330, ['#d5cf8c', '#a9bf78']);
  drawHedgerow(context, 500, 8, '#648f6c');
  fillBand(context, HORIZON_Y + 90, PANORAMA_HEIGHT, ['#a9bf78', '#7fab52', '#679a48', '#487c3e']);
  setFill(context, ['#c6c9b4', '#a3a7a6', '#8d9199'], 478, 606);
  context.fill(new Path2D(APPROACH_ROAD));
  const getRandom = createRandom(5);
  for (let panoramaX = 0; panoramaX < PANORAMA_WIDTH; panoramaX += getRandom(80, 140)) {
    const isBehindBuildings = panoramaX > 820 && panoramaX < 2800;
    if (isBehindBuildings) continue;
    drawTree(context, { panoramaX, distance: getRandom(66, 80) }, getRandom(7, 12), '#5c8f62');
  }
  drawTree(context, { panoramaX: 1600, distance: 72 }, 9, '#5c8f62');
  drawTree(context, { panoramaX: 2050, distance: 78 }, 9, '#b9a044');
  drawTree(context, { panoramaX: 2140, distance: 66 }, 11, '#568c52');
  if (isNight) fillBand(context, 0, 640, ['#000000f4', '#000000f0', '#000000e0', '#00000000']);
}

export function drawPaving(context: Context): void {
  const [top, bottom] = [computeGroundY(56), computeGroundY(25)];
  context.beginPath();
  context.moveTo(780, top);
  context.bezierCurveTo(640, top + 60, 640, bottom - 80, 740, bottom);
  context.lineTo(PANORAMA_WIDTH + 10, bottom);
  context.lineTo(PANORAMA_WIDTH + 10, top);
  setFill(context, ['#bdb7ab', '#9b9b9c'], top, bottom);
  context.fill();
  context.strokeStyle = '#ddd6c6';
  context.lineWidth = 4;
  context.stroke();

  fillRing(context, 26.4, 24.4, ['#d9cdb8', '#cfc2ad']);
  fillRing(context, 24.4, 24.2, '#efe8d8');
  fillRing(context, 24.2, 18, ['#737884', '#565c6b']);
  fillRing(context, 24.2, 23.9, '#16224655');
  fillRing(context, 23.5, 23.38, '#e9c04f');
  fillRing(context, 18, 17.7, '#ddd6c6');
  for (let panoramaX = 0; panoramaX < PANORAMA_WIDTH; panoramaX += 50) {
    const painter = new Painter(context, { panoramaX, distance: 21 });
    painter.strokeLine([0, 0, 3.4], [0.3, 0, 5.4], 0.02, '#16224626');
    if (panoramaX % 250 === 0) painter.fillGround([0, -0.1], [1.9, 0.16], '#f1eee2');
    if (panoramaX % 700 !== 0) continue;
    for (let x = 0; x < 0.7; x += 0.1) painter.fillGround([x, 2.5], [0.06, 0.4], '#262c3a');
  }
  const getRandom = createRandom(3);
  for (let index = 0; index < 7000; index++) {
    context.fillStyle = index % 2 === 0 ? '#fff6dc1c' : '#16224616';
    const y = getRandom(top, PANORAMA_HEIGHT);
    context.fillRect(getRandom(0, PANORAMA_WIDTH), y, getRandom(1, 4), 1);
  }
}

export function drawFlowerBorder(context: Context): void {
  const getRandom = createRandom(8);
  const flowerColors = ['#f3d15a', undefined, '#b79be6', '#fff6ea', undefined];
  for (let index = 0; index * 62 < PANORAMA_WIDTH; index++) {
    const painter = new Painter(context, { panoramaX: index * 62, distance: getRandom(15, 16) });
    drawShrub(painter, [0, 0, 0], getRandom(0.3, 0.5), flowerColors[index % flowerColors.length]);
  }
}
