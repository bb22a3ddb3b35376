import type { Queryable } from '../database/database';

interface Assignment {
  deviceId: string;
  /** The user may see the device's history from this time. */
  historyFrom: Date;
}

const SELECT_ASSIGNMENTS =
  'SELECT device_id AS "deviceId", history_from AS "historyFrom" FROM device_assignments';

export function listAssignments(database: Queryable, userId: string): Promise<Assignment[]> {
  return database.queryRows<Assignment>(`${SELECT_ASSIGNMENTS} WHERE user_id = $1`, [userId]);
}

export function findAssignment(
  database: Queryable,
  userId: string,
  deviceId: string,
): Promise<Assignment | null> {
  return database.queryRow<Assignment>(
    `${SELECT_ASSIGNMENTS} WHERE user_id = $1 AND device_id = $2`,
    [userId, deviceId],
  );
}

/** Without `historyFrom`, the user sees all of each device's history. */
export async function assignDevices(
  database: Queryable,
  userId: string,
  deviceIds: string[],
  historyFrom = new Date(0),
): Promise<void> {
  await database.queryRows(
    `INSERT INTO device_assignments (user_id, device_id, history_from) SELECT $1, unnest($2::uuid[]), $3
     ON CONFLICT (user_id, device_id) DO UPDATE SET history_from = EXCLUDED.history_from`,
    [userId, deviceIds, historyFrom],
  );
}

export async function unassignDevice(
  database: Queryable,
  userId: string,
  deviceId: string,
): Promise<void> {
  await database.queryRows('DELETE FROM device_assignments WHERE user_id = $1 AND device_id = $2', [
    userId,
    deviceId,
  ]);
}

export async function deleteDeviceAssignments(
  database: Queryable,
  deviceId: string,
): Promise<void> {
  await database.queryRows('DELETE FROM device_assignments WHERE device_id = $1', [deviceId]);
}

interface UserAccess {
  canManage: boolean;
  sessionIds: string[];
  deviceIds: string[];
}

/** Returns everything that a user's open feeds and streams depend on, from one snapshot. */
export async function getUserAccess(database: Queryable, userId: string): Promise<UserAccess> {
  const access = await database.queryRow<UserAccess>(
    `SELECT can_manage AS "canManage",
            to_json(ARRAY(SELECT id FROM sessions WHERE user_id = $1)) AS "sessionIds",
            to_json(ARRAY(SELECT device_id FROM device_assignments WHERE user_id = $1)) AS "deviceIds"
     FROM users WHERE id = $1`,
    [userId],
  );
  return access ?? { canManage: false, sessionIds: [], deviceIds: [] };
}

/** Returns one row for each user who has a device. */
export function listAllAssignments(database: Queryable) {
  return database.queryRows<{ userId: string; username: string; deviceIds: string[] }>(
    `SELECT u.id AS "userId", u.username, json_agg(a.device_id) AS "deviceIds"
     FROM device_assignments a JOIN users u ON u.id = a.user_id
     GROUP BY u.id ORDER BY u.username_key`,
  );
}
