import { requireFeature } from '../../cameras/cameraError';
import type { Camera } from '../../devices/camera';
import { ApiError } from '../../http/apiError';
import type { ClipSource } from './clip';

const requireSdCard = (camera: Camera) => requireFeature(camera.driver.sdCard, 'an SD card');

/** The clips that a camera recorded to its own SD card. */
export const sdCardSource: ClipSource = {
  async listClips(camera, { from, to }, limit) {
    const { online, sdStatus } = camera.toDevice();
    if (sdStatus === 'formatting' || (!online && sdStatus === 'none')) return [];
    if (!online) throw new ApiError('device_offline', 'The device is offline.');

    const clips = await requireSdCard(camera).listClips(from, to);
    return clips.slice(0, limit).map(({ fileName, startAt, durationSec }) => ({
      deviceId: camera.id,
      sourceName: 'sd',
      startMs: startAt.getTime(),
      durationSec: Math.round(durationSec),
      sourceKey: fileName,
    }));
  },

  openClip(camera, { sourceKey }, signal) {
    camera.markUsed();
    return requireSdCard(camera).downloadClip(sourceKey, signal);
  },
};
