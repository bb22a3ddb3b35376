import type { LimitFunction } from 'p-limit';
import type { CameraSettings } from '../cameras/cameraDriver';
import type { Camera } from '../devices/camera';
import { ApiError } from '../http/apiError';
import { applyJitter } from '../runtime/clock';
import { coalesceCalls } from '../runtime/coalesceCalls';
import type { ServerContext } from '../serverContext';
import { createLastKnownValue } from './lastKnownValue';
import { waitForOptionalRead } from './optionalRead';

const MAX_AGE_MS = 60 * 60_000;
const EXPIRY_CHECK_INTERVAL_MS = 60_000;

type CameraSettingsChange = Omit<CameraSettings, 'resolutionOptions'>;

function checkSupport(change: CameraSettingsChange, current: CameraSettings = {}): void {
  const unsupportedField = Object.keys(change).find((field) => !(field in current));
  if (unsupportedField)
    throw new ApiError('capability_missing', `The device does not support ${unsupportedField}.`);
  const { resolution } = change;
  if (resolution && !current.resolutionOptions?.includes(resolution))
    throw new ApiError(
      'capability_missing',
      `resolution ${resolution} is not in resolutionOptions.`,
    );
}

/** Reads and writes the settings that the camera itself holds, and keeps their last known values. */
export function createSettingsWorker(
  context: ServerContext,
  camera: Camera,
  storedValue: CameraSettings | undefined,
  limitRefreshes: LimitFunction,
) {
  const { clock } = context;
  const getNextExpiryMs = () => clock.now() + applyJitter(MAX_AGE_MS);
  const isAwake = () => camera.isAssigned && camera.isOnline && !camera.status.asleep;
  let expiresAtMs = storedValue ? getNextExpiryMs() : 0;
  let wasAwake = isAwake();

  const settings = createLastKnownValue(context, camera, {
    name: 'settings',
    storedValue,
    async readValue() {
      const value = await camera.driver.getSettings();
      expiresAtMs = getNextExpiryMs();
      return value;
    },
  });

  const refreshIfExpired = coalesceCalls(() =>
    limitRefreshes(async () => {
      if (clock.now() >= expiresAtMs && (await camera.allowsBackgroundWork()))
        await camera.ignoreCameraError('refresh settings', settings.refreshValue);
    }),
  );
  const getIntervalMs = () => applyJitter(EXPIRY_CHECK_INTERVAL_MS);
  camera.tasks.repeatTask('refresh settings', getIntervalMs, refreshIfExpired);

  async function writeChange(change: CameraSettingsChange): Promise<CameraSettings> {
    expiresAtMs = 0;
    await camera.driver.updateSettings(change);
    return { ...settings.getValue(), ...change };
  }

  return {
    getLastKnownSettings: settings.getValue,

    /** Wakes a sleeping camera only if its settings have never been read. */
    async refreshSettings(): Promise<void> {
      if (isAwake() || (camera.isOnline && !settings.getValue()))
        await waitForOptionalRead(clock, camera, settings.refreshValue);
    },

    async updateSettings(change: CameraSettingsChange): Promise<void> {
      if (!settings.getValue()) await settings.refreshValue();
      checkSupport(change, settings.getValue());
      camera.markUsed();
      try {
        await settings.updateValue(() => writeChange(change));
      } finally {
        // A camera may apply part of a failed write, or ignore part of an accepted one.
        await waitForOptionalRead(clock, camera, settings.refreshValue);
      }
    },

    handleChange(): void {
      const becameAwake = isAwake() && !wasAwake;
      wasAwake = isAwake();
      if (becameAwake) camera.tasks.runTask('refresh settings', refreshIfExpired);
    },
  };
}

export type SettingsWorker = ReturnType<typeof createSettingsWorker>;
