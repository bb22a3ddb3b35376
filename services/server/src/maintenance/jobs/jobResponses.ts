import type { DeviceJobs, FirmwareJob, JobKind, SdFormatJob } from '@tiltwatch/contracts';
import { isFinalPhase, type Job, type JobPhase } from './jobQueries';

const FIRMWARE_STATES: Record<JobPhase, FirmwareJob['state']> = {
  pending: 'checking',
  sent: 'downloading',
  accepted: 'downloading',
  restarting: 'installing',
  success: 'success',
  failed: 'failed',
};

const IDLE_FIRMWARE_JOB = {
  targetVersion: '',
  state: 'idle',
  progressPct: 0,
  lastResult: null,
  finishedAt: null,
} as const;

function getFinishedAt({ phase, updatedAt }: Job): string | null {
  return isFinalPhase(phase) ? updatedAt.toISOString() : null;
}

export function toFirmwareJob(job: Job): FirmwareJob {
  const isDownloaded = job.phase === 'accepted' && job.progressPct === 100;
  return {
    deviceId: job.deviceId,
    targetVersion: job.targetVersion ?? '',
    state: isDownloaded ? 'installing' : FIRMWARE_STATES[job.phase],
    progressPct: job.phase === 'success' ? 100 : job.progressPct,
    lastResult: job.message,
    finishedAt: getFinishedAt(job),
  };
}

/** Formats and reboots have the same shape. */
export function toSimpleJob(job: Job): SdFormatJob {
  return {
    deviceId: job.deviceId,
    state: isFinalPhase(job.phase) ? job.phase : 'running',
    message: job.message,
    finishedAt: getFinishedAt(job),
  };
}

export function toDeviceJobs(
  deviceId: string,
  { firmware, format, reboot }: Partial<Record<JobKind, Job>>,
): DeviceJobs {
  return {
    firmware: firmware ? toFirmwareJob(firmware) : { deviceId, ...IDLE_FIRMWARE_JOB },
    format: format ? toSimpleJob(format) : null,
    reboot: reboot ? toSimpleJob(reboot) : null,
  };
}
