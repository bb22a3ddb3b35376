import { randomUUID } from 'node:crypto';
import type { DeviceJobs, JobKind } from '@tiltwatch/contracts';
import type { Camera } from '../../devices/camera';
import { ApiError } from '../../http/apiError';
import type { ServerContext } from '../../serverContext';
import { deleteJob, insertJob, isFinalPhase, type Job } from './jobQueries';
import { toDeviceJobs } from './jobResponses';
import { JobRunner } from './jobRunner';

const createJobRunningError = () =>
  new ApiError('job_running', 'The device is already running a firmware, format or reboot job.');

/** Holds one camera's latest job of each kind, and runs the unfinished one. */
export class JobWorker {
  private readonly latestJobs: Partial<Record<JobKind, Job>> = {};

  constructor(
    private readonly context: ServerContext,
    private readonly camera: Camera,
    storedJobs: Job[],
  ) {
    for (const job of storedJobs) this.latestJobs[job.kind] = job;
    const runningJob = this.findRunningJob();
    if (runningJob) this.runJob(runningJob);
  }

  getJobs(): DeviceJobs {
    return toDeviceJobs(this.camera.id, this.latestJobs);
  }

  requireNoRunningJob(): void {
    if (this.findRunningJob()) throw createJobRunningError();
  }

  /** Resolves once the job is stored. */
  async startJob(kind: JobKind, targetVersion: string | null = null): Promise<Job> {
    const { camera } = this;
    const { database, clock } = this.context;
    const job: Job = {
      id: randomUUID(),
      deviceId: camera.id,
      kind,
      phase: 'pending',
      progressPct: 0,
      initialVersion: camera.record.description.firmwareVersion,
      targetVersion,
      message: null,
      updatedAt: new Date(clock.now()),
    };

    this.requireNoRunningJob();
    const isInserted = await insertJob(database, job).catch((error: unknown) => {
      // The row may be committed although its reply was lost, and would block every later job.
      camera.tasks.retryTask('delete unacknowledged job', () => deleteJob(database, job.id));
      throw error;
    });
    if (!isInserted) throw createJobRunningError();

    camera.markUsed();
    this.runJob(job);
    return job;
  }

  private findRunningJob(): Job | undefined {
    return Object.values(this.latestJobs).find(({ phase }) => !isFinalPhase(phase));
  }

  private runJob(job: Job): void {
    const { context, camera } = this;
    this.applyJob(job);
    const runner = new JobRunner(context, camera, job, (changedJob) => this.applyJob(changedJob));
    camera.tasks.retryTask(`run ${job.kind} job`, () => runner.runJob());
  }

  private applyJob(job: Job): void {
    const { deviceId, kind, phase } = job;
    const isRunning = !isFinalPhase(phase);
    this.latestJobs[kind] = job;
    this.camera.updateActivity({
      formatting: isRunning && kind === 'format',
      rebooting: isRunning && (kind === 'reboot' || phase === 'restarting'),
    });
    this.context.events.emit(
      'feed.publish',
      { deviceId },
      { type: 'jobs.changed', deviceId, jobs: this.getJobs() },
    );
  }
}
