import {
  DEVICE_LOST_MESSAGE,
  findRunningJob,
  JOB_KINDS,
  type Device,
  type DeviceJobs,
  type JobKind,
} from '@tiltwatch/contracts';

const RESULT_LIFETIME_MS = 5 * 60_000;

export interface JobResultNotice {
  kind: JobKind;
  state: 'success' | 'failed';
  message: string | null;
  finishedAt: string;
}

type JobNotice = { kind: JobKind; state: 'running' } | JobResultNotice;

/** Returns how the latest job of `kind` ended, or null if there is none or it is still running. */
export function getJobResult(jobs: DeviceJobs, kind: JobKind): JobResultNotice | null {
  const job = jobs[kind];
  if (!job?.finishedAt || (job.state !== 'success' && job.state !== 'failed')) return null;
  const message = 'message' in job ? job.message : job.lastResult;
  return { kind, state: job.state, message, finishedAt: job.finishedAt };
}

/** Returns the job to show in the banner: the running one, or else the latest recent result. */
export function findJobNotice(
  jobs: DeviceJobs,
  device: Pick<Device, 'online' | 'lastSeenAt'>,
  nowMs: number,
): JobNotice | null {
  const runningKind = findRunningJob(jobs);
  if (runningKind) return { kind: runningKind, state: 'running' };

  const [result] = JOB_KINDS.flatMap((kind) => getJobResult(jobs, kind) ?? []).sort(
    (a, b) => Date.parse(b.finishedAt) - Date.parse(a.finishedAt),
  );
  if (!result) return null;

  // This result has no time limit: it is shown until the device is seen again.
  if (result.message === DEVICE_LOST_MESSAGE)
    return !device.online && device.lastSeenAt <= result.finishedAt ? result : null;
  return nowMs - Date.parse(result.finishedAt) < RESULT_LIFETIME_MS ? result : null;
}
