import type { Queryable } from '../database/database';
import type { ImageKey } from '../runtime/imageStore';

export async function enqueueDeletion(
  database: Queryable,
  { deviceId, fileName }: ImageKey,
  dueAt: Date,
): Promise<void> {
  await database.queryRows(
    'INSERT INTO image_deletion_queue (device_id, file_name, due_at) VALUES ($1, $2, $3)',
    [deviceId, fileName, dueAt],
  );
}

/** A null `deviceId` selects every device. */
export function listDueDeletions(
  database: Queryable,
  deviceId: string | null,
  now: Date,
  limit: number,
): Promise<ImageKey[]> {
  return database.queryRows<ImageKey>(
    `SELECT device_id AS "deviceId", file_name AS "fileName" FROM image_deletion_queue
     WHERE ($1::uuid IS NULL OR device_id = $1) AND due_at <= $2 LIMIT $3`,
    [deviceId, now, limit],
  );
}

export async function dequeueDeletions(database: Queryable, keys: ImageKey[]): Promise<void> {
  await database.queryRows(
    `DELETE FROM image_deletion_queue
     WHERE (device_id, file_name) IN (SELECT * FROM unnest($1::uuid[], $2::text[]))`,
    [keys.map((key) => key.deviceId), keys.map((key) => key.fileName)],
  );
}

export async function dequeueDeviceDeletions(database: Queryable, deviceId: string): Promise<void> {
  await database.queryRows('DELETE FROM image_deletion_queue WHERE device_id = $1', [deviceId]);
}
