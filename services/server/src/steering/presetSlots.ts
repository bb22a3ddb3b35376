import type { CameraPreset } from '../cameras/cameraDriver';
import { CameraError, isCameraError } from '../cameras/cameraError';
import type { Camera } from '../devices/camera';
import type { CoreServices } from '../serverContext';
import { deleteFreeTokens, listFreeTokens, savePresetNameSupport } from './presetQueries';

/** Shorter than a camera reset takes. A list can be large, so not every tour step asks for one. */
const VERIFICATION_TTL_MS = 30_000;

function selectOwnTokens(presets: CameraPreset[]): string[] {
  return presets.filter((preset) => preset.hasGeneratedName).map(({ token }) => token);
}

/**
 * One camera's preset slots. After a reset, another client's preset can have a token that the
 * database still holds. Only its name shows that, and only if the camera `keepsNames`.
 */
export function createPresetSlots(
  { database, clock }: CoreServices,
  camera: Camera,
  keepsNames: boolean,
) {
  let verifiedTokens: string[] = [];
  let verifiedAtMs = 0;

  async function listReusableTokens(pointToken: string | null): Promise<string[]> {
    const freeTokens = await listFreeTokens(database, camera.id);
    const storedTokens = pointToken === null ? freeTokens : [pointToken, ...freeTokens];
    if (storedTokens.length === 0 || !keepsNames) return storedTokens;
    const ownTokens = selectOwnTokens(await camera.driver.listPresets());
    return storedTokens.filter((token) => ownTokens.includes(token));
  }

  return {
    /** Tries the point's own slot, then our freed slots, and last lets the camera choose a new one. */
    async saveToSlot(pointToken: string | null): Promise<string> {
      for (const token of await listReusableTokens(pointToken)) {
        try {
          return await camera.driver.savePreset(token);
        } catch (error) {
          if (!isCameraError(error, 'preset_missing')) throw error;
          await deleteFreeTokens(database, camera.id, [token]);
        }
      }
      return camera.driver.savePreset(null);
    },

    /** Records whether the camera kept the name of the preset that was just saved. */
    async probeNameSupport(savedToken: string): Promise<void> {
      const presets = await camera.ignoreCameraError('list presets', () =>
        camera.driver.listPresets(),
      );
      if (!presets) return;
      keepsNames = selectOwnTokens(presets).includes(savedToken);
      await savePresetNameSupport(database, camera.id, keepsNames);
    },

    /** Fails as `preset_missing` if the slot holds another client's preset. */
    async verifySlot(token: string): Promise<void> {
      const isVerified =
        verifiedTokens.includes(token) && clock.now() - verifiedAtMs < VERIFICATION_TTL_MS;
      if (isVerified || !keepsNames) return;

      const presets = await camera.driver.listPresets();
      verifiedTokens = selectOwnTokens(presets);
      verifiedAtMs = clock.now();
      // An unlisted token is left to GotoPreset, because a refused list is empty too.
      if (presets.some((preset) => preset.token === token && !preset.hasGeneratedName))
        throw new CameraError('preset_missing', 'Another client has replaced the preset.');
    },
  };
}

export type PresetSlots = ReturnType<typeof createPresetSlots>;
