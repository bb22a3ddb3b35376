import type { Context, Vector2, Vector3 } from './drawing';
import { Painter, parseProfile, type Pose } from './painter';

export const CHARCOAL = '#2d3544';
export const WHITE = '#f4f1e8';
export const YELLOW = '#f2b72e';
export const RED = '#d2452f';
export const TEAL = '#1f6a78';
export const GLASS = ['#a9d0e4', '#4f7d9f', '#2b4562'];
export const LIT_GLASS = ['#fff0c2', '#e5ae68'];

export function drawWindow(painter: Painter, corner: Vector3, size: Vector2, fill = GLASS): void {
  const [x, y, z] = corner;
  const [width, height] = size;
  const top = y + height;
  painter.fillWall([x - 0.06, y - 0.06, z], [width + 0.12, height + 0.12], CHARCOAL);
  painter.fillWall(corner, size, fill);
  painter.fillPolygon(
    [corner, [x + width * 0.45, top, z], [x + width * 0.85, top, z]],
    '#ffffff26',
  );
  painter.fillWall([x, top - 0.14, z], [width, 0.14], '#16224640');
}

export function drawPallet(painter: Painter, [x, y, z]: Vector3, layerCount: number): void {
  painter.drawBox([x, y, z], [1.2, 0.15, 1], '#9a7448');
  for (const left of [x + 0.02, x + 0.61]) {
    painter.fillWall([left + 0.1, y + 0.02, z], [0.38, 0.08], CHARCOAL);
  }
  for (let layerIndex = 0; layerIndex < layerCount; layerIndex++) {
    const bottom = y + 0.15 + layerIndex * 0.5;
    painter.drawBox([x + 0.03, bottom, z], [1.14, 0.49, 1], '#d3a164');
    painter.fillWall([x + 0.59, bottom, z], [0.02, 0.49], '#7d5a33');
    for (const left of [x + 0.12, x + 0.7]) {
      painter.fillWall([left, bottom + 0.1, z], [0.18, 0.12], WHITE);
      painter.fillWall([left + 0.16, bottom + 0.32, z], [0.07, 0.17], '#a97a42');
    }
  }
}

export function drawBollard(painter: Painter, x: number, z: number): void {
  painter.strokeLine([x, 0, z], [x + 0.6, 0, z - 0.3], 0.1, '#16224638');
  painter.strokeLine([x, 0.05, z], [x, 1, z], 0.18, YELLOW);
  painter.fillWall([x - 0.09, 0.65, z], [0.18, 0.16], CHARCOAL);
}

export function drawCone(context: Context, pose: Pose): void {
  const painter = new Painter(context, pose);
  painter.drawShadow([-0.2, -0.2], [0.4, 0.6, 0.4]);
  painter.drawBox([-0.22, 0, -0.22], [0.44, 0.05, 0.44], CHARCOAL);
  painter.fillProfile(parseProfile('-.16,.04 -.03,.72 .03,.72 .16,.04'), 0, ['#ff8a3c', '#e2561f']);
  painter.fillProfile(parseProfile('-.11,.3 -.075,.48 .075,.48 .11,.3'), 0, WHITE);
}

export function drawLampPost(context: Context, pose: Pose, height: number): void {
  const painter = new Painter(context, pose);
  painter.strokeLine([0, 0, 0], [height * 0.55, 0, -height * 0.27], 0.08, '#16224630');
  painter.strokeLine([0, 0, 0], [0, height, 0], 0.11, '#4b5666');
  painter.strokeLine([0, 0.05, 0], [0, 0.9, 0], 0.2, '#4b5666');
  painter.strokeLine([0.3, height - 0.08, 0], [0.8, height - 0.04, 0], 0.12, '#fff0c2');
  painter.strokeLine([0, height, 0], [0.85, height + 0.06, 0], 0.13, CHARCOAL);
}
