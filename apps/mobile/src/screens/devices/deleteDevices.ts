import { endpoints, type Device } from '@tiltwatch/contracts';
import { callApi } from '../../services/api';
import { removeDevice } from '../../services/deviceList';
import { hasErrorCode } from '../../services/requestError';

export const DELETE_DEVICES_MUTATION_KEY = ['deleteDevices'];

// A phone opens few connections to one host, and a queued request's timeout is already running.
const BATCH_SIZE = 4;

export interface DeletionFailure {
  device: Device;
  error: unknown;
}

async function deleteDevice(deviceId: string): Promise<void> {
  try {
    await callApi(endpoints.deleteDevice, { params: { deviceId } });
  } catch (error) {
    // Another manager deleted it, or the reply to an earlier attempt was lost.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  removeDevice(deviceId);
}

/** Attempts every device, and returns the failures. It never rejects. */
export async function deleteDevices(devices: Device[]): Promise<DeletionFailure[]> {
  const failures: DeletionFailure[] = [];
  for (let startIndex = 0; startIndex < devices.length; startIndex += BATCH_SIZE) {
    const batch = devices.slice(startIndex, startIndex + BATCH_SIZE);
    await Promise.all(
      batch.map((device) =>
        deleteDevice(device.id).catch((error: unknown) => failures.push({ device, error })),
      ),
    );
  }
  return failures;
}
