import { DEVICE_LOST_MESSAGE, REBOOT_TIMEOUT_MS } from '@tiltwatch/contracts';
import { createFailure, createSuccess, isCameraAnswering, type JobProcedure } from './jobProcedure';

/** How long a camera may go on answering after the reboot command. */
const SHUTDOWN_TIMEOUT_MS = 60_000;

const MESSAGES = {
  backOnline: 'Device is back online.',
  notRebooted: 'The device did not reboot.',
  unconfirmed: 'The device is online, but did not confirm the reboot.',
};

export const rebootProcedure: JobProcedure = {
  pollIntervalMs: 1000,
  timeoutMs: REBOOT_TIMEOUT_MS,
  notStartedMessage: MESSAGES.notRebooted,

  sendCommand: (camera) => camera.driver.reboot(),

  async checkProgress(run) {
    const { phase } = run.job;
    if (!(await isCameraAnswering(run.camera))) {
      run.recordProgress({ phase: 'restarting' });
      return null;
    }
    if (phase === 'restarting') return createSuccess(MESSAGES.backOnline);
    if (run.getTimeSinceProgressMs() < SHUTDOWN_TIMEOUT_MS) return null;
    if (!run.isResumed) return createFailure(MESSAGES.notRebooted);

    // The whole reboot may have happened while the server was down.
    return phase === 'accepted'
      ? createSuccess(MESSAGES.backOnline)
      : createFailure(MESSAGES.unconfirmed);
  },

  getTimeoutMessage: () => DEVICE_LOST_MESSAGE,
};
