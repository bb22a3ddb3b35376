import { isCameraError } from '../cameras/cameraError';
import type { Queryable } from '../database/database';
import type { Camera } from '../devices/camera';
import {
  deleteFreeTokens,
  keepsPresetNames,
  listFreeTokens,
  savePresetNameSupport,
} from './presetQueries';

/** After a camera reset, another client's preset can have a token that the database still holds. */
async function listReusableTokens(
  database: Queryable,
  camera: Camera,
  pointToken: string | null,
): Promise<string[]> {
  const freeTokens = await listFreeTokens(database, camera.id);
  const storedTokens = pointToken === null ? freeTokens : [pointToken, ...freeTokens];
  if (storedTokens.length === 0 || !(await keepsPresetNames(database, camera.id)))
    return storedTokens;
  const ownTokens = await camera.driver.listOwnPresetTokens();
  return storedTokens.filter((token) => ownTokens.includes(token));
}

/** Tries the point's own slot, then our freed slots, and last lets the camera choose a new one. */
export async function saveToSlot(
  database: Queryable,
  camera: Camera,
  pointToken: string | null,
): Promise<string> {
  for (const token of await listReusableTokens(database, camera, pointToken)) {
    try {
      return await camera.driver.savePreset(token);
    } catch (error) {
      if (!isCameraError(error, 'preset_missing')) throw error;
      await deleteFreeTokens(database, camera.id, [token]);
    }
  }
  return camera.driver.savePreset(null);
}

/** Records whether the camera kept the name of the preset that was just saved. */
export async function probeNameSupport(
  database: Queryable,
  camera: Camera,
  savedToken: string,
): Promise<void> {
  const ownTokens = await camera.ignoreCameraError('list presets', () =>
    camera.driver.listOwnPresetTokens(),
  );
  if (ownTokens) await savePresetNameSupport(database, camera.id, ownTokens.includes(savedToken));
}
