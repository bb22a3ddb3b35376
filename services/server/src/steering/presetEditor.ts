import { randomUUID } from 'node:crypto';
import { buildPath, endpoints, PATROL, type Preset } from '@tiltwatch/contracts';
import { Mutex } from 'async-mutex';
import type { Camera } from '../devices/camera';
import { ApiError } from '../http/apiError';
import type { CoreServices } from '../serverContext';
import { capturePosition, getPresetThumbnailKey, savePresetThumbnail } from './positionCapture';
import { isSavedBeforeScan, replacePresets, type PresetRecord } from './presetQueries';
import type { PresetSlots } from './presetSlots';
import type { SteeringController } from './steeringController';

type PresetFields = Pick<Preset, 'kind' | 'name' | 'dwellSec'>;

function convertToPreset(
  { cameraToken, hasThumbnail, savedAt, ...fields }: PresetRecord,
  { record }: Camera,
): Preset {
  const isThumbnailVisible =
    hasThumbnail && record.historyFrom !== null && savedAt >= record.historyFrom;
  const params = { deviceId: fields.deviceId, presetId: fields.id };
  return {
    ...fields,
    lost: cameraToken === null,
    thumbnailUrl: isThumbnailVisible ? buildPath(endpoints.getPresetThumbnail, params) : null,
    savedAt: savedAt.toISOString(),
  };
}

/** Puts home first as 0, and numbers the patrol points from 1 in their present order. */
function renumberPresets(presets: PresetRecord[]): PresetRecord[] {
  const points = presets
    .filter(({ kind }) => kind === 'patrol')
    .map((point, index) => ({ ...point, order: index + 1 }));
  return [...presets.filter(({ kind }) => kind === 'home'), ...points];
}

/** Changes one camera's presets, one edit at a time: in the camera, the database and the controller. */
export function createPresetEditor(
  services: CoreServices,
  camera: Camera,
  slots: PresetSlots,
  controller: SteeringController,
) {
  const { database, images, events } = services;
  const deviceId = camera.id;
  const mutex = new Mutex();
  const listPresets = () =>
    controller.getPresets().map((preset) => convertToPreset(preset, camera));

  function requirePreset(presetId: string): PresetRecord {
    const preset = controller.getPresets().find(({ id }) => id === presetId);
    if (!preset) throw new ApiError('not_found', 'No such preset on this device.');
    return preset;
  }

  async function storePresets(unnumberedPresets: PresetRecord[]): Promise<void> {
    const presets = renumberPresets(unnumberedPresets);
    await replacePresets(database, deviceId, presets);
    controller.setPresets(presets);
    events.emit(
      'feed.publish',
      { deviceId },
      { type: 'presets.changed', deviceId, presets: listPresets() },
    );
  }

  async function storePreset(preset: PresetRecord): Promise<Preset> {
    // A camera that gives out a token again was reset, so the point that had the token is lost.
    const presets = controller
      .getPresets()
      .map((other) =>
        other.cameraToken === preset.cameraToken ? { ...other, cameraToken: null } : other,
      );
    const index = presets.findIndex(({ id }) => id === preset.id);
    await storePresets(index === -1 ? [...presets, preset] : presets.with(index, preset));
    return convertToPreset(requirePreset(preset.id), camera);
  }

  async function createPreset(fields: PresetFields): Promise<Preset> {
    const presetsOfKind = controller.getPresets().filter(({ kind }) => kind === fields.kind);
    if (presetsOfKind.length >= PATROL.maxPointCount) {
      throw new ApiError(
        'preset_limit_reached',
        `A device can have at most ${PATROL.maxPointCount} patrol points.`,
      );
    }
    const replacedHome = fields.kind === 'home' ? presetsOfKind[0] : undefined;
    const identity = replacedHome ?? { id: randomUUID(), deviceId, order: 0, cameraToken: null };
    return storePreset({
      ...identity,
      ...fields,
      ...(await capturePosition(services, camera, slots, identity)),
    });
  }

  async function savePosition(presetId: string): Promise<Preset> {
    const preset = requirePreset(presetId);
    return storePreset({ ...preset, ...(await capturePosition(services, camera, slots, preset)) });
  }

  async function reorderPresets(presetIds: string[]): Promise<Preset[]> {
    await storePresets([...new Set([...presetIds.map(requirePreset), ...controller.getPresets()])]);
    return listPresets();
  }

  async function deletePreset(presetId: string): Promise<void> {
    const preset = requirePreset(presetId);
    await storePresets(controller.getPresets().filter((other) => other !== preset));
    await images.deleteImage(getPresetThumbnailKey(preset));
  }

  /** Returns undefined if the point was deleted or saved again after the camera was sent to it. */
  function findVisitedPreset({ id, savedAt }: PresetRecord): PresetRecord | undefined {
    return controller.getPresets().find((other) => other.id === id && other.savedAt === savedAt);
  }

  async function markPresetLost(visitedPreset: PresetRecord): Promise<void> {
    const preset = findVisitedPreset(visitedPreset);
    if (preset) await storePreset({ ...preset, cameraToken: null });
  }

  async function replaceThumbnail(visitedPreset: PresetRecord, signal: AbortSignal): Promise<void> {
    const preset = findVisitedPreset(visitedPreset);
    if (preset && (await savePresetThumbnail(services, camera, preset.id, signal)))
      await storePreset({ ...preset, savedAt: new Date(services.clock.now()) });
  }

  return {
    listPresets,
    requirePreset,
    createPreset: (fields: PresetFields) => mutex.runExclusive(() => createPreset(fields)),
    updatePreset: (presetId: string, change: Partial<PresetFields>) =>
      mutex.runExclusive(() => storePreset({ ...requirePreset(presetId), ...change })),
    savePosition: (presetId: string) => mutex.runExclusive(() => savePosition(presetId)),
    reorderPresets: (presetIds: string[]) => mutex.runExclusive(() => reorderPresets(presetIds)),
    deletePreset: (presetId: string) => mutex.runExclusive(() => deletePreset(presetId)),
    markPresetLost: (preset: PresetRecord) => mutex.runExclusive(() => markPresetLost(preset)),

    /** Call it while the camera is at the preset. `signal` must abort when the camera leaves. */
    async replaceHiddenThumbnail(preset: PresetRecord, signal: AbortSignal): Promise<void> {
      if (preset.hasThumbnail && (await isSavedBeforeScan(database, preset)))
        await mutex.runExclusive(() => replaceThumbnail(preset, signal));
    },
  };
}

export type PresetEditor = ReturnType<typeof createPresetEditor>;
