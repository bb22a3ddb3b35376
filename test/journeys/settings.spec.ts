import { expect, expectAccessible, test } from './support';
import { addBatteryCamera, openDeviceSettings } from './support/deviceSettings';

test('acceptance check 11: an operator sees read-only settings with no manage buttons', async ({
  server,
  operator,
  phone,
  page,
}) => {
  await addBatteryCamera(server, [operator]);
  await phone.launchSignedIn(operator);
  await openDeviceSettings(phone, 'Garden');
  await expect(page.getByText('Available version')).toBeVisible();

  await expect(page.getByLabel('Name')).not.toBeEditable();
  await expect(page.getByLabel('Idle timeout')).not.toBeEditable();
  const screen = page.getByRole('main');
  await expect(screen.getByRole('switch')).toHaveCount(0);
  await expect(screen.getByRole('slider')).toHaveCount(0);
  await expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  await expectAccessible(page);
});

test('a manager saves a change in every section', async ({ server, manager, phone, page }) => {
  const { camera, path } = await addBatteryCamera(server, [manager]);
  await phone.launchSignedIn(manager);
  await openDeviceSettings(phone, 'Garden');

  await page.getByLabel('Name').fill(' Back  garden ');
  await page.getByRole('button', { name: 'Resolution' }).tap();
  await page.getByRole('radio', { name: '640 × 360' }).tap();
  await page.getByRole('switch', { name: 'Flip' }).tap();
  await page.getByRole('button', { name: 'Night mode' }).tap();
  await page.getByRole('radio', { name: 'Off' }).tap();
  await phone.touch.drag(page.getByRole('slider', { name: 'Sensitivity' }), { x: 170 });
  await page.getByRole('button', { name: 'Sleep mode' }).tap();
  await page.getByRole('radio', { name: 'Never' }).tap();
  await page.getByLabel('Idle timeout').fill('120');
  await page.getByRole('button', { name: 'Add hours' }).tap();
  await page.getByLabel('From', { exact: true }).fill('19:30');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Done' }).tap();
  await expect(page.getByText('Tue–Fri07:00–19:30'), 'silent hours').toBeVisible();
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByLabel('Name')).toHaveValue('Back garden');
  expect(camera.getSettings()).toMatchObject({ resolution: '640x360', flip: true });
  expect((await manager.api.get(`${path}/settings`)).body).toMatchObject({
    nightMode: 'off',
    motionSensitivity: 5,
    sleepMode: 'never',
    sleepIdleSec: 120,
    workingHours: expect.arrayContaining([
      { day: 5, start: '19:30', end: '24:00' },
      { day: 6, start: '00:00', end: '07:00' },
    ]),
  });
});

test('typed text is kept until the user discards it', async ({ server, manager, phone, page }) => {
  const { camera } = await server.addCamera({ name: 'Gate', users: [manager] });
  await phone.launchSignedIn(manager);
  await openDeviceSettings(phone, 'Gate');
  await page.getByLabel('Name').fill('North gate');
  await page.getByRole('switch', { name: 'Flip' }).tap();

  await test.step('after a failed save', async () => {
    await page.route('**/settings', async (route) => {
      camera.setOffline(true);
      const response = await route.fetch();
      camera.setOffline(false);
      await route.fulfill({ response });
    });
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(page.getByText('Not saved. The camera did not carry that out.')).toBeVisible();
    await expect(page.getByLabel('Name')).toHaveValue('North gate');
    await expect(page.getByRole('switch', { name: 'Flip' })).toBeChecked();
  });

  await test.step('on Back', async () => {
    await page.getByRole('button', { name: 'Back' }).tap();
    await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).tap();
    await expect(page.getByRole('button', { name: 'Device settings' })).toBeVisible();
  });
});

test('an edit that is undone during its save remains as an unsaved edit', async ({
  server,
  manager,
  phone,
  page,
}) => {
  const { path } = await server.addCamera({ name: 'Gate', users: [manager] });
  await phone.launchSignedIn(manager);
  await openDeviceSettings(phone, 'Gate');
  await page.route(`**${path}`, async (route) => {
    await page.getByLabel('Name').fill('Gate');
    await route.continue();
  });

  await page.getByLabel('Name').fill('North gate');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('Settings saved.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();
  await expect(page.getByLabel('Name')).toHaveValue('Gate');
});

test('deleting a device closes its screens, even with unsaved edits', async ({
  server,
  manager,
  operator,
  phone,
  page,
}) => {
  await server.addCamera({ name: 'Gate', users: [manager, operator] });
  await phone.launchSignedIn(manager);
  await openDeviceSettings(phone, 'Gate');
  await page.getByLabel('Name').fill('Unsaved');

  await page.getByRole('button', { name: 'Delete device' }).tap();
  await expect(page.getByRole('dialog')).toContainText('leaves every account');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();

  await expect(page.getByText('No devices on your account.')).toBeVisible();
  expect((await operator.api.get('/devices')).body.items).toEqual([]);
});

test('settings that the device does not support are hidden', async ({
  server,
  manager,
  phone,
  page,
}) => {
  const features = { flip: false, nightMode: false, motion: false };
  await server.addCamera({ name: 'Gate', users: [manager], features });
  await phone.launchSignedIn(manager);
  await openDeviceSettings(phone, 'Gate');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'General',
    'Image',
    'Working hours',
    'Firmware',
  ]);
  await expect(page.getByText(/^(Flip|Night mode|Update firmware)$/)).toHaveCount(0);
});

test('working hours that overlap are refused', async ({ server, manager, phone, page }) => {
  await server.addCamera({ name: 'Gate', users: [manager] });
  await phone.launchSignedIn(manager);
  await openDeviceSettings(phone, 'Gate');
  await page.getByRole('button', { name: 'Add hours' }).tap();
  await page.getByRole('button', { name: 'Done' }).tap();

  await page.getByRole('button', { name: 'Add hours' }).tap();

  await expect(page.getByText('These hours overlap others')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Done' })).toBeHidden();
});

test('an idle timeout below 30 s is not saved', async ({ server, manager, phone, page }) => {
  const { path } = await addBatteryCamera(server, [manager]);
  await phone.launchSignedIn(manager);
  await openDeviceSettings(phone, 'Garden');

  await page.getByLabel('Idle timeout').fill('29');
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByText('Enter a whole number from 30 to 3600.')).toBeVisible();
  expect((await manager.api.get(`${path}/settings`)).body.sleepIdleSec).toBe(60);
});
