import {
  endpoints,
  findFirmwareBlocker,
  FIRMWARE_MIN_BATTERY_PCT,
  type Device,
  type FirmwareBlocker,
} from '@tiltwatch/contracts';
import { ApiError } from '../http/apiError';
import type { ServerContext } from '../serverContext';
import type { FirmwareCheck } from './firmwareCheck';
import { toFirmwareJob, toSimpleJob } from './jobs/jobResponses';
import type { JobWorker } from './jobs/jobWorker';
import { waitForOptionalRead } from './optionalRead';

const BLOCKER_MESSAGES: Record<FirmwareBlocker, string> = {
  device_offline: 'The device is offline.',
  sd_card_required: 'Insert a working SD card.',
  battery_too_low: `batteryPct must be at least ${FIRMWARE_MIN_BATTERY_PCT} unless the device is charging.`,
};

export function addJobRoutes(
  { routes, cameras, clock }: ServerContext,
  getJobWorker: (deviceId: string) => JobWorker,
  getFirmwareCheck: (deviceId: string) => FirmwareCheck,
): void {
  /** The card or the charger may have changed since the last periodic status check. */
  async function refreshDevice(deviceId: string): Promise<Device> {
    const camera = cameras.getCamera(deviceId);
    await waitForOptionalRead(clock, camera, () => camera.refreshStatus());
    return camera.toDevice();
  }

  routes.addRoute(endpoints.getDeviceJobs, ({ device }) => getJobWorker(device.id).getJobs());

  routes.addRoute(endpoints.getFirmwareInfo, ({ device }) =>
    getFirmwareCheck(device.id).getFirmwareInfo(),
  );

  routes.addRoute(endpoints.updateFirmware, async ({ device }) => {
    if (!cameras.getCamera(device.id).record.description.canUpdateFirmware)
      throw new ApiError('capability_missing', 'The device does not support firmware updates.');
    const worker = getJobWorker(device.id);
    worker.requireNoRunningJob();

    const blocker = findFirmwareBlocker(await refreshDevice(device.id));
    if (blocker) throw new ApiError(blocker, BLOCKER_MESSAGES[blocker]);
    const { checked, availableVersion } = await getFirmwareCheck(device.id).getFirmwareInfo();
    if (checked && availableVersion === null)
      throw new ApiError('firmware_up_to_date', 'The firmware is already up to date.');

    return toFirmwareJob(await worker.startJob('firmware', availableVersion));
  });

  routes.addRoute(endpoints.formatSdCard, async ({ device }) => {
    const worker = getJobWorker(device.id);
    worker.requireNoRunningJob();

    const { sdStatus } = await refreshDevice(device.id);
    if (sdStatus === 'none')
      throw new ApiError('sd_card_required', BLOCKER_MESSAGES.sd_card_required);

    return toSimpleJob(await worker.startJob('format'));
  });

  routes.addRoute(endpoints.rebootDevice, async ({ device }) =>
    toSimpleJob(await getJobWorker(device.id).startJob('reboot')),
  );
}
