import { onTestFinished } from 'vitest';
import { type SimulatedCamera, startSimulatedCamera } from '../../../../../../dev/cameras';
import { type HubState, startSimulatedBatteryCamera } from '../../../../../../dev/cameras/reolink';
import { createManualClock } from '../../../../../../test/support/manualClock';
import type { Clock } from '../../../runtime/clock';
import type { CameraConnection } from '../../cameraDriver';
import { createConnection } from '../../connectCamera';
import { createReolinkDriver } from '../reolinkDriver';

export function openDriver(
  camera: SimulatedCamera,
  clock: Clock,
  overrides: Partial<CameraConnection> = {},
) {
  const connection = createConnection(camera, { vendorApiUrl: camera.origin, ...overrides });
  const driver = createReolinkDriver(connection, clock);
  onTestFinished(() => driver.close());
  return driver;
}

export async function connectToHub(state: Partial<HubState> = {}) {
  const clock = createManualClock();
  const camera = await startSimulatedBatteryCamera({ clock, state });
  onTestFinished(() => camera.close());
  return { camera, clock, driver: openDriver(camera, clock) };
}

/** Answers each command with a fixed value, and an unlisted command with "not support". */
export async function connectToFixedReplies(values: Record<string, object>) {
  const valuesByCommand: Record<string, object> = {
    Login: { Token: { leaseTime: 3600, name: 'secret-token' } },
    GetAbility: { Ability: { abilityChn: [{}] } },
    ...values,
  };
  const clock = createManualClock();
  const camera = await startSimulatedCamera({
    clock,
    handleVendorRequest({ url }) {
      const cmd = url.searchParams.get('cmd')!;
      const value = valuesByCommand[cmd];
      const result = value
        ? { cmd, code: 0, value }
        : { cmd, code: 1, error: { rspCode: -9, detail: `not support: ${url.search}` } };
      return { contentType: 'text/html', body: JSON.stringify([result]) };
    },
  });
  onTestFinished(() => camera.close());
  return { camera, driver: openDriver(camera, clock) };
}
