import type { SdStatus } from '@tiltwatch/contracts';
import type { Queryable } from '../database/database';

/** A row of `device_status`. */
export interface DeviceStatus {
  online: boolean;
  asleep: boolean;
  batteryPct: number | null;
  charging: boolean;
  signalBars: number;
  sdStatus: SdStatus;
  lastSeenAt: Date;
  thumbnailAt: Date | null;
}

export async function getDeviceStatuses(
  database: Queryable,
  deviceIds: string[],
): Promise<Map<string, DeviceStatus>> {
  const rows = await database.queryRows<DeviceStatus & { deviceId: string }>(
    `SELECT device_id AS "deviceId", online, asleep, battery_pct AS "batteryPct", charging,
            signal_bars AS "signalBars", sd_status AS "sdStatus", last_seen_at AS "lastSeenAt",
            thumbnail_at AS "thumbnailAt"
     FROM device_status WHERE device_id = ANY($1)`,
    [deviceIds],
  );
  return new Map(rows.map(({ deviceId, ...status }) => [deviceId, status]));
}

export async function saveDeviceStatus(
  database: Queryable,
  deviceId: string,
  status: DeviceStatus,
): Promise<void> {
  const { online, asleep, batteryPct, charging, signalBars, sdStatus, lastSeenAt, thumbnailAt } =
    status;
  await database.queryRows(
    `UPDATE device_status
     SET online = $2, asleep = $3, battery_pct = $4, charging = $5, signal_bars = $6, sd_status = $7,
         last_seen_at = $8, thumbnail_at = $9
     WHERE device_id = $1`,
    [deviceId, online, asleep, batteryPct, charging, signalBars, sdStatus, lastSeenAt, thumbnailAt],
  );
}
