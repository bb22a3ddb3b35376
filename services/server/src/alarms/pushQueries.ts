import type { AlarmType, PushRegistration } from '@tiltwatch/contracts';
import type { Queryable } from '../database/database';
import type { SessionKey } from '../http/routeTable';
import { ALARM_COLUMNS, type AlarmRecord } from './alarmQueries';

/** A type that is already registered keeps its acknowledged position. A new one starts from now. */
export async function saveRegistration(
  database: Queryable,
  sessionId: string,
  { alarmTypes, pushToken, platform }: PushRegistration,
): Promise<void> {
  await database.queryRows(
    `WITH removed AS (DELETE FROM push_registrations WHERE session_id = $1 AND alarm_type <> ALL ($2))
     INSERT INTO push_registrations (session_id, alarm_type, push_token, platform)
     SELECT id, alarm_type, $3, $4 FROM sessions, unnest($2::text[]) AS alarm_type
     WHERE id = $1 FOR KEY SHARE OF sessions
     ON CONFLICT (session_id, alarm_type) DO UPDATE SET push_token = $3, platform = $4`,
    [sessionId, alarmTypes, pushToken, platform],
  );
}

export async function deleteRegistration(database: Queryable, sessionId: string): Promise<void> {
  await database.queryRows('DELETE FROM push_registrations WHERE session_id = $1', [sessionId]);
}

export async function listRegisteredSessionIds(
  database: Queryable,
  deviceId: string,
  type: AlarmType,
): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(
    `SELECT sessions.id FROM device_assignments
     JOIN sessions USING (user_id) JOIN push_registrations ON session_id = sessions.id
     WHERE device_id = $1 AND alarm_type = $2`,
    [deviceId, type],
  );
  return rows.map(({ id }) => id);
}

/** Does nothing for an alarm that is deleted, not the user's, or before the acknowledged position. */
export async function acknowledgeNotification(
  database: Queryable,
  session: SessionKey,
  alarmId: string,
): Promise<void> {
  await database.queryRows(
    `UPDATE push_registrations SET acknowledged_seq = alarms.notification_seq
     FROM alarms JOIN device_assignments USING (device_id)
     WHERE user_id = $1 AND session_id = $2 AND alarms.id = $3
       AND alarm_type = alarms.type AND acknowledged_seq < alarms.notification_seq`,
    [session.userId, session.id, alarmId],
  );
}

/** Returns the newest `limitPerType` unacknowledged alarms of each registered type, oldest first. */
export function listUnacknowledgedAlarms(
  database: Queryable,
  session: SessionKey,
  limitPerType: number,
): Promise<AlarmRecord[]> {
  return database.queryRows<AlarmRecord>(
    `SELECT ${ALARM_COLUMNS}
     FROM push_registrations registration
     CROSS JOIN LATERAL (
       SELECT newest.id FROM device_assignments assignment, LATERAL (
         SELECT id, notification_seq FROM alarms
         WHERE device_id = assignment.device_id AND type = registration.alarm_type
           AND notification_seq > greatest(registration.acknowledged_seq, assignment.notification_seq)
           AND occurred_at >= assignment.history_from
         ORDER BY notification_seq DESC LIMIT $3
       ) newest
       WHERE user_id = $1 ORDER BY newest.notification_seq DESC LIMIT $3
     ) unacknowledged
     JOIN alarms USING (id)
     WHERE session_id = $2 ORDER BY alarms.notification_seq`,
    [session.userId, session.id, limitPerType],
  );
}
