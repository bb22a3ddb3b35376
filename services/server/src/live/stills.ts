import { buildPath, endpoints, type StreamSource } from '@tiltwatch/contracts';
import type { Camera } from '../devices/camera';
import { refreshThumbnail } from '../devices/thumbnailWatcher';
import type { Clock } from '../runtime/clock';
import { coalesceCalls } from '../runtime/coalesceCalls';
import type { ServerContext } from '../serverContext';
import { serveStream } from './serveStream';
import { createSnapshotLoop, type Still } from './snapshotLoop';
import type { OpenStream, StreamRegistry } from './streamRegistry';

/** Makes the device list show where the last viewer left the camera pointing. */
async function updateThumbnail(camera: Camera, lastStill: Still | null): Promise<void> {
  if (!camera.isAssigned) return;
  if (lastStill) await camera.saveThumbnail(lastStill.jpeg);
  else await refreshThumbnail(camera);
}

function createStillsWorker(camera: Camera, clock: Clock) {
  async function takeSnapshot(signal: AbortSignal): Promise<Buffer> {
    const jpeg = await camera.driver.takeSnapshot(signal);
    if (camera.status.asleep) camera.updateStatus({ asleep: false });
    return jpeg;
  }

  const loop = createSnapshotLoop(takeSnapshot, camera.tasks, clock);
  let lastStill: Still | null = null;
  const saveLastStill = coalesceCalls(() => {
    const still = lastStill;
    lastStill = null;
    return updateThumbnail(camera, still);
  });

  return {
    loop,
    handleLastViewerLeft(): void {
      lastStill = loop.stop();
      camera.tasks.runTask('update thumbnail', saveLastStill);
    },
    close: () => void loop.stop(),
  };
}

/** Serves snapshots as a live source. Returns the function that prepares it for a new stream. */
export function startStills({ routes, cameras, clock }: ServerContext, streams: StreamRegistry) {
  const getWorker = cameras.startWorkers((camera) => createStillsWorker(camera, clock));

  streams.events.on('lastViewerLeft', (camera) => {
    // An erased camera has no worker.
    if (!camera.tasks.signal.aborted) getWorker(camera.id).handleLastViewerLeft();
  });

  routes.addRoute(endpoints.getStill, ({ params, query, response }) => {
    const stream = streams.requireStream(params.grant);
    return serveStream(stream, response, async (signal) => {
      const afterSequence = query.frame === undefined ? 0 : stream.stillSequence;
      const still = await getWorker(stream.camera.id).loop.getStill(afterSequence, signal);
      stream.stillSequence = still.sequence;
      response.type('jpeg').send(still.jpeg);
    });
  });

  return function prepareStills({ camera, grant }: OpenStream): StreamSource[] {
    if (!camera.hasSnapshots) return [];
    // The camera works on the first snapshot while the reply travels to the app.
    getWorker(camera.id).loop.start();
    return [{ kind: 'stills', url: buildPath(endpoints.getStill, { grant }) }];
  };
}
