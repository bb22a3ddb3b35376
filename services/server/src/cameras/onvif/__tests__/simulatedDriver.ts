import { onTestFinished } from 'vitest';
import {
  RELAY_OPTIONS,
  type SimulatedCameraOptions,
  startSimulatedCamera,
} from '../../../../../../dev/cameras';
import { createManualClock } from '../../../../../../test/support/manualClock';
import type { Clock } from '../../../runtime/clock';
import type { CameraConnection } from '../../cameraDriver';
import { createConnection } from '../../connectCamera';
import { createOnvifDriver } from '../onvifDriver';

export const ZERO_VELOCITY = { pan: 0, tilt: 0, zoom: 0 };
export const PAN_RIGHT = { pan: 1, tilt: 0, zoom: 0 };
export const ACTIVE_SIGNAL = new AbortController().signal;

export function createTestDriver(
  connection: Partial<CameraConnection> & { url: string },
  clock: Clock,
) {
  const login = { url: connection.url, username: 'admin', password: 'secret' };
  const driver = createOnvifDriver(
    createConnection(login, { ...RELAY_OPTIONS, ...connection }),
    clock,
  );
  onTestFinished(driver.close);
  return driver;
}

/** Starts a simulated camera and its driver on one manual clock. */
export async function startSimulatedDriver(
  options: SimulatedCameraOptions = {},
  connection: Partial<CameraConnection> = {},
) {
  const clock = createManualClock();
  const camera = await startSimulatedCamera({ clock, ...options });
  onTestFinished(() => camera.close());
  const { url, username, password, rtspPort } = camera;
  const driver = createTestDriver({ url, username, password, rtspPort, ...connection }, clock);
  const listOperations = () => camera.getRequests().map(({ operation }) => operation);
  return { camera, driver, clock, listOperations };
}
