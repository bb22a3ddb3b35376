import { startSimulatedBatteryCamera } from '../../dev/cameras/reolink';
import { expect, expectAccessible, test } from './support';
import { getDeviceRow, INTERNAL_ERROR_REPLY } from './support/deviceList';

const HOUR_MS = 3_600_000;

test('acceptance check 6: "Battery low" shows at 15%, and hides while charging', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const camera = await startSimulatedBatteryCamera({ state: { batteryPct: 15, charging: false } });
  const { deviceId } = await server.addDevice(camera, { name: 'Fence', users: [operator] });
  await phone.launchSignedIn(operator);
  const row = getDeviceRow(page, 'Fence');
  await expect(row).toContainText('Battery low');
  await expectAccessible(page);

  camera.updateState({ charging: true });
  await server.context.cameras.getCamera(deviceId).refreshStatus();
  await expect(row.getByLabel('Battery 15%, charging')).toBeVisible();
  await expect(row).not.toContainText('Battery low');
});

test('an offline device shows when it was last seen, and the age of its picture', async ({
  server,
  operator,
  phone,
  page,
}) => {
  const { camera, deviceId } = await server.addCamera({ name: 'Gate', users: [operator] });
  await phone.launchSignedIn(operator);
  const row = getDeviceRow(page, 'Gate');
  await expect(row.locator('img')).toBeVisible();
  await expect(row).not.toContainText('Picture from');

  camera.setOffline(true);
  const thumbnailAt = new Date(Date.now() - 3 * HOUR_MS);
  server.context.cameras.getCamera(deviceId).updateStatus({ online: false, thumbnailAt });
  await expect(row).toContainText(/Offline.*Last seen.*Picture from 3 hours ago/);
});

test('bulk delete reports the device that failed, and retries only that one', async ({
  server,
  manager,
  phone,
  page,
}) => {
  const users = [manager];
  const dock = await server.addCamera({ name: 'Dock', users });
  await server.addCamera({ name: 'Gate', users });
  await server.addCamera({ name: 'Yard', users });
  await page.route(`**${dock.path}`, (route) => route.fulfill(INTERNAL_ERROR_REPLY), { times: 1 });
  await phone.launchSignedIn(manager);

  await phone.touch.longPress(getDeviceRow(page, 'Dock'));
  await page.getByRole('checkbox', { name: 'Gate' }).tap();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete (2)' }).tap();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('They leave every account');
  await sheet.getByRole('button', { name: 'Delete' }).tap();

  await expect(sheet).toContainText(/1 device was not deleted.*Dock.*The server had a problem/);
  expect((await manager.api.get('/devices')).body.items).toMatchObject([
    { name: 'Dock' },
    { name: 'Yard' },
  ]);

  await sheet.getByRole('button', { name: 'Retry' }).tap();
  await expect(getDeviceRow(page, 'Yard')).toBeVisible();
  expect((await manager.api.get('/devices')).body.items).toMatchObject([{ name: 'Yard' }]);
});

test('a manager deletes every device without a long press, and gets one message', async ({
  server,
  manager,
  phone,
  page,
}) => {
  await server.addCamera({ name: 'Dock', users: [manager] });
  await server.addCamera({ name: 'Gate', users: [manager] });
  await phone.launchSignedIn(manager);

  await page.getByRole('button', { name: 'Select devices' }).tap();
  await page.getByRole('button', { name: 'Select all' }).tap();
  await page.getByRole('button', { name: 'Delete (2)' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();

  await expect(page.getByText('2 devices were removed from your account.')).toBeVisible();
});

test('an operator cannot select devices', async ({ server, operator, phone, page }) => {
  await server.addCamera({ name: 'Gate', users: [operator] });
  await phone.launchSignedIn(operator);
  await expect(getDeviceRow(page, 'Gate')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Select devices' })).toBeHidden();

  await phone.touch.longPress(getDeviceRow(page, 'Gate'));

  await expect(page.getByRole('img', { name: 'Live picture of Gate' })).toBeVisible();
});

test('a device with no battery shows its signal but no battery level', async ({
  server,
  operator,
  phone,
  page,
}) => {
  await server.addCamera({ name: 'Gate', users: [operator] });
  await phone.launchSignedIn(operator);
  const row = getDeviceRow(page, 'Gate');

  await expect(row.getByLabel(/^Signal \d of 4/)).toBeVisible();
  await expect(row.getByLabel(/^Battery/)).toBeHidden();
});
