import type { Queryable } from '../database/database';
import type { ImageKey } from '../runtime/imageStore';
import type { TimeRange } from './localDay';

const FROM_VISIBLE_FRAMES = `FROM timelapse_frames JOIN device_assignments USING (device_id)
  WHERE user_id = $1 AND taken_at >= history_from`;

export async function insertFrame(
  database: Queryable,
  key: ImageKey,
  takenAt: Date,
): Promise<void> {
  await database.queryRows(
    'INSERT INTO timelapse_frames (device_id, file_name, taken_at) VALUES ($1, $2, $3)',
    [key.deviceId, key.fileName, takenAt],
  );
}

export function listVisibleFrames(
  database: Queryable,
  userId: string,
  deviceId: string,
  { from, to }: TimeRange,
): Promise<{ id: string; takenAt: Date }[]> {
  return database.queryRows(
    `SELECT id, taken_at AS "takenAt" ${FROM_VISIBLE_FRAMES}
       AND device_id = $2 AND taken_at >= $3 AND taken_at < $4
     ORDER BY taken_at`,
    [userId, deviceId, from, to],
  );
}

export function findVisibleFrame(
  database: Queryable,
  userId: string,
  frameId: string,
): Promise<ImageKey | null> {
  return database.queryRow<ImageKey>(
    `SELECT device_id AS "deviceId", file_name AS "fileName" ${FROM_VISIBLE_FRAMES} AND id = $2`,
    [userId, frameId],
  );
}

export async function countFrames(database: Queryable, deviceId: string): Promise<number> {
  const row = await database.queryRow<{ count: number }>(
    'SELECT count(*)::int FROM timelapse_frames WHERE device_id = $1',
    [deviceId],
  );
  return row?.count ?? 0;
}
