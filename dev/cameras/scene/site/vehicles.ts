import { shadeColor } from './drawing';
import { parseProfile, type Painter } from './painter';
import { OUTFITS } from './people';
import { CHARCOAL, drawPallet, GLASS, RED, TEAL, WHITE, YELLOW } from './props';

// Every vehicle faces +x, with its visible side at z = 0.

const HEADLIGHT = '#fff6d6';

function drawWheels(painter: Painter, axleOffsets: number[], radius: number): void {
  for (const x of axleOffsets) {
    painter.fillDisc([x, radius, 0.2], radius, '#151923');
    painter.fillDisc([x, radius * 1.12, 0], radius * 1.12, '#151923');
    painter.fillDisc([x, radius, -0.02], radius, '#272c38');
    painter.fillDisc([x, radius, -0.03], radius * 0.6, ['#eef0f0', '#8b95a4']);
    painter.fillDisc([x, radius, -0.04], radius * 0.22, '#4b5666');
  }
}

export function drawCar(painter: Painter, color: string): void {
  const seamColor = shadeColor(color, -0.45);
  painter.drawShadow([0, 0], [4.3, 1.4, 1.75]);
  painter.drawPrism(
    parseProfile('0,.25 0,.8 .12,1 3.2,1 4.1,.84 4.3,.62 4.3,.25'),
    [0, 1.75],
    color,
  );
  painter.drawPrism(parseProfile('.15,1 .7,1.46 1.5,1.52 2.4,1.47 3.2,1'), [0.05, 1.7], color);
  painter.fillProfile(parseProfile('.5,1.02 .85,1.39 1.5,1.44 2.35,1.4 2.98,1.02'), 0.04, GLASS);
  painter.fillEdge([2.46, 1.44], [3.16, 1.03], [0.14, 1.61], GLASS);
  painter.fillEdge([0.22, 1.06], [0.65, 1.42], [0.18, 1.57], GLASS);
  for (const x of [0.9, 1.8]) {
    painter.strokeLine([x, 1.04, 0], [x + 0.03, 1.39, 0], 0.06, CHARCOAL);
    painter.strokeLine([x + 0.9, 0.35, 0], [x + 0.9, 1, 0], 0.012, seamColor);
    painter.fillWall([x + 0.1, 0.84, 0], [0.2, 0.04], seamColor);
  }
  for (const z of [0.06, 1.29]) {
    painter.fillEdge([4.13, 0.81], [4.28, 0.65], [z, z + 0.4], HEADLIGHT);
    painter.fillEdge([0, 0.72], [0.04, 0.88], [z, z + 0.4], '#b3202a');
  }
  painter.fillEdge([4.3, 0.58], [4.3, 0.3], [0.3, 1.45], CHARCOAL);
  painter.fillEdge([4.3, 0.48], [4.3, 0.37], [0.62, 1.13], WHITE);
  painter.fillEdge([0, 0.48], [0, 0.6], [0.62, 1.13], YELLOW);
  painter.fillWall([0, 0.22, 0], [4.3, 0.1], CHARCOAL);
  drawWheels(painter, [0.8, 3.45], 0.33);
}

export function drawVan(painter: Painter): void {
  painter.drawShadow([0, 0], [5.2, 1.8, 1.9]);
  painter.drawPrism(
    parseProfile('0,.3 0,2.1 .12,2.2 3.4,2.2 3.75,2.05 4.45,1.3 5.1,1.05 5.2,.8 5.2,.3'),
    [0, 1.9],
    YELLOW,
  );
  for (let x = 0.4; x < 3.2; x += 0.5) {
    painter.fillEdge([x, 2.2], [x + 0.06, 2.2], [0.2, 1.7], '#16224620');
  }
  painter.fillProfile(parseProfile('3.05,1.3 3.05,1.95 3.68,1.95 4.28,1.3'), 0, GLASS);
  painter.strokeLine([2.92, 0.5, 0], [2.92, 2.05, 0], 0.015, '#9a7420');
  painter.fillWall([3.05, 1.1, 0], [0.22, 0.05], CHARCOAL);
  painter.fillWall([4.05, 1.25, -0.15], [0.14, 0.26], CHARCOAL);
  painter.fillWall([-0.04, 0.28, 0], [5.28, 0.24], CHARCOAL);
  painter.fillWall([0, 0.85, 0], [0.1, 0.45], RED);
  painter.fillProfile(parseProfile('4.75,.95 4.8,1.1 5.1,1 5.17,.84'), 0, HEADLIGHT);
  painter.drawText('PARCELS', [1.5, 1.45, 0], 0.52, CHARCOAL);
  painter.drawText('NEXT DAY, EVERY DAY', [1.5, 1.15, 0], 0.185, CHARCOAL);
  drawWheels(painter, [1, 4.2], 0.37);
}

