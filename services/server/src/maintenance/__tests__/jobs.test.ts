import { describe, expect, test } from 'vitest';
import { startMaintenanceFixture } from './maintenanceFixture';

const {
  clock,
  server,
  api,
  getBody,
  pollBody,
  addCamera,
  addBatteryCamera,
  waitForStoredPhase,
  waitForStoredSettings,
} = await startMaintenanceFixture();

const NEW_VERSION = 'v3.1.0.412';

describe('reboot', () => {
  test('the device is offline until it reports back', async () => {
    const { camera, path } = await addCamera({ rebootDowntimeMs: Infinity });

    expect((await api.post(`${path}/reboot`)).body).toMatchObject({ state: 'running' });
    expect(await getBody(path)).toMatchObject({ online: false });
    await waitForStoredPhase('restarting');
    camera.setOffline(false);

    await pollBody(`${path}/jobs`).toMatchObject({ reboot: { state: 'success' } });
    expect(await getBody(path)).toMatchObject({ online: true });
  });

  test('fails after 3 minutes without a report', async () => {
    const { path } = await addCamera({ rebootDowntimeMs: Infinity });
    const deadlineMs = clock.now() + 180_000;
    await api.post(`${path}/reboot`);
    await waitForStoredPhase('restarting');

    await clock.advance(175_000);

    await pollBody(`${path}/jobs`).toMatchObject({
      reboot: { state: 'failed', message: 'Device did not come back.' },
    });
    const { reboot } = await getBody(`${path}/jobs`);
    expect(Date.parse(reboot.finishedAt)).toBeGreaterThanOrEqual(deadlineMs);
  });

  test('publishes the job to the feed', async () => {
    const { path, deviceId } = await addCamera();
    const feed = await api.openFeed();
    await api.post(`${path}/reboot`);
    await expect
      .poll(() => feed.getEvents('jobs.changed')[0])
      .toMatchObject({ deviceId, jobs: { reboot: { state: 'running' } } });
    feed.socket.close();
  });
});

describe('format', () => {
  test('erases the card, which is formatting until the job succeeds', async () => {
    const clips = [{ startMs: clock.now() - 60_000, durationSec: 10 }];
    const { camera, path } = await addBatteryCamera({ clips });

    await api.post(`${path}/format`);
    expect(await getBody(path)).toMatchObject({ sdStatus: 'formatting' });
    await waitForStoredPhase('accepted');

    await pollBody(`${path}/jobs`).toMatchObject({ format: { state: 'success' } });
    expect(await getBody(path)).toMatchObject({ sdStatus: 'ok' });
    expect(camera.getState()).toMatchObject({ sdStatus: 'ok', clips: [] });
  });

  test('fails when the card is faulty afterwards', async () => {
    const { path } = await addBatteryCamera({ formatFails: true });
    await api.post(`${path}/format`);
    await waitForStoredPhase('accepted');
    await pollBody(`${path}/jobs`).toMatchObject({ format: { state: 'failed' } });
    expect(await getBody(path)).toMatchObject({ sdStatus: 'error' });
  });

  test("reports the camera's reason for a refusal", async () => {
    const { path } = await addBatteryCamera({ hasSecondChannel: true });
    await api.post(`${path}/format`);
    await pollBody(`${path}/jobs`, 0).toMatchObject({
      format: { state: 'failed', message: expect.stringContaining("other cameras' recordings") },
    });
  });

  test('is refused without a card', async () => {
    const { path } = await addBatteryCamera({ sdStatus: 'none' });
    expect((await api.post(`${path}/format`)).body.code).toBe('sd_card_required');
  });
});

describe('firmware', () => {
  test('downloads, installs and stores the new version', async () => {
    const { camera, path } = await addBatteryCamera({}, { rebootDowntimeMs: Infinity });

    const { body } = await api.post(`${path}/firmware`);
    expect(body).toMatchObject({ state: 'checking', targetVersion: NEW_VERSION });
    await waitForStoredPhase('accepted');
    expect(await getBody(`${path}/jobs`)).toMatchObject({ firmware: { state: 'downloading' } });
    await pollBody(`${path}/jobs`).toMatchObject({ firmware: { state: 'installing' } });
    camera.setOffline(false);

    await pollBody(`${path}/jobs`).toMatchObject({
      firmware: { state: 'success', lastResult: `Firmware updated to ${NEW_VERSION}.` },
    });
    expect(await getBody(path)).toMatchObject({ online: true, firmwareVersion: NEW_VERSION });
    expect(await getBody(`${path}/firmware`)).toMatchObject({ availableVersion: null });
  });

  test('reports download progress', async () => {
    const { path } = await addBatteryCamera({ firmwareDownloadMs: 200_000 });
    await api.post(`${path}/firmware`);
    await waitForStoredPhase('accepted');
    await pollBody(`${path}/jobs`).toSatisfy(
      ({ firmware }) => firmware.state === 'downloading' && firmware.progressPct > 0,
    );
  });

  test.each(['download', 'install'] as const)(
    'fails when the %s fails',
    async (firmwareFailure) => {
      const { camera, path } = await addBatteryCamera({
        firmwareFailure,
        firmwareDownloadMs: 1000,
      });
      await api.post(`${path}/firmware`);
      await waitForStoredPhase('accepted');

      await pollBody(`${path}/jobs`, 1000).toMatchObject({
        firmware: {
          state: 'failed',
          lastResult: expect.stringContaining('Firmware update failed'),
        },
      });
      expect(await getBody(path)).toMatchObject({ firmwareVersion: camera.getFirmwareVersion() });
    },
  );

  test.each([
    [{ sdStatus: 'none' }, 'sd_card_required'],
    [{ sdStatus: 'error' }, 'sd_card_required'],
    [{ batteryPct: 29 }, 'battery_too_low'],
    [{ availableFirmwareVersion: null }, 'firmware_up_to_date'],
  ] as const)('with %o is refused as %s, and starts no job', async (state, code) => {
    const { camera, path } = await addBatteryCamera();
    await waitForStoredSettings();
    camera.updateState(state);

    expect(await api.post(`${path}/firmware`)).toMatchObject({ status: 409, body: { code } });
    expect(await getBody(`${path}/jobs`)).toMatchObject({ firmware: { state: 'idle' } });
  });

  test.each([{ batteryPct: 30 }, { batteryPct: 5, charging: true }])(
    'starts with %o',
    async (state) => {
      const { path } = await addBatteryCamera(state);
      expect((await api.post(`${path}/firmware`)).body).toMatchObject({ state: 'checking' });
    },
  );

  test('returns the last known available version while the device is unreachable', async () => {
    const { camera, path } = await addBatteryCamera();
    await getBody(`${path}/firmware`);
    await server.restart(() => camera.setOffline(true));
    expect(await getBody(`${path}/firmware`)).toMatchObject({ availableVersion: NEW_VERSION });
  });
});

test.each(['firmware', 'format'])('a plain ONVIF camera refuses a %s job', async (kind) => {
  const { path } = await addCamera();
  expect((await api.post(`${path}/${kind}`)).body.code).toBe('capability_missing');
});

test('concurrent requests start one job', async () => {
  const { path } = await addBatteryCamera();

  const replies = await Promise.all([1, 2, 3].map(() => api.post(`${path}/format`)));

  const outcomes = replies.map(({ body }) => body.code ?? body.state).sort();
  expect(outcomes).toEqual(['job_running', 'job_running', 'running']);
});
