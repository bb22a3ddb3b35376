import pLimit from 'p-limit';
import * as z from 'zod';
import type { Camera } from '../devices/camera';
import type { ServerContext } from '../serverContext';
import { createCameraPath, type CameraPath } from './cameraPath';
import { getPathDeviceId, getPathName, type MediaMtxClient } from './mediaMtxClient';
import { applyPathDefaults, getPathDefaults } from './pathDefaults';
import type { StreamRegistry } from './streamRegistry';
import { startSyncLoop } from './syncLoop';

// MediaMTX reloads its whole configuration for each write, one write at a time.
const MAX_CONCURRENT_UPDATES = 4;

const pathSchema = z.object({ confName: z.string() });

async function listConfiguredNames(client: MediaMtxClient): Promise<Set<string>> {
  const paths = await client.listItems('/v3/paths/list', pathSchema);
  return new Set(paths.map((path) => path.confName).filter(getPathDeviceId));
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
  const pathsByName = new Map<string, CameraPath>();
  const limit = pLimit(MAX_CONCURRENT_UPDATES);
  let isSpaceLow = false;

  const syncPaths = startSyncLoop(context, 'sync MediaMTX paths', async () => {
    await applyPathDefaults(client, defaults);
    const configuredNames = await listConfiguredNames(client);
    for (const name of configuredNames) {
      if (pathsByName.get(name)?.camera.isAssigned) continue;
      await client.callApi('DELETE', `/v3/config/paths/delete/${name}`);
      configuredNames.delete(name);
    }
    for (const [name, path] of pathsByName) if (!configuredNames.has(name)) path.markMissing();
    await limit.map(sortRecordedFirst(pathsByName.values()), (path) => path.applySettings());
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
    pathsByName.set(getPathName(camera.id), path);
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
        pathsByName.delete(getPathName(camera.id));
        void syncPaths();
      },
    };
  });
}
