import type { CameraSettings } from '../cameras/cameraDriver';
import type { Queryable } from '../database/database';

export interface FirmwareVersions {
  /** The version that was installed at the check. `availableVersion` holds for no other. */
  currentVersion: string;
  availableVersion: string | null;
}

export interface LastKnownValues {
  settings: CameraSettings;
  firmware: FirmwareVersions;
}

/** Returns the values by device id. */
export async function getLastKnownValues<Name extends keyof LastKnownValues>(
  database: Queryable,
  name: Name,
): Promise<Map<string, LastKnownValues[Name]>> {
  const rows = await database.queryRows<{ deviceId: string; value: LastKnownValues[Name] }>(
    'SELECT device_id AS "deviceId", value FROM last_known_values WHERE name = $1',
    [name],
  );
  return new Map(rows.map(({ deviceId, value }) => [deviceId, value]));
}

export async function saveLastKnownValue<Name extends keyof LastKnownValues>(
  database: Queryable,
  deviceId: string,
  name: Name,
  value: LastKnownValues[Name],
): Promise<void> {
  await database.queryRows(
    `INSERT INTO last_known_values (device_id, name, value)
     SELECT id, $2, $3 FROM devices WHERE id = $1
     ON CONFLICT (device_id, name) DO UPDATE SET value = excluded.value`,
    [deviceId, name, value],
  );
}
