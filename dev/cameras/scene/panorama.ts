import { createCachedLayer } from './cachedLayer';
import { drawCarPark } from './site/carPark';
import type { Context } from './site/drawing';
import { drawGarden } from './site/garden';
import { drawFence, drawGate } from './site/gate';
import { drawBackdrop, drawFlowerBorder, drawPaving } from './site/landscape';
import { drawOffice } from './site/office';
import { drawWarehouse } from './site/warehouse';
import { PANORAMA_HEIGHT, PANORAMA_WIDTH } from './viewport';

const BOUNDS = { left: 0, top: 0, width: PANORAMA_WIDTH, height: PANORAMA_HEIGHT };

function drawSite(context: Context, isNight: boolean): void {
  drawBackdrop(context, isNight);
  drawPaving(context);
  drawFence(context);
  drawGate(context);
  drawGarden(context);
  drawWarehouse(context);
  drawCarPark(context);
  drawOffice(context);
  drawFlowerBorder(context);
}

export const drawDayPanorama = createCachedLayer(BOUNDS, (context) => drawSite(context, false));
export const drawNightPanorama = createCachedLayer(BOUNDS, (context) => drawSite(context, true));
