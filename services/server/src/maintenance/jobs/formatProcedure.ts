import { requireFeature } from '../../cameras/cameraError';
import { createFailure, createSuccess, type JobProcedure } from './jobProcedure';

/** Just after the command, the camera may still report the card's previous status. */
const STATUS_DELAY_MS = 2000;
/** How long a command that got no reply may take to show in the card's status. */
const CONFIRMATION_TIMEOUT_MS = 15_000;

const MESSAGES = {
  formatted: 'SD card formatted.',
  failed: 'The SD card could not be formatted. Try another card.',
  unconfirmed: 'The device did not confirm the format. Check whether its recordings are gone.',
};

export const formatProcedure: JobProcedure = {
  pollIntervalMs: 1000,
  timeoutMs: 3 * 60_000,
  notStartedMessage: 'The SD card was not formatted.',

  sendCommand: (camera) => requireFeature(camera.driver.sdCard, 'an SD card').formatCard(),

  async checkProgress(run) {
    const { camera, job } = run;
    const elapsedMs = run.getTimeSinceProgressMs();
    if (elapsedMs < STATUS_DELAY_MS || !(await camera.refreshStatus())) return null;

    // Only the driver that sent the command can tell a formatting card from a faulty one.
    const { sdStatus } = camera.status;
    if (sdStatus === 'formatting' || (sdStatus === 'error' && run.isResumed)) {
      run.recordProgress({ phase: 'accepted' });
      return null;
    }
    // A camera may leave the card out of its list while it formats it.
    if (sdStatus === 'none') return null;
    if (sdStatus === 'error') return createFailure(MESSAGES.failed);
    if (job.phase === 'accepted') return createSuccess(MESSAGES.formatted);
    return elapsedMs < CONFIRMATION_TIMEOUT_MS ? null : createFailure(MESSAGES.unconfirmed);
  },

  getTimeoutMessage: ({ camera }) =>
    camera.isOnline && camera.status.sdStatus === 'error' ? MESSAGES.failed : MESSAGES.unconfirmed,
};
