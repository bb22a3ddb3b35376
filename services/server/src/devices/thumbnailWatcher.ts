import { isCameraError } from '../cameras/cameraError';
import { applyJitter } from '../runtime/clock';
import { coalesceCalls } from '../runtime/coalesceCalls';
import type { Camera } from './camera';
import type { CameraWorker } from './cameraRegistry';

const THUMBNAIL_INTERVAL_MS = 90_000;

/** Keeps a camera's thumbnail current while the camera is on an account. */
export function watchThumbnail(camera: Camera): CameraWorker {
  const isAvailable = () => camera.isAssigned && camera.isOnline;
  let wasAvailable = isAvailable();

  const refreshThumbnail = coalesceCalls(async () => {
    if (!camera.hasCapability('timelapse') || !(await camera.allowsBackgroundWork())) return;
    try {
      await camera.saveThumbnail(await camera.driver.takeSnapshot(camera.tasks.signal));
    } catch (error) {
      if (!isCameraError(error)) throw error;
      camera.logger.debug({ kind: error.kind, reason: error.message }, 'Thumbnail failed');
    }
  });
  camera.tasks.repeatTask(
    'refresh thumbnail',
    () => applyJitter(THUMBNAIL_INTERVAL_MS),
    refreshThumbnail,
  );

  return {
    handleChange() {
      const becameAvailable = isAvailable() && !wasAvailable;
      wasAvailable = isAvailable();
      if (becameAvailable) camera.tasks.runTask('refresh thumbnail', refreshThumbnail);
      // Whoever scans the label next must not see a picture from before the scan.
      if (!camera.isAssigned) camera.updateStatus({ thumbnailAt: null });
    },
  };
}
