import { endpoints, type DeviceSettings } from '@tiltwatch/contracts';
import { ApiError } from '../http/apiError';
import type { ServerContext } from '../serverContext';
import { publishSettingsChange } from './lastKnownValue';
import type { SettingsWorker } from './settingsWorker';

export function addSettingsRoutes(
  { routes, cameras, events }: ServerContext,
  getSettingsWorker: (deviceId: string) => SettingsWorker,
): void {
  function buildDeviceSettings(deviceId: string): DeviceSettings {
    const camera = cameras.getCamera(deviceId);
    const { workingHours, sleepMode, sleepIdleSec } = camera.record;
    const cameraSettings = getSettingsWorker(deviceId).getLastKnownSettings();
    return {
      deviceId,
      ...cameraSettings,
      cameraValuesKnown: cameraSettings !== undefined,
      workingHours,
      timeZone: camera.timeZone,
      ...(camera.hasCapability('sleep') && { sleepMode, sleepIdleSec }),
    };
  }

  routes.addRoute(endpoints.getDeviceSettings, async ({ device }) => {
    await getSettingsWorker(device.id).refreshSettings();
    return buildDeviceSettings(device.id);
  });

  routes.addRoute(endpoints.updateDeviceSettings, async ({ device, body }) => {
    const { workingHours, sleepMode, sleepIdleSec, ...cameraChange } = body;
    const changesSleep = sleepMode !== undefined || sleepIdleSec !== undefined;
    if (changesSleep && !cameras.getCamera(device.id).hasCapability('sleep'))
      throw new ApiError('capability_missing', 'The device lacks the capability sleep.');

    // The camera is written first, so that its refusal leaves the record unchanged.
    if (Object.keys(cameraChange).length > 0)
      await getSettingsWorker(device.id).updateSettings(cameraChange);
    if (workingHours || changesSleep) {
      await cameras.updateRecord(device.id, { workingHours, sleepMode, sleepIdleSec });
      publishSettingsChange(events, device.id);
    }
    return buildDeviceSettings(device.id);
  });
}
