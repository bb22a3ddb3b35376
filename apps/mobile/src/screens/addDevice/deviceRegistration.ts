import { endpoints, type Device } from '@tiltwatch/contracts';
import { callApi } from '../../services/api';
import { getCachedDevices } from '../../services/deviceList';
import { hasErrorCode } from '../../services/requestError';
import type { PairingMatch } from './useCodeLookup';

/**
 * Registers one camera, safely across retries. An attempt whose reply was lost may have succeeded,
 * in which case the server answers the retry with `already_registered`.
 */
export function createDeviceRegistration({ code, model }: PairingMatch) {
  const initialIds = new Set(getCachedDevices().map(({ id }) => id));
  const attemptedNames = new Set<string>();

  async function findRegisteredDevice(): Promise<Device | undefined> {
    if (attemptedNames.size === 0) return undefined;
    const { items } = await callApi(endpoints.listDevices, {});
    return items.find(
      (device) =>
        !initialIds.has(device.id) && device.model === model && attemptedNames.has(device.name),
    );
  }

  async function registerDevice(name: string): Promise<Device> {
    try {
      return await callApi(endpoints.registerDevice, { body: { code, name } });
    } catch (error) {
      if (!hasErrorCode(error, 'already_registered')) throw error;
      const device = await findRegisteredDevice();
      if (!device) throw error;
      if (device.name === name) return device;
      return await callApi(endpoints.renameDevice, {
        params: { deviceId: device.id },
        body: { name },
      });
    } finally {
      attemptedNames.add(name);
    }
  }

  return { registerDevice };
}
