import { assignDevices, unassignDevice } from '../devices/assignmentQueries';
import { listDeviceRecords, type DeviceRecord } from '../devices/deviceQueries';
import type { AdminContext, CommandResult } from './adminContext';
import { AdminError } from './adminError';
import { requireDevice, requireUser } from './arguments';

async function assignToUser(
  context: AdminContext,
  devices: DeviceRecord[],
  name: string,
): Promise<CommandResult> {
  const { id: userId, username } = await requireUser(context, name);
  const deviceIds = devices.map(({ id }) => id);
  await assignDevices(context.database, userId, deviceIds);
  const subject = devices.length === 1 ? `"${devices[0]?.name}"` : `${devices.length} devices`;
  return { json: { username, deviceIds }, text: `Assigned ${subject} to "${username}".` };
}

/** With `--all` there is no ID, so the first argument is the username. */
export async function addAssignment(
  context: AdminContext,
  first: string,
  second: string | undefined,
  { all = false },
): Promise<CommandResult> {
  if (all && second === undefined)
    return assignToUser(context, await listDeviceRecords(context.database), first);
  if (!all && second !== undefined)
    return assignToUser(context, [await requireDevice(context, first)], second);
  throw new AdminError('invalid_input', 'Give either "ID NAME" or "--all NAME".');
}

export async function removeAssignment(
  context: AdminContext,
  reference: string,
  name: string,
): Promise<CommandResult> {
  const device = await requireDevice(context, reference);
  const { id: userId, username } = await requireUser(context, name);
  await unassignDevice(context.database, userId, device.id);
  return {
    json: { username, deviceIds: [device.id] },
    text: `"${device.name}" is not on the account of "${username}".`,
  };
}
