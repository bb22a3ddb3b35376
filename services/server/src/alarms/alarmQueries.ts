import type { AlarmType } from '@tiltwatch/contracts';
import type { Queryable } from '../database/database';
import type { PageKey } from '../http/pageCursor';

export interface NewAlarm {
  id: string;
  deviceId: string;
  type: AlarmType;
  occurredAt: Date;
  capturing: boolean;
  shouldNotify: boolean;
}

export interface AlarmRecord extends Omit<NewAlarm, 'shouldNotify'> {
  deviceName: string;
  frames: { photoId: string; takenAt: string }[];
  read: boolean;
}

interface AlarmFilter {
  userId: string;
  deviceId: string | undefined;
  types: readonly AlarmType[];
  before: PageKey | null;
  limit: number;
}

/** $1 is the user whose `read` flag it returns. */
export const ALARM_COLUMNS = `
  alarms.id, alarms.device_id AS "deviceId", alarms.type, alarms.occurred_at AS "occurredAt",
  alarms.capturing,
  (SELECT name FROM devices WHERE id = alarms.device_id) AS "deviceName",
  to_json(ARRAY(SELECT json_build_object('photoId', id, 'takenAt', taken_at) FROM photos
                WHERE alarm_id = alarms.id ORDER BY taken_at, id)) AS frames,
  EXISTS (SELECT FROM alarm_reads WHERE alarm_id = alarms.id AND user_id = $1) AS read`;

/** Idempotent, because a connection can break after the commit and before its reply. */
export async function insertAlarm(database: Queryable, alarm: NewAlarm): Promise<void> {
  await database.queryRows(
    `INSERT INTO alarms (id, device_id, type, occurred_at, capturing, notification_seq)
     VALUES ($1, $2, $3, $4, $5, CASE WHEN $6 THEN nextval('notification_seq') END)
     ON CONFLICT (id) DO NOTHING`,
    [alarm.id, alarm.deviceId, alarm.type, alarm.occurredAt, alarm.capturing, alarm.shouldNotify],
  );
}

/** Makes no access check. `read` is always false. */
export function findAlarm(database: Queryable, alarmId: string): Promise<AlarmRecord | null> {
  return database.queryRow<AlarmRecord>(`SELECT ${ALARM_COLUMNS} FROM alarms WHERE id = $2`, [
    null,
    alarmId,
  ]);
}

export function findVisibleAlarm(
  database: Queryable,
  userId: string,
  alarmId: string,
): Promise<AlarmRecord | null> {
  return database.queryRow<AlarmRecord>(
    `SELECT ${ALARM_COLUMNS} FROM alarms JOIN device_assignments USING (device_id)
     WHERE user_id = $1 AND id = $2 AND occurred_at >= history_from`,
    [userId, alarmId],
  );
}

// A series is the alarms of one device and type: one contiguous range of alarms_list_idx.
const SELECT_NEWEST_KEYS_OF_SERIES = `
  SELECT occurred_at, id FROM alarms
  WHERE device_id = series.device_id AND type = series.type AND occurred_at >= series.history_from
    AND ($4::timestamptz IS NULL OR (occurred_at, id) < ($4, $5::uuid))
  ORDER BY occurred_at DESC, id DESC`;

/**
 * Returns alarms newest first. Only the `limit` series with the newest alarms can be on the page,
 * so the cost depends on the user's device count and `limit`, and not on the number of alarms.
 */
export function listVisibleAlarms(
  database: Queryable,
  { userId, deviceId, types, before, limit }: AlarmFilter,
): Promise<AlarmRecord[]> {
  return database.queryRows<AlarmRecord>(
    `WITH visible_series AS (
       SELECT device_id, history_from, type FROM device_assignments, unnest($3::text[]) AS type
       WHERE user_id = $1 AND ($2::uuid IS NULL OR device_id = $2)
     ), page_series AS (
       SELECT series.* FROM visible_series series, LATERAL (${SELECT_NEWEST_KEYS_OF_SERIES} LIMIT 1) newest
       ORDER BY occurred_at DESC, id DESC LIMIT $6
     ), page_keys AS (
       SELECT id FROM page_series series, LATERAL (${SELECT_NEWEST_KEYS_OF_SERIES} LIMIT $6) newest
       ORDER BY occurred_at DESC, id DESC LIMIT $6
     )
     SELECT ${ALARM_COLUMNS} FROM page_keys JOIN alarms USING (id) ORDER BY occurred_at DESC, id DESC`,
    [userId, deviceId, types, before?.at, before?.id, limit],
  );
}

export async function finishCapture(database: Queryable, alarmId: string): Promise<void> {
  await database.queryRows('UPDATE alarms SET capturing = false WHERE id = $1', [alarmId]);
}

export async function finishAllCaptures(database: Queryable): Promise<void> {
  await database.queryRows('UPDATE alarms SET capturing = false WHERE capturing');
}

export async function deleteAlarm(database: Queryable, alarmId: string): Promise<void> {
  await database.queryRows('DELETE FROM alarms WHERE id = $1', [alarmId]);
}
