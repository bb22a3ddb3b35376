import type { VolumeLevels } from '../cameras/cameraDriver';
import type { Queryable } from '../database/database';

export async function getSoftwareVolumes(
  database: Queryable,
  deviceId: string,
): Promise<VolumeLevels> {
  const rows = await database.queryRows<{ name: string; level: number }>(
    'SELECT name, level FROM software_volumes WHERE device_id = $1',
    [deviceId],
  );
  return {
    speaker: 100,
    talk: 100,
    ...Object.fromEntries(rows.map(({ name, level }) => [name, level])),
  };
}

export async function saveSoftwareVolume(
  database: Queryable,
  deviceId: string,
  name: keyof VolumeLevels,
  level: number,
): Promise<void> {
  await database.queryRows(
    `INSERT INTO software_volumes (device_id, name, level) VALUES ($1, $2, $3)
     ON CONFLICT (device_id, name) DO UPDATE SET level = $3`,
    [deviceId, name, level],
  );
}
