import { expect, test } from 'vitest';
import { startSimulatedBatteryCamera } from '../../../../../dev/cameras/reolink';
import { startMaintenanceFixture } from './maintenanceFixture';

// Monday 12:00 in UTC, and 21:00 in Tokyo.
const START_MS = Date.parse('2040-01-02T12:00:00Z');

const { clock, server, manager, api, getBody, pollBody, addBatteryCamera, waitForStoredSettings } =
  await startMaintenanceFixture(START_MS);

function allowsBackgroundWork(deviceId: string) {
  return server.context.cameras.getCamera(deviceId).allowsBackgroundWork();
}

async function addAwakeCamera(settings: object) {
  const device = await addBatteryCamera({ idleTimeoutMs: Infinity });
  expect((await api.patch(`${device.path}/settings`, settings)).body).toMatchObject(settings);
  return device;
}

/** The camera is asleep before it is assigned, so no background request is in flight. */
async function addSleepingCamera(sleepMode: 'never' | 'idle' | 'schedule') {
  const camera = await startSimulatedBatteryCamera({ clock });
  const device = await server.addDevice(camera);
  await server.context.cameras.updateRecord(device.deviceId, { sleepMode });
  camera.expireIdleTimeout();
  await server.assignDevice(device.deviceId, manager);
  await pollBody(device.path).toMatchObject({ online: true, asleep: true });
  return { camera, ...device };
}

test('mode never allows background work after the idle timeout', async () => {
  const { deviceId } = await addAwakeCamera({ sleepMode: 'never', sleepIdleSec: 30 });
  await clock.advance(31_000);
  await expect.poll(() => allowsBackgroundWork(deviceId)).toBe(true);
});

test('mode idle allows background work for sleepIdleSec after the last use', async () => {
  const { deviceId } = await addAwakeCamera({ sleepMode: 'idle', sleepIdleSec: 30 });
  await clock.advance(29_999);
  await expect.poll(() => allowsBackgroundWork(deviceId)).toBe(true);
  await clock.advance(1);
  expect(await allowsBackgroundWork(deviceId)).toBe(false);
});

test('a write to the camera restarts the idle timeout', async () => {
  const { deviceId, path } = await addAwakeCamera({ sleepMode: 'idle', sleepIdleSec: 30 });
  await waitForStoredSettings();
  await clock.advance(30_000);
  await api.patch(`${path}/settings`, { nightMode: 'on' });
  await expect.poll(() => allowsBackgroundWork(deviceId)).toBe(true);
});

test("mode schedule allows background work in working hours of the device's zone", async () => {
  const workingHours = [{ day: 1, start: '20:00', end: '23:00' }];
  const { deviceId } = await addAwakeCamera({ sleepMode: 'schedule', workingHours });

  await server.context.cameras.updateRecord(deviceId, { timeZone: 'UTC' });
  expect(await allowsBackgroundWork(deviceId)).toBe(false);
  await server.context.cameras.updateRecord(deviceId, { timeZone: 'Asia/Tokyo' });
  expect(await allowsBackgroundWork(deviceId)).toBe(true);
});

test.each(['never', 'idle', 'schedule'] as const)(
  'background work never wakes a sleeping camera in mode %s',
  async (sleepMode) => {
    const { camera, deviceId } = await addSleepingCamera(sleepMode);

    for (let elapsedMs = 0; elapsedMs < 100_000; elapsedMs += 5000) {
      await clock.advance(5000);
      expect(await allowsBackgroundWork(deviceId)).toBe(false);
    }

    expect(camera.getWakeCount()).toBe(0);
  },
);

test('opening settings wakes a camera whose settings were never read', async () => {
  const { camera, path } = await addSleepingCamera('idle');
  expect(await getBody(`${path}/settings`)).toMatchObject({ cameraValuesKnown: true });
  expect(camera.getWakeCount()).toBe(1);
});

test('opening settings does not wake a camera whose settings are known', async () => {
  const { camera, path } = await addBatteryCamera();
  await waitForStoredSettings();
  await pollBody(path, 4000).toMatchObject({ asleep: true });
  const expectedWakeCount = camera.getWakeCount();

  expect(await getBody(`${path}/settings`)).toMatchObject({ nightMode: 'auto' });
  expect(await getBody(`${path}/firmware`)).toMatchObject({ checked: true });
  expect(camera.getWakeCount()).toBe(expectedWakeCount);
});
