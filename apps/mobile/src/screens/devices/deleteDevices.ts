import { endpoints, type Device } from '@tiltwatch/contracts';
import { callApi } from '../../services/api';
import { deleteInBatches } from '../../services/bulkDeletion';
import { removeDevice } from '../../services/deviceList';

export const DELETE_DEVICES_MUTATION_KEY = ['deleteDevices'];

export interface DeletionFailure {
  device: Device;
  error: unknown;
}

/** Attempts every device, and returns the failures. It never rejects. */
export async function deleteDevices(devices: Device[]): Promise<DeletionFailure[]> {
  const errorsById = await deleteInBatches(
    devices.map(({ id }) => id),
    (deviceId) => callApi(endpoints.deleteDevice, { params: { deviceId } }),
  );
  const failures: DeletionFailure[] = [];
  for (const device of devices) {
    if (errorsById.has(device.id)) failures.push({ device, error: errorsById.get(device.id) });
    else removeDevice(device.id);
  }
  return failures;
}
