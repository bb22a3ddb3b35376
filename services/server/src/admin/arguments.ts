import { usernameSchema } from '@tiltwatch/contracts';
import type * as z from 'zod';
import { findUserByName, type User } from '../auth/userQueries';
import { listDeviceRecords, type DeviceRecord } from '../devices/deviceQueries';
import type { AdminContext } from './adminContext';
import { AdminError } from './adminError';

export const SHORT_ID_LENGTH = 8;

export function parseArgument<Value>(label: string, schema: z.ZodType<Value>, text: string): Value {
  const result = schema.safeParse(text);
  if (result.success) return result.data;
  throw new AdminError('invalid_input', `${label}: ${result.error.issues[0]?.message}`);
}

export async function requireUser({ database }: AdminContext, name: string): Promise<User> {
  const username = parseArgument('NAME', usernameSchema, name);
  const user = await findUserByName(database, username);
  if (!user) throw new AdminError('not_found', `There is no user "${username}". See: user list`);
  return user;
}

/** Finds a device by its id, the start of its id, or its name. */
export async function requireDevice(
  { database }: AdminContext,
  reference: string,
): Promise<DeviceRecord> {
  const searchText = reference.normalize('NFC').trim().toLowerCase();
  const [device, ...otherMatches] = (await listDeviceRecords(database)).filter(
    ({ id, name }) =>
      name.toLowerCase() === searchText ||
      (searchText.length >= SHORT_ID_LENGTH && id.startsWith(searchText)),
  );

  const quotedReference = JSON.stringify(reference);
  if (!device)
    throw new AdminError('not_found', `There is no device ${quotedReference}. See: device list`);
  if (otherMatches.length > 0) {
    throw new AdminError(
      'invalid_input',
      `${quotedReference} matches ${otherMatches.length + 1} devices. Give an id from: device list`,
    );
  }
  return device;
}
