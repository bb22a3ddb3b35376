import type { Camera } from '../devices/camera';
import type { CameraWorker } from '../devices/cameraRegistry';
import { resizeJpeg } from '../devices/thumbnails';
import { applyJitter, sleep } from '../runtime/clock';
import type { CoreServices } from '../serverContext';
import { createImageKey, storeImage } from './imageFiles';
import type { StorageMonitor } from './storageMonitor';
import { insertFrame } from './timelapseQueries';

const FRAME_WIDTH = 1280;

export function startTimelapseCapture(
  services: CoreServices,
  storage: StorageMonitor,
  camera: Camera,
): CameraWorker {
  const { clock, settings } = services;
  const { tasks } = camera;

  async function captureFrame(): Promise<void> {
    if (storage.getStatus().lowSpace) return;
    const snapshot = await camera.takeBackgroundSnapshot();
    if (!snapshot) return;
    const takenAt = new Date(clock.now());
    const key = createImageKey(camera.id, 'timelapse', takenAt);
    const jpeg = await resizeJpeg(snapshot, FRAME_WIDTH);
    await storeImage(services, { key, jpeg }, (transaction) =>
      insertFrame(transaction, key, takenAt),
    );
  }

  tasks.runTask('start time-lapse', async () => {
    // The random offset keeps cameras that start together from taking their frames together.
    await sleep(clock, applyJitter(settings.timelapseIntervalMs), tasks.signal);
    tasks.repeatTask('capture time-lapse frame', settings.timelapseIntervalMs, () =>
      camera.ignoreCameraError('capture time-lapse frame', captureFrame),
    );
  });
  return {};
}
