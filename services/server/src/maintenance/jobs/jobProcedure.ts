import type { Camera } from '../../devices/camera';
import type { ServerContext } from '../../serverContext';
import type { Job } from './jobQueries';

export interface JobResult {
  phase: 'success' | 'failed';
  /** Shown to users. */
  message: string;
}

export type JobProgress = Partial<Pick<Job, 'phase' | 'progressPct' | 'targetVersion'>>;

/** A running job, as its procedure sees it. */
export interface JobRun {
  readonly context: ServerContext;
  readonly camera: Camera;
  readonly job: Job;
  /** An earlier server process sent the command, so changes of the camera may have gone unseen. */
  readonly isResumed: boolean;
  getTimeSinceProgressMs(): number;
  recordProgress(progress: JobProgress): void;
}

/** What differs between the kinds of job. A null result means that the job goes on. */
export interface JobProcedure {
  pollIntervalMs: number;
  /** The longest time without progress. */
  timeoutMs: number;
  /** The result of a job whose command was never sent or was refused. */
  notStartedMessage: string;
  /** Runs before the command, and may run again after a restart. */
  prepareCommand?(run: JobRun): Promise<JobResult | null>;
  /** Runs at most once for a job. */
  sendCommand(camera: Camera): Promise<void>;
  /** A `CameraError` counts as no progress. */
  checkProgress(run: JobRun): Promise<JobResult | null>;
  getTimeoutMessage(run: JobRun): string;
}

export function createSuccess(message: string): JobResult {
  return { phase: 'success', message };
}

export function createFailure(message: string): JobResult {
  return { phase: 'failed', message };
}

/** Checks twice, so that one lost request does not count as a restart. */
export async function isCameraAnswering(camera: Camera): Promise<boolean> {
  return (await camera.refreshStatus()) || camera.refreshStatus();
}
