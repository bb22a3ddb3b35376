import { createRandom, drawOvalShadow, fillEllipse, shadeColor } from './drawing';
import type { Context, Vector2, Vector3 } from './drawing';
import { Painter, type Pose } from './painter';

const LEAF_GREEN = '#4f8a3f';

function drawFoliage(context: Context, [x, y]: Vector2, radius: number, color: string): void {
  const getRandom = createRandom(Math.round((x + radius) * 9973));
  const baseFill = [color, shadeColor(color, -0.5)];
  fillEllipse(context, [x, y], [radius * 0.95, radius * 0.8], baseFill);
  for (let index = 0; index < 36; index++) {
    const angle = getRandom(0, 2 * Math.PI);
    const offset = Math.sqrt(getRandom(0.05, 1));
    const [unitX, unitY] = [Math.cos(angle) * offset, Math.sin(angle) * offset * 0.85];
    const size = radius * getRandom(0.1, 0.2);
    const leafColor = shadeColor(color, getRandom(-0.14, 0.06) - unitX * 0.16 - unitY * 0.36);
    fillEllipse(context, [x + unitX * radius, y + unitY * radius], [size, size * 0.7], leafColor);
  }
}

export function drawTree(context: Context, pose: Pose, height: number, color = LEAF_GREEN): void {
  const painter = new Painter(context, pose);
  const getRandom = createRandom(Math.round(pose.panoramaX * 7919));
  painter.drawBillboard([0, 0, 0], () => {
    drawOvalShadow(context, [height * 0.2, 0.1], [height * 0.48, height * 0.08]);
  });
  const fork: Vector3 = [0, height * 0.26, 0];
  painter.strokeLine([0, 0.1, 0], fork, height * 0.042, '#57443a');
  for (const lean of [-0.15, 0.02, 0.16]) {
    painter.strokeLine(fork, [height * lean, height * 0.55, 0], height * 0.025, '#57443a');
  }
  painter.drawBillboard([0, height * 0.66, 0], () => {
    // A golden-angle spiral, outermost cluster first, covers the crown evenly.
    for (let index = 9; index >= 0; index--) {
      const angle = index * 2.4 + pose.panoramaX;
      const offset = Math.sqrt(index / 9) * height * 0.24;
      const [x, y] = [Math.cos(angle) * offset, Math.sin(angle) * offset * 0.9];
      const clusterColor = shadeColor(color, (-0.55 * (x + y)) / height);
      drawFoliage(context, [x, y], height * getRandom(0.12, 0.17), clusterColor);
    }
  });
}

export function drawShrub(painter: Painter, base: Vector3, radius: number, flowerColor?: string) {
  const getRandom = createRandom(Math.round((base[0] + radius) * 7919));
  painter.drawBillboard(base, (context) => {
    drawOvalShadow(context, [radius * 0.4, 0.05], [radius * 1.5, radius * 0.36]);
    drawFoliage(context, [0, -radius * 0.65], radius, '#478546');
    if (!flowerColor) return;
    for (let index = 0; index < 16; index++) {
      const center: Vector2 = [radius * getRandom(-0.75, 0.75), radius * getRandom(-1.35, -0.45)];
      const color = shadeColor(flowerColor, getRandom(-0.1, 0.4));
      fillEllipse(context, center, [radius * 0.09, radius * 0.08], color);
    }
  });
}
