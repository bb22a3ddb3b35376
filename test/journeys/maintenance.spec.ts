import { expect, expectAccessible, test } from './support';
import { addBatteryCamera, openDeviceSettings } from './support/deviceSettings';

test('acceptance check 10: with no SD card, Update firmware is blocked and starts no job', async ({
  server,
  manager,
  phone,
  page,
}) => {
  const { path } = await addBatteryCamera(server, [manager], { state: { sdStatus: 'none' } });
  await phone.launchSignedIn(manager);
  await openDeviceSettings(phone, 'Garden');

  await page.getByRole('button', { name: 'Update firmware' }).tap();

  await expect(page.getByText('Insert a working SD card.')).toBeInViewport();
  expect((await manager.api.get(`${path}/jobs`)).body.firmware.state).toBe('idle');
  await expectAccessible(page);
});

test('a firmware update shows its progress, then the new version', async ({
  server,
  manager,
  phone,
  page,
}) => {
  const { camera } = await addBatteryCamera(server, [manager], {
    rebootDowntimeMs: Infinity,
    state: { firmwareDownloadMs: 0, availableFirmwareVersion: 'v4.0' },
  });
  await phone.launchSignedIn(manager);
  await openDeviceSettings(phone, 'Garden');

  await page.getByRole('button', { name: 'Update firmware' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Update' }).tap();
  await expect(page.getByRole('status').getByText('Updating firmware')).toBeVisible();
  await expect.poll(() => camera.getCounters().reboots).toBe(1);
  camera.setOffline(false);

  await expect(page.getByRole('status').getByText('Firmware updated to v4.0.')).toBeVisible();
  await expect(page.getByText('Current versionv4.0')).toBeVisible();
  await expect(page.getByText('Up to date')).toBeVisible();

  await test.step('the result is still shown after a relaunch', async () => {
    await phone.launchApp();
    await openDeviceSettings(phone, 'Garden');
    await expect(page.getByText('Last resultFirmware updated to v4.0.')).toBeVisible();
  });
});

test('a format needs the typed word, and shows on Live View', async ({
  server,
  manager,
  phone,
  page,
}) => {
  const { camera } = await addBatteryCamera(server, [manager], {
    state: { formatDurationMs: 120_000 },
  });
  await phone.launchSignedIn(manager);
  await openDeviceSettings(phone, 'Garden');

  await page.getByRole('button', { name: 'Format SD card' }).tap();
  const confirmButton = page.getByRole('dialog').getByRole('button', { name: 'Format' });
  await expect(confirmButton).toBeDisabled();
  await page.getByLabel('Type FORMAT to confirm').fill(' format ');
  await confirmButton.tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByRole('status').getByText('Formatting SD card')).toBeVisible();
  await expect.poll(() => camera.getState().sdStatus).toBe('formatting');
  camera.updateState({ sdStatus: 'ok' });
  await expect(page.getByText('SD card formatted.')).toBeVisible();
});

test('a rebooting device shows its last known settings until it is back', async ({
  server,
  manager,
  phone,
  page,
}) => {
  const { camera } = await server.addCamera({
    name: 'Gate',
    users: [manager],
    rebootDowntimeMs: Infinity,
  });
  await phone.launchSignedIn(manager);
  await openDeviceSettings(phone, 'Gate');

  await page.getByRole('button', { name: 'Reboot' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Reboot' }).tap();

  await expect(page.getByText(/Last seen: .+ These are its last known values/)).toBeVisible();
  await expect(page.getByText('Night modeAuto')).toBeVisible();
  await expect(page.getByLabel('Name')).not.toBeEditable();
  await expect
    .poll(() => server.context.database.queryRow('SELECT phase FROM device_jobs'))
    .toEqual({ phase: 'restarting' });
  camera.setOffline(false);
  await expect(page.getByRole('status').getByText('Device is back online.')).toBeVisible();
  await expect(page.getByLabel('Name')).toBeEditable();
});

test('a battery below 30% blocks Update firmware', async ({ server, manager, phone, page }) => {
  await addBatteryCamera(server, [manager], { state: { batteryPct: 29 } });
  await phone.launchSignedIn(manager);
  await openDeviceSettings(phone, 'Garden');

  await page.getByRole('button', { name: 'Update firmware' }).tap();

  await expect(page.getByText('Charge the battery to 30% first')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a running job is polled while the feed is down', async ({ server, manager, phone, page }) => {
  const { camera, path } = await addBatteryCamera(server, [manager], {
    state: { formatDurationMs: 120_000 },
  });
  await page.routeWebSocket('**/events', () => {});
  await manager.api.post(`${path}/format`);
  await phone.launchSignedIn(manager);
  await openDeviceSettings(phone, 'Garden');
  await expect(page.getByRole('status').getByText('Formatting SD card')).toBeVisible();

  camera.updateState({ sdStatus: 'ok' });

  await expect(page.getByText('Last resultSD card formatted.')).toBeVisible();
});

test('an offline device cannot be formatted, updated or rebooted', async ({
  server,
  manager,
  phone,
  page,
}) => {
  const { camera, deviceId } = await addBatteryCamera(server, [manager]);
  await phone.launchSignedIn(manager);
  await openDeviceSettings(phone, 'Garden');
  await expect(page.getByRole('button', { name: 'Update firmware' })).toBeEnabled();

  camera.setOffline(true);
  server.context.cameras.getCamera(deviceId).updateStatus({ online: false });

  for (const name of ['Format SD card', 'Update firmware', 'Reboot'])
    await expect(page.getByRole('button', { name })).toBeDisabled();
});
