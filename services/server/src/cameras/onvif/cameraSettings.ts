import type { CameraSettings, VolumeLevels } from '../cameraDriver';
import { CameraError, requireFeature } from '../cameraError';
import { loadMotionSensitivity } from './analyticsService';
import type { Discovery } from './discovery';
import { loadNightMode } from './imagingService';
import { loadFlip, loadResolution, loadSpeakerLevel } from './mediaSettings';
import type { Setting } from './setting';
import type { SoapClient } from './soapClient';

/** Skips an unchanged value, because a write can restart the stream or the camera. */
async function updateSetting<Value>(
  featureName: string,
  value: Value | undefined,
  loadSetting: () => Promise<Setting<Value> | undefined>,
): Promise<void> {
  if (value === undefined) return;
  const setting = requireFeature(await loadSetting(), featureName);
  if (setting.value !== value) await setting.writeValue(value);
}

export async function getSettings(soap: SoapClient, discovery: Discovery): Promise<CameraSettings> {
  const [resolution, flip, nightMode, motionSensitivity] = await Promise.all([
    loadResolution(soap, discovery.videoProfile),
    loadFlip(soap, discovery.videoProfile),
    loadNightMode(soap, discovery),
    loadMotionSensitivity(soap, discovery),
  ]);
  return {
    ...(resolution && { resolution: resolution.value, resolutionOptions: resolution.options }),
    ...(flip && { flip: flip.value }),
    ...(nightMode && { nightMode: nightMode.value }),
    ...(motionSensitivity && { motionSensitivity: motionSensitivity.value }),
  };
}

export async function updateSettings(
  soap: SoapClient,
  discovery: Discovery,
  { nightMode, motionSensitivity, resolution, flip }: CameraSettings,
): Promise<void> {
  const { videoProfile } = discovery;
  await updateSetting('night mode', nightMode, () => loadNightMode(soap, discovery));
  await updateSetting('motion sensitivity', motionSensitivity, () =>
    loadMotionSensitivity(soap, discovery),
  );
  await updateSetting('resolution changes', resolution, () => loadResolution(soap, videoProfile));
  // Last, because a flip may reboot the camera.
  await updateSetting('flip', flip, () => loadFlip(soap, videoProfile));
}

export async function getVolume(
  soap: SoapClient,
  { audioProfile }: Discovery,
): Promise<Partial<VolumeLevels>> {
  const speakerLevel = await loadSpeakerLevel(soap, audioProfile);
  return speakerLevel ? { speaker: speakerLevel.value } : {};
}

export async function setVolume(
  soap: SoapClient,
  { audioProfile }: Discovery,
  { speaker, talk }: Partial<VolumeLevels>,
): Promise<void> {
  if (talk !== undefined) throw new CameraError('unsupported', 'ONVIF has no talk volume.');
  await updateSetting('speaker volume', speaker, () => loadSpeakerLevel(soap, audioProfile));
}
