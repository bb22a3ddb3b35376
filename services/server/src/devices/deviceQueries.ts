import { randomInt } from 'node:crypto';
import {
  PAIRING_CODE_ALPHABET,
  PAIRING_CODE_LENGTH,
  type SleepMode,
  type WorkingRange,
} from '@tiltwatch/contracts';
import type { CameraConnection, CameraDescription, DriverKind } from '../cameras/cameraDriver';
import type { Queryable } from '../database/database';
import type { Secrets } from '../runtime/secrets';

/** A row of `devices`. */
export interface DeviceRecord extends Omit<CameraConnection, 'password'> {
  id: string;
  name: string;
  pairingCode: string;
  driverKind: DriverKind;
  encryptedPassword: string;
  description: CameraDescription;
  timeZone: string | null;
  recordingEnabled: boolean;
  workingHours: WorkingRange[];
  sleepMode: SleepMode;
  sleepIdleSec: number;
  /** The earliest time whose history any user may see. Null while the device is on no account. */
  historyFrom: Date | null;
}

export type DeviceChange = Partial<Omit<DeviceRecord, 'id' | 'historyFrom'>>;

interface NewDevice {
  name: string;
  kind: DriverKind;
  connection: CameraConnection;
  description: CameraDescription;
}

const COLUMN_NAMES: Record<keyof DeviceChange, string> = {
  name: 'name',
  pairingCode: 'pairing_code',
  driverKind: 'driver_kind',
  url: 'url',
  channel: 'channel',
  username: 'username',
  encryptedPassword: 'encrypted_password',
  rtspPort: 'rtsp_port',
  vendorApiUrl: 'vendor_api_url',
  sirenRelayToken: 'siren_relay_token',
  lightRelayToken: 'light_relay_token',
  description: 'description',
  timeZone: 'time_zone',
  recordingEnabled: 'recording_enabled',
  workingHours: 'working_hours',
  sleepMode: 'sleep_mode',
  sleepIdleSec: 'sleep_idle_sec',
};

const SELECT_DEVICES = `
  SELECT id, ${Object.entries(COLUMN_NAMES)
    .map(([field, column]) => `${column} AS "${field}"`)
    .join(', ')},
         (SELECT min(history_from) FROM device_assignments WHERE device_id = id) AS "historyFrom"
  FROM devices`;

/** Column names come from COLUMN_NAMES alone. Placeholders start at $1. */
function listColumnValues(change: DeviceChange) {
  const fields = (Object.keys(COLUMN_NAMES) as (keyof DeviceChange)[]).filter(
    (field) => change[field] !== undefined,
  );
  return {
    columns: fields.map((field) => COLUMN_NAMES[field]).join(', '),
    placeholders: fields.map((_field, index) => `$${index + 1}`).join(', '),
    // pg would send a JavaScript array as a PostgreSQL array instead of JSON.
    values: fields.map((field) =>
      Array.isArray(change[field]) ? JSON.stringify(change[field]) : change[field],
    ),
  };
}

export function generatePairingCode(): string {
  const pickCharacter = () => PAIRING_CODE_ALPHABET.charAt(randomInt(PAIRING_CODE_ALPHABET.length));
  return Array.from({ length: PAIRING_CODE_LENGTH }, pickCharacter).join('');
}

export function encryptConnection(
  { password, ...address }: CameraConnection,
  secrets: Secrets,
): DeviceChange {
  return { ...address, encryptedPassword: secrets.encryptText(password) };
}

export function decryptConnection(record: DeviceRecord, secrets: Secrets): CameraConnection {
  const { url, channel, username, rtspPort, vendorApiUrl, sirenRelayToken, lightRelayToken } =
    record;
  const password = secrets.decryptText(record.encryptedPassword);
  return {
    url,
    channel,
    username,
    password,
    rtspPort,
    vendorApiUrl,
    sirenRelayToken,
    lightRelayToken,
  };
}

/** Returns null if a device with the same URL and channel exists. */
export function insertDevice(database: Queryable, secrets: Secrets, device: NewDevice) {
  const { columns, placeholders, values } = listColumnValues({
    ...encryptConnection(device.connection, secrets),
    name: device.name,
    driverKind: device.kind,
    description: device.description,
    pairingCode: generatePairingCode(),
  });
  return database.queryRow<Pick<DeviceRecord, 'id' | 'pairingCode'>>(
    `WITH device AS (
       INSERT INTO devices (${columns}) VALUES (${placeholders})
       ON CONFLICT (url, channel) DO NOTHING RETURNING id, pairing_code
     ), status AS (INSERT INTO device_status (device_id) SELECT id FROM device)
     SELECT id, pairing_code AS "pairingCode" FROM device`,
    values,
  );
}

export async function updateDevice(
  database: Queryable,
  deviceId: string,
  change: DeviceChange,
): Promise<void> {
  const { columns, placeholders, values } = listColumnValues(change);
  if (values.length === 0) return;
  await database.queryRows(
    `UPDATE devices SET (${columns}) = ROW(${placeholders}) WHERE id = $${values.length + 1}`,
    [...values, deviceId],
  );
}

export function listDeviceRecords(database: Queryable): Promise<DeviceRecord[]> {
  return database.queryRows<DeviceRecord>(`${SELECT_DEVICES} ORDER BY created_at, id`);
}

function findDeviceRecord(database: Queryable, deviceId: string): Promise<DeviceRecord | null> {
  return database.queryRow<DeviceRecord>(`${SELECT_DEVICES} WHERE id = $1`, [deviceId]);
}

/** Locks the device's row until the transaction ends. */
export async function lockDeviceByPairingCode(
  transaction: Queryable,
  pairingCode: string,
): Promise<DeviceRecord | null> {
  const row = await transaction.queryRow<{ id: string }>(
    'SELECT id FROM devices WHERE pairing_code = $1 FOR UPDATE',
    [pairingCode],
  );
  // A second statement takes a new snapshot, which shows what the previous lock holder assigned.
  return row && findDeviceRecord(transaction, row.id);
}

/** Also deletes every row that belongs to the device. */
export async function deleteDevice(database: Queryable, deviceId: string): Promise<void> {
  await database.queryRows('DELETE FROM devices WHERE id = $1', [deviceId]);
}
