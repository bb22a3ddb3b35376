import { alarmTypeSchema } from '@tiltwatch/contracts';
import type { Queryable } from '../database/database';

interface ExpiryBatch {
  deviceId: string;
  before: Date;
  limit: number;
}

/** Deletes alarms with their photos. Returns the number of alarms. */
export async function deleteExpiredAlarms(
  database: Queryable,
  { deviceId, before, limit }: ExpiryBatch,
): Promise<number> {
  // Naming every type lets the index on (device_id, type, occurred_at) bound the scan.
  const rows = await database.queryRows(
    `DELETE FROM alarms WHERE id IN (
       SELECT id FROM alarms WHERE device_id = $1 AND type = ANY($2) AND occurred_at < $3 LIMIT $4
     ) RETURNING id`,
    [deviceId, alarmTypeSchema.options, before, limit],
  );
  return rows.length;
}

/** Returns the number of deleted frames. */
export async function deleteExpiredFrames(
  database: Queryable,
  { deviceId, before, limit }: ExpiryBatch,
): Promise<number> {
  const rows = await database.queryRows(
    `DELETE FROM timelapse_frames WHERE id IN (
       SELECT id FROM timelapse_frames WHERE device_id = $1 AND taken_at < $2 LIMIT $3
     ) RETURNING id`,
    [deviceId, before, limit],
  );
  return rows.length;
}
