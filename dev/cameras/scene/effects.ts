import { FONT_FAMILY } from './font';
import type { Context } from './site/drawing';
import type { SceneView } from './viewport';

const SIREN_FLASH_MS = 400;
const CLOCK_FORMAT = new Intl.DateTimeFormat('sv-SE', { dateStyle: 'short', timeStyle: 'medium' });

function blendFrame(
  context: Context,
  operation: Context['globalCompositeOperation'],
  fill: Context['fillStyle'],
): void {
  context.save();
  context.globalCompositeOperation = operation;
  context.fillStyle = fill;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  context.restore();
}

/** The radial falloff of a lamp mounted on the camera. */
function createBeam(context: Context, centerColor: string, edgeColor: string) {
  const { width, height } = context.canvas;
  const [x, y] = [width / 2, height * 0.62];
  const gradient = context.createRadialGradient(x, y, width * 0.1, x, y, width * 0.58);
  gradient.addColorStop(0, centerColor);
  gradient.addColorStop(1, edgeColor);
  return gradient;
}

export function drawLighting(context: Context, view: SceneView): void {
  if (view.nightMode) {
    blendFrame(context, 'saturation', '#808080');
    blendFrame(context, 'source-over', createBeam(context, '#00000008', '#00000098'));
  }
  if (view.lightOn) blendFrame(context, 'lighter', createBeam(context, '#fff0d048', '#fff0d000'));
  if (view.sirenOn) {
    const color = Math.floor(view.timeMs / SIREN_FLASH_MS) % 2 === 0 ? '#ff2a2a' : '#2a5cff';
    blendFrame(context, 'source-over', createBeam(context, `${color}00`, `${color}70`));
  }
}

/** Draws `label` and the local time, in ISO 8601 field order, at the bottom left. */
export function drawCaption(context: Context, label: string, timeMs: number): void {
  const { width, height } = context.canvas;
  const caption = `${label}  ${CLOCK_FORMAT.format(timeMs)}`.trim();
  context.save();
  context.translate(0, height);
  context.scale(width / 640, width / 640);
  context.font = `12px ${FONT_FAMILY}`;
  context.fillStyle = '#10141c90';
  context.fillRect(10, -30, context.measureText(caption).width + 12, 18);
  context.fillStyle = '#ffffff';
  context.fillText(caption, 16, -17);
  context.restore();
}
