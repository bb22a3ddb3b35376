import type { Queryable } from '../database/database';
import type { PageKey } from '../http/pageCursor';
import type { ImageKey } from '../runtime/imageStore';

export interface PhotoRecord extends ImageKey {
  id: string;
  alarmId: string | null;
  takenAt: Date;
}

interface PhotoFilter {
  userId: string;
  deviceId: string | undefined;
  before: PageKey | null;
  limit: number;
}

const PHOTO_COLUMNS = `photos.id, photos.device_id AS "deviceId", photos.alarm_id AS "alarmId",
  photos.taken_at AS "takenAt", photos.file_name AS "fileName"`;

export async function insertPhoto(database: Queryable, photo: PhotoRecord): Promise<void> {
  await database.queryRows(
    'INSERT INTO photos (id, device_id, alarm_id, taken_at, file_name) VALUES ($1, $2, $3, $4, $5)',
    [photo.id, photo.deviceId, photo.alarmId, photo.takenAt, photo.fileName],
  );
}

export function findVisiblePhoto(
  database: Queryable,
  userId: string,
  photoId: string,
): Promise<PhotoRecord | null> {
  return database.queryRow<PhotoRecord>(
    `SELECT ${PHOTO_COLUMNS} FROM photos JOIN device_assignments USING (device_id)
     WHERE user_id = $1 AND id = $2 AND taken_at >= history_from`,
    [userId, photoId],
  );
}

const SELECT_NEWEST_KEYS_OF_ASSIGNMENT = `
  SELECT taken_at, id FROM photos
  WHERE device_id = assignment.device_id AND taken_at >= assignment.history_from
    AND ($3::timestamptz IS NULL OR (taken_at, id) < ($3, $4::uuid))
  ORDER BY taken_at DESC, id DESC`;

/**
 * Returns photos newest first. Only the `limit` devices with the newest photos can be on the page,
 * so it reads at most `limit` index entries of each, however many photos other devices have.
 */
export function listVisiblePhotos(
  database: Queryable,
  { userId, deviceId, before, limit }: PhotoFilter,
): Promise<PhotoRecord[]> {
  return database.queryRows<PhotoRecord>(
    `WITH page_assignments AS (
       SELECT device_id, history_from
       FROM device_assignments assignment, LATERAL (${SELECT_NEWEST_KEYS_OF_ASSIGNMENT} LIMIT 1) newest
       WHERE user_id = $1 AND ($2::uuid IS NULL OR device_id = $2)
       ORDER BY taken_at DESC, id DESC LIMIT $5
     ), page_keys AS (
       SELECT id
       FROM page_assignments assignment, LATERAL (${SELECT_NEWEST_KEYS_OF_ASSIGNMENT} LIMIT $5) newest
       ORDER BY taken_at DESC, id DESC LIMIT $5
     )
     SELECT ${PHOTO_COLUMNS} FROM page_keys JOIN photos USING (id) ORDER BY taken_at DESC, id DESC`,
    [userId, deviceId, before?.at, before?.id, limit],
  );
}

export async function deletePhotoRow(database: Queryable, photoId: string): Promise<void> {
  await database.queryRows('DELETE FROM photos WHERE id = $1', [photoId]);
}

export async function countPhotos(database: Queryable, deviceId: string): Promise<number> {
  const row = await database.queryRow<{ count: number }>(
    'SELECT count(*)::int FROM photos WHERE device_id = $1',
    [deviceId],
  );
  return row?.count ?? 0;
}
