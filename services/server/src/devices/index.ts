import pLimit from 'p-limit';
import type { ServerContext } from '../serverContext';
import { addDeviceRoutes } from './deviceRoutes';
import { watchStatus } from './statusWatcher';
import { watchThumbnail } from './thumbnailWatcher';

// At start-up or after an outage, every camera does these at once. Without limits, the writes would
// take all of the database pool from requests, and the snapshots would all be in memory together.
const MAX_CONCURRENT_STATUS_WRITES = 2;
const MAX_CONCURRENT_THUMBNAILS = 16;

export function startDevices(context: ServerContext): void {
  const limitWrites = pLimit(MAX_CONCURRENT_STATUS_WRITES);
  const limitRefreshes = pLimit(MAX_CONCURRENT_THUMBNAILS);
  context.cameras.startWorkers((camera) => watchStatus(context, camera, limitWrites));
  context.cameras.startWorkers((camera) => watchThumbnail(camera, limitRefreshes));
  addDeviceRoutes(context);
}
