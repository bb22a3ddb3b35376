import type { LimitFunction } from 'p-limit';
import { applyJitter } from '../runtime/clock';
import { coalesceCalls } from '../runtime/coalesceCalls';
import type { Camera } from './camera';
import type { CameraWorker } from './cameraRegistry';

const THUMBNAIL_INTERVAL_MS = 90_000;

/** Keeps the old thumbnail if the camera fails, or must be left alone. */
export async function refreshThumbnail(camera: Camera): Promise<void> {
  await camera.ignoreCameraError('refresh thumbnail', async () => {
    const snapshot = await camera.takeBackgroundSnapshot();
    if (snapshot) await camera.saveThumbnail(snapshot);
  });
}

/** Keeps a camera's thumbnail current while the camera is on an account. */
export function watchThumbnail(camera: Camera, limitRefreshes: LimitFunction): CameraWorker {
  const isAvailable = () => camera.isAssigned && camera.isOnline;
  let wasAvailable = isAvailable();

  const runRefresh = coalesceCalls(() => limitRefreshes(refreshThumbnail, camera));
  camera.tasks.repeatTask(
    'refresh thumbnail',
    () => applyJitter(THUMBNAIL_INTERVAL_MS),
    runRefresh,
  );

  /** Whoever scans the label next must not see a picture from before the scan. */
  function hideIfUnassigned(): void {
    if (!camera.isAssigned) camera.updateStatus({ thumbnailAt: null });
  }
  hideIfUnassigned();

  return {
    handleChange() {
      const becameAvailable = isAvailable() && !wasAvailable;
      wasAvailable = isAvailable();
      if (becameAvailable) camera.tasks.runTask('refresh thumbnail', runRefresh);
      hideIfUnassigned();
    },
  };
}