function drawLorryCab(painter: Painter): void {
  painter.drawPrism(parseProfile('7.7,.5 7.7,3.1 9.55,3.1 9.8,1.9 9.8,.5'), [0, 2.4], RED);
  painter.drawPrism(parseProfile('7.7,3.1 7.7,3.8 8.4,3.7 9.4,3.1'), [0.1, 2.3], RED);
  painter.fillProfile(parseProfile('8.5,2.05 8.5,2.85 9.42,2.85 9.62,1.9'), 0, GLASS);
  painter.fillEdge([9.6, 2.88], [9.8, 1.95], [0.12, 2.28], GLASS);
  for (let y = 1; y < 1.7; y += 0.18)
    painter.fillEdge([9.8, y + 0.11], [9.8, y], [0.5, 1.9], CHARCOAL);
  painter.fillEdge([9.8, 0.8], [9.8, 0.42], [0, 2.4], CHARCOAL);
  for (const z of [0.08, 1.97]) painter.fillEdge([9.8, 1.1], [9.8, 0.88], [z, z + 0.35], HEADLIGHT);
  painter.fillWall([7.7, 1.45, 0], [2.1, 0.12], WHITE);
  painter.strokeLine([8.35, 1.1, 0], [8.35, 2.95, 0], 0.02, '#7d2a24');
  painter.fillWall([8.48, 1.72, 0], [0.24, 0.06], CHARCOAL);
  painter.strokeLine([9.6, 2.2, -0.25], [9.6, 2.65, -0.25], 0.13, CHARCOAL);
}

export function drawLorry(painter: Painter): void {
  painter.drawShadow([0, 0], [9.8, 3.6, 2.4]);
  painter.drawBox([0.2, 0.55, 0.15], [8, 0.6, 2.1], CHARCOAL);
  painter.drawBox([4.6, 0.4, 0], [1.8, 0.55, 0.6], '#b4bcc6');
  painter.drawBox([0, 1.15, 0], [7.5, 2.75, 2.4], WHITE);
  for (let x = 0.3; x < 7.5; x += 0.76) {
    painter.fillWall([x, 1.15, 0], [0.02, 2.75], '#16224616');
    painter.fillWall([x, 1.2, 0], [0.16, 0.06], YELLOW);
  }
  painter.fillProfile(parseProfile('0,1.35 0,1.7 5.6,1.7 6.9,3.9 7.5,3.9 7.5,1.35'), 0, RED);
  painter.fillProfile(parseProfile('5.2,1.82 6.43,3.9 6.73,3.9 5.5,1.82'), 0, YELLOW);
  painter.drawText('ALDER & CO', [2.8, 2.75, 0], 0.78, CHARCOAL);
  painter.drawText('HAULAGE SINCE 1962', [2.8, 2.2, 0], 0.3, TEAL);
  drawLorryCab(painter);
  drawWheels(painter, [1.5, 2.7, 8.6], 0.52);
}

export function drawForklift(painter: Painter): void {
  const { jacket, skin } = OUTFITS.worker;
  painter.drawShadow([0, 0], [3.2, 1.2, 1.1]);
  painter.strokeLine([0.5, 1, 1], [0.6, 2.15, 1], 0.07, CHARCOAL);
  painter.strokeLine([1.85, 0.9, 1], [1.6, 2.15, 1], 0.07, CHARCOAL);
  painter.drawPrism(parseProfile('0,.25 0,.95 .2,1.15 .7,1.15 2,.8 2,.25'), [0, 1.1], YELLOW);
  painter.strokeLine([1, 1.12, 0.5], [1.45, 1.1, 0.5], 0.18, CHARCOAL);
  painter.strokeLine([0.95, 1.22, 0.5], [0.98, 1.5, 0.5], 0.32, jacket);
  painter.strokeLine([1, 1.52, 0.4], [1.48, 1.36, 0.4], 0.1, jacket);
  painter.fillDisc([1.03, 1.77, 0.5], 0.11, skin);
  painter.strokeLine([0.97, 1.86, 0.5], [1.09, 1.86, 0.5], 0.12, WHITE);
  painter.strokeLine([0.5, 1.15, 0], [0.6, 2.15, 0], 0.07, CHARCOAL);
  painter.strokeLine([1.85, 0.85, 0], [1.6, 2.15, 0], 0.07, CHARCOAL);
  painter.drawBox([0.5, 2.13, 0], [1.2, 0.07, 1.1], CHARCOAL);
  painter.fillDisc([0.7, 2.28, 0.4], 0.08, jacket);
  painter.drawBox([2.02, 0.15, 0.15], [0.13, 2.35, 0.8], CHARCOAL);
  drawPallet(painter, [2.17, 0.35, 0.05], 2);
  painter.drawText('07', [0.95, 0.62, 0], 0.3, CHARCOAL);
  drawWheels(painter, [0.4, 1.6], 0.29);
}
