import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { drawCarPark } from './site/carPark';
import type { Context } from './site/drawing';
import { drawGarden } from './site/garden';
import { drawFence, drawGate } from './site/gate';
import { drawBackdrop, drawFlowerBorder, drawPaving } from './site/landscape';
import { drawOffice } from './site/office';
import { drawWarehouse } from './site/warehouse';
import { PANORAMA_HEIGHT, PANORAMA_WIDTH } from './viewport';

const panoramaCache = new Map<string, Canvas>();

function renderPanorama(resolution: number, isNight: boolean): Canvas {
  const canvas = createCanvas(PANORAMA_WIDTH * resolution, PANORAMA_HEIGHT * resolution);
  const context = canvas.getContext('2d');
  context.scale(resolution, resolution);
  drawBackdrop(context, isNight);
  drawPaving(context);
  drawFence(context);
  drawGate(context);
  drawGarden(context);
  drawWarehouse(context);
  drawCarPark(context);
  drawOffice(context);
  drawFlowerBorder(context);
  return canvas;
}

/** Draws the static site in panorama coordinates. `scale` is output pixels per panorama unit. */
export function drawPanorama(context: Context, scale: number, isNight: boolean): void {
  // Two resolutions, because bilinear sampling aliases when it reduces by more than half.
  const resolution = scale > 1 ? 2 : 1;
  const cacheKey = `${resolution}:${isNight}`;
  const panorama = panoramaCache.get(cacheKey) ?? renderPanorama(resolution, isNight);
  panoramaCache.set(cacheKey, panorama);
  context.drawImage(panorama, 0, 0, PANORAMA_WIDTH, PANORAMA_HEIGHT);
}
