import { listAllAssignments } from '../devices/assignmentQueries';
import { listDeviceRecords, type DeviceRecord } from '../devices/deviceQueries';
import { getDeviceStatuses } from '../devices/statusQueries';
import type { AdminContext, CommandResult } from './adminContext';
import { SHORT_ID_LENGTH } from './arguments';
import { formatTable } from './terminal';

const MAX_LISTED_USERS = 3;

/** Names each field, so that the camera's password can never be included. */
export function convertDeviceToJson(device: DeviceRecord) {
  const { id, name, url, channel, pairingCode, timeZone } = device;
  const { model, capabilities, relayTokens } = device.description;
  return {
    id,
    name,
    model,
    url,
    channel,
    pairingCode,
    capabilities,
    timeZone,
    driver: device.driverKind,
    recording: device.recordingEnabled,
    relays: relayTokens,
    sirenRelay: device.sirenRelayToken,
    lightRelay: device.lightRelayToken,
  };
}

function describeUsers(usernames: string[]): string {
  if (usernames.length > MAX_LISTED_USERS) return `${usernames.length} users`;
  return usernames.join(', ') || 'on no account';
}

export async function showDevices({ database }: AdminContext): Promise<CommandResult> {
  const records = await listDeviceRecords(database);
  const statuses = await getDeviceStatuses(
    database,
    records.map(({ id }) => id),
  );
  const usernames = new Map(records.map(({ id }): [string, string[]] => [id, []]));
  for (const { username, deviceIds } of await listAllAssignments(database)) {
    for (const deviceId of deviceIds) usernames.get(deviceId)?.push(username);
  }

  const devices = records.map((record) => ({
    ...convertDeviceToJson(record),
    online: statuses.get(record.id)?.online ?? false,
    users: usernames.get(record.id) ?? [],
  }));
  const rows = devices.map((device) => [
    device.id.slice(0, SHORT_ID_LENGTH),
    device.name,
    device.model,
    new URL(device.url).host + (device.channel > 0 ? ` channel ${device.channel}` : ''),
    device.online ? 'online' : 'offline',
    describeUsers(device.users),
  ]);
  return {
    json: devices,
    text: formatTable(['Id', 'Name', 'Model', 'Address', 'Last state', 'Users'], rows),
  };
}
