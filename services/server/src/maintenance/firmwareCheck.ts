import type { FirmwareInfo } from '@tiltwatch/contracts';
import type { FirmwareDriver } from '../cameras/cameraDriver';
import { requireFeature } from '../cameras/cameraError';
import type { Camera } from '../devices/camera';
import type { ServerContext } from '../serverContext';
import { createLastKnownValue } from './lastKnownValue';
import type { FirmwareVersions } from './lastKnownValueQueries';
import { waitForOptionalRead } from './optionalRead';

export function requireFirmwareDriver(camera: Camera): FirmwareDriver {
  return requireFeature(camera.driver.firmware, 'firmware updates');
}

/** Checks for an update only on request, because the device contacts its vendor to answer. */
export function createFirmwareCheck(
  context: ServerContext,
  camera: Camera,
  storedValue: FirmwareVersions | undefined,
) {
  const versions = createLastKnownValue(context, camera, {
    name: 'firmware',
    storedValue,
    readValue: async () => ({
      currentVersion: camera.record.description.firmwareVersion,
      availableVersion: await requireFirmwareDriver(camera).findAvailableVersion(),
    }),
  });

  return {
    async getFirmwareInfo(): Promise<FirmwareInfo> {
      const supported = camera.record.description.canUpdateFirmware;
      if (supported && camera.isOnline)
        await waitForOptionalRead(context.clock, camera, versions.refreshValue);

      const currentVersion = camera.record.description.firmwareVersion;
      const lastCheck = versions.getValue();
      const checked = supported && lastCheck?.currentVersion === currentVersion;
      const availableVersion = checked ? lastCheck.availableVersion : null;
      return { supported, currentVersion, availableVersion, checked };
    },
  };
}

export type FirmwareCheck = ReturnType<typeof createFirmwareCheck>;
