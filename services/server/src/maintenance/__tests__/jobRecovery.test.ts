import { randomUUID } from 'node:crypto';
import type { JobKind } from '@tiltwatch/contracts';
import { expect, onTestFinished, test } from 'vitest';
import { connectClient } from '../../database/connectClient';
import { insertJob, type JobPhase } from '../jobs/jobQueries';
import { startMaintenanceFixture } from './maintenanceFixture';

const { clock, server, api, getBody, pollBody, addCamera, addBatteryCamera, waitForStoredPhase } =
  await startMaintenanceFixture();

const CLIPS = [{ startMs: clock.now() - 60_000, durationSec: 10 }];

/** Stores the row that a process killed `ageMs` ago in `phase` would have left. */
async function seedJob(deviceId: string, kind: JobKind, phase: JobPhase, ageMs = 0) {
  const { database, cameras } = server.context;
  await insertJob(database, {
    id: randomUUID(),
    deviceId,
    kind,
    phase,
    progressPct: 0,
    initialVersion: cameras.getCamera(deviceId).record.description.firmwareVersion,
    targetVersion: null,
    message: null,
    updatedAt: new Date(clock.now() - ageMs),
  });
}

async function restartWithJob(...job: Parameters<typeof seedJob>) {
  await seedJob(...job);
  await server.restart();
}

test('a reboot survives a restart, and is not repeated', async () => {
  const { camera, path } = await addCamera({ rebootDowntimeMs: Infinity });
  await api.post(`${path}/reboot`);
  await waitForStoredPhase('restarting');

  await server.restart();
  expect(await getBody(path)).toMatchObject({ online: false });
  camera.setOffline(false);

  await pollBody(`${path}/jobs`).toMatchObject({ reboot: { state: 'success' } });
  expect(camera.getCounters().reboots).toBe(1);
});

test('a device that still answers after the reboot command stays offline', async () => {
  const { camera, path, deviceId } = await addCamera();
  await restartWithJob(deviceId, 'reboot', 'accepted');
  camera.clearRequests();

  await pollBody(path).toSatisfy(() => camera.getRequests('GetDeviceInformation').length >= 4);

  expect(await getBody(path)).toMatchObject({ online: false });
});

test('an accepted reboot that finished while the server was down succeeds', async () => {
  const { path, deviceId } = await addCamera();
  await restartWithJob(deviceId, 'reboot', 'accepted', 600_000);
  await pollBody(`${path}/jobs`, 0).toMatchObject({ reboot: { state: 'success' } });
});

test('a format that is still running after a restart succeeds', async () => {
  const { path } = await addBatteryCamera();
  await api.post(`${path}/format`);
  await waitForStoredPhase('accepted');

  await server.restart(() => clock.advance(2000));

  expect(await getBody(path)).toMatchObject({ sdStatus: 'formatting' });
  await pollBody(`${path}/jobs`).toMatchObject({ format: { state: 'success' } });
});

test('a format whose reply was lost succeeds once the card is seen formatting', async () => {
  const { camera, path, deviceId } = await addBatteryCamera({ sdStatus: 'formatting' });
  await restartWithJob(deviceId, 'format', 'sent', 5000);
  await waitForStoredPhase('accepted');
  camera.updateState({ sdStatus: 'ok' });
  await pollBody(`${path}/jobs`).toMatchObject({ format: { state: 'success' } });
});

test('a firmware update that finished while the server was down succeeds', async () => {
  const { camera, path } = await addBatteryCamera();
  await api.post(`${path}/firmware`);
  await waitForStoredPhase('accepted');

  await server.restart(() => clock.advance(11 * 60_000));

  await pollBody(`${path}/jobs`, 100).toMatchObject({ firmware: { state: 'success' } });
  expect(await getBody(path)).toMatchObject({ firmwareVersion: camera.getFirmwareVersion() });
});

test('a job that was stored but not sent is carried out after a prompt restart', async () => {
  const { camera, deviceId } = await addCamera();
  await restartWithJob(deviceId, 'reboot', 'pending');
  await expect.poll(() => camera.getCounters().reboots).toBe(1);
});

test.each([
  ['format', 'pending'],
  ['format', 'sent'],
  ['reboot', 'sent'],
  ['firmware', 'sent'],
] as const)('an old %s job in phase %s fails without a command', async (kind, phase) => {
  const { camera, path, deviceId } = await addBatteryCamera({ clips: CLIPS });

  await restartWithJob(deviceId, kind, phase, 120_000);

  await pollBody(`${path}/jobs`, 0).toMatchObject({ [kind]: { state: 'failed' } });
  expect(camera.getState().clips).toEqual(CLIPS);
  expect(camera.getCounters().reboots).toBe(0);
});

test('a format that a stalled database delayed for a minute is not sent', async () => {
  const { camera, path, deviceId } = await addBatteryCamera({ clips: CLIPS });
  await seedJob(deviceId, 'format', 'pending');
  const lockHolder = await connectClient(server.environment.DATABASE_URL);
  onTestFinished(() => lockHolder.end());
  await lockHolder.query('BEGIN; SELECT FROM device_jobs FOR UPDATE');
  await server.restart();

  await clock.advance(60_000);
  await lockHolder.query('COMMIT');

  await pollBody(`${path}/jobs`, 0).toMatchObject({ format: { state: 'failed' } });
  expect(camera.getState().clips).toEqual(CLIPS);
});

test('the last result persists across a restart', async () => {
  const { path, deviceId } = await addBatteryCamera();
  await restartWithJob(deviceId, 'firmware', 'sent', 120_000);
  await pollBody(`${path}/jobs`, 0).toMatchObject({ firmware: { state: 'failed' } });
  const expectedJobs = await getBody(`${path}/jobs`);

  await server.restart();

  expect(await getBody(`${path}/jobs`)).toEqual(expectedJobs);
});

test('a result that the database refused is stored once it accepts writes again', async () => {
  const { camera, path } = await addCamera({ rebootDowntimeMs: Infinity });
  const { database } = server.context;
  await api.post(`${path}/reboot`);
  await waitForStoredPhase('restarting');
  await database.queryRows('ALTER TABLE device_jobs ADD CONSTRAINT refuse_results CHECK (running)');
  camera.setOffline(false);
  await pollBody(path).toSatisfy(() => server.logLines.join().includes('refuse_results'));

  await database.queryRows('ALTER TABLE device_jobs DROP CONSTRAINT refuse_results');

  await pollBody(`${path}/jobs`).toMatchObject({ reboot: { state: 'success' } });
  expect(camera.getCounters().reboots).toBe(1);
});
