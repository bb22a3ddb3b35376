import { afterAll, afterEach, expect } from 'vitest';
import type { SimulatedCameraOptions } from '../../../../../dev/cameras';
import { startSimulatedBatteryCamera, type HubState } from '../../../../../dev/cameras/reolink';
import { createManualClock } from '../../../../../test/support/manualClock';
import { startTestServer } from '../../../../../test/support/testServer';

/** Starts one server on a manual clock for the calling test file. */
export async function startMaintenanceFixture(startMs?: number) {
  const clock = createManualClock(startMs);
  const server = await startTestServer({ clock });
  const manager = await server.addUser({ canManage: true });
  const { api } = manager;
  afterEach(() => server.removeDevices());
  afterAll(() => server.close());

  const getBody = async (path: string) => (await api.get(path)).body;

  return {
    clock,
    server,
    manager,
    api,
    getBody,

    addCamera: (options?: SimulatedCameraOptions) =>
      server.addCamera({ users: [manager], ...options }),

    async addBatteryCamera(state?: Partial<HubState>, options?: SimulatedCameraOptions) {
      const camera = await startSimulatedBatteryCamera({ clock, state, ...options });
      return { camera, ...(await server.addDevice(camera, { users: [manager] })) };
    },

    /** Advances the clock by `stepMs` before each request. */
    pollBody: (path: string, stepMs = 500) =>
      expect.poll(
        async () => {
          await clock.advance(stepMs);
          return getBody(path);
        },
        { interval: 1 },
      ),

    async waitForStoredPhase(phase: string) {
      await expect
        .poll(() => server.context.database.queryRow('SELECT phase FROM device_jobs WHERE running'))
        .toEqual({ phase });
    },

    async waitForStoredSettings() {
      await expect
        .poll(() =>
          server.context.database.queryRow("SELECT FROM last_known_values WHERE name = 'settings'"),
        )
        .not.toBeNull();
    },
  };
}
