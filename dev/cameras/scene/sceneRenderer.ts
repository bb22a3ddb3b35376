import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { drawActors } from './actors';
import { drawCaption, drawLighting } from './effects';
import { drawFrameCode } from './frameCode';
import { drawDayPanorama, drawNightPanorama } from './panorama';
import { computeViewport, type SceneName, type SceneView } from './viewport';

const JPEG_QUALITY = 82;

interface SceneRendererOptions {
  scene: SceneName;
  width: number;
  height: number;
  label: string;
}

interface SceneRenderer {
  renderJpeg(view: SceneView): Promise<Buffer>;
  /** Native memory is released between event loop turns, so a loop must yield between frames. */
  renderRgba(view: SceneView): Buffer;
}

export function createSceneRenderer(options: SceneRendererOptions): SceneRenderer {
  const { scene, width, height, label } = options;
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');

  function drawFrame(view: SceneView): Canvas {
    const viewport = computeViewport(scene, view, width / height);
    const scale = width / viewport.width;
    context.clearRect(0, 0, width, height);
    context.save();
    if (view.flip) context.transform(-1, 0, 0, -1, width, height);
    context.scale(scale, scale);
    context.translate(-viewport.left, -viewport.top);
    if (view.nightMode) drawNightPanorama(context);
    else drawDayPanorama(context);
    drawActors(context, view, viewport);
    context.restore();
    drawLighting(context, view);
    drawCaption(context, label, view.timeMs);
    drawFrameCode(context, view.timeMs, view.pan);
    return canvas;
  }

  return {
    renderJpeg: (view) => drawFrame(view).encode('jpeg', JPEG_QUALITY),
    renderRgba: (view) => Buffer.from(drawFrame(view).data()),
  };
}
