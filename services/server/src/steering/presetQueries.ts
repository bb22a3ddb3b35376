import type { Preset } from '@tiltwatch/contracts';
import type { Database, Queryable } from '../database/database';

/** A row of `presets`. */
export interface PresetRecord extends Pick<
  Preset,
  'id' | 'deviceId' | 'kind' | 'name' | 'order' | 'dwellSec'
> {
  /** Null once the camera has lost the position. */
  cameraToken: string | null;
  hasThumbnail: boolean;
  savedAt: Date;
}

export function listAllPresets(database: Queryable): Promise<PresetRecord[]> {
  return database.queryRows<PresetRecord>(
    `SELECT id, device_id AS "deviceId", kind, name, sort_order AS "order", dwell_sec AS "dwellSec",
            camera_token AS "cameraToken", has_thumbnail AS "hasThumbnail", saved_at AS "savedAt"
     FROM presets ORDER BY sort_order`,
  );
}

/** Makes `presets` the device's whole list. The tokens of deleted points become free. */
export function replacePresets(
  database: Database,
  deviceId: string,
  presets: PresetRecord[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.queryRows(
      `WITH deleted AS (DELETE FROM presets WHERE device_id = $1 AND id <> ALL($2) RETURNING camera_token)
       INSERT INTO free_preset_tokens SELECT $1, camera_token FROM deleted WHERE camera_token IS NOT NULL`,
      [deviceId, presets.map(({ id }) => id)],
    );
    await transaction.queryRows(
      `INSERT INTO presets (device_id, id, kind, name, sort_order, dwell_sec, camera_token, has_thumbnail, saved_at)
       SELECT $1, * FROM json_to_recordset($2) AS preset (
         id uuid, kind text, name text, "order" integer, "dwellSec" integer,
         "cameraToken" text, "hasThumbnail" boolean, "savedAt" timestamptz)
       ON CONFLICT (id) DO UPDATE
       SET name = EXCLUDED.name, sort_order = EXCLUDED.sort_order, dwell_sec = EXCLUDED.dwell_sec,
           camera_token = EXCLUDED.camera_token, has_thumbnail = EXCLUDED.has_thumbnail,
           saved_at = EXCLUDED.saved_at`,
      [deviceId, JSON.stringify(presets)],
    );
    await deleteFreeTokens(
      transaction,
      deviceId,
      presets.flatMap(({ cameraToken }) => cameraToken ?? []),
    );
  });
}

export async function listFreeTokens(database: Queryable, deviceId: string): Promise<string[]> {
  const rows = await database.queryRows<{ token: string }>(
    'SELECT camera_token AS token FROM free_preset_tokens WHERE device_id = $1',
    [deviceId],
  );
  return rows.map(({ token }) => token);
}

export async function deleteFreeTokens(
  database: Queryable,
  deviceId: string,
  tokens: string[],
): Promise<void> {
  await database.queryRows(
    'DELETE FROM free_preset_tokens WHERE device_id = $1 AND camera_token = ANY($2)',
    [deviceId, tokens],
  );
}

/** Returns the ids of the devices whose camera keeps preset names. */
export async function getNameKeepingDeviceIds(database: Queryable): Promise<Set<string>> {
  const rows = await database.queryRows<{ id: string }>(
    'SELECT device_id AS id FROM preset_name_support WHERE keeps_names',
  );
  return new Set(rows.map(({ id }) => id));
}

export async function savePresetNameSupport(
  database: Queryable,
  deviceId: string,
  keepsNames: boolean,
): Promise<void> {
  await database.queryRows(
    `INSERT INTO preset_name_support (device_id, keeps_names) VALUES ($1, $2)
     ON CONFLICT (device_id) DO UPDATE SET keeps_names = $2`,
    [deviceId, keepsNames],
  );
}

/** Whether a user of the device sees its history only from after the preset was saved. */
export async function isSavedBeforeScan(
  database: Queryable,
  { deviceId, savedAt }: PresetRecord,
): Promise<boolean> {
  const row = await database.queryRow(
    'SELECT FROM device_assignments WHERE device_id = $1 AND history_from > $2',
    [deviceId, savedAt],
  );
  return row !== null;
}
