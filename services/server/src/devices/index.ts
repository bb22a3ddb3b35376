import type { ServerContext } from '../serverContext';
import { addDeviceRoutes } from './deviceRoutes';
import { watchStatus } from './statusWatcher';
import { watchThumbnail } from './thumbnailWatcher';

export function startDevices(context: ServerContext): void {
  context.cameras.startWorkers((camera) => watchStatus(context, camera));
  context.cameras.startWorkers(watchThumbnail);
  addDeviceRoutes(context);
}
