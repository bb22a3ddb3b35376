import { createCanvas, type Canvas } from '@napi-rs/canvas';
import type { Context } from './site/drawing';
import type { Rectangle } from './viewport';

type DrawFunction = (context: Context) => void;

/** Returns an equivalent of `draw` that rasterises `bounds` on first use and then reuses the bitmap. */
export function createCachedLayer(bounds: Rectangle, draw: DrawFunction): DrawFunction {
  const { left, top, width, height } = bounds;
  const bitmapsByResolution = new Map<number, Canvas>();

  function renderBitmap(resolution: number): Canvas {
    const canvas = createCanvas(width * resolution, height * resolution);
    const context = canvas.getContext('2d');
    context.scale(resolution, resolution);
    context.translate(-left, -top);
    draw(context);
    return canvas;
  }

  return (context) => {
    // Two resolutions, because bilinear sampling aliases when it reduces by more than half.
    const resolution = Math.abs(context.getTransform().a) > 1 ? 2 : 1;
    const bitmap = bitmapsByResolution.get(resolution) ?? renderBitmap(resolution);
    bitmapsByResolution.set(resolution, bitmap);
    context.drawImage(bitmap, left, top, width, height);
  };
}
