import type { JobKind } from '@tiltwatch/contracts';
import type { Queryable } from '../../database/database';

export type JobPhase =
  /** The command has not been sent. */
  | 'pending'
  /** The command may have reached the camera, which has not confirmed it. */
  | 'sent'
  | 'accepted'
  /** The camera has stopped answering. */
  | 'restarting'
  | 'success'
  | 'failed';

/** A row of `device_jobs`. */
export interface Job {
  id: string;
  deviceId: string;
  kind: JobKind;
  phase: JobPhase;
  progressPct: number;
  initialVersion: string;
  targetVersion: string | null;
  /** The result as users see it. Null while the job runs. */
  message: string | null;
  updatedAt: Date;
}

export function isFinalPhase(phase: JobPhase): phase is 'success' | 'failed' {
  return phase === 'success' || phase === 'failed';
}

/** Returns each device's latest job of each kind. */
export function listLatestJobs(database: Queryable): Promise<Job[]> {
  return database.queryRows<Job>(
    `SELECT DISTINCT ON (device_id, kind)
            id, device_id AS "deviceId", kind, phase, progress_pct AS "progressPct",
            initial_version AS "initialVersion", target_version AS "targetVersion", message,
            updated_at AS "updatedAt"
     FROM device_jobs ORDER BY device_id, kind, seq DESC`,
  );
}

/** Returns false if the device already has a running job. */
export async function insertJob(database: Queryable, job: Job): Promise<boolean> {
  const { id, deviceId, kind, phase, initialVersion, targetVersion, updatedAt } = job;
  const row = await database.queryRow(
    `INSERT INTO device_jobs (id, device_id, kind, phase, initial_version, target_version, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (device_id) WHERE running DO NOTHING RETURNING id`,
    [id, deviceId, kind, phase, initialVersion, targetVersion, updatedAt],
  );
  return row !== null;
}

/** Leaves a finished job unchanged, so that a late progress write cannot reopen it. */
export async function updateRunningJob(database: Queryable, job: Job): Promise<void> {
  await database.queryRows(
    `UPDATE device_jobs
     SET phase = $2, progress_pct = $3, target_version = $4, message = $5, updated_at = $6
     WHERE id = $1 AND running`,
    [job.id, job.phase, job.progressPct, job.targetVersion, job.message, job.updatedAt],
  );
}

export async function deleteJob(database: Queryable, jobId: string): Promise<void> {
  await database.queryRows('DELETE FROM device_jobs WHERE id = $1', [jobId]);
}
