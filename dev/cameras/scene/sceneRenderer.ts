import { createCanvas } from '@napi-rs/canvas';
import { drawFrameCode } from './frameCode';
import { computeViewport, type SceneName, type SceneView } from './viewport';

export interface SceneRenderer {
  renderJpeg(view: SceneView): Promise<Buffer>;
  renderRgba(view: SceneView): Buffer;
}

export function createSceneRenderer(options: {
  scene: SceneName;
  width: number;
  height: number;
  label: string;
}): SceneRenderer {
  const { scene, width, height } = options;
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  function drawFrame(view: SceneView) {
    const viewport = computeViewport(scene, view, width / height);
    context.fillStyle = `hsl(${Math.round(viewport.left / 10)}, 40%, 60%)`;
    context.fillRect(0, 0, width, height);
    drawFrameCode(context, view.timeMs, view.pan);
    return canvas;
  }
  return {
    renderJpeg: (view) => drawFrame(view).encode('jpeg', 80),
    renderRgba: (view) => Buffer.from(drawFrame(view).data()),
  };
}
