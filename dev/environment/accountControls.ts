import type { Queryable } from '@tiltwatch/server/database/database';
import {
  assignDevices,
  listAssignments,
  unassignDevice,
} from '@tiltwatch/server/devices/assignmentQueries';
import { listDeviceRecords } from '@tiltwatch/server/devices/deviceQueries';
import type { AccountSummary } from './devApiContract';
import type { DevCamera } from './devCameras';
import { findCameraRecord, getUserId } from './seedDatabase';
import type { TestLogin } from './testLogins';

export function createAccountControls(database: Queryable, cameras: DevCamera[]) {
  async function getAccount({ username }: TestLogin) {
    const userId = await getUserId(database, username);
    const assignments = await listAssignments(database, userId);
    return { userId, deviceIds: assignments.map(({ deviceId }) => deviceId) };
  }

  async function listSeededDeviceIds(): Promise<string[]> {
    const records = await listDeviceRecords(database);
    return cameras
      .filter((camera) => camera.startsAssigned)
      .flatMap((camera) => findCameraRecord(records, camera)?.id ?? []);
  }

  return {
    async summarizeAccount(login: TestLogin): Promise<AccountSummary> {
      return { ...login, deviceCount: (await getAccount(login)).deviceIds.length };
    },

    /** Assigns the next camera that the account lacks. The cameras on no account stay scannable. */
    async assignCamera(login: TestLogin): Promise<void> {
      const { userId, deviceIds } = await getAccount(login);
      const nextId = (await listSeededDeviceIds()).find((id) => !deviceIds.includes(id));
      if (nextId) await assignDevices(database, userId, [nextId]);
    },

    /** Restores the assignments that the account was seeded with. */
    async resetAccount(login: TestLogin): Promise<void> {
      const { userId, deviceIds } = await getAccount(login);
      const seededIds = login.hasCameras ? await listSeededDeviceIds() : [];
      for (const deviceId of deviceIds.filter((id) => !seededIds.includes(id))) {
        await unassignDevice(database, userId, deviceId);
      }
      await assignDevices(database, userId, seededIds);
    },
  };
}
