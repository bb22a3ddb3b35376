import type { Context } from './site/drawing';
import { Painter, type Pose } from './site/painter';
import { drawPerson, OUTFITS } from './site/people';
import { drawForklift, drawVan } from './site/vehicles';
import { PANORAMA_WIDTH, type SceneView, type Viewport } from './viewport';

const MAX_ACTOR_WIDTH = 500;
const VAN_PERIOD_MS = 47_000;
const VAN_UNITS_PER_MS = 0.24;

/** The position on a constant-speed round trip from `left` to `right` and back. */
function computeRoundTrip(timeMs: number, periodMs: number, left: number, right: number) {
  const phase = (timeMs % periodMs) / periodMs;
  return { panoramaX: right - Math.abs(1 - 2 * phase) * (right - left), isMirrored: phase > 0.5 };
}

/** Draws the moving objects. Their routes are in front of the static site, so none is occluded. */
export function drawActors(
  context: Context,
  { timeMs, motion }: SceneView,
  viewport: Viewport,
): void {
  const centerX = viewport.left + viewport.width / 2;
  const swing = Math.sin(timeMs / 170);

  function drawIfVisible(pose: Pose, draw: (painter: Painter) => void): void {
    const isVisible = Math.abs(pose.panoramaX - centerX) < viewport.width / 2 + MAX_ACTOR_WIDTH;
    if (isVisible) draw(new Painter(context, pose));
  }

  const forkliftX = 1190 + 290 * Math.sin(timeMs / 4500);
  drawIfVisible({ panoramaX: forkliftX, distance: 30, yaw: -0.25 }, drawForklift);

  if (motion) {
    const range = viewport.width / 5;
    const trip = computeRoundTrip(timeMs, 12_000, centerX - range, centerX + range);
    drawPerson(new Painter(context, { ...trip, distance: 26.8 }), OUTFITS.visitor, -swing);
  }

  const walkerTrip = computeRoundTrip(timeMs, 110_000, 100, PANORAMA_WIDTH - 100);
  drawIfVisible({ ...walkerTrip, distance: 25.2 }, (painter) =>
    drawPerson(painter, OUTFITS.staff, swing),
  );

  const vanX = (timeMs % VAN_PERIOD_MS) * VAN_UNITS_PER_MS - MAX_ACTOR_WIDTH;
  drawIfVisible({ panoramaX: vanX, distance: 21.5, yaw: -0.12 }, drawVan);
}
