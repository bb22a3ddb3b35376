import { hashPassword } from '@tiltwatch/server/auth/passwords';
import { findUserByName, insertUser } from '@tiltwatch/server/auth/userQueries';
import { createConnection, probeCamera } from '@tiltwatch/server/cameras/connectCamera';
import type { Queryable } from '@tiltwatch/server/database/database';
import { assignDevices } from '@tiltwatch/server/devices/assignmentQueries';
import {
  type DeviceRecord,
  insertDevice,
  listDeviceRecords,
  updateDevice,
} from '@tiltwatch/server/devices/deviceQueries';
import { systemClock } from '@tiltwatch/server/runtime/clock';
import type { Secrets } from '@tiltwatch/server/runtime/secrets';
import { RELAY_OPTIONS } from '../cameras';
import type { DevCamera } from './devCameras';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from './testLogins';

/** Returns undefined once the admin command has erased the camera's device. */
export function findCameraRecord(records: DeviceRecord[], { simulator }: DevCamera) {
  return records.find(({ description }) => description.serialNumber === simulator.serialNumber);
}

export async function getUserId(database: Queryable, username: string): Promise<string> {
  const user = await findUserByName(database, username);
  if (!user) throw new Error(`The test login "${username}" is not in the database`);
  return user.id;
}

async function seedCamera(database: Queryable, secrets: Secrets, camera: DevCamera): Promise<void> {
  const connection = createConnection(
    camera.simulator,
    camera.kind === 'dome' ? RELAY_OPTIONS : {},
  );
  const probe = await probeCamera(connection, systemClock);
  const record = findCameraRecord(await listDeviceRecords(database), camera);
  if (record) {
    // The simulators take new ports at each start.
    const { url, vendorApiUrl } = probe.connection;
    await updateDevice(database, record.id, { url, vendorApiUrl, description: probe.description });
    return;
  }

  const device = await insertDevice(database, secrets, { name: camera.name, ...probe });
  if (!device || !camera.startsAssigned) return;
  for (const { username } of TEST_LOGINS.filter((login) => login.hasCameras)) {
    await assignDevices(database, await getUserId(database, username), [device.id]);
  }
}

/** Adds the test logins and cameras that are missing, and keeps every change made to the others. */
export async function seedDatabase(
  database: Queryable,
  secrets: Secrets,
  cameras: DevCamera[],
): Promise<void> {
  const passwordHash = await hashPassword(TEST_LOGIN_PASSWORD);
  for (const { username, canManage } of TEST_LOGINS) {
    await insertUser(database, { username, canManage, passwordHash });
  }
  for (const camera of cameras) await seedCamera(database, secrets, camera);
}
