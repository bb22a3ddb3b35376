import { alarmTypeSchema, type AlarmType } from '@tiltwatch/contracts';
import type { Queryable } from '../database/database';
import type { PageKey } from '../http/pageCursor';
import { ALARM_COLUMNS, type AlarmRecord } from './alarmQueries';

/** The window of all devices' newest alarms holds this many times `limit`. */
const WINDOW_SIZE_FACTOR = 10;

interface AlarmFilter {
  userId: string;
  deviceId: string | undefined;
  type: AlarmType | undefined;
  before: PageKey | null;
  limit: number;
}

// A series is the alarms of one device and type: one contiguous range of alarms_list_idx.
const SELECT_NEWEST_KEYS_OF_SERIES = `
  SELECT occurred_at, id FROM alarms
  WHERE device_id = series.device_id AND type = series.type AND occurred_at >= series.min_time
    AND ($4::timestamptz IS NULL OR (occurred_at, id) < ($4, $5::uuid))
  ORDER BY occurred_at DESC, id DESC`;

/**
 * Only the `limit` series with the newest alarms can be on the page,
 * so the cost depends on the user's device count and `limit`, and not on the number of alarms.
 */
function listFromEachSeries(
  database: Queryable,
  { userId, deviceId, type, before, limit }: AlarmFilter,
): Promise<AlarmRecord[]> {
  return database.queryRows<AlarmRecord>(
    `WITH visible_series AS (
       SELECT device_id, type, history_from AS min_time
       FROM device_assignments, unnest($3::text[]) AS type
       WHERE user_id = $1 AND ($2::uuid IS NULL OR device_id = $2)
     ), newest_series AS (
       SELECT series.*, occurred_at
       FROM visible_series series, LATERAL (${SELECT_NEWEST_KEYS_OF_SERIES} LIMIT 1) newest
       ORDER BY occurred_at DESC, id DESC LIMIT $6
     ), page_series AS (
       -- If their first alarms already fill a page, no older alarm can be on it.
       SELECT device_id, type, greatest(
         min_time, (SELECT min(occurred_at) FROM newest_series HAVING count(*) = $6)
       ) AS min_time
       FROM newest_series
     ), page_keys AS (
       SELECT id FROM page_series series, LATERAL (${SELECT_NEWEST_KEYS_OF_SERIES} LIMIT $6) newest
       ORDER BY occurred_at DESC, id DESC LIMIT $6
     )
     SELECT ${ALARM_COLUMNS} FROM page_keys JOIN alarms USING (id) ORDER BY occurred_at DESC, id DESC`,
    [userId, deviceId, type ? [type] : alarmTypeSchema.options, before?.at, before?.id, limit],
  );
}

/** Searches only the newest alarms of all devices, so a result shorter than `limit` may be incomplete. */
function listFromWindow(
  database: Queryable,
  { userId, type, before, limit }: AlarmFilter,
): Promise<AlarmRecord[]> {
  return database.queryRows<AlarmRecord>(
    `WITH newest_alarms AS (
       SELECT id, device_id, occurred_at FROM alarms
       WHERE ($2::text IS NULL OR type = $2)
         AND ($3::timestamptz IS NULL OR (occurred_at, id) < ($3, $4::uuid))
       ORDER BY occurred_at DESC, id DESC LIMIT $5
     ), page_keys AS (
       SELECT id FROM newest_alarms JOIN device_assignments USING (device_id)
       WHERE user_id = $1 AND occurred_at >= history_from
       ORDER BY occurred_at DESC, id DESC LIMIT $6
     )
     SELECT ${ALARM_COLUMNS} FROM page_keys JOIN alarms USING (id) ORDER BY occurred_at DESC, id DESC`,
    [userId, type, before?.at, before?.id, limit * WINDOW_SIZE_FACTOR, limit],
  );
}

/** Returns alarms newest first. The window is cheaper with many devices, the series with few. */
export async function listVisibleAlarms(
  database: Queryable,
  filter: AlarmFilter,
): Promise<AlarmRecord[]> {
  if (filter.deviceId) return listFromEachSeries(database, filter);
  const records = await listFromWindow(database, filter);
  return records.length === filter.limit ? records : listFromEachSeries(database, filter);
}
