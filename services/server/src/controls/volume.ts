import type { AudioLevels } from '@tiltwatch/contracts';
import type { VolumeLevels } from '../cameras/cameraDriver';
import type { Queryable } from '../database/database';
import type { Camera } from '../devices/camera';
import { getSoftwareVolumes, saveSoftwareVolume } from './volumeQueries';

/** ONVIF has no talk volume. The server keeps whichever level the camera lacks. */
export async function readAudioLevels(database: Queryable, camera: Camera): Promise<AudioLevels> {
  const [softwareLevels, cameraLevels] = await Promise.all([
    getSoftwareVolumes(database, camera.id),
    camera.driver.getVolume(),
  ]);
  return { deviceId: camera.id, ...softwareLevels, ...cameraLevels };
}

export async function writeAudioLevels(
  database: Queryable,
  camera: Camera,
  change: Partial<VolumeLevels>,
): Promise<AudioLevels> {
  const cameraLevels = await camera.driver.getVolume();
  for (const name of ['speaker', 'talk'] as const) {
    const level = change[name];
    if (level === undefined) continue;
    if (name in cameraLevels) await camera.driver.setVolume({ [name]: level });
    else await saveSoftwareVolume(database, camera.id, name, level);
  }
  return readAudioLevels(database, camera);
}

/** Returns the factor, 0 to 1, by which the server scales talk audio. */
export async function getSoftwareGain(database: Queryable, deviceId: string): Promise<number> {
  const { speaker, talk } = await getSoftwareVolumes(database, deviceId);
  return (speaker / 100) * (talk / 100);
}
