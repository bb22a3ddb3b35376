import type { SteeringSettings, TourState } from '@tiltwatch/contracts';
import type { Queryable } from '../database/database';

/** The part of a tour that outlives the server. */
export type TourRecord = Pick<TourState, 'running' | 'currentPresetId' | 'lastStop'>;

async function queryByDevice<Row extends object>(database: Queryable, sql: string) {
  const rows = await database.queryRows<Row & { deviceId: string }>(sql);
  return new Map(rows.map(({ deviceId, ...row }) => [deviceId, row]));
}

export function getAllTours(database: Queryable): Promise<Map<string, TourRecord>> {
  return queryByDevice<TourRecord>(
    database,
    `SELECT device_id AS "deviceId", running, current_preset_id AS "currentPresetId",
            last_stop AS "lastStop"
     FROM tours`,
  );
}

export async function saveTour(
  database: Queryable,
  deviceId: string,
  tour: TourRecord,
): Promise<void> {
  // The subquery gives NULL for a point that has just been deleted.
  await database.queryRows(
    `INSERT INTO tours (device_id, running, current_preset_id, last_stop)
     VALUES ($1, $2, (SELECT id FROM presets WHERE id = $3 FOR KEY SHARE), $4)
     ON CONFLICT (device_id) DO UPDATE
     SET running = $2, current_preset_id = EXCLUDED.current_preset_id, last_stop = $4`,
    [deviceId, tour.running, tour.currentPresetId, tour.lastStop],
  );
}

export function getAllSteeringSettings(
  database: Queryable,
): Promise<Map<string, SteeringSettings>> {
  return queryByDevice<SteeringSettings>(
    database,
    `SELECT device_id AS "deviceId", reverse_pan AS "reversePan", reverse_tilt AS "reverseTilt",
            idle_action AS "idleAction", idle_minutes AS "idleMinutes"
     FROM steering_settings`,
  );
}

export async function saveSteeringSettings(
  database: Queryable,
  deviceId: string,
  settings: SteeringSettings,
): Promise<void> {
  await database.queryRows(
    `INSERT INTO steering_settings (device_id, reverse_pan, reverse_tilt, idle_action, idle_minutes)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (device_id) DO UPDATE
     SET reverse_pan = $2, reverse_tilt = $3, idle_action = $4, idle_minutes = $5`,
    [
      deviceId,
      settings.reversePan,
      settings.reverseTilt,
      settings.idleAction,
      settings.idleMinutes,
    ],
  );
}
