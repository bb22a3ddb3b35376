import { DEVICE_LOST_MESSAGE } from '@tiltwatch/contracts';
import { requireFirmwareDriver } from '../firmwareCheck';
import { createFailure, createSuccess, isCameraAnswering, type JobProcedure } from './jobProcedure';

/** How long a camera may go on answering between its download and its restart. */
const INSTALL_START_TIMEOUT_MS = 60_000;

const MESSAGES = {
  upToDate: 'The firmware is already up to date.',
  downloadFailed: 'Firmware update failed: the download did not finish.',
  installFailed: 'Firmware update failed: the device still has its old version.',
};

export const firmwareProcedure: JobProcedure = {
  pollIntervalMs: 2000,
  timeoutMs: 10 * 60_000,
  notStartedMessage: 'The firmware update did not start.',

  async prepareCommand(run) {
    const targetVersion = await requireFirmwareDriver(run.camera).findAvailableVersion();
    if (targetVersion === null) return createSuccess(MESSAGES.upToDate);
    run.recordProgress({ targetVersion });
    return null;
  },

  sendCommand: (camera) => requireFirmwareDriver(camera).startUpdate(),

  async checkProgress(run) {
    const { context, camera, job } = run;
    if (!(await isCameraAnswering(camera))) {
      run.recordProgress({ phase: 'restarting' });
      return null;
    }

    const downloadPct = await requireFirmwareDriver(camera).getDownloadPct();
    if (downloadPct !== null && downloadPct > job.progressPct) {
      run.recordProgress({ phase: 'accepted', progressPct: downloadPct });
      return null;
    }

    // A device may not name the available version, so any change of version is success.
    const description = await camera.driver.describeCamera();
    if (description.firmwareVersion !== job.initialVersion) {
      await context.cameras.updateRecord(camera.id, { description });
      return createSuccess(`Firmware updated to ${description.firmwareVersion}.`);
    }

    if (downloadPct !== null) {
      run.recordProgress({ phase: 'accepted' });
      return null;
    }
    if (job.phase === 'restarting') return createFailure(MESSAGES.installFailed);
    if (run.getTimeSinceProgressMs() < INSTALL_START_TIMEOUT_MS) return null;
    return createFailure(run.isResumed ? MESSAGES.installFailed : MESSAGES.downloadFailed);
  },

  getTimeoutMessage: ({ job }) =>
    job.phase === 'restarting' ? DEVICE_LOST_MESSAGE : MESSAGES.installFailed,
};
