import { parsePairingCode } from '@tiltwatch/contracts';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/apiError';
import type { ServerContext } from '../serverContext';
import { assignDevices } from './assignmentQueries';
import { lockDeviceByPairingCode, updateDevice, type DeviceRecord } from './deviceQueries';

export async function requirePairableDevice(
  database: Queryable,
  codeText: string,
): Promise<DeviceRecord> {
  const code = parsePairingCode(codeText);
  if (!code) throw new ApiError('invalid_pairing_code', 'Not a device code.');
  const record = await lockDeviceByPairingCode(database, code);
  if (!record)
    throw new ApiError('unknown_pairing_code', 'This server has no device with that code.');
  if (record.historyFrom) throw new ApiError('already_registered', 'Already on an account.');
  return record;
}

/** Returns the device's id. Of concurrent calls with one code, the row lock lets exactly one succeed. */
export function registerDevice(
  { database, clock }: ServerContext,
  userId: string,
  { code, name }: { code: string; name: string },
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const { id } = await requirePairableDevice(transaction, code);
    await updateDevice(transaction, id, { name });
    await assignDevices(transaction, userId, [id], new Date(clock.now()));
    return id;
  });
}
