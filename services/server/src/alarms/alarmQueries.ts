import type { AlarmType } from '@tiltwatch/contracts';
import type { Queryable } from '../database/database';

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

/** Returns the users whose visible history includes the alarm. */
export async function listViewerIds(
  database: Queryable,
  { deviceId, occurredAt }: AlarmRecord,
): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(
    'SELECT user_id AS id FROM device_assignments WHERE device_id = $1 AND history_from <= $2',
    [deviceId, occurredAt],
  );
  return rows.map(({ id }) => id);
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
