import { isDeepStrictEqual } from 'node:util';
import { isCameraError } from '../../cameras/cameraError';
import type { Camera } from '../../devices/camera';
import { sleep } from '../../runtime/clock';
import { coalesceCalls } from '../../runtime/coalesceCalls';
import type { ServerContext } from '../../serverContext';
import { firmwareProcedure } from './firmwareProcedure';
import { formatProcedure } from './formatProcedure';
import {
  createFailure,
  type JobProcedure,
  type JobProgress,
  type JobResult,
  type JobRun,
} from './jobProcedure';
import { updateRunningJob, type Job } from './jobQueries';
import { rebootProcedure } from './rebootProcedure';

/** A command that an outage delayed for longer is dropped: a late format would erase new clips. */
const START_TIMEOUT_MS = 60_000;
/** After a power cut, the server may be up before the network and the camera are. */
const MIN_OBSERVATION_MS = 60_000;

const PROCEDURES = {
  firmware: firmwareProcedure,
  format: formatProcedure,
  reboot: rebootProcedure,
};

/** Takes one job from its stored phase to its result. */
export class JobRunner implements JobRun {
  readonly isResumed: boolean;
  private readonly procedure: JobProcedure;
  private readonly createdAtMs: number;
  private readonly startDeadlineMs: number;
  private result: JobResult | null = null;
  private readonly saveJob = coalesceCalls(() => updateRunningJob(this.context.database, this.job));
  private isCommandSent: boolean;

  constructor(
    readonly context: ServerContext,
    readonly camera: Camera,
    public job: Job,
    private readonly onChange: (job: Job) => void,
  ) {
    this.isResumed = job.phase !== 'pending';
    this.isCommandSent = this.isResumed;
    this.procedure = PROCEDURES[job.kind];
    this.createdAtMs = context.clock.now();
    this.startDeadlineMs = job.updatedAt.getTime() + START_TIMEOUT_MS;
  }

  getTimeSinceProgressMs(): number {
    return this.context.clock.now() - this.job.updatedAt.getTime();
  }

  /** Saves in the background, so that a database outage does not interrupt the polling. */
  recordProgress(progress: JobProgress): void {
    const { tasks } = this.camera;
    // While the server stops, the closed driver makes every camera look unreachable.
    if (tasks.signal.aborted || isDeepStrictEqual({ ...this.job, ...progress }, this.job)) return;
    this.job = this.buildUpdatedJob(progress);
    this.onChange(this.job);
    tasks.retryTask('save job', this.saveJob);
  }

  /** Safe to call again after it rejects. It leaves the job unfinished when the server stops. */
  async runJob(): Promise<void> {
    if (!this.isCommandSent) this.result ??= await this.startCommand();
    this.result ??= await this.waitForResult();
    if (!this.result || this.camera.tasks.signal.aborted) return;

    const finishedJob = this.buildUpdatedJob(this.result);
    await updateRunningJob(this.context.database, finishedJob);
    this.camera.logger.info({ kind: this.job.kind, ...this.result }, 'Job finished');
    this.onChange(finishedJob);
  }

  private async startCommand(): Promise<JobResult | null> {
    const { notStartedMessage } = this.procedure;
    try {
      const result = await this.procedure.prepareCommand?.(this);
      if (result) return result;
      await this.commitSentPhase();
      if (this.context.clock.now() >= this.startDeadlineMs)
        return createFailure(`${notStartedMessage} The server was interrupted. Try again.`);
      this.isCommandSent = true;
      await this.procedure.sendCommand(this.camera);
      this.recordProgress({ phase: 'accepted' });
      return null;
    } catch (error) {
      if (!isCameraError(error)) throw error;
      // Without a reply the command may still be running, so the camera's state decides.
      if (this.isCommandSent && isCameraError(error, 'unreachable', 'timeout', 'bad_reply'))
        return null;
      return createFailure(`${notStartedMessage} ${error.message}`);
    }
  }

  /** Comes before the command, so that a restarted server does not repeat it. */
  private async commitSentPhase(): Promise<void> {
    this.camera.tasks.signal.throwIfAborted();
    this.recordProgress({ phase: 'sent' });
    await this.saveJob();
  }

  /** Returns null if the server stops first. */
  private async waitForResult(): Promise<JobResult | null> {
    const { camera, procedure } = this;
    const { signal } = camera.tasks;
    while (!signal.aborted) {
      const result = await camera.ignoreCameraError('check job progress', () =>
        procedure.checkProgress(this),
      );
      if (result) return result;
      if (this.hasTimedOut()) return createFailure(procedure.getTimeoutMessage(this));
      await sleep(this.context.clock, procedure.pollIntervalMs, signal);
    }
    return null;
  }

  private hasTimedOut(): boolean {
    return (
      this.getTimeSinceProgressMs() >= this.procedure.timeoutMs &&
      this.context.clock.now() - this.createdAtMs >= MIN_OBSERVATION_MS
    );
  }

  private buildUpdatedJob(change: JobProgress | JobResult): Job {
    return { ...this.job, ...change, updatedAt: new Date(this.context.clock.now()) };
  }
}
