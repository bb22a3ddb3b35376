import { isCameraError } from '../cameras/cameraError';
import type { Camera } from '../devices/camera';
import { resizeJpeg } from '../devices/thumbnails';
import type { ImageKey } from '../runtime/imageStore';
import type { CoreServices } from '../serverContext';
import { readPtzStatus, waitUntilSettled } from './arrival';
import type { PresetRecord } from './presetQueries';
import type { PresetSlots } from './presetSlots';

const SETTLE_TIMEOUT_MS = 5000;
const THUMBNAIL_WIDTH = 320;

export function getPresetThumbnailKey({
  id,
  deviceId,
}: Pick<PresetRecord, 'id' | 'deviceId'>): ImageKey {
  return { deviceId, fileName: `presets/${id}.jpg` };
}

async function saveWhenSettled(
  { clock }: CoreServices,
  camera: Camera,
  slots: PresetSlots,
  pointToken: string | null,
): Promise<string> {
  try {
    const { moving } = await readPtzStatus(camera.driver);
    if (moving === false) return await slots.saveToSlot(pointToken);
  } catch (error) {
    if (!isCameraError(error, 'busy')) throw error;
  }
  await waitUntilSettled(camera.driver, clock, SETTLE_TIMEOUT_MS, camera.tasks.signal);
  return slots.saveToSlot(pointToken);
}

/** Returns whether it succeeded. A point is still useful without its picture. */
export async function savePresetThumbnail(
  { images }: CoreServices,
  camera: Camera,
  presetId: string,
  signal = camera.tasks.signal,
): Promise<boolean> {
  try {
    const thumbnail = await resizeJpeg(await camera.driver.takeSnapshot(signal), THUMBNAIL_WIDTH);
    await images.writeImage(
      getPresetThumbnailKey({ id: presetId, deviceId: camera.id }),
      thumbnail,
    );
    return true;
  } catch (error) {
    camera.logger.warn({ err: error, presetId }, 'Preset thumbnail failed');
    return false;
  }
}

/** Saves the current position in the camera, and its view on disk. Returns the preset's new fields. */
export async function capturePosition(
  services: CoreServices,
  camera: Camera,
  slots: PresetSlots,
  preset: Pick<PresetRecord, 'id' | 'cameraToken'>,
) {
  const cameraToken = await saveWhenSettled(services, camera, slots, preset.cameraToken);
  const hasThumbnail =
    camera.hasSnapshots && (await savePresetThumbnail(services, camera, preset.id));
  await slots.probeNameSupport(cameraToken);
  return { cameraToken, hasThumbnail, savedAt: new Date(services.clock.now()) };
}
