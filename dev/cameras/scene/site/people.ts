import { drawOvalShadow, shadeColor, type Vector3 } from './drawing';
import { parseProfile, type Painter } from './painter';
import { CHARCOAL, WHITE } from './props';

export const OUTFITS = {
  worker: { jacket: '#ff8a2a', skin: '#a9714b', hair: WHITE, hasReflectors: true },
  visitor: { jacket: '#c23b4e', skin: '#edbd98', hair: '#4a2f22', hasReflectors: false },
  staff: { jacket: '#2f62a8', skin: '#8a5a3c', hair: '#1d1a1c', hasReflectors: false },
};
type Outfit = typeof OUTFITS.worker;

const TORSO = parseProfile('-.17,.84 -.18,1.34 -.1,1.48 .09,1.48 .17,1.32 .16,.84');

function drawLeg(painter: Painter, swing: number, color: string): void {
  const knee: Vector3 = [swing * 0.2 + 0.03, 0.5, 0];
  const ankleX = swing * 0.32 - 0.02;
  painter.strokeLine([0, 0.9, 0], knee, 0.18, color);
  painter.strokeLine(knee, [ankleX, 0.12, 0], 0.14, color);
  painter.strokeLine([ankleX - 0.02, 0.05, 0], [ankleX + 0.13, 0.04, 0], 0.09, '#1a1d26');
}

function drawArm(painter: Painter, swing: number, outfit: Outfit): void {
  const elbow: Vector3 = [swing * 0.16 - 0.02, 1.12, 0];
  const wrist: Vector3 = [swing * 0.26 + 0.06, 0.93, 0];
  const sleeveColor = shadeColor(outfit.jacket, -0.22);
  painter.fillDisc([wrist[0] + 0.02, 0.86, 0], 0.05, outfit.skin);
  painter.strokeLine([0, 1.38, 0], elbow, 0.12, sleeveColor);
  painter.strokeLine(elbow, wrist, 0.1, sleeveColor);
}

/** Draws a person facing +x. `swing`, from -1 to 1, is the position of the limbs in the stride. */
export function drawPerson(painter: Painter, outfit: Outfit, swing: number): void {
  painter.drawBillboard([0, 0, 0], (context) => {
    drawOvalShadow(context, [0.3, 0.02], [0.8, 0.12]);
  });
  drawArm(painter, swing, outfit);
  drawLeg(painter, -swing, CHARCOAL);
  drawLeg(painter, swing, '#3e4b66');
  painter.strokeLine([0, 1.45, 0], [0.01, 1.6, 0], 0.09, shadeColor(outfit.skin, -0.15));
  painter.fillProfile(TORSO, 0, [shadeColor(outfit.jacket, 0.15), outfit.jacket]);
  if (outfit.hasReflectors) {
    for (const y of [0.98, 1.15]) painter.fillWall([-0.17, y, 0], [0.335, 0.05], WHITE);
  }
  painter.fillDisc([0, 1.68, 0], 0.125, outfit.hair);
  painter.fillDisc([0.04, 1.63, 0], 0.1, outfit.skin);
  painter.strokeLine([-0.06, 1.71, 0], [0.12, 1.73, 0], 0.07, outfit.hair);
  painter.fillDisc([0.095, 1.65, 0], 0.013, CHARCOAL);
  drawArm(painter, -swing, outfit);
}
