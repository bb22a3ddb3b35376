import { alarmTypeSchema, MAX_UNREAD_ALARM_COUNT } from '@tiltwatch/contracts';
import type { Queryable } from '../database/database';

/** The lock makes a concurrent deletion of the alarm a no-op instead of a foreign key violation. */
export async function insertAlarmRead(
  database: Queryable,
  userId: string,
  alarmId: string,
): Promise<void> {
  await database.queryRows(
    `INSERT INTO alarm_reads (user_id, alarm_id, device_id, occurred_at)
     SELECT $1, id, device_id, occurred_at FROM alarms WHERE id = $2 FOR KEY SHARE
     ON CONFLICT DO NOTHING`,
    [userId, alarmId],
  );
}

/** Subtracts two index-only counts. An anti-join would need one lookup for each read alarm. */
export async function countUnreadAlarms(database: Queryable, userId: string): Promise<number> {
  const row = await database.queryRow<{ unreadCount: number }>(
    `WITH reads AS (
       SELECT count(*) AS read_count FROM device_assignments JOIN alarm_reads USING (user_id, device_id)
       WHERE user_id = $1 AND occurred_at >= history_from
     ), visible_alarms AS (
       -- The inner LIMIT prevents a scan of the whole table, which quiet devices would not end early.
       SELECT FROM device_assignments assignment, unnest($3::text[]) AS alarm_type, LATERAL (
         SELECT FROM alarms
         WHERE device_id = assignment.device_id AND type = alarm_type AND occurred_at >= history_from
         ORDER BY occurred_at LIMIT (SELECT read_count + $2 FROM reads)
       ) series
       WHERE user_id = $1 LIMIT (SELECT read_count + $2 FROM reads)
     )
     SELECT (count(*) - (SELECT read_count FROM reads))::integer AS "unreadCount" FROM visible_alarms`,
    [userId, MAX_UNREAD_ALARM_COUNT, alarmTypeSchema.options],
  );
  return row?.unreadCount ?? 0;
}
