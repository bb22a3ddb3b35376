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

const SELECT_ASSIGNMENT_KEYS = `SELECT taken_at, id FROM photos
  WHERE device_id = assignment.device_id AND taken_at >= assignment.visible_from
    AND ($3::timestamptz IS NULL OR (taken_at, id) < ($3, $4::uuid))`;
const NEWEST_FIRST = 'ORDER BY taken_at DESC, id DESC';

/**
 * Returns photos newest first, at a cost that does not grow with the table. Only the `limit` devices
 * with the newest photos can be on the page. If there are that many, their newest photos already
 * fill it, so the oldest of those bounds the scan.
 */
export function listVisiblePhotos(
  database: Queryable,
  { userId, deviceId, before, limit }: PhotoFilter,
): Promise<PhotoRecord[]> {
  return database.queryRows<PhotoRecord>(
    `WITH assignments AS (
       SELECT device_id, history_from AS visible_from FROM device_assignments
       WHERE user_id = $1 AND ($2::uuid IS NULL OR device_id = $2)
     ), newest_photos AS (
       SELECT device_id, visible_from, taken_at
       FROM assignments assignment, LATERAL (${SELECT_ASSIGNMENT_KEYS} ${NEWEST_FIRST} LIMIT 1) keys
       ${NEWEST_FIRST} LIMIT $5
     ), bounded_assignments AS (
       SELECT device_id, greatest(
         visible_from, (SELECT min(taken_at) FROM newest_photos HAVING count(*) = $5)
       ) AS visible_from
       FROM newest_photos
     ), page_keys AS (
       SELECT id
       FROM bounded_assignments assignment,
         LATERAL (${SELECT_ASSIGNMENT_KEYS} ${NEWEST_FIRST} LIMIT $5) keys
       ${NEWEST_FIRST} LIMIT $5
     )
     SELECT ${PHOTO_COLUMNS} FROM page_keys JOIN photos USING (id) ${NEWEST_FIRST}`,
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
