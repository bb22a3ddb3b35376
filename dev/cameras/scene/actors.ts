import { createCachedLayer } from './cachedLayer';
import type { Context } from './site/drawing';
import { Painter } from './site/painter';
import { drawPerson, OUTFITS } from './site/people';
import { drawForklift, drawVan } from './site/vehicles';
import { PANORAMA_WIDTH, type Rectangle, type SceneView } from './viewport';

const VAN_PERIOD_MS = 47_000;
const VAN_UNITS_PER_MS = 0.24;
const VAN_BOUNDS = { left: -10, top: 700, width: 440, height: 230 };
const FORKLIFT_BOUNDS = { left: -10, top: 630, width: 210, height: 155 };

// At a constant distance, movement on a cylindrical panorama is a pure translation.
const drawVanSprite = createCachedLayer(VAN_BOUNDS, (context) =>
  drawVan(new Painter(context, { panoramaX: 0, distance: 22.4, yaw: -0.12 })),
);
const drawForkliftSprite = createCachedLayer(FORKLIFT_BOUNDS, (context) =>
  drawForklift(new Painter(context, { panoramaX: 0, distance: 30, yaw: -0.25 })),
);

function drawSprite(context: Context, panoramaX: number, draw: (context: Context) => void): void {
  context.save();
  context.translate(panoramaX, 0);
  draw(context);
  context.restore();
}

/** The position on a constant-speed round trip from `left` to `right` and back. */
function computeRoundTrip(timeMs: number, periodMs: number, left: number, right: number) {
  const phase = (timeMs % periodMs) / periodMs;
  return { panoramaX: right - Math.abs(1 - 2 * phase) * (right - left), isMirrored: phase > 0.5 };
}

/** Draws the moving objects. Their routes are in front of the static site, so none is occluded. */
export function drawActors(context: Context, view: SceneView, viewport: Rectangle): void {
  const { timeMs } = view;
  const swing = Math.sin(timeMs / 170);

  drawSprite(context, 1160 + 270 * Math.sin(timeMs / 4500), drawForkliftSprite);

  if (view.motion) {
    const { left, width } = viewport;
    const visitorPosition = computeRoundTrip(
      timeMs,
      12_000,
      left + width * 0.3,
      left + width * 0.7,
    );
    drawPerson(
      new Painter(context, { ...visitorPosition, distance: 26.8 }),
      OUTFITS.visitor,
      -swing,
    );
  }

  const walkerPosition = computeRoundTrip(timeMs, 110_000, 100, PANORAMA_WIDTH - 100);
  drawPerson(new Painter(context, { ...walkerPosition, distance: 25.2 }), OUTFITS.staff, swing);

  const vanX = (timeMs % VAN_PERIOD_MS) * VAN_UNITS_PER_MS - VAN_BOUNDS.width;
  drawSprite(context, vanX, drawVanSprite);
}
