import { expect, test } from 'vitest';
import { startMaintenanceFixture } from './maintenanceFixture';

const { clock, server, api, getBody, pollBody, addCamera, waitForStoredSettings } =
  await startMaintenanceFixture();

const WORKING_HOURS = [{ day: 1, start: '18:00', end: '24:00' }];

test('writes image and motion settings to the camera', async () => {
  const { camera, path } = await addCamera();
  const imageChange = { resolution: '640x360', flip: true, nightMode: 'on' };

  const { body } = await api.patch(`${path}/settings`, { ...imageChange, motionSensitivity: 5 });

  expect(body).toMatchObject({ ...imageChange, motionSensitivity: 5 });
  expect(camera.getSettings()).toMatchObject(imageChange);
});

test('returns a value that another client changed on the camera', async () => {
  const { camera, path } = await addCamera();
  await waitForStoredSettings();
  camera.updateSettings({ nightMode: 'off' });
  expect(await getBody(`${path}/settings`)).toMatchObject({ nightMode: 'off' });
});

test('omits the fields that the device does not support', async () => {
  const { path } = await addCamera({ features: { flip: false, nightMode: false, motion: false } });
  expect(Object.keys(await getBody(`${path}/settings`)).sort()).toEqual([
    'cameraValuesKnown',
    'deviceId',
    'resolution',
    'resolutionOptions',
    'timeZone',
    'workingHours',
  ]);
});

test.each([{ flip: true }, { resolution: '800x600' }, { sleepMode: 'never' }])(
  'refuses the whole change, before any write, when %o is unsupported',
  async (unsupportedChange) => {
    const { camera, path } = await addCamera({ features: { flip: false } });
    const change = { nightMode: 'on', workingHours: WORKING_HOURS, ...unsupportedChange };

    const reply = await api.patch(`${path}/settings`, change);

    expect(reply).toMatchObject({ status: 409, body: { code: 'capability_missing' } });
    expect(camera.getRequests('SetImagingSettings')).toEqual([]);
    expect(await getBody(`${path}/settings`)).toMatchObject({ workingHours: [] });
  },
);

test('refuses values outside their limits', async () => {
  const { path } = await addCamera();
  for (const change of [
    { motionSensitivity: 6 },
    { sleepIdleSec: 29 },
    { sleepIdleSec: 3601 },
    { workingHours: [{ day: 1, start: '18:00', end: '07:00' }] },
    { workingHours: [...WORKING_HOURS, { day: 1, start: '17:00', end: '18:01' }] },
  ]) {
    const reply = await api.patch(`${path}/settings`, change);
    expect(reply.status, JSON.stringify(change)).toBe(400);
  }
});

test('returns the settings of a camera that went offline before anyone asked', async () => {
  const { camera, path } = await addCamera();
  await waitForStoredSettings();
  await server.restart(() => camera.setOffline(true));
  await pollBody(path).toMatchObject({ online: false });

  const { resolution, flip, nightMode } = camera.getSettings();
  expect(await getBody(`${path}/settings`)).toMatchObject({ resolution, flip, nightMode });
});

test('refuses a change while the device is offline', async () => {
  const { camera, path } = await addCamera();
  camera.setOffline(true);
  await pollBody(path, 2000).toMatchObject({ online: false });

  const reply = await api.patch(`${path}/settings`, { workingHours: WORKING_HOURS });

  expect(reply).toMatchObject({ status: 409, body: { code: 'device_offline' } });
});

test('returns the last known values while a read of the camera hangs', async () => {
  const { camera, path } = await addCamera();
  await waitForStoredSettings();
  const readStarted = new Promise((resolve) =>
    camera.onRequest(({ service }) => {
      if (service !== 'imaging') return;
      camera.setMisbehaviour('hang');
      resolve(null);
    }),
  );

  const reply = getBody(`${path}/settings`);
  await readStarted;
  await clock.advance(1500);

  expect(await reply).toMatchObject({ nightMode: 'auto', cameraValuesKnown: true });
});

test('stores nothing from a change that the camera did not receive', async () => {
  const { camera, path } = await addCamera();
  await waitForStoredSettings();
  camera.setOffline(true);

  const reply = await api.patch(`${path}/settings`, { flip: true, workingHours: WORKING_HOURS });

  expect(reply.status).toBe(502);
  expect(await getBody(`${path}/settings`)).toMatchObject({ flip: false, workingHours: [] });
});

test('stores the applied part of a failed write once the camera answers again', async () => {
  const { camera, path } = await addCamera();
  await waitForStoredSettings();
  const unsubscribe = camera.onRequest(() => {
    if (camera.getSettings().nightMode === 'on') camera.setOffline(true);
  });
  const reply = await api.patch(`${path}/settings`, { nightMode: 'on', flip: true });
  expect(reply.status).toBe(502);
  await pollBody(path, 2000).toMatchObject({ online: false });

  unsubscribe();
  camera.setOffline(false);
  await pollBody(path).toMatchObject({ online: true });

  await expect
    .poll(() => server.context.database.queryRow('SELECT value FROM last_known_values'))
    .toMatchObject({ value: { nightMode: 'on', flip: false } });
});

test('keeps a flip that reboots the camera', async () => {
  const { path } = await addCamera({ quirks: { rebootsOnFlip: true } });
  const reply = await api.patch(`${path}/settings`, { flip: true });
  expect(reply).toMatchObject({ status: 200, body: { flip: true } });
});

test('publishes a change of working hours', async () => {
  const { path, deviceId } = await addCamera();
  await getBody(`${path}/settings`);
  const feed = await api.openFeed();

  await api.patch(`${path}/settings`, { workingHours: WORKING_HOURS });

  await expect.poll(() => feed.getEvents('settings.changed')).toMatchObject([{ deviceId }]);
  feed.socket.close();
});
