import pLimit from 'p-limit';
import * as z from 'zod';
import type { Camera } from '../devices/camera';
import type { ServerContext } from '../serverContext';
import { createCameraPath, type CameraPath } from './cameraPath';
import { getPathDeviceId, type MediaMtxClient } from './mediaMtxClient';
import { applyPathDefaults, getPathDefaults } from './pathDefaults';
import type { StreamRegistry } from './streamRegistry';
import { startSyncLoop } from './syncLoop';

// MediaMTX reloads its whole configuration for each write, one write at a time.
const MAX_CONCURRENT_UPDATES = 4;

const pathSchema = z.object({ confName: z.string() });

async function listConfiguredDeviceIds(client: MediaMtxClient): Promise<Set<string>> {
  const paths = await client.listItems('/v3/paths/list', pathSchema);
  return new Set(paths.flatMap(({ confName }) => getPathDeviceId(confName) ?? []));
}

/** MediaMTX takes about half a minute to accept 500 paths, which recording should not wait for. */
function sortRecordedFirst(paths: Iterable<CameraPath>): CameraPath[] {
  const getRank = ({ camera }: CameraPath) => (camera.record.recordingEnabled ? 0 : 1);
  return [...paths].sort((a, b) => getRank(a) - getRank(b));
}

/** The values whose change should reach MediaMTX at once. */
function listPathInputs(camera: Camera): unknown[] {
  return [camera.driver, camera.isAssigned, camera.isOnline, camera.record.recordingEnabled];
}

/**
 * Keeps one path in MediaMTX for each assigned camera. MediaMTX loses them when it restarts or
 * rereads its configuration. Returns the function that finds a camera's path.
 */
export function startPathSync(
  context: ServerContext,
  client: MediaMtxClient,
  { hasViewers }: StreamRegistry,
) {
  const { cameras, clock, events, settings } = context;
  const defaults = getPathDefaults(settings.dataDirectory);
  const paths = new Set<CameraPath>();
  const limit = pLimit(MAX_CONCURRENT_UPDATES);
  let isSpaceLow = false;

  const syncPaths = startSyncLoop(context, 'sync MediaMTX paths', async () => {
    await applyPathDefaults(client, defaults);
    const configuredIds = await listConfiguredDeviceIds(client);
    for (const deviceId of configuredIds) {
      if (cameras.isAssigned(deviceId)) continue;
      await client.deletePath(deviceId);
      configuredIds.delete(deviceId);
    }
    for (const path of paths) if (!configuredIds.has(path.camera.id)) path.markMissing();
    await limit.map(sortRecordedFirst(paths), (path) => path.applySettings());
  });

  events.on('storage.changed', ({ lowSpace }) => {
    if (lowSpace === isSpaceLow) return;
    isSpaceLow = lowSpace;
    void syncPaths();
  });

  return cameras.startWorkers((camera) => {
    const isRecordingPaused = () => isSpaceLow;
    const path = createCameraPath(camera, {
      client,
      clock,
      defaults,
      hasViewers,
      isRecordingPaused,
    });
    paths.add(path);
    let inputs = listPathInputs(camera);
    void syncPaths();

    return {
      applySettings: path.applySettings,
      handleChange() {
        const previousInputs = inputs;
        inputs = listPathInputs(camera);
        if (inputs.every((input, index) => input === previousInputs[index])) return;
        path.invalidateSource();
        void syncPaths();
      },
      close() {
        // At shutdown the paths stay, so that recording goes on while the server restarts.
        if (context.tasks.signal.aborted) return;
        paths.delete(path);
        void syncPaths();
      },
    };
  });
}
